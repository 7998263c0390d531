import type { DisplayStatus } from './model/assignment';

export type StatusCounts = Record<DisplayStatus, number>;

export function countStatuses(results: Iterable<{ status: DisplayStatus }>): StatusCounts {
  const counts: StatusCounts = { done: 0, late: 0, missed: 0, open: 0, excused: 0 };
  for (const { status } of results) counts[status] += 1;
  return counts;
}

export interface CompletionRatio {
  completedCount: number;
  totalCount: number;
  /** From 0 to 1; null for 0 of 0. */
  rate: number | null;
}

function createRatio(completedCount: number, totalCount: number): CompletionRatio {
  return { completedCount, totalCount, rate: totalCount === 0 ? null : completedCount / totalCount };
}

/** The "7/12" of one occurrence: completed over all assignees who are not excused. */
export function getProgressRatio({ done, late, missed, open }: StatusCounts): CompletionRatio {
  return createRatio(done + late, done + late + missed + open);
}

/** (done + late) over the assignments that are past due and neither open nor excused. */
export function computeCompletionRate(
  results: readonly { status: DisplayStatus; dueAt: number }[],
  currentTimeMs: number,
): CompletionRatio {
  const { done, late, missed } = countStatuses(results.filter((result) => result.dueAt <= currentTimeMs));
  return createRatio(done + late, done + late + missed);
}
