import type { Page } from '@playwright/test';

import { addDays, getIsoWeekday, getLocalDate, getTimeMs } from '@/logic/time';
import { assignTestTask } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection, readDocuments } from '@functions/documents';
import { invokeCallable } from '@functions/handlers';

import {
  addCustomExercise,
  addLibraryExercises,
  applyTemplate,
  closeSheet,
  getSaveButton,
  getTitleField,
  openNewTask,
  repeatWeekly,
  selectDate,
  selectDueTime,
  selectGroups,
  selectKind,
  selectPlayers,
  submitTask,
} from './editorSteps';
import { expect, getVisibleText, test } from './fixtures';

const TIME_ZONE = 'Europe/Berlin';
/** Opening the platform's picker and choosing an option. */
const TAPS_PER_PICKER = 2;

const getFutureDate = (dayCount: number) => addDays(getLocalDate(Date.now(), TIME_ZONE), dayCount);
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getSummary = (page: Page) => page.getByRole('group', { name: 'Summary' });
const readTasks = (teamId: string) => readDocuments(getTeamCollection(createDevContext(), teamId, 'tasks'));
const readOccurrences = (teamId: string) =>
  readDocuments(getTeamCollection(createDevContext(), teamId, 'occurrences'));

/** Counts in the page, so that no step can hide a tap. Resolves to a function that reads the count. */
async function startCountingTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle((tapsPerPicker) => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    document.addEventListener(
      'change',
      ({ target }) => {
        if (target instanceof HTMLSelectElement) state.tapCount += tapsPerPicker;
      },
      true,
    );
    return state;
  }, TAPS_PER_PICKER);
  return () => counter.evaluate((state) => state.tapCount);
}

test('acceptance 2: a stretching task due tomorrow for everyone is upcoming for each player, at 0/3', async ({
  openApp,
}) => {
  const { coach, players } = await createTestTeam(createDevContext());
  const page = await openApp(coach);
  await openNewTask(page);
  await selectKind(page, 'stretching');
  await getTitleField(page).fill('Evening stretch');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(getSaveButton(page)).toHaveText('Assign to 3 players');
  await submitTask(page);

  await getButton(page, /^Evening stretch, Stretching/).click();
  await expect(page).toHaveURL(/\/results\//);
  await expect(getVisibleText(page, '0/3')).toBeVisible();
  for (const player of players) {
    const playerPage = await openApp(player);
    await expect(playerPage.getByRole('group', { name: 'Upcoming' })).toContainText('Evening stretch');
    await playerPage.close();
  }
});

test('for the whole team, a four-week weekly task takes at most 8 taps and a template at most 4', async ({
  openApp,
}) => {
  const players = Array.from({ length: 24 }, (_, index) => `Player ${index + 1}`);
  const { coach, teamId } = await createTestTeam(createDevContext(), { players });
  const page = await openApp(coach);

  const readSeriesTapCount = await startCountingTaps(page);
  await openNewTask(page);
  await selectKind(page, 'stretching');
  await getButton(page, 'Add exercises').click();
  await page.getByRole('checkbox', { name: 'Quad stretch' }).click();
  await closeSheet(page);
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await submitTask(page);
  expect(await readSeriesTapCount()).toBe(8);
  const series = await readOccurrences(teamId);
  const firstDate = series[0]!.localDate;
  expect(
    series.map(({ localDate, taskContent, resultsByPlayerId }) => [
      localDate,
      taskContent.title,
      Object.keys(resultsByPlayerId).length,
    ]),
  ).toEqual([0, 7, 14, 21].map((dayCount) => [addDays(firstDate, dayCount), 'Quad stretch', 24]));

  const readTemplateTapCount = await startCountingTaps(page);
  await openNewTask(page);
  await expect(getTitleField(page)).toHaveValue('Strength session');
  await getButton(page, 'Templates').click();
  await getButton(page, /^Legs and core/).click();
  await submitTask(page);
  expect(await readTemplateTapCount()).toBe(4);
  await expect(getButton(page, /^Legs and core,.*0 of 24/)).toBeVisible();
});

test('case 5: "7,5" km is saved as 7,500 m, in team time, for a team without players', async ({
  openApp,
}) => {
  const { coach, teamId } = await createTestTeam(createDevContext(), { players: [], timeZone: 'Asia/Tokyo' });
  const localDate = getFutureDate(5);
  const page = await openApp(coach, `/tasks/new?date=${localDate}`);
  await selectKind(page, 'run');
  await page.getByRole('textbox', { name: 'Target distance' }).fill('far');
  await getButton(page, 'Plan for the whole team').click();
  await expect(getVisibleText(page, 'Enter a number, such as 7.5.')).toBeVisible();
  await expect(getVisibleText(page, 'Still to check: Run plan')).toBeVisible();
  await page.getByRole('textbox', { name: 'Target distance' }).fill('7,5');
  await expect(getVisibleText(page, /^Still to check/)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Intervals' }).click();
  await expect(getTitleField(page)).toHaveValue('4 × 400 m intervals');
  await getButton(page, 'Add block').click();
  await page.getByRole('group', { name: 'Block 2' }).getByRole('textbox', { name: 'Run' }).fill('50');
  await getButton(page, 'Use time instead').click();
  await expect(getVisibleText(page, '1.6 km + 60 s running · 8 min rest · about 17 min')).toBeVisible();
  await getButton(page, 'Remove block 1').click();
  await expect(getTitleField(page)).toHaveValue('4 × 15 s intervals');
  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, '4 × (400 m + 15 s)')).toBeVisible();

  await page.getByRole('radio', { name: 'Distance' }).click();
  await selectDueTime(page, '7.30');
  await expect(getVisibleText(page, /^This is team time/)).toBeVisible();
  await submitTask(page);
  await expect(getVisibleText(page, /^No players yet/)).toBeVisible();
  await getButton(page, /^7.5 km run,/).click();
  await expect(getVisibleText(page, 'Nobody is assigned')).toBeVisible();
  await expect(getButton(page, 'Invite players')).toBeVisible();
  expect(await readTasks(teamId)).toMatchObject([
    {
      title: '7.5 km run',
      runPlan: { targetMeters: 7500, intervals: [], repeats: 1 },
      dueAt: Date.parse(`${localDate}T07:30+09:00`),
    },
  ]);
});

