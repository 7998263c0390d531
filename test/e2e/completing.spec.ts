import { getAssignmentId } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { assignTestTask, type TaskSpec } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection, readDocument } from '@functions/documents';

import { expect, getVisibleText, test } from './fixtures';
import { expectResultRow, getTaskButton, markDone, pressButton } from './playerSteps';

const TITLE = 'Evening session';

async function arrangeTask(taskSpec: Partial<TaskSpec> = {}) {
  const context = createDevContext();
  const testTeam = await createTestTeam(context, { players: ['Mia Kern'] });
  const { teamId, coach } = testTeam;
  const player = testTeam.players[0]!;
  const { occurrenceId } = await assignTestTask(context, testTeam, {
    title: TITLE,
    dueAt: Date.now() + 2 * DAY_MS,
    ...taskSpec,
  });
  const assignmentId = getAssignmentId(occurrenceId, player.userId);
  return {
    coach,
    player,
    occurrenceId,
    assignTask: (spec: TaskSpec) => assignTestTask(context, testTeam, spec),
    detailPath: `/assignments/${assignmentId}`,
    readAssignment: () => readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId)),
    listCompletions: async () => (await getTeamCollection(context, teamId, 'completions').get()).docs,
  };
}

test('acceptance 3: a task marked done on time with effort 6 shows as done with effort 6', async ({
  openApp,
}) => {
  const { coach, player, occurrenceId, assignTask } = await arrangeTask();
  await assignTask({ title: 'Morning mobility', dueAt: Date.now() - HOUR_MS });
  const coachPage = await openApp(coach, `/results/${occurrenceId}`, {
    viewport: { width: 1280, height: 800 },
  });
  const playerPage = await openApp(player, '/', { viewport: { width: 320, height: 440 } });
  await expectResultRow(coachPage, 'Mia Kern', ['Open']);

  const overdueRow = getTaskButton(playerPage, 'Overdue', 'Morning mobility');
  await expect(overdueRow).toBeVisible();
  await expect(overdueRow).not.toBeInViewport();
  await pressButton(playerPage, '1 overdue');
  await expect(overdueRow).toBeInViewport({ ratio: 1 });

  await getTaskButton(playerPage, 'Upcoming', TITLE).click();
  await playerPage.getByRole('radio', { name: 'Effort 6' }).click();
  await markDone(playerPage, TITLE);

  await expectResultRow(coachPage, 'Mia Kern', ['Done', 'Effort 6']);
});

test('an offline completion takes two taps, survives a reload and uploads once', async ({
  openApp,
  baseURL,
}) => {
  const { player, readAssignment, listCompletions } = await arrangeTask({
    exercises: [{ name: 'Calves', durationSec: 30 }],
  });
  const page = await openApp(player);
  await expect(getTaskButton(page, 'Upcoming', TITLE)).toBeVisible();
  await page.context().setOffline(true);

  await getTaskButton(page, 'Upcoming', TITLE).click();
  await markDone(page, TITLE);
  // A phone has the app installed: for the reload, its files are reachable and the backend is not.
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await expect(getTaskButton(page, 'Done', TITLE)).toContainText('Waiting to upload');
  await expect(getVisibleText(page, 'Offline · showing the last saved copy')).toBeVisible();
  await expect(getVisibleText(page, '1 change waiting to upload')).toBeVisible();
  expect(await listCompletions()).toHaveLength(0);

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /waiting to upload/i)).toHaveCount(0);
  await expect.poll(readAssignment).toMatchObject({ status: 'done' });
  expect((await readAssignment())?.metrics).toEqual({});
  const completions = await listCompletions();
  expect(completions.map(({ createTime, updateTime }) => updateTime.isEqual(createTime))).toEqual([true]);
});

test('a second tab completes a task, and warns when it goes offline', async ({ openApp }) => {
  const { player, detailPath } = await arrangeTask();
  const firstTab = await openApp(player);
  await expect(getTaskButton(firstTab, 'Upcoming', TITLE)).toBeVisible();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(detailPath);
  await markDone(secondTab, TITLE);
  await expect(getTaskButton(firstTab, 'Done', TITLE)).toBeVisible();

  await firstTab.context().setOffline(true);
  await expect(getVisibleText(secondTab, /keep this tab open/)).toBeVisible();
  await expect(getVisibleText(firstTab, /showing the last saved copy/)).toBeVisible();
});

test('case 6: 425 kg corrected to 42.5 kg recomputes the result and keeps completedAt', async ({
  openApp,
}) => {
  const { player, detailPath, readAssignment } = await arrangeTask({
    kind: 'strength',
    exercises: [{ name: 'Squat', sets: 2, reps: 10, weightKg: 40 }],
  });
  const page = await openApp(player, detailPath);
  const weightField = page.getByRole('textbox', { name: 'Squat, set 1: weight' });
  await weightField.fill('425');
  await page.getByRole('checkbox', { name: 'Squat, set 1' }).click();
  await page.reload();
  await expect(weightField).toHaveValue('425');
  await pressButton(page, 'Mark done');
  await expect(getVisibleText(page, 'Squat: 425 kg (plan: 40 kg)')).toBeVisible();
  await pressButton(page, 'Yes, save');
  await expect.poll(readAssignment).toMatchObject({ metrics: { volumeKg: 4250, planRatio: 0.5 } });
  const completedAt = (await readAssignment())?.completedAt;

  await getTaskButton(page, 'Done', TITLE).click();
  await pressButton(page, 'Correct');
  await weightField.fill('42,5');
  await pressButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Volume · kg: 425', exact: true })).toBeVisible();
  await expect.poll(readAssignment).toMatchObject({ completedAt, metrics: { volumeKg: 425 } });

  await pressButton(page, 'Mark as not done');
  await pressButton(page, 'Reopen task');
  await expect(weightField).toHaveValue('42.5');
  await expect.poll(readAssignment).toMatchObject({ status: 'open', completedAt: null });
});

test('a guided session resumes from Tasks after the app was closed, and its task can be shared', async ({
  openApp,
}) => {
  const { player, detailPath, readAssignment } = await arrangeTask({
    kind: 'strength',
    exercises: [{ name: 'Push-up', sets: 3, reps: 8 }],
  });
  const page = await openApp(player, detailPath);
  await pressButton(page, 'Guide me');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, /^Set 3 of 3/)).toBeVisible();

  await page.goto('/');
  await pressButton(page, 'Continue session');
  await expect(getVisibleText(page, 'Paused')).toBeVisible();
  await pressButton(page, 'Resume');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, /^2 of 3 done/)).toBeVisible();
  await markDone(page, TITLE);
  await expect
    .poll(readAssignment)
    .toMatchObject({ exerciseResults: [{ sets: [{ done: true }, { done: false }, { done: true }] }] });

  await getTaskButton(page, 'Done', TITLE).click();
  await pressButton(page, 'Share to team');
  await pressButton(page, 'Post to feed');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page).toHaveURL('/feed');
  await expect(getVisibleText(page, TITLE)).toBeVisible();
});
