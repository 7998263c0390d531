import { randomInt } from 'node:crypto';

import { compare, hash } from 'bcryptjs';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/logic/api/signIn';
import { AppError } from '@/logic/errors';
import { HOUR_MS, MINUTE_MS } from '@/logic/time';

import { createCodeMail } from './codeMail';
import { resolveVerifiedUserId } from './verifiedAccount';
import type { ServerContext } from '../context';
import { readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { hashText } from '../hash';
import { consumeRateLimit, type RateLimit } from '../rateLimit';

const BCRYPT_COST = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODE_REQUEST_LIMIT: RateLimit = { name: 'requestCode', maxCount: 5, windowMs: HOUR_MS };

interface SignInCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
  /** Drives the collection's TTL policy. */
  deleteAt: Timestamp;
}

function getCodeRef({ firestore }: ServerContext, email: string) {
  return firestore.doc(`signInCodes/${hashText(email)}`) as DocumentReference<SignInCode>;
}

export const requestCode: CallableHandler<'requestCode'> = async (context, { email, language }) => {
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = await hash(code, BCRYPT_COST);

  // Sending comes first, so that an SMTP failure leaves the previous code valid.
  try {
    await context.mailSender.sendMail(createCodeMail(email, code, language));
  } catch (error) {
    logger.error('sendMail failed in requestCode', error);
    throw new AppError('unavailable', 'The SMTP server did not accept the mail', { cause: error });
  }
  const expiresAt = context.currentTimeMs + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getCodeRef(context, email).set({
    codeHash,
    attemptCount: 0,
    expiresAt,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
};

/** Returns the stored hash. The attempt is counted before bcrypt runs, so parallel guesses share the limit. */
function countAttempt(context: ServerContext, codeRef: DocumentReference<SignInCode>): Promise<string> {
  return context.firestore.runTransaction(async (transaction) => {
    const storedCode = await readDocument(codeRef, transaction);
    if (!storedCode || storedCode.expiresAt <= context.currentTimeMs)
      throw new AppError('codeExpired', 'email has no unexpired code');
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT)
      throw new AppError('rateLimited', `attemptCount has reached the maximum of ${MAX_ATTEMPT_COUNT}`);
    transaction.update(codeRef, { attemptCount: storedCode.attemptCount + 1 });
    return storedCode.codeHash;
  });
}

export const verifyCode: CallableHandler<'verifyCode'> = async (context, { email, code }) => {
  const codeRef = getCodeRef(context, email);
  const codeHash = await countAttempt(context, codeRef);
  if (!(await compare(code, codeHash))) throw new AppError('codeIncorrect', 'code does not match codeHash');

  await context.firestore.runTransaction(async (transaction) => {
    if ((await readDocument(codeRef, transaction))?.codeHash !== codeHash)
      throw new AppError('codeExpired', 'code was used or replaced by a concurrent call');
    transaction.delete(codeRef);
  });
  return { token: await context.auth.createCustomToken(await resolveVerifiedUserId(context, email)) };
};
