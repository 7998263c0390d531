import { createAssignmentQuery } from '@/firebase/queries/core';

import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery } from '../useLiveQuery';

/** Any player's assignment. Staff only. */
export function useAssignment(assignmentId: string) {
  return useLiveQuery(createAssignmentQuery(useActiveTeam().teamId, assignmentId));
}
