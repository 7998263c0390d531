import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { CompletionReport } from '@/logic/model/completion';
import type { Run } from '@/logic/model/run';
import { getAssignmentId, getRunPath } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import {
  assignTestTask,
  completeTestAssignment,
  markTestTeamMissed,
  type TaskSpec,
} from '@dev/seed/taskBuilder';
import { createTestTeam, type TestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection } from '@functions/documents';
import { invokeCallable } from '@functions/handlers';
import { buildRunDocument } from '@test/support/statisticsDocuments';

import { expect, test } from './fixtures';

const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function saveRun(fields: Partial<Run>): Promise<Run> {
  const run = buildRunDocument(fields);
  await createDevContext().firestore.doc(getRunPath(run.id)).set(run);
  return run;
}

function buildSquatReport(weightKg: number): Partial<CompletionReport> {
  return { exerciseResults: [{ planned: { name: 'Squat' }, sets: [{ done: true, reps: 8, weightKg }] }] };
}

/**
 * | Days ago | Task     | Mia                | Ada                |
 * | -------- | -------- | ------------------ | ------------------ |
 * | 40       | strength | missed             | missed             |
 * | 10       | strength | done, 40 kg        | missed             |
 * | 4        | strength | late, 42.5 kg      | missed             |
 * | 3        | run      | done, 5 km tracked | missed             |
 * | 2        | rehab    | done, pain 2       | done, pain 6       |
 * | 2        | free run | 1 km and 9 km      |                    |
 */
async function arrangeHistory() {
  const context = createDevContext();
  const testTeam = await createTestTeam(context, { players: ['Mia Kern', 'Ada Obi'] });
  const { teamId } = testTeam;
  const [mia, ada] = testTeam.players as [TestUser, TestUser];
  const getPastTime = (dayCount: number) => context.currentTimeMs - dayCount * DAY_MS;

  async function assignTask(dayCount: number, spec: Partial<TaskSpec>) {
    const dueAt = getPastTime(dayCount);
    const { occurrenceId } = await assignTestTask(context, testTeam, { ...spec, dueAt });
    return ({ userId }: TestUser, report: Partial<CompletionReport>, delayMs = 0) =>
      completeTestAssignment(context, teamId, getAssignmentId(occurrenceId, userId), report, dueAt + delayMs);
  }

  const runner = { teamId, userId: mia.userId };
  const [completeEarlierLegs, completeLegs, completeRun, completeRehab, taskRun, shortRun] =
    await Promise.all([
      assignTask(10, { title: 'Legs', kind: 'strength' }),
      assignTask(4, { title: 'Legs', kind: 'strength' }),
      assignTask(3, { title: 'Easy run', kind: 'run' }),
      assignTask(2, { title: 'Ankle', kind: 'rehab' }),
      saveRun({
        ...runner,
        assignmentId: 'task',
        taskTitle: 'Easy run',
        endedAt: getPastTime(3),
        best1KmSec: 290,
        best5KmSec: 1500,
      }),
      saveRun({ ...runner, endedAt: getPastTime(2), distanceM: 1000, movingSec: 240, best1KmSec: 240 }),
      saveRun({ ...runner, endedAt: getPastTime(2) - HOUR_MS, distanceM: 9000, movingSec: 3240 }),
      assignTask(40, { title: 'Season opener', kind: 'strength' }),
      getTeamCollection(context, teamId, 'groups')
        .doc('defence')
        .set({ id: 'defence', teamId, name: 'Defence', playerIds: [ada.userId] }),
    ]);
  await Promise.all([
    completeEarlierLegs(mia, buildSquatReport(40)),
    completeLegs(mia, buildSquatReport(42.5), HOUR_MS),
    completeRun(mia, {
      runId: taskRun.id,
      runResult: { planned: null, distanceM: 5000, movingSec: 1500, workIntervals: [] },
    }),
    completeRehab(mia, { pain: 2 }),
    completeRehab(ada, { pain: 6 }),
  ]);
  await markTestTeamMissed(context, teamId);
  return { ...testTeam, mia, ada, shortRun };
}

