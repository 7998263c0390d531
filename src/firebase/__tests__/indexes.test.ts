import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findMissingIndex } from '@test/support/indexCoverage';

const QUERY_DIRECTORY = path.join(__dirname, '../queries');
const OCCURRENCE = {
  id: 'a',
  teamId: 'a',
  taskId: 'a',
  dueAt: 1,
  repeatDays: null,
  taskContent: { title: 'a' },
};
const PERIOD = { dayCount: 7, weeksStartMs: 1, endMs: 2 };
const RUN_SCOPES = [null, 'a'].map((teamId) => ({ userId: 'a', teamId }));

/** Argument lists for the builders whose query shape depends on them. All others take ids, times and counts. */
const ARGUMENTS_BY_BUILDER = {
  createPreviousOccurrencesQuery: [[OCCURRENCE], [{ ...OCCURRENCE, repeatDays: [1] }]],
  createRunHistoryQuery: RUN_SCOPES.map((scope) => [scope, 1]),
  createFastestRunsQuery: RUN_SCOPES.flatMap((scope) => [1000, 5000].map((distanceM) => [scope, distanceM])),
  createFreeRunQueries: [['a', [{ userId: 'a', joinedAt: 1 }], PERIOD]],
};

const builders = readdirSync(QUERY_DIRECTORY)
  .flatMap((fileName) => Object.entries(require(path.join(QUERY_DIRECTORY, fileName))))
  .filter(([, value]) => typeof value === 'function');

test.each(builders)('firestore.indexes.json covers %s', (name, buildQuery) => {
  const sources = (ARGUMENTS_BY_BUILDER[name] ?? [['a', 'a', 1, 1]])
    .flatMap((args) => buildQuery(...args))
    .map(({ source }) => source);
  expect(
    sources
      .filter(({ type }) => type !== 'document')
      .map(findMissingIndex)
      .filter(Boolean),
  ).toEqual([]);
});

test.each([
  [
    'an equality and a range',
    {
      type: 'collection',
      path: 'other',
      filters: [
        ['a', '==', 1],
        ['b', '>', 1],
      ],
    },
  ],
  ['one field of a collection group', { type: 'collectionGroup', path: 'other', filters: [['a', '==', 1]] }],
  [
    'an exempted field',
    {
      type: 'collection',
      path: 'teams/a/occurrences',
      filters: [['resultsByPlayerId.a.status', '==', 'done']],
    },
  ],
])('a query on %s is reported without its index', (_description, source) => {
  expect(findMissingIndex(source)).not.toBeNull();
});
