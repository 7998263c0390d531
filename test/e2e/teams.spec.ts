import type { Page } from '@playwright/test';

import { createTestTeam, createTestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';

import { expect, getVisibleText, test } from './fixtures';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function confirmAction(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name }).click();
}

async function runMenuAction(page: Page, subjectName: string, actionName: string): Promise<void> {
  await clickButton(page, `More actions for ${subjectName}`);
  await clickButton(page, actionName);
  await confirmAction(page, actionName);
}

/** Resolves to the link in the shared text. */
async function shareLink(page: Page): Promise<string> {
  await clickButton(page, 'Share link');
  await expect(getVisibleText(page, /^Invitation copied/)).toBeVisible();
  return /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()))![0];
}

test('acceptance 1: a user creates a team, a second joins by link, and the roster shows 2 members', async ({
  openApp,
}) => {
  const context = createDevContext();
  const coachPage = await openApp(await createTestUser(context, 'Jana Weber'));
  await clickButton(coachPage, 'Create team');
  await coachPage.getByRole('textbox', { name: 'Team name' }).fill('U17');
  await coachPage.getByRole('radio', { name: 'Football' }).click();
  await clickButton(coachPage, 'Create team');
  const link = await shareLink(coachPage);
  await clickButton(coachPage, 'Done');
  await coachPage.getByRole('tab', { name: 'Team' }).click();
  await expect(getVisibleText(coachPage, 'Football · 1 member')).toBeVisible();

  const playerPage = await openApp(await createTestUser(context, 'Mia Kern'), link);
  await expect(playerPage.getByRole('heading', { name: 'U17' })).toBeVisible();
  await expect(getVisibleText(playerPage, 'You join as a player')).toBeVisible();
  await clickButton(playerPage, 'Join team');
  await playerPage.getByRole('tab', { name: 'Team' }).click();
  await expect(getVisibleText(playerPage, 'Mia Kern (you)')).toBeVisible();

  await expect(getVisibleText(coachPage, 'Football · 2 members')).toBeVisible();
  await expect(coachPage.getByRole('button', { name: 'Mia Kern Player' })).toBeVisible();
});

test('acceptance 10: after the coach regenerates the link, the old one is no longer valid', async ({
  openApp,
}) => {
  const context = createDevContext();
  const { coach } = await createTestTeam(context);
  const otherTeam = await createTestTeam(context, { name: 'Harriers', players: ['Zoe Hart'] });
  const coachPage = await openApp(coach, '/roster/invite');
  const oldLink = await shareLink(coachPage);
  await clickButton(coachPage, 'Regenerate link');
  await confirmAction(coachPage, 'Regenerate link');
  await expect(getVisibleText(coachPage, 'The new link is ready to share.')).toBeVisible();
  const newLink = await shareLink(coachPage);

  const page = await openApp(otherTeam.players[0]!, oldLink);
  await expect(page.getByRole('heading', { name: 'This link is no longer valid.' })).toBeVisible();

  await test.step('the new link can be pasted, and the player then switches between two teams', async () => {
    await clickButton(page, 'Enter a code');
    await page.getByRole('textbox', { name: 'Team code or link' }).fill(newLink);
    await page.keyboard.press('Enter');
    await clickButton(page, 'Join team');
    await clickButton(page, 'U17, switch team');
    await clickButton(page, /^Harriers/);
    await page.getByRole('tab', { name: 'Team' }).click();
    await expect(getVisibleText(page, 'Football · 2 members')).toBeVisible();
  });

  await test.step('the QR card is shared as a picture', async () => {
    const [download] = await Promise.all([
      coachPage.waitForEvent('download'),
      clickButton(coachPage, 'Share QR'),
    ]);
    expect(download.suggestedFilename()).toBe(`homestretch-${newLink.slice(-8)}.png`);
  });
});

