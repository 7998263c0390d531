import { router } from 'expo-router';

import type { Assignment } from '@/logic/model/assignment';
import { getPlanKey } from '@/logic/player/exerciseResults';
import type { SessionState } from '@/logic/player/sessionState';

import { getAssignmentDraftKey } from './draftKeys';
import { useDraft } from '../useDraft';

interface SessionDraft {
  /** Identifies the steps that `state` indexes. A draft for other steps is ignored. */
  stepsKey: string;
  state: SessionState;
}

function getStepsKey({ taskContent }: Assignment, exerciseIndex: number | undefined): string {
  return `${exerciseIndex ?? 'all'}:${getPlanKey(taskContent)}`;
}

/** The stored guided session of an assignment or, with `exerciseIndex`, of one of its exercises. */
export function useSessionDraft(assignment: Assignment, exerciseIndex?: number) {
  const [draft, writeDraft] = useDraft<SessionDraft>(getAssignmentDraftKey(assignment.id, 'session'));
  const storedState =
    draft && draft.stepsKey === getStepsKey(assignment, exerciseIndex) ? draft.state : undefined;
  const canResume =
    assignment.completedAt === null && storedState !== undefined && storedState.status !== 'finished';
  return {
    storedState,
    canResume,
    storeState: (state: SessionState) =>
      writeDraft({ stepsKey: getStepsKey(assignment, exerciseIndex), state }),
    openSession(): void {
      if (!canResume) writeDraft(undefined);
      const query = exerciseIndex === undefined ? '' : `?exerciseIndex=${exerciseIndex}`;
      router.navigate(`/assignments/${assignment.id}/session${query}`);
    },
  };
}
