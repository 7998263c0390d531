import type { Assignment } from '@/logic/model/assignment';
import { type CompletionReport, pickReport } from '@/logic/model/completion';

import { getAssignmentDraftKey } from './draftKeys';
import { submitCompletion } from './submitCompletion';
import { useDraft } from '../useDraft';

interface UndoneCompletion extends Pick<Assignment, 'completedAt'> {
  report: CompletionReport;
}

/**
 * Keeps an undone completion on the device. If staff cancelled the assignment before the device knew of
 * it, the undo does not reopen the form, and restoring is the only way back to the result.
 */
export function useUndoneCompletion(assignment: Assignment) {
  const [completion, writeDraft] = useDraft<UndoneCompletion>(getAssignmentDraftKey(assignment.id, 'undone'));

  async function restoreCompletion({ report, completedAt }: UndoneCompletion): Promise<void> {
    await submitCompletion(assignment, report, completedAt ?? undefined);
    writeDraft(undefined);
  }

  return {
    storeCompletion: (completedAssignment: Assignment) =>
      writeDraft({ report: pickReport(completedAssignment), completedAt: completedAssignment.completedAt }),
    discardCompletion: () => writeDraft(undefined),
    /** undefined if no completion is stored. */
    restoreCompletion: completion && (() => restoreCompletion(completion)),
  };
}
