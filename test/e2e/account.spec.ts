import { readFile } from 'node:fs/promises';

import { HOUR_MS } from '@/logic/time';
import { getFakePushToken, PHONE_SETTINGS_KEY, type PhoneSettings } from '@dev/fakes/phoneSettings';
import { assignTestTask } from '@dev/seed/taskBuilder';
import { createTestTeam, type TestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { fetchInbox } from '@dev/server/inboxClient';
import { LAUNCH_USER_KEY, PANEL_HIDDEN_KEY } from '@dev/storageKeys';
import { getTeamCollection, readUser } from '@functions/documents';
import { sendReminders } from '@functions/notifications/reminderJob';

import { expect, getVisibleText, test } from './fixtures';

/** Context options for `openApp` that also configure the fakes. */
function buildDeviceOptions(origin: string, user: TestUser | null, settings: Partial<PhoneSettings>) {
  const localStorage = [
    { name: PANEL_HIDDEN_KEY, value: 'true' },
    { name: PHONE_SETTINGS_KEY, value: JSON.stringify(settings) },
    ...(user ? [{ name: LAUNCH_USER_KEY, value: user.userId }] : []),
  ];
  return { storageState: { cookies: [], origins: [{ origin, localStorage }] } };
}

async function createPlayer() {
  const context = createDevContext();
  const testTeam = await createTestTeam(context, { players: ['Mia Kern'] });
  return { context, testTeam, player: testTeam.players[0] };
}

test('acceptance 9: a reminder arrives 60 minutes before the due time, but not for a completed task', async ({
  openApp,
  baseURL,
}) => {
  const { context, testTeam, player } = await createPlayer();
  await context.firestore.doc(`users/${player.userId}`).update({ notifyTaskChanges: false });
  // Beyond the longest lead time, so that only this test's job run sends reminders.
  const dueAt = Date.now() + 5 * HOUR_MS;
  await assignTestTask(context, testTeam, { dueAt, title: 'Hip mobility' });
  const { occurrenceId } = await assignTestTask(context, testTeam, { dueAt, title: 'Calf stretches' });
  const token = getFakePushToken(player.userId);

  const page = await openApp(player, '/', buildDeviceOptions(baseURL, player, { isPhone: true }));
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(async () => (await readUser(context, player.userId)).pushToken).toBe(token);
  await page.getByRole('button', { name: /Hip mobility/ }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await expect
    .poll(async () => (await getTeamCollection(context, testTeam.teamId, 'completions').get()).size)
    .toBe(1);

  await sendReminders(
    { ...context, currentTimeMs: dueAt - HOUR_MS },
    getTeamCollection(context, testTeam.teamId, 'assignments'),
  );
  expect((await fetchInbox('push')).filter((message) => message.token === token)).toMatchObject([
    { title: 'Calf stretches', body: 'Due in 60 minutes.' },
  ]);
  await page
    .getByRole('status')
    .filter({ hasText: 'Due in 60 minutes.' })
    .getByRole('button', { name: 'Open' })
    .click();
  await expect(page).toHaveURL(`/assignments/${occurrenceId}_${player.userId}`);
});

test('acceptance 12: a newer published version shows a dismissible banner on the next launch', async ({
  openApp,
  baseURL,
}) => {
  const { context, player } = await createPlayer();
  // Other tests that act as a phone report Android.
  const versionRef = context.firestore.doc('appVersions/ios');
  const page = await openApp(
    player,
    '/',
    buildDeviceOptions(baseURL, player, { isPhone: true, platform: 'ios' }),
  );
  const banner = page.getByRole('status').filter({ hasText: 'Version 99.10.0 is available.' });
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  await expect(banner).toBeHidden();
  try {
    await versionRef.set({ platform: 'ios', latest: '99.10.0', mandatory: false });
    await page.reload();
    await expect(banner).toBeVisible();
    await banner.getByRole('button', { name: 'Dismiss' }).click();
    await expect(banner).toBeHidden();
  } finally {
    await versionRef.delete();
  }
});

test('Remind says how many players it reached and refuses a second use within the hour', async ({
  openApp,
}) => {
  const context = createDevContext();
  const testTeam = await createTestTeam(context);
  const { occurrenceId } = await assignTestTask(context, testTeam, { dueAt: Date.now() + 5 * HOUR_MS });
  const { userId } = testTeam.players[0];
  await context.firestore
    .doc(`users/${userId}`)
    .update({ pushToken: getFakePushToken(userId), pushPlatform: 'ios' });

  const page = await openApp(testTeam.coach, `/results/${occurrenceId}`);
  await page.getByRole('button', { name: 'Remind 3 players' }).click();
  await expect(getVisibleText(page, /Reminder sent to 1 of 3 players/)).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Remind 3 players' }).click();
  await expect(getVisibleText(page, /You can send one an hour/)).toBeVisible();
});

test('settings reach the user document, and feedback written offline reaches the makers', async ({
  openApp,
}) => {
  const { context, player } = await createPlayer();
  const page = await openApp(player, '/settings');
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('  Mia   Lund ');
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, 'Mia Lund')).toBeVisible();
  await page.getByRole('combobox', { name: 'Reminder' }).selectOption({ label: 'Off' });
  await page.getByRole('switch', { name: 'New and changed tasks' }).click();
  await page.getByRole('switch', { name: 'Show routes to coaches' }).click();

  await page.getByRole('button', { name: /Contact the makers/ }).click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Idea' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Add swimming, please.');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(getVisibleText(page, /goes out as soon as you are online/)).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('combobox', { name: 'Language' }).selectOption({ label: 'Deutsch' });
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();

  await expect
    .poll(() => readUser(context, player.userId))
    .toMatchObject({
      displayName: 'Mia Lund',
      locale: 'de',
      reminderLeadMin: 0,
      notifyTaskChanges: false,
      routesVisibleToStaff: false,
    });
  await expect
    .poll(async () => (await fetchInbox('mail')).filter(({ replyTo }) => replyTo === player.email), {
      timeout: 60_000,
    })
    .toMatchObject([{ to: 'makers@example.com', text: expect.stringContaining('Add swimming, please.') }]);
});

test('Google opens the account of the same email, which downloads its data and deletes itself', async ({
  openApp,
  baseURL,
}) => {
  const { context, testTeam, player } = await createPlayer();
  await assignTestTask(context, testTeam, { dueAt: Date.now() + 5 * HOUR_MS, title: 'Hip mobility' });
  const page = await openApp(null, '/', buildDeviceOptions(baseURL, null, { googleEmail: player.email }));
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /Download my data/ }).click(),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    signIn: [{ userId: player.userId, email: player.email, providerIds: ['google.com'] }],
    profile: [{ displayName: 'Mia Kern' }],
    assignments: [{ taskContent: { title: 'Hip mobility' } }],
  });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  expect(await readUser(context, player.userId)).toBeUndefined();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(player.userId);
});
