import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { enqueueUpload } from '@/store/session';
import { findPendingItem } from '@/store/syncState';

import { updateRunRating } from '../run/runActions';
import { createCompletionUpload } from '../useOwnAssignments';

/**
 * Completes, corrects or (with a null `report`) undoes `assignment`. Its recorded run, which staff can
 * also read, takes the report's rating; an undo withdraws the run's note.
 */
export async function submitCompletion(
  assignment: Assignment,
  report: CompletionReport | null,
  completedAt?: number,
): Promise<void> {
  const item = createCompletionUpload(assignment, report, completedAt);
  if (report?.runId) {
    await updateRunRating(report.runId, { effort: report.effort, note: report.note }, item.label);
    // The superseded item may be the run's first completion, whose fallback still applies.
    await enqueueUpload({ ...item, fallback: findPendingItem(item.clientId)?.fallback });
    return;
  }
  await enqueueUpload(item);
  if (assignment.runId && assignment.note !== '')
    await updateRunRating(assignment.runId, { note: '' }, item.label);
}
