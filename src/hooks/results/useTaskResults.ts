import { useCallback, useMemo } from 'react';

import type { Occurrence } from '@/logic/model/assignment';
import { findUncompletedStreaks } from '@/logic/results/alerts';
import { applyReviews } from '@/logic/results/localReviews';
import { buildResultRows } from '@/logic/results/resultRows';
import { summarizeOccurrence } from '@/logic/results/resultSummary';

import { useCurrentTime } from '../useCurrentTime';
import { useMappedResult } from '../useLiveQuery';
import { useEarlierOccurrences } from './useEarlierOccurrences';
import { useLocalReviews } from './useLocalReviews';
import { type PlayerLabelGetter, usePlayerLabels } from './usePlayerLabels';
import { useRecentOccurrences } from './useRecentOccurrences';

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
