import { createPlayerResult } from '@/logic/status';
import { getTeamCollection, readDocuments } from '@functions/documents';

export async function readTeamState(context, teamId) {
  const [tasks, occurrences, assignments] = await Promise.all(
    ['tasks', 'occurrences', 'assignments'].map((name) =>
      readDocuments(getTeamCollection(context, teamId, name)),
    ),
  );
  return {
    tasks,
    occurrences,
    assignments,
    liveAssignments: assignments.filter(({ cancelledAt }) => cancelledAt === null),
  };
}

export function expectConsistentOccurrences({ occurrences, liveAssignments }) {
  const expectedResults = Object.fromEntries(occurrences.map(({ id }) => [id, {}]));
  for (const assignment of liveAssignments)
    expectedResults[assignment.occurrenceId][assignment.playerId] = createPlayerResult(assignment);
  expect(Object.fromEntries(occurrences.map(({ id, resultsByPlayerId }) => [id, resultsByPlayerId]))).toEqual(
    expectedResults,
  );
  for (const { cancelledAt, resultsByPlayerId } of occurrences) {
    if (cancelledAt !== null) expect(resultsByPlayerId).toEqual({});
  }
}
