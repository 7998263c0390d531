import { range } from 'd3-array';

import { getAssignmentId } from '@/logic/paths';
import { assignTestTask, completeTestAssignment, markTestTeamMissed } from '@dev/seed/taskBuilder';
import { createTestTeam, createTestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';

import {
  applyTemplate,
  getTitleField,
  openNewTask,
  repeatWeekly,
  selectDate,
  selectGroups,
  selectKind,
  selectPlayers,
  submitTask,
} from './editorSteps';
import { expect, getVisibleText, test } from './fixtures';
import {
  advanceWeeks,
  expectCards,
  getDateFromNextMonday,
  getDateFromToday,
  getDay,
  getEveningMs,
  getTaskCards,
  pressButton,
  selectMenuAction,
} from './plannerSteps';

const PLAYER_NAMES = ['Mia Kern', 'Ada Obi', 'Tia Moss', ...range(4, 25).map((number) => `Player ${number}`)];

function createSquad() {
  return createTestTeam(createDevContext(), {
    assistants: ['Omar Haddad', 'Eva Lang'],
    players: PLAYER_NAMES,
  });
}

test('a coach plans six weeks for 24 players, a group, an injured player and one who joins later', async ({
  openApp,
}) => {
  test.slow();
  const context = createDevContext();
  const squad = await createSquad();
  await assignTestTask(context, squad, { title: 'Fitness test', dueAt: getEveningMs(getDateFromToday(-15)) });
  await markTestTeamMissed(context, squad.teamId);
  const page = await openApp(squad.coach, '/team', { viewport: { width: 1280, height: 1000 } });
  const getPlanDay = (dayOffset: number) => getDay(page, getDateFromNextMonday(dayOffset));

  async function startTask(dayOffset: number, title: string): Promise<void> {
    await getPlanDay(dayOffset)
      .getByRole('button', { name: /^Add a task/ })
      .click();
    await getTitleField(page).fill(title);
  }

  await test.step('create a group', async () => {
    await page.getByRole('button', { name: /^Groups/ }).click();
    await page.getByRole('button', { name: 'New group' }).first().click();
    await page.getByRole('textbox', { name: 'Group name' }).fill('Goalkeepers');
    await page.getByRole('checkbox', { name: 'Ada Obi' }).click();
    await page.getByRole('checkbox', { name: 'Mia Kern' }).click();
    await pressButton(page, 'Save group');
    await expect(getVisibleText(page, 'Group saved.')).toBeVisible();
    await page.getByRole('tab', { name: 'Tasks' }).click();
  });

  await test.step('assign a six-week repeat to the team and a one-off task to the group', async () => {
    await advanceWeeks(page, 1);
    await startTask(1, 'Legs and core');
    await repeatWeekly(page, ['Tuesday', 'Saturday'], 6);
    await submitTask(page);
    await startTask(2, 'Reaction drills');
    await selectGroups(page, ['Goalkeepers']);
    await submitTask(page);
    await expectCards(page, ['Legs and core', '0/24'], ['Reaction drills', '0/2'], ['Legs and core', '0/24']);
  });

  await test.step('copy the week to the other five', async () => {
    await pressButton(page, 'Copy week');
    for (let weekCount = 1; weekCount < 5; weekCount++) await pressButton(page, 'Increase Following weeks');
    await pressButton(page, 'Copy to 5 weeks');
    await expect(getVisibleText(page, '5 tasks added')).toBeVisible();
  });

  await test.step('excuse the injured player, whose rehab task stays active', async () => {
    await page.getByRole('tab', { name: 'Team' }).click();
    await page.getByRole('textbox', { name: 'Search by name' }).fill('Tia');
    await selectMenuAction(page, 'Tia Moss', 'Add absence');
    await page.getByRole('radio', { name: '14 days' }).click();
    await pressButton(page, 'Excuse for 14 days');
    await expect(getVisibleText(page, 'Tia Moss is excused.')).toBeVisible();
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await startTask(3, 'Ankle stability');
    await selectKind(page, 'rehab');
    await selectPlayers(page, ['Tia Moss']);
    await submitTask(page);
    await expectCards(getPlanDay(1), ['Legs and core', '0/23']);
    await expectCards(getPlanDay(3), ['Ankle stability', '0/1']);
    await advanceWeeks(page, 2);
    await expectCards(getPlanDay(15), ['Legs and core', '0/24']);
  });

  await test.step("a player who joins gets only the team's future dates", async () => {
    const assistantPage = await openApp(squad.assistants[0], '/roster/invite');
    await pressButton(assistantPage, 'Copy link');
    await expect(getVisibleText(assistantPage, 'Link copied.')).toBeVisible();
    const link = await assistantPage.evaluate(() => navigator.clipboard.readText());
    const playerPage = await openApp(await createTestUser(context, 'Zoe Hart'), new URL(link).pathname);
    await pressButton(playerPage, 'Join team');
    await expect(playerPage.getByRole('group', { name: 'Upcoming' })).toContainText(/^Upcoming12/);
    await expect(playerPage.getByText(/Fitness test|Reaction drills|Ankle stability/)).toHaveCount(0);
    await expectCards(getPlanDay(15), ['Legs and core', '0/25']);
  });

  await test.step('the plan ends after week six, and the list shows the repeat once', async () => {
    await advanceWeeks(page, 3);
    await expectCards(getPlanDay(37), ['Reaction drills', '0/2']);
    await expectCards(getPlanDay(40), ['Legs and core', '0/25']);
    await advanceWeeks(page, 1);
    await expect(getPlanDay(43)).toBeVisible();
    await expectCards(page);
    await page.getByRole('radio', { name: 'List' }).click();
    await expect(getTaskCards(page, 'Fitness test')).toContainText('0/24');
    await pressButton(page, 'Show 2 more upcoming tasks');
    await expect(getTaskCards(page, 'Reaction drills')).toHaveCount(6);
    await expect(getTaskCards(page, 'Legs and core')).toHaveCount(1);
  });
});

test('an assistant edits, moves, skips and restores dates of a running plan, and its history stays', async ({
  openApp,
}) => {
  const squad = await createSquad();
  await assignTestTask(createDevContext(), squad, {
    title: 'Legs',
    dueAt: getEveningMs(getDateFromNextMonday(-13)),
    repeatDays: [2, 6],
    repeatUntil: getDateFromNextMonday(27),
  });
  const page = await openApp(squad.assistants[1]);
  const [tuesday, thursday, saturday] = [1, 3, 5].map((dayOffset) =>
    getDay(page, getDateFromNextMonday(dayOffset)),
  );
  await advanceWeeks(page, 1);

  await selectMenuAction(tuesday, 'Legs', 'Edit all upcoming');
  await getTitleField(page).fill('Full body');
  await submitTask(page);
  await selectMenuAction(tuesday, 'Full body', 'Edit only this date');
  await getTitleField(page).fill('Light session');
  await submitTask(page);
  await expectCards(page, ['Light session', '0/24'], ['Full body', '0/24']);

  await selectMenuAction(tuesday, 'Light session', 'Move');
  await selectDate(page, 'Due date', getDateFromNextMonday(3));
  await page.getByRole('button', { name: /^Move to Thu/ }).click();
  await expectCards(thursday, ['Light session', '0/24']);
  await expectCards(tuesday);
  await expect(getVisibleText(page, /^Moved to Thu/)).toBeVisible();

  await selectMenuAction(saturday, 'Full body', 'Skip this date');
  await expect(saturday).toContainText('Skipped');
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Date restored')).toBeVisible();
  await expectCards(saturday, ['Full body', '0/24']);
  await selectMenuAction(saturday, 'Full body', 'Skip this date');
  await expectCards(saturday);
  await selectMenuAction(saturday, 'Full body', 'Restore this date');
  await expectCards(saturday, ['Full body', '0/24']);

  await advanceWeeks(page, 1);
  await expectCards(page, ['Full body', '0/24'], ['Full body', '0/24']);
  await pressButton(page, 'Today');
  await pressButton(page, 'Previous week');
  await expectCards(page, ['Legs', '0/24'], ['Legs', '0/24']);
  await expect(page.getByRole('button', { name: /^Add a task/ })).toHaveCount(0);
});

test('a coach reuses, reschedules, archives and restores a task', async ({ openApp }) => {
  const context = createDevContext();
  const squad = await createSquad();
  const { occurrenceId } = await assignTestTask(context, squad, {
    title: 'Winter mobility',
    exercises: [{ name: 'Pigeon pose', durationSec: 45 }],
    dueAt: getEveningMs(getDateFromToday(-3)),
  });
  for (const { userId } of squad.players.slice(0, 21))
    await completeTestAssignment(context, squad.teamId, getAssignmentId(occurrenceId, userId));
  await markTestTeamMissed(context, squad.teamId);
  const page = await openApp(squad.coach);
  await expectCards(page, ['Winter mobility', '21/24']);

  await selectMenuAction(page, 'Winter mobility', 'Save as template');
  await openNewTask(page);
  await applyTemplate(page, 'Winter mobility');
  await expect(getVisibleText(page, 'Pigeon pose')).toBeVisible();
  await getTitleField(page).fill('From template');
  await submitTask(page);
  await expect(getTaskCards(page, 'From template')).toContainText('0/24');

  await selectMenuAction(page, 'Winter mobility', 'Duplicate');
  await expect(getVisibleText(page, 'Pigeon pose')).toBeVisible();
  await getTitleField(page).fill('Second round');
  await submitTask(page);
  await expect(getTaskCards(page, 'Second round')).toContainText('0/24');

  await selectMenuAction(page, 'Winter mobility', 'Reschedule');
  await pressButton(page, 'Reschedule for 3 players');
  await expect(getVisibleText(page, 'Rescheduled for 3 players')).toBeVisible();
  await expect(getTaskCards(page, 'Winter mobility').filter({ hasText: 'Tomorrow' })).toContainText('0/3');
  await expect(getTaskCards(page, 'Winter mobility').filter({ hasText: '3 missed' })).toContainText(
    /Rescheduled to .*21\/24/,
  );
  await page.getByRole('button', { name: 'More actions for Winter mobility' }).last().click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Rescheduled to/ })).toBeVisible();
  await pressButton(page, 'Reschedule again');
  await pressButton(page.getByRole('dialog', { name: 'Reschedule again?' }), 'Cancel');

  const playerPage = await openApp(squad.players[0]);
  await expect(getVisibleText(playerPage, 'Second round')).toBeVisible();
  await expect(getVisibleText(playerPage, 'Winter mobility')).toHaveCount(1);
  await selectMenuAction(page, 'Second round', 'Archive task');
  await pressButton(page.getByRole('dialog', { name: 'Archive “Second round”?' }), 'Archive task');
  await expect(getTaskCards(page, 'Second round')).toHaveCount(0);
  await expect(getVisibleText(playerPage, 'Second round')).toHaveCount(0);

  await pressButton(page, 'Archived tasks');
  await pressButton(page, 'Restore Second round');
  await expect(page.getByRole('heading', { name: 'Nothing archived' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getTaskCards(page, 'Second round')).toContainText('0/24');
  await expect(getVisibleText(playerPage, 'Second round')).toBeVisible();
});
