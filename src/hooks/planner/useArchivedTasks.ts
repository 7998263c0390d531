import { createArchivedTasksQuery, createLatestOccurrenceQuery } from '@/firebase/queries/planner';

import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 50;

export function useArchivedTasks() {
  const { teamId } = useActiveTeam();
  return usePagedQuery((limit) => createArchivedTasksQuery(teamId, limit), PAGE_SIZE);
}

/** The date whose results an archived task opens; null if it has none, undefined while that is unknown. */
export function useLatestOccurrence(taskId: string) {
  const { data } = useLiveQuery(createLatestOccurrenceQuery(useActiveTeam().teamId, taskId));
  return data && (data[0] ?? null);
}
