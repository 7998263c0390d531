import type { Query } from 'firebase-admin/firestore';

import type { LiveQuery } from '@/firebase/liveQuery';
import { createMembershipsQuery } from '@/firebase/queries/core';
import { createAnalysisOccurrencesQuery } from '@/firebase/queries/statistics';
import { flattenOccurrences } from '@/logic/results/datedResults';
import { createPeriod, isInRange } from '@/logic/statistics/periods';
import type { CollectionSource } from '@/services/backend';
import { assignTestTask } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { readDocuments } from '@functions/documents';
import { createIsolatedContext } from '@test/support/serverContext';

const currentTimeMs = Date.parse('2027-01-07T12:00Z');
const context = createIsolatedContext({ currentTimeMs });

async function readQuery<Data>({ source, selectData }: LiveQuery<Data>): Promise<Data> {
  const { path, filters = [] } = source as CollectionSource;
  const query = filters.reduce<Query>(
    (baseQuery, filter) => baseQuery.where(...filter),
    context.firestore.collection(path),
  );
  return selectData(await readDocuments(query));
}

test('the 90-day rates of 30 players read less than a tenth as many documents as there are assignments', async () => {
  const testTeam = await createTestTeam(context, {
    players: Array.from({ length: 30 }, (_, index) => `Player ${index}`),
  });
  await assignTestTask(context, testTeam, {
    dueAt: Date.parse('2026-09-07T16:00Z'),
    repeatDays: [1, 3],
    repeatUntil: '2027-02-28',
  });
  const period = createPeriod(90, '2027-01-07', testTeam.team.timeZone);
  const memberships = await readQuery(createMembershipsQuery(testTeam.teamId));
  const occurrences = await readQuery(createAnalysisOccurrencesQuery(testTeam.teamId, period));

  // 13 Mondays and 13 Wednesdays lie between 10 October and 7 January.
  const assignmentCount = 30 * 26;
  expect(flattenOccurrences(occurrences).filter(({ dueAt }) => isInRange(dueAt, period))).toHaveLength(
    assignmentCount,
  );
  expect((memberships.length + occurrences.length) / assignmentCount).toBeLessThanOrEqual(0.1);
});
