import { max } from 'd3-array';

import {
  createBestSubject,
  createRunSubject,
  createStreakSubject,
  createTaskSubject,
  type DatedSubject,
} from '@/logic/feed/postSubjects';
import { sortByValue } from '@/logic/sorting';
import { computeStreakLength, MIN_STREAK_LENGTH } from '@/logic/statistics/streak';

import { useOwnAssignmentHistory } from '../progress/useAssignmentHistory';
import { usePersonalBests } from '../progress/usePersonalBests';
import { useRunHistory } from '../progress/useRunHistory';
import { useActiveTeam } from '../useActiveTeam';
import { combineQueryResults, type QueryResult } from '../useLiveQuery';

/** The player's streak and personal bests, then their runs and completed tasks, latest first. */
export function useShareableSubjects(): QueryResult<DatedSubject[]> {
  const scope = { userId: useActiveTeam().userId, teamId: null };
  const result = combineQueryResults({
    assignments: useOwnAssignmentHistory().result,
    runs: useRunHistory(scope).result,
    bests: usePersonalBests(scope),
  });
  if (!result.data) return { ...result, data: undefined };

  const { assignments, runs, bests } = result.data;
  const streakLength = computeStreakLength(assignments);
  const lastCompletedAt = max(assignments, ({ completedAt }) => completedAt) ?? 0;
  const sessions = [
    ...runs.flatMap((run) => {
      const subject = createRunSubject(run);
      return subject ? { subject, reachedAt: run.endedAt } : [];
    }),
    ...assignments.flatMap((assignment) => {
      const subject = assignment.runId === null && createTaskSubject(assignment);
      return subject ? { subject, reachedAt: assignment.completedAt ?? 0 } : [];
    }),
  ];
  const data = [
    ...(streakLength >= MIN_STREAK_LENGTH
      ? [{ subject: createStreakSubject(streakLength), reachedAt: lastCompletedAt }]
      : []),
    ...bests.map((best) => ({ subject: createBestSubject(best), reachedAt: best.run.endedAt })),
    ...sortByValue(sessions, ({ reachedAt }) => reachedAt, 'descending'),
  ];
  return { ...result, data };
}