test('Team Analysis, its export and the player page show the rates and volume of a known history', async ({
  openApp,
}) => {
  const { coach, ada } = await arrangeHistory();
  const page = await openApp(coach, '/progress');
  const playerRows = getGroup(page, 'Completion by player').getByRole('button', { name: /tasks?$/ });

  await expect(getGroup(page, '4 of 6 tasks: 67%')).toBeVisible();
  await expect(getGroup(page, 'distance: 15 km')).toBeVisible();
  await expect(page.getByText('+17 points')).toBeVisible();
  await expect(getGroup(page, 'Free runs')).toContainText('2 runs · 10 km · 5:48/km');
  await expect(playerRows.first()).toHaveAccessibleName('Ada Obi · 33% · 1 of 3 tasks');
  await page.getByRole('button', { name: /^Sort by Rate/ }).click();
  await expect(playerRows.first()).toHaveAccessibleName('Mia Kern · 100% · 3 of 3 tasks');

  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(getGroup(page, '5 of 10 tasks: 50%')).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(getGroup(page, '5 of 8 tasks: 63%')).toBeVisible();

  await page.getByRole('button', { name: 'Export' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /CSV/ }).click(),
  ]);
  const csvText = await readFile(await download.path(), 'utf8');
  expect(csvText).toMatch(/Ada Obi,25%?,1,0,3,0,1,,0,/);
  expect(csvText).toMatch(/Mia Kern,100%?,3,1,0,15,6,,2,/);

  await page.getByRole('combobox', { name: 'Task kind' }).selectOption({ label: 'Strength' });
  await expect(getGroup(page, '2 of 4 tasks: 50%')).toBeVisible();
  await page.getByRole('combobox', { name: 'Group' }).selectOption({ label: 'Defence' });
  await expect(getGroup(page, '0 of 2 tasks: 0%')).toBeVisible();

  await playerRows.click();
  await expect(getGroup(page, '1 of 4 due so far: 25%')).toBeVisible();
  await expect(getGroup(page, 'Strength')).toContainText('0/2');
  await expect(
    getGroup(page, 'Pain trend').getByRole('img', { name: /: 6, above the limit$/ }),
  ).toBeVisible();
  await getGroup(page, 'Task history')
    .getByRole('button', { name: /^Ankle/ })
    .click();
  await expect(page).toHaveURL(new RegExp(`/results/.+playerId=${ada.userId}`));
});

test('My Progress shows streak, rate, bests, weights and history, and a best opens its run', async ({
  openApp,
}) => {
  const { mia, shortRun } = await arrangeHistory();
  const page = await openApp(mia, '/progress');

  await expect(getGroup(page, 'tasks in a row: 4')).toBeVisible();
  await expect(getGroup(page, '4 of 4 due so far: 100%')).toBeVisible();
  await expect(getGroup(page, 'Weights and tests')).toContainText(/Squat\+2.5\skg since .+42.5\skg/);
  await expect(getGroup(page, 'Runs').getByRole('button')).toHaveText([
    /1\skm · 4:00\/km/,
    /9\skm · 6:00\/km/,
    /Easy run.*5\skm · 5:00\/km/,
  ]);
  await expect(getGroup(page, 'Task history').getByRole('button').last()).toHaveText(/Season openerMissed/);
  // The 5 km and the 10 km fall into one week or two, depending on the weekday.
  await expect(
    page.getByRole('img', { name: /^Kilometres per week.*: (15|5\. Week of [\w ]+: 10)(\. |$)/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Best 5 km: 25:00/ })).toBeVisible();
  await page.getByRole('button', { name: /^Best 1 km: 4:00/ }).click();
  await expect(page).toHaveURL(`/runs/${shortRun.id}`);
});

test('a team of 25 has the free runs of all players and a load flag, until that player is removed', async ({
  openApp,
}) => {
  const context = createDevContext();
  const names = Array.from({ length: 25 }, (_, index) => `Player ${index + 1}`);
  const { teamId, coach, players } = await createTestTeam(
    { ...context, currentTimeMs: context.currentTimeMs - 40 * DAY_MS },
    { players: names },
  );
  const { userId } = players[24]!;
  await Promise.all([
    ...players.map((player) => saveRun({ teamId, userId: player.userId, effort: 8 })),
    ...[7, 14, 21, 28, 35].map((ageDays) =>
      saveRun({ teamId, userId, effort: 4, endedAt: context.currentTimeMs - ageDays * DAY_MS }),
    ),
  ]);
  const page = await openApp(coach, '/progress');

  await expect(getGroup(page, 'distance: 125 km')).toBeVisible();
  await expect(getGroup(page, 'Weekly volume').getByRole('button')).toHaveText(
    /Player 25.* 200 (is|was) 2 times the usual\s100/,
  );
  await page.getByRole('textbox', { name: 'Search players' }).fill('25');
  await expect(page.getByRole('button', { name: 'Player 25 · – · 0 of 0 tasks · High load' })).toBeVisible();

  await invokeCallable(context, coach.userId, 'removeMember', { teamId, userId });
  await expect(getGroup(page, 'distance: 120 km')).toBeVisible();
  await expect(getGroup(page, 'Weekly volume').getByRole('button')).toHaveCount(0);
});