test('a role change and a removal reach a member whose screen is open', async ({ openApp }) => {
  const { coach, players } = await createTestTeam(createDevContext());
  const [coachPage, memberPage] = await Promise.all([openApp(coach, '/team'), openApp(players[0]!, '/team')]);
  await expect(getVisibleText(memberPage, 'Mia Kern (you)')).toBeVisible();

  await coachPage.getByRole('textbox', { name: 'Search by name' }).fill('mia');
  await expect(getVisibleText(coachPage, 'Ada Obi')).toBeHidden();
  await runMenuAction(coachPage, 'Mia Kern', 'Make assistant');
  await expect(coachPage.getByRole('radio', { name: 'Coaches 2' })).toBeVisible();
  await clickButton(memberPage, /^Groups/);
  await expect(memberPage.getByRole('heading', { name: 'No groups yet' })).toBeVisible();

  await runMenuAction(coachPage, 'Mia Kern', 'Remove assistant');
  await expect(getVisibleText(coachPage, 'Football · 3 members')).toBeVisible();
  await expect(getVisibleText(memberPage, 'You are no longer in the team you had open.')).toBeVisible();
  await expect(memberPage).toHaveURL('/teams');
});

test('the owner edits a team, creates and deletes another, hands the first over and leaves', async ({
  openApp,
}) => {
  const { coach } = await createTestTeam(createDevContext(), { assistants: ['Omar Haddad'] });
  const page = await openApp(coach, '/team');
  const nameField = page.getByRole('textbox', { name: 'Team name' });
  async function openEditTeam(): Promise<void> {
    await page.getByRole('tab', { name: 'Team' }).click();
    await clickButton(page, 'Edit team');
  }

  await openEditTeam();
  await nameField.fill('U19');
  await clickButton(page, /^Time zone: Berlin/);
  await page.getByRole('textbox', { name: 'Search by major city' }).fill('tokyo');
  await clickButton(page, /^Tokyo/);
  await clickButton(page, 'Save');

  await clickButton(page, 'U19, switch team');
  await clickButton(page, 'Create team');
  await nameField.fill('Reserves');
  await page.getByRole('textbox', { name: 'Sport' }).fill('Rugby');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('img', { name: 'QR code of the team link' })).toBeVisible();
  await clickButton(page, 'Done');
  await openEditTeam();
  await clickButton(page, 'Delete team');
  await confirmAction(page, 'Delete team');
  await expect(getVisibleText(page, 'Reserves was deleted.')).toBeVisible();

  await clickButton(page, /^U19/);
  await openEditTeam();
  await expect(page.getByRole('button', { name: 'Time zone: Tokyo (UTC+9)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  await clickButton(page, 'Hand over team');
  await clickButton(page, /^Omar Haddad/);
  await confirmAction(page, 'Hand over team');
  await runMenuAction(page, 'U19', 'Leave team');
  await expect(page.getByRole('heading', { name: 'Welcome, Jana' })).toBeVisible();
});

test('an assistant manages groups and absences, and the roster shows them', async ({ openApp }) => {
  const { assistants } = await createTestTeam(createDevContext(), { assistants: ['Omar Haddad'] });
  const page = await openApp(assistants[0]!, '/team');
  const nameField = page.getByRole('textbox', { name: 'Group name' });

  await test.step('a group keeps its draft, and is saved and edited', async () => {
    await clickButton(page, /^Groups/);
    await clickButton(page, 'New group');
    await nameField.fill('Backs');
    await page.getByRole('checkbox', { name: 'Mia Kern' }).click();
    await clickButton(page, 'Close');
    await clickButton(page, 'New group');
    await expect(nameField).toHaveValue('Backs');
    await clickButton(page, 'Save group');
    await clickButton(page, 'Backs 1 player · Mia');
    await page.getByRole('checkbox', { name: 'Ada Obi' }).click();
    await clickButton(page, 'Save group');
    await expect(page.getByRole('button', { name: 'Backs 2 players · Ada, Mia' })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('an absence is added, taken back and restored', async () => {
    await clickButton(page, 'More actions for Mia Kern');
    await clickButton(page, 'Add absence');
    await page.getByRole('radio', { name: '14 days' }).click();
    await clickButton(page, 'Excuse for 14 days');
    await expect(page.getByRole('button', { name: /^Mia Kern Player · Backs Away until/ })).toBeVisible();
    await clickButton(page, 'Absences 1 player away today');
    await clickButton(page, 'Take back the absence of Mia Kern');
    await expect(getVisibleText(page, 'Absence taken back.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Nobody is away' })).toBeVisible();
    await clickButton(page, 'Undo');
    await expect(page.getByRole('button', { name: /^Mia Kern .* 14 days$/ })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await clickButton(page, 'Groups 1 group');
  await clickButton(page, 'Delete Backs');
  await confirmAction(page, 'Delete group');
  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
});