test('an edited exercise list survives a change of kind, a reload and an undone discard', async ({
  openApp,
}) => {
  const { coach, teamId, players } = await createTestTeam(createDevContext());
  const page = await openApp(coach, '/tasks/new');
  const exerciseList = page.getByRole('group', { name: 'Exercises' });
  await addLibraryExercises(page, ['Goblet squat', 'Plank']);
  await addCustomExercise(page, 'Sled push', { Reps: '6', Weight: '42,5', Rest: '1:30' });
  await getButton(page, 'More actions for Sled push').click();
  await getButton(page, 'Move up').click();
  await expect(exerciseList).toHaveText(/Goblet squat.*Sled push.*Plank/);

  // The drag handle lies to the left of the row's button.
  const rowBox = (await getButton(page, /^Goblet squat/).boundingBox())!;
  await page.mouse.move(rowBox.x - 10, rowBox.y + rowBox.height / 2);
  await page.mouse.down();
  await page.mouse.move(rowBox.x - 10, rowBox.y + rowBox.height * 2.5, { steps: 4 });
  await page.mouse.up();
  await expect(exerciseList).toHaveText(/Sled push.*Plank.*Goblet squat/);

  await getButton(page, 'More actions for Sled push').click();
  await getButton(page, 'Remove').click();
  await expect(exerciseList).not.toContainText('Sled push');
  await getButton(page, 'Undo').click();
  await getTitleField(page).fill('Winter block');
  await selectKind(page, 'rehab');
  await expect(exerciseList).not.toContainText('kg');
  await expect(getVisibleText(page, 'Still to check: Players')).toBeVisible();
  await selectPlayers(page, ['Mia Kern']);

  await page.reload();
  await expect(getTitleField(page)).toHaveValue('Winter block');
  await getButton(page, 'Discard').click();
  await expect(getTitleField(page)).toHaveValue('Strength session');
  await expect(exerciseList).not.toContainText('Plank');
  await getButton(page, 'Undo').click();
  await selectKind(page, 'strength');
  await submitTask(page);
  expect(await readTasks(teamId)).toMatchObject([
    {
      title: 'Winter block',
      painLimit: null,
      assignees: { type: 'players', playerIds: [players[0]!.userId] },
      exercises: [
        { name: 'Sled push', sets: 3, reps: 6, weightKg: 42.5, restSec: 90 },
        { libraryId: 'plank' },
        { libraryId: 'gobletSquat', weightKg: 12 },
      ],
    },
  ]);
});

