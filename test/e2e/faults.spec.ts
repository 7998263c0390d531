import { getAssignmentId, getRunPath } from '@/logic/paths';
import { DAY_MS } from '@/logic/time';
import { saveTestRun } from '@dev/seed/runBuilder';
import { assignTestTask, completeTestAssignment } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { FUNCTIONS_URL } from '@dev/settings';
import { getTeamCollection, readDocument } from '@functions/documents';

import { getSaveButton, getTitleField, openNewTask, submitTask } from './editorSteps';
import { expect, getVisibleText, test } from './fixtures';
import { expectResultRow, getTaskButton, markDone } from './playerSteps';

const TITLE = 'Evening session';

async function arrangeTask() {
  const context = createDevContext();
  const testTeam = await createTestTeam(context);
  const { occurrenceId } = await assignTestTask(context, testTeam, {
    title: TITLE,
    dueAt: Date.now() + 2 * DAY_MS,
  });
  const [player] = testTeam.players;
  return {
    ...testTeam,
    context,
    player,
    occurrenceId,
    assignmentId: getAssignmentId(occurrenceId, player.userId),
  };
}

test('with the functions down and then a lost reply, the editor keeps the task and saves it once', async ({
  openApp,
}) => {
  const context = createDevContext();
  const { teamId, coach } = await createTestTeam(context);
  const page = await openApp(coach);
  await openNewTask(page);
  await getTitleField(page).fill(TITLE);
  const countTasks = async () => (await getTeamCollection(context, teamId, 'tasks').get()).size;

  await page.route(`${FUNCTIONS_URL}/*`, (route) => route.abort(), { times: 1 });
  await getSaveButton(page).click();
  await expect(getVisibleText(page, /Try again later/)).toBeVisible();
  expect(await countTasks()).toBe(0);

  await page.route(`${FUNCTIONS_URL}/*`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getSaveButton(page).click();
  await expect.poll(countTasks).toBe(1);
  await expect(getSaveButton(page)).not.toHaveAttribute('aria-busy', 'true');

  await submitTask(page);
  await expect(page.getByRole('button', { name: new RegExp(`^${TITLE}`) })).toBeVisible();
  expect(await countTasks()).toBe(1);
});

test('a completion from a device whose clock is days ahead is done on time', async ({ openApp }) => {
  const { context, teamId, player, assignmentId } = await arrangeTask();
  const page = await openApp(player);
  await expect(getTaskButton(page, 'Upcoming', TITLE)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 2.5 * DAY_MS);
  await page.reload();
  await getTaskButton(page, 'Overdue', TITLE).click();
  await markDone(page, TITLE);
  await expect
    .poll(() => readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId)))
    .toMatchObject({ status: 'done' });
});

test("one player's malformed completion, post and run break none of the coach's screens", async ({
  openApp,
}) => {
  const { context, teamId, coach, player, occurrenceId, assignmentId } = await arrangeTask();
  await completeTestAssignment(context, teamId, assignmentId);
  await getTeamCollection(context, teamId, 'completions')
    .doc(assignmentId)
    .update({ effort: 5, exerciseResults: [null, { sets: 'many' }] });
  const post = { teamId, authorId: player.userId, runId: null, assignmentId: null, createdAt: Date.now() };
  for (const [text, streakLength] of [
    ['Valid post', 3],
    ['Malformed post', { nested: true }],
  ]) {
    const id = text.replace(' ', '-');
    await getTeamCollection(context, teamId, 'posts')
      .doc(id)
      .set({ ...post, id, text, achievement: { type: 'streak', streakLength } });
  }
  const run = await saveTestRun(context, {
    teamId,
    userId: player.userId,
    startedAt: Date.now() - DAY_MS,
    paceSecPerKm: 300,
    distanceM: 500,
  });
  await context.firestore.doc(getRunPath(run.id)).update({ splitsKm: [null], intervals: ['text'] });

  const page = await openApp(coach, `/results/${occurrenceId}?playerId=${player.userId}`);
  await expectResultRow(page, 'Mia Kern', ['Done', 'Effort 5']);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(getVisibleText(page, /(Valid|Malformed) post/)).toHaveText(['Valid post']);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('radio', { name: '90 days' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
});

test('My Progress opens offline on a device that has only shown Tasks', async ({ openApp }) => {
  const { context, teamId, player, assignmentId } = await arrangeTask();
  await completeTestAssignment(context, teamId, assignmentId);
  await saveTestRun(context, {
    teamId,
    userId: player.userId,
    startedAt: Date.now() - DAY_MS,
    paceSecPerKm: 300,
    distanceM: 1200,
  });
  const page = await openApp(player);
  await expect(getTaskButton(page, 'Done', TITLE)).toBeVisible();
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('BarPlot')),
  );

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('group', { name: 'task in a row: 1' })).toBeVisible();
});
