import { RUN_DETAIL_IDS } from '@/logic/model/run';

import { buildMembership, buildRun, buildRunDetail, indexByPath, OTHER_TEAM_ID } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

const run = buildRun('player');
const route = buildRunDetail('player', 'route');
const runBatch = indexByPath([run, ...RUN_DETAIL_IDS.map((detailId) => buildRunDetail('player', detailId))]);
const deleteBatch = Object.fromEntries(Object.keys(runBatch).map((path) => [path, null]));
const ALL_IDS = ['run-player', 'chart', 'route', 'staffRoute'];

async function listReadableIds(actor) {
  const readableIds = [];
  for (const path of Object.keys(runBatch))
    if (await rules.canGet(actor, path)) readableIds.push(path.split('/').at(-1));
  return readableIds;
}

describe('run batches', () => {
  test('a run and its details are written and deleted together, and each batch can be replayed', async () => {
    for (const batch of [runBatch, runBatch, deleteBatch, deleteBatch])
      expect(await rules.canCommit('player', batch)).toBe(true);
  });

  test('a detail needs its run', async () => {
    expect(await rules.canSet('player', route)).toBe(false);
    await rules.storeDocument(run);
    expect(await rules.canCommit('player', { [run.path]: null, [route.path]: route.data })).toBe(false);
  });

  test('a detail has one of the three known ids', async () => {
    await rules.storeDocument(run);
    expect(
      await rules.canSet('player', { ...route, path: `${run.path}/details/extra` }, { id: 'extra' }),
    ).toBe(false);
  });

  test('nobody takes over a run or adds a detail to it in their own name', async () => {
    await rules.storeDocument(run);
    expect(await rules.canSet('teammate', run, { userId: 'teammate' })).toBe(false);
    expect(await rules.canSet('teammate', route, { userId: 'teammate' })).toBe(false);
  });

  test('a removed player uploads the batch without a team', async () => {
    await rules.storeDocument(buildMembership('player', 'player', { active: false }));
    expect(await rules.canCommit('player', runBatch)).toBe(false);
    expect(await rules.canCommit('player', { ...runBatch, [run.path]: { ...run.data, teamId: null } })).toBe(
      true,
    );
  });

  test('a run for a task can become a free run', async () => {
    const taskFields = { assignmentId: 'task_2026-01-05_player', taskTitle: 'Easy run', free: false };
    expect(await rules.canSet('player', run, taskFields)).toBe(true);
    expect(await rules.canSet('player', run)).toBe(true);
  });
});

describe('run visibility', () => {
  beforeEach(() => rules.storeDocuments(runBatch));

  test('hiding routes also hides the trimmed route of an earlier run', async () => {
    expect(await listReadableIds('coach')).toEqual(['run-player', 'chart', 'staffRoute']);
    expect(await rules.canUpdate('player', 'users/player', { routesVisibleToStaff: false })).toBe(true);
    expect(await listReadableIds('coach')).toEqual(['run-player', 'chart']);
    expect(await listReadableIds('player')).toEqual(ALL_IDS);
  });

  test('a former player keeps their runs and the staff lose them', async () => {
    await rules.storeDocument(buildMembership('player', 'player', { active: false }));
    expect(await listReadableIds('coach')).toEqual([]);
    expect(await listReadableIds('player')).toEqual(ALL_IDS);
  });

  test("the coach of the player's other team reads nothing", async () => {
    await rules.storeDocument(buildMembership('player', 'player', { teamId: OTHER_TEAM_ID }));
    expect(await listReadableIds('outsider')).toEqual([]);
  });

  test('a run without a team is private', async () => {
    await rules.storeDocuments({ [run.path]: { ...run.data, teamId: null } });
    expect(await listReadableIds('coach')).toEqual([]);
    expect(await listReadableIds('player')).toEqual(ALL_IDS);
  });

  test('details that outlived their run stay closed to whoever reuses its id', async () => {
    expect(await rules.canDelete('player', run.path)).toBe(true);
    expect(await rules.canSet('coach', run, { userId: 'coach' })).toBe(true);
    expect(await listReadableIds('coach')).toEqual(['run-player']);
  });
});