test('the summary of a circuit for a group shows its dates, the 60-day limit and an absence', async ({
  openApp,
}) => {
  const context = createDevContext();
  const { coach, teamId, players } = await createTestTeam(context);
  const playerIds = players.slice(0, 2).map(({ userId }) => userId);
  const startDate = getFutureDate(3);
  await invokeCallable(context, coach.userId, 'saveGroup', {
    teamId,
    groupId: 'defence',
    name: 'Defence',
    playerIds,
  });
  await invokeCallable(context, coach.userId, 'saveAbsence', {
    teamId,
    absenceId: 'trip',
    playerId: playerIds[0]!,
    startDate,
    endDate: addDays(startDate, 7),
  });
  const page = await openApp(coach, '/tasks/new');
  await applyTemplate(page, 'Bodyweight circuit');
  await getButton(page, 'Increase Rounds').click();
  await getButton(page, /^Plank/).click();
  await page.getByRole('switch', { name: 'Measured test' }).click();
  await page.getByRole('radio', { name: 'Higher is better' }).click();
  await closeSheet(page);

  await selectDate(page, 'Due date', startDate);
  await repeatWeekly(page, ['Tuesday', 'Saturday'], 6);
  await selectGroups(page, ['Defence']);
  await expect(getSummary(page)).toContainText(/Tue and Sat at 18:00 until .*12 dates/);
  await expect(getSummary(page)).toContainText('Defence · 2 players · 1 away');
  await expect(getSummary(page)).toContainText('Excused while away: Mia Kern');
  const repeatUntil = addDays(startDate, 12 * 7 - 1);
  await selectDate(page, 'End date', repeatUntil);
  await expect(getSummary(page)).toContainText(/24 dates.*Dates appear 60 days ahead/);
  await submitTask(page);

  const [task] = await readTasks(teamId);
  expect(task).toMatchObject({
    circuit: { rounds: 4, workSec: 30, restSec: 20 },
    repeatDays: [2, 6],
    repeatUntil,
    assignees: { type: 'groups', groupIds: ['defence'] },
  });
  expect(task?.exercises.at(-1)?.test).toEqual({ unit: 'sec', betterDirection: 'higher' });
});

test('editing one date does not change the series, and editing the series does not change past dates', async ({
  openApp,
}) => {
  const context = createDevContext();
  const team = await createTestTeam(context);
  const firstDate = getFutureDate(-4);
  const localDates = [0, 7, 14].map((dayCount) => addDays(firstDate, dayCount));
  const { taskId } = await assignTestTask(context, team, {
    title: 'Mobility',
    dueAt: getTimeMs(firstDate, '18:00', TIME_ZONE),
    repeatDays: [getIsoWeekday(firstDate)],
    repeatUntil: localDates[2],
  });
  const page = await openApp(team.coach, `/tasks/${taskId}/edit?localDate=${localDates[1]}`);
  await getTitleField(page).fill('Short mobility');
  await expect(getSaveButton(page)).toHaveText('Save this date');
  await submitTask(page);

  await page.goto(`/tasks/${taskId}/edit`);
  await expect(getTitleField(page)).toHaveValue('Mobility');
  await expect(getVisibleText(page, /replace what was set separately/)).toBeVisible();
  await selectDueTime(page, '20:00');
  await expect(getSaveButton(page)).toHaveText('Save 2 upcoming dates');
  await submitTask(page);
  expect(
    (await readOccurrences(team.teamId)).map(({ taskContent, dueAt }) => [taskContent.title, dueAt]),
  ).toEqual([
    ['Mobility', getTimeMs(localDates[0]!, '18:00', TIME_ZONE)],
    ['Short mobility', getTimeMs(localDates[1]!, '20:00', TIME_ZONE)],
    ['Mobility', getTimeMs(localDates[2]!, '20:00', TIME_ZONE)],
  ]);
});

