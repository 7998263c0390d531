import { useMemo } from 'react';

import {
  createAnyPlayerQuery,
  createPastOccurrencesQuery,
  createUpcomingOccurrencesQuery,
} from '@/firebase/queries/planner';
import { indexById } from '@/logic/objects';
import { filterOccurrences, isFilterActive, type TaskFilter } from '@/logic/planner/taskFilter';
import { groupOccurrences } from '@/logic/planner/taskSections';
import { getDayStartMs, getLocalDate } from '@/logic/time';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { combineQueryResults, useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

const HISTORY_PAGE_SIZE = 18;
/** Search and filters run on the device, so they load at least this much history. */
const FILTERED_HISTORY_COUNT = 72;

export type TaskList = ReturnType<typeof useTaskList>;

/** The staff's task list. It reads occurrences only, so its reads grow with neither the team nor its history. */
export function useTaskList(filter: TaskFilter, searchText: string) {
  const { teamId, timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const todayStartMs = getDayStartMs(getLocalDate(currentTimeMs, timeZone), timeZone);
  const isFiltered = isFilterActive(filter, searchText);
  const upcomingResult = useLiveQuery(createUpcomingOccurrencesQuery(teamId, todayStartMs));
  const {
    result: pastResult,
    hasMore,
    loadMore,
  } = usePagedQuery(
    (limit) => createPastOccurrencesQuery(teamId, todayStartMs, limit),
    HISTORY_PAGE_SIZE,
    (occurrences) => isFiltered && occurrences.length < FILTERED_HISTORY_COUNT,
  );

  const sections = useMemo(() => {
    if (!upcomingResult.data || !pastResult.data) return [];
    // After midnight, the previous day's copy of one query overlaps the other until it is renewed.
    const occurrences = [...indexById([...upcomingResult.data, ...pastResult.data]).values()];
    return groupOccurrences(filterOccurrences(occurrences, filter, searchText), currentTimeMs);
  }, [upcomingResult.data, pastResult.data, filter, searchText, currentTimeMs]);

  return {
    result: combineQueryResults({ upcomingResult, pastResult }),
    sections,
    isFiltered,
    hasMore,
    loadMore,
    oldestLoadedDueAt: pastResult.data?.at(-1)?.dueAt,
  };
}

/** Whether the team has an active player; undefined while that is unknown. */
export function useHasPlayers(): boolean | undefined {
  const { data } = useLiveQuery(createAnyPlayerQuery(useActiveTeam().teamId));
  return data && data.length > 0;
}
