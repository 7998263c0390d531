import { useCallback, useMemo } from 'react';

import { createOccurrenceQuery, createTaskQuery } from '@/firebase/queries/core';
import { createNextOccurrenceQuery, createPreviousOccurrencesQuery } from '@/firebase/queries/results';
import type { Occurrence } from '@/logic/model/assignment';
import { findUncompletedStreaks } from '@/logic/results/alerts';
import { applyReviews } from '@/logic/results/localReviews';
import { buildResultRows } from '@/logic/results/resultRows';
import { summarizeOccurrence } from '@/logic/results/resultSummary';
import { getSeriesPosition } from '@/logic/results/series';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { type QueryResult, useLiveQuery, useMappedResult } from '../useLiveQuery';
import { useRoster } from '../useRoster';
import { useLocalReviews } from './useLocalReviews';
import { type PlayerLabelGetter, usePlayerLabels } from './usePlayerLabels';
import { useRecentOccurrences } from './useRecentOccurrences';

/** The occurrence comes from the task list if it is there, so it opens at once and offline. */
export function useOccurrence(occurrenceId: string): QueryResult<Occurrence | null> {
  const { teamId } = useActiveTeam();
  const listResult = useRecentOccurrences();
  const listedOccurrence = listResult.data?.find(({ id }) => id === occurrenceId);
  const documentResult = useLiveQuery(listedOccurrence ? null : createOccurrenceQuery(teamId, occurrenceId));
  return listedOccurrence ? { ...listResult, data: listedOccurrence } : documentResult;
}

/** Requested after the roster, because these large documents would delay it and with it the first rows. */
function useEarlierOccurrences(occurrence: Occurrence | null): Occurrence[] | undefined {
  const { data: roster } = useRoster();
  return useLiveQuery(occurrence && roster ? createPreviousOccurrencesQuery(occurrence) : null).data;
}

/** The summary is ready at once. The rows wait for the roster; comparisons appear once earlier dates have loaded. */
export function useTaskResults(occurrence: Occurrence) {
  const currentTimeMs = useCurrentTime();
  const localReviews = useLocalReviews();
  const { data: recentOccurrences } = useRecentOccurrences();
  const earlierOccurrences = useEarlierOccurrences(occurrence);
  const { kind } = occurrence.taskContent;
  const previousOccurrences = useMemo(
    () => (earlierOccurrences ?? []).filter(({ taskContent }) => taskContent.kind === kind),
    [earlierOccurrences, kind],
  );
  const summary = useMemo(
    () => summarizeOccurrence(applyReviews(occurrence, localReviews), previousOccurrences[0], currentTimeMs),
    [occurrence, localReviews, previousOccurrences, currentTimeMs],
  );
  const streaksByPlayerId = useMemo(
    () => findUncompletedStreaks(recentOccurrences ?? [], currentTimeMs),
    [recentOccurrences, currentTimeMs],
  );
  const rowsResult = useMappedResult(
    usePlayerLabels(),
    useCallback(
      (getPlayerLabel: PlayerLabelGetter) =>
        buildResultRows({ summary, previousOccurrences, streaksByPlayerId, getPlayerLabel, currentTimeMs }),
      [summary, previousOccurrences, streaksByPlayerId, currentTimeMs],
    ),
  );
  return { summary, rowsResult, localReviews };
}

/** The neighbouring dates of a repeat, and the position of `occurrence` among all of them. */
export function useSeriesNavigation(occurrence: Occurrence) {
  const { teamId, timeZone } = useActiveTeam();
  const { taskId, localDate } = occurrence;
  const isRepeat = occurrence.repeatDays !== null;
  const { data: task } = useLiveQuery(isRepeat ? createTaskQuery(teamId, taskId) : null);
  const previousOccurrences = useEarlierOccurrences(isRepeat ? occurrence : null);
  const { data: nextOccurrences } = useLiveQuery(isRepeat ? createNextOccurrenceQuery(occurrence) : null);
  const previousCount = previousOccurrences?.length;
  const seriesPosition = useMemo(
    () =>
      task && previousCount !== undefined
        ? getSeriesPosition(task, localDate, previousCount, timeZone)
        : undefined,
    [task, localDate, previousCount, timeZone],
  );
  return {
    previousOccurrenceId: previousOccurrences?.[0]?.id,
    nextOccurrenceId: nextOccurrences?.[0]?.id,
    seriesPosition,
  };
}
