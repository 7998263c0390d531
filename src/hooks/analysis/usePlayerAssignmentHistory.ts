import { createPlayerAssignmentsQuery } from '@/firebase/queries/assignments';

import { useAssignmentHistory, useRecentStartMs } from '../progress/useAssignmentHistory';
import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery } from '../useLiveQuery';

/** Staff only. */
export function usePlayerAssignmentHistory(playerId: string, startMs: number) {
  const query = createPlayerAssignmentsQuery(useActiveTeam().teamId, playerId, useRecentStartMs(), 'recent');
  return useAssignmentHistory(playerId, useLiveQuery(query), startMs);
}
