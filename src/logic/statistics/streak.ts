import { max, min } from 'd3-array';

import type { Assignment } from '../model/assignment';
import { isCompletedStatus } from '../status';

type StreakAssignment = Pick<Assignment, 'status' | 'dueAt' | 'completedAt'>;

/** A shorter streak is neither shown on Tasks nor shareable. */
export const MIN_STREAK_LENGTH = 2;
const EARLY_MILESTONES = [25, 10, 5];
const MILESTONE_INTERVAL = 50;

export function hasMissedAssignment(assignments: readonly StreakAssignment[]): boolean {
  return assignments.some(({ status }) => status === 'missed');
}

function listStreakAssignments(assignments: readonly StreakAssignment[]): StreakAssignment[] {
  const lastMissedDueAt = max(assignments, ({ status, dueAt }) => (status === 'missed' ? dueAt : undefined));
  return assignments.filter(
    ({ status, dueAt }) => isCompletedStatus(status) && dueAt > (lastMissedDueAt ?? -Infinity),
  );
}

/** The completed assignments that are due after the last missed one. Open and excused ones are skipped. */
export function computeStreakLength(assignments: readonly StreakAssignment[]): number {
  return listStreakAssignments(assignments).length;
}

/** The highest milestone of the current streak: 5, 10, 25 or a multiple of 50. */
export function findStreakMilestone(assignments: readonly StreakAssignment[]) {
  const streak = listStreakAssignments(assignments);
  const streakLength =
    streak.length >= MILESTONE_INTERVAL
      ? streak.length - (streak.length % MILESTONE_INTERVAL)
      : EARLY_MILESTONES.find((milestone) => milestone <= streak.length);
  if (streakLength === undefined) return null;
  const completionTimes = streak
    .map(({ completedAt, dueAt }) => completedAt ?? dueAt)
    .sort((left, right) => left - right);
  return {
    streakLength,
    startedAt: min(streak, ({ dueAt }) => dueAt)!,
    reachedAt: completionTimes[streakLength - 1]!,
  };
}
