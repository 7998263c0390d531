import type { Occurrence } from '../model/assignment';
import type { Review } from '../model/review';
import { getAssignmentId } from '../paths';

/** `occurrence` as it will be once the server has applied `reviews`. Keeps its identity if none affects it. */
export function applyReviews(occurrence: Occurrence, reviews: readonly Review[]): Occurrence {
  const changedEntries = reviews.flatMap(({ assignmentId, playerId }) => {
    const result = occurrence.resultsByPlayerId[playerId];
    return result && !result.reviewed && assignmentId === getAssignmentId(occurrence.id, playerId)
      ? [[playerId, { ...result, reviewed: true }] as const]
      : [];
  });
  return changedEntries.length === 0
    ? occurrence
    : {
        ...occurrence,
        resultsByPlayerId: { ...occurrence.resultsByPlayerId, ...Object.fromEntries(changedEntries) },
      };
}
