import { range } from 'd3-array';

import { createPlayerAssignmentsQuery, createRecentCompletionsQuery } from '@/firebase/queries/assignments';
import { createOwnMembershipsQuery } from '@/firebase/queries/core';
import { createOwnReactionsQuery } from '@/firebase/queries/feed';
import { createAssignmentRunsQuery } from '@/firebase/queries/runs';
import { createFreeRunQueries, createRunHistoryQuery } from '@/firebase/queries/statistics';
import { createPeriod } from '@/logic/statistics/periods';

import {
  buildMembership,
  buildReaction,
  indexByPath,
  OTHER_TEAM_ID,
  STAFF,
  TEAM_ID,
} from './support/documents';
import { listAllowedActors, setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

const createGroupSource = (path, ...filters) => ({ type: 'collectionGroup', path, filters });

const listReaders = (source) => listAllowedActors((actor) => rules.canRead(actor, source));

async function readPaths(actor, { source }) {
  return (await rules.readSource(actor, source)).docs.map(({ ref }) => ref.path);
}

test.each([
  ['memberships', createOwnMembershipsQuery('player'), ['player']],
  ['reactions', createOwnReactionsQuery(TEAM_ID, 'player', 0), ['player']],
  ['assignments', createPlayerAssignmentsQuery(TEAM_ID, 'player', 0, 'test'), ['player', ...STAFF]],
  ['completions', createRecentCompletionsQuery(TEAM_ID, 'player'), ['player', ...STAFF]],
  [
    'runs in the team',
    createRunHistoryQuery({ userId: 'player', teamId: TEAM_ID }, 10),
    ['player', ...STAFF],
  ],
  ['runs in all teams', createRunHistoryQuery({ userId: 'player', teamId: null }, 10), ['player']],
  ['runs of one assignment', createAssignmentRunsQuery('player', 'assignment'), ['player']],
])("the readers of the app's query for a player's %s", async (_name, { source }, expectedReaders) => {
  expect(await listReaders(source)).toEqual(expectedReaders);
});

describe('collection group queries', () => {
  test('a user finds their active memberships in every team', async () => {
    await rules.storeDocuments(
      indexByPath([
        buildMembership('player', 'assistant', { teamId: OTHER_TEAM_ID }),
        buildMembership('player', 'player', { teamId: 'u15', active: false }),
      ]),
    );
    expect(await readPaths('player', createOwnMembershipsQuery('player'))).toEqual([
      'teams/u17/memberships/player',
      'teams/u19/memberships/player',
    ]);
  });

  test('a member finds their reactions, and a removed member does not', async () => {
    await rules.storeDocuments(indexByPath(['player', 'teammate', 'removed'].map(buildReaction)));
    expect(await readPaths('player', createOwnReactionsQuery(TEAM_ID, 'player', 0))).toEqual([
      'teams/u17/posts/base-post/reactions/player',
    ]);
    expect(await listReaders(createOwnReactionsQuery(TEAM_ID, 'removed', 0).source)).toEqual([]);
  });

  test.each([
    ['all active memberships', createGroupSource('memberships', ['active', '==', true])],
    ['memberships that include inactive ones', createGroupSource('memberships', ['userId', '==', 'removed'])],
    ["a team's reactions", createGroupSource('reactions', ['teamId', '==', TEAM_ID])],
    ['reactions in any team', createGroupSource('reactions', ['userId', '==', 'player'])],
    ['run details', createGroupSource('details', ['userId', '==', 'player'])],
    ...['tasks', 'occurrences', 'assignments', 'completions', 'reviews', 'absences', 'posts'].map((path) => [
      path,
      createGroupSource(path, ['teamId', '==', TEAM_ID], ['playerId', '==', 'player']),
    ]),
  ])('nobody lists %s', async (_name, source) => {
    expect(await listReaders(source)).toEqual([]);
  });
});

describe('the runs of several players', () => {
  function createQueries(playerIds) {
    const players = playerIds.map((playerId) => buildMembership(playerId, 'player').data);
    return createFreeRunQueries(TEAM_ID, players, createPeriod(30, '2027-01-14', 'Europe/Berlin'));
  }

  test('staff read the free runs of a whole squad', async () => {
    const playerIds = range(24).map((index) => `player-${index}`);
    await rules.storeDocuments(indexByPath(playerIds.map((playerId) => buildMembership(playerId, 'player'))));
    const queries = createQueries(playerIds);
    const outcomes = await Promise.all(queries.map(({ source }) => rules.canRead('assistant', source)));
    expect(new Set(outcomes)).toEqual(new Set([true]));
  });

  test('a query that could return the runs of a removed member is denied', async () => {
    const [{ source }] = createQueries(['player', 'removed']);
    expect(await listReaders(source)).toEqual([]);
    expect(await listReaders({ path: 'runs', filters: [['teamId', '==', TEAM_ID]] })).toEqual([]);
  });
});
