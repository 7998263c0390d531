import { useMemo } from 'react';

import type { Assignment } from '@/logic/model/assignment';
import type { ExerciseResult } from '@/logic/model/completion';
import { indexPreviousResults } from '@/logic/player/exerciseResults';

import { useOwnAssignments } from '../useOwnAssignments';

/** `indexPreviousResults` over the player's recent assignments. */
export function usePreviousResults(assignment: Assignment): Map<string, ExerciseResult> {
  const { data: assignments } = useOwnAssignments();
  return useMemo(() => indexPreviousResults(assignment, assignments ?? []), [assignment, assignments]);
}
