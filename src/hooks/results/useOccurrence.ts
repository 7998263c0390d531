import { createOccurrenceQuery } from '@/firebase/queries/core';
import type { Occurrence } from '@/logic/model/assignment';

import { useActiveTeam } from '../useActiveTeam';
import { type QueryResult, useLiveQuery } from '../useLiveQuery';
import { useRecentOccurrences } from './useRecentOccurrences';

/** The occurrence comes from the task list if it is there, so it opens at once and offline. */
export function useOccurrence(occurrenceId: string): QueryResult<Occurrence | null> {
  const { teamId } = useActiveTeam();
  const listResult = useRecentOccurrences();
  const listedOccurrence = listResult.data?.find(({ id }) => id === occurrenceId);
  const documentResult = useLiveQuery(listedOccurrence ? null : createOccurrenceQuery(teamId, occurrenceId));
  return listedOccurrence ? { ...listResult, data: listedOccurrence } : documentResult;
}
