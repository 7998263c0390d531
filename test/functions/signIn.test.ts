import { randomUUID } from 'node:crypto';

import { compare } from 'bcryptjs';

import { getErrorReason } from '@/logic/errors';
import type { Language } from '@/logic/model/common';
import { HOUR_MS, MINUTE_MS } from '@/logic/time';
import { getAccountDeletionRef } from '@functions/authorization';
import { invokeCallable } from '@functions/handlers';
import { hashText } from '@functions/hash';
import type { Mail } from '@functions/mail/mailSender';
import { createIsolatedContext } from '@test/support/serverContext';

jest.mock('firebase-functions/logger');

const sendMail = jest.fn(async (_mail: Mail) => {});
const context = createIsolatedContext({ mailSender: { sendMail } });
const advanceContext = (elapsedMs: number) => ({
  ...context,
  currentTimeMs: context.currentTimeMs + elapsedMs,
});
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function requestCode(elapsedMs = 0, language: Language = 'en'): Promise<string> {
  await invokeCallable(advanceContext(elapsedMs), null, 'requestCode', { email, language });
  return /^\d{8}$/m.exec(sendMail.mock.lastCall![0].text)![0];
}

/** Resolves to the user id in the custom token. */
async function verifyCode(code: string, elapsedMs = 0): Promise<string> {
  const { token } = await invokeCallable(advanceContext(elapsedMs), null, 'verifyCode', { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()).uid;
}

function getIncorrectCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

test('the first sign-in creates a verified account, and later ones reuse it', async () => {
  const userId = await verifyCode(await requestCode());
  expect(await context.auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
  expect(await verifyCode(await requestCode())).toBe(userId);
});

test('case 5: " Coach@Example.com " is coach@example.com', async () => {
  const { uid } = await context.auth.createUser({ email: 'coach@example.com', emailVerified: true });
  email = ' Coach@Example.com ';
  const code = await requestCode();
  expect(sendMail.mock.lastCall?.[0].to).toBe('coach@example.com');
  expect(await verifyCode(`${code.slice(0, 4)} ${code.slice(4)}`)).toBe(uid);
});

test('only a bcrypt hash is stored, without the address and with a TTL', async () => {
  const code = await requestCode();
  const storedCode = (await context.firestore.doc(`signInCodes/${hashText(email)}`).get()).data()!;
  expect(await compare(code, storedCode.codeHash)).toBe(true);
  expect(Object.keys(storedCode).sort()).toEqual(['attemptCount', 'codeHash', 'deleteAt', 'expiresAt']);
  expect(storedCode.deleteAt.toMillis()).toBe(context.currentTimeMs + 600_000);
});

test.each([
  ['en', 'is your Homestretch code'],
  ['de', 'ist dein Homestretch-Code'],
] as const)('the mail is written in the language %s', async (language, subjectEnd) => {
  const code = await requestCode(0, language);
  expect(sendMail.mock.lastCall?.[0].subject).toBe(`${code} ${subjectEnd}`);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();
  await expect(verifyCode(code, 10 * MINUTE_MS)).rejects.toMatchObject({ reason: 'codeExpired' });
  await expect(verifyCode(code, 10 * MINUTE_MS - 1)).resolves.toEqual(expect.any(String));
});

test('a code works once, also for concurrent calls', async () => {
  const code = await requestCode();
  const outcomes = await Promise.all(
    [code, code].map((text) => verifyCode(text).then(() => 'ok', getErrorReason)),
  );
  expect(outcomes.sort()).toEqual(['codeExpired', 'ok']);
});

test('a new code replaces the previous one', async () => {
  const previousCode = await requestCode();
  await requestCode();
  await expect(verifyCode(previousCode)).rejects.toMatchObject({ reason: 'codeIncorrect' });
});

test('five attempts lock a code, concurrent ones included, until a new one is requested', async () => {
  const code = await requestCode();
  const guessCode = () => verifyCode(getIncorrectCode(code)).catch(getErrorReason);
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++)
    expect(await guessCode()).toBe('codeIncorrect');
  expect((await Promise.all([guessCode(), guessCode()])).sort()).toEqual(['codeIncorrect', 'rateLimited']);
  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'rateLimited' });
  await expect(verifyCode(await requestCode())).resolves.toEqual(expect.any(String));
});

test('an address gets five codes an hour', async () => {
  for (let requestIndex = 0; requestIndex < 5; requestIndex++) await requestCode();
  await expect(requestCode(HOUR_MS - 1)).rejects.toMatchObject({ reason: 'rateLimited' });
  await expect(requestCode(HOUR_MS)).resolves.toHaveLength(8);
});

test('an SMTP failure is reported as unavailable and leaves the previous code valid', async () => {
  const code = await requestCode();
  sendMail.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
  await expect(requestCode()).rejects.toMatchObject({ reason: 'unavailable' });
  await expect(verifyCode(code)).resolves.toEqual(expect.any(String));
});

test('an unverified account loses its providers before it is adopted', async () => {
  const { uid, providerData } = await context.auth.createUser({ email, password: 'chosen-by-someone-else' });
  expect(providerData).toHaveLength(1);
  expect(await verifyCode(await requestCode())).toBe(uid);
  expect(await context.auth.getUser(uid)).toMatchObject({
    email,
    emailVerified: true,
    providerData: [],
    passwordHash: undefined,
  });
});

test('an account that is still being deleted gets no token', async () => {
  const { uid } = await context.auth.createUser({ email, emailVerified: true });
  await getAccountDeletionRef(context, uid).set({});
  await expect(verifyCode(await requestCode())).rejects.toMatchObject({ reason: 'unavailable' });
});
