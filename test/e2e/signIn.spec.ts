import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { fetchInbox } from '@dev/server/inboxClient';
import { invokeCallable } from '@functions/handlers';

import { expect, getVisibleText, test } from './fixtures';

/** Resolves to the code in the mail that arrives. */
async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const mail = (await fetchInbox('mail')).find(({ to }) => to === email);
  return /\d{8}/.exec(mail!.text)![0];
}

async function completeSignUp(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '8-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zoe Hart');
  await page.keyboard.press('Enter');
}

test('a new user signs in with an emailed code and stays signed in after a reload', async ({ openApp }) => {
  const page = await openApp(null);
  const code = await requestCode(page, `${randomUUID()}@example.com`);
  await page
    .getByRole('textbox', { name: '8-digit code' })
    .fill(code === '00000000' ? '11111111' : '00000000');
  await expect(page.getByRole('alert')).toHaveText(/That code isn’t right/);

  await completeSignUp(page, code);
  await expect(page.getByRole('heading', { name: 'Welcome, Zoe' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Welcome, Zoe' })).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');
});

test('a team link opened while signed out is kept through a reload and sign-in', async ({ openApp }) => {
  const context = createDevContext();
  const { teamId, coach } = await createTestTeam(context);
  const invite = await invokeCallable(context, coach.userId, 'getInvite', { teamId, role: 'assistant' });
  const page = await openApp(null, `/join/${invite.code}`);
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await expect(
    getVisibleText(page, `Team code: ${invite.code.slice(0, 4)}-${invite.code.slice(4)}`),
  ).toBeVisible();

  await completeSignUp(page, await requestCode(page, `${randomUUID()}@example.com`));
  await expect(getVisibleText(page, 'You join as an assistant')).toBeVisible();
  await page.getByRole('button', { name: 'Join team' }).click();
  await expect(page.getByRole('button', { name: 'U17, switch team' })).toBeVisible();

  await test.step('the link takes a member straight to the team', async () => {
    await page.goto(`/join/${invite.code}`);
    await expect(page.getByRole('button', { name: 'U17, switch team' })).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});

test('an unreachable function and too many attempts show "Try again later" and keep the email', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  for (let requestIndex = 0; requestIndex < 5; requestIndex++)
    await invokeCallable(createDevContext(), null, 'requestCode', { email });
  const page = await openApp(null);
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill(email);

  await page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  for (const message of [
    'Homestretch can’t be reached. Try again later.',
    'Too many attempts. Try again later.',
  ]) {
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(emailField).toHaveValue(email);
  }
});