test('two staff editing at once choose between both versions', async ({ openApp }) => {
  const context = createDevContext();
  const team = await createTestTeam(context, { assistants: ['Omar Haddad'] });
  const { taskId } = await assignTestTask(context, team, {
    dueAt: getTimeMs(getFutureDate(3), '18:00', TIME_ZONE),
    exercises: [{ name: 'Wrist circles', durationSec: 45 }],
  });
  const coachPage = await openApp(team.coach, `/tasks/${taskId}/edit`);
  const assistantPage = await openApp(team.assistants[0]!, `/tasks/${taskId}/edit`);
  await getTitleField(assistantPage).fill('Omar’s plan');
  await getTitleField(coachPage).fill('Jana’s plan');
  await addLibraryExercises(coachPage, ['Butterfly stretch']);
  await submitTask(coachPage);

  await getSaveButton(assistantPage).click();
  await expect(assistantPage.getByRole('group', { name: 'Their version' })).toContainText(
    /Jana’s plan.*Exercise 2.*Butterfly stretch/,
  );
  await expect(assistantPage.getByRole('dialog')).not.toContainText('Wrist circles');
  await expect(assistantPage.getByRole('group', { name: 'Your version' })).toContainText('Omar’s plan');
  expect(await readTasks(team.teamId)).toMatchObject([{ title: 'Jana’s plan', revision: 2 }]);
  await getButton(assistantPage, 'Use their version').click();
  await expect(getTitleField(assistantPage)).toHaveValue('Jana’s plan');

  // The restored draft is still based on revision 1, also after a reload.
  await getButton(assistantPage, 'Undo').click();
  await expect(getTitleField(assistantPage)).toHaveValue('Omar’s plan');
  await assistantPage.reload();
  await getSaveButton(assistantPage).click();
  await getButton(assistantPage, 'Save my version').click();
  await expect(getButton(coachPage, /^Omar’s plan,/)).toBeVisible();
});

test('a duplicate saved as a team template serves all staff, and only its author can delete it', async ({
  openApp,
}) => {
  const context = createDevContext();
  const team = await createTestTeam(context, { assistants: ['Omar Haddad'] });
  const { occurrenceId } = await assignTestTask(context, team, {
    title: 'Keeper mobility',
    exercises: [{ name: 'Wrist circles', durationSec: 45 }],
    dueAt: getTimeMs(getFutureDate(-3), '18:00', TIME_ZONE),
    assignees: { type: 'players', playerIds: [team.players[0]!.userId] },
  });
  const coachPage = await openApp(team.coach, `/tasks/new?duplicateOccurrenceId=${occurrenceId}`);
  await getButton(coachPage, 'More actions for Draft').click();
  await getButton(coachPage, 'Save as template').click();

  const assistantPage = await openApp(team.assistants[0]!, '/tasks/new?showTemplates=1');
  const templateRow = getButton(assistantPage, /^Keeper mobility/);
  await expect(templateRow).toContainText('1 exercise · Jana Weber');
  await expect(getButton(assistantPage, /^Delete template/)).toHaveCount(0);
  await templateRow.click();
  await expect(getButton(assistantPage, /^Wrist circles/)).toContainText('45 s');
  await getButton(assistantPage, 'Templates').click();

  await getButton(coachPage, 'Templates').click();
  await getButton(coachPage, 'Delete template Keeper mobility').click();
  await getButton(coachPage, 'Undo').click();
  await getButton(coachPage, 'Delete template Keeper mobility').click();
  await expect(templateRow).toHaveCount(0);
  await getButton(coachPage, 'Close').click();
  await expect(getSaveButton(coachPage)).toHaveText('Assign to 1 player');
  await submitTask(coachPage);
  expect((await readTasks(team.teamId)).map(({ title }) => title)).toEqual([
    'Keeper mobility',
    'Keeper mobility',
  ]);
});
