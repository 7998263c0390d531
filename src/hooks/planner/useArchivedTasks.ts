import { createArchivedTasksQuery } from '@/firebase/queries/planner';

import { useActiveTeam } from '../useActiveTeam';
import { usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 50;

export function useArchivedTasks() {
  const { teamId } = useActiveTeam();
  return usePagedQuery((limit) => createArchivedTasksQuery(teamId, limit), PAGE_SIZE);
}
