import { describeCompletion } from '@/i18n/describeCompletion';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import type { Run } from '@/logic/model/run';
import { findEarlierUpcomingAssignment } from '@/logic/player/assignmentGroups';
import { attachRun } from '@/logic/run/documents';
import { requestConfirmation, showToast, showUndoToast } from '@/store/overlays';

import { useTranslation } from '../useTranslation';
import { getAssignmentDraftKey } from './draftKeys';
import { createReportValues } from './reportSchema';
import { submitCompletion } from './submitCompletion';
import { useReportDraft } from './useReportDraft';
import { useUndoneCompletion } from './useUndoneCompletion';
import { useDraftAccess } from '../useDraft';
import { useFormatter } from '../useFormatter';
import { useOwnAssignments } from '../useOwnAssignments';

export function useCompletionActions(assignment: Assignment) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: assignments = [] } = useOwnAssignments();
  const reportDraft = useDraftAccess(getAssignmentDraftKey(assignment.id, 'report'));
  const correctionDraft = useDraftAccess(getAssignmentDraftKey(assignment.id, 'correction'));
  const formDraft = useReportDraft(assignment);
  const sessionDraft = useDraftAccess(getAssignmentDraftKey(assignment.id, 'session'));
  const undoneCompletion = useUndoneCompletion(assignment);

  function discardDrafts(): void {
    formDraft.writeDraft(undefined);
    sessionDraft.writeDraft(undefined);
    undoneCompletion.discardCompletion();
  }

  /** The report returns to the draft, so that undoing loses nothing that was typed. */
  async function reopenAssignment(completedAssignment: Assignment): Promise<void> {
    undoneCompletion.storeCompletion(completedAssignment);
    reportDraft.writeDraft(createReportValues(completedAssignment));
    await submitCompletion(completedAssignment, null);
    correctionDraft.writeDraft(undefined);
  }

  /** Resolves to false if the player declines to go on with a later date of a repeat. */
  async function confirmDueDate(): Promise<boolean> {
    const earlierAssignment = findEarlierUpcomingAssignment(assignment, assignments, Date.now());
    if (!earlierAssignment) return true;
    return requestConfirmation({
      title: t('player.laterDate.title'),
      message: t('player.laterDate.message', {
        date: formatter.formatDate(assignment.dueAt, 'long'),
        earlierDate: formatter.formatDate(earlierAssignment.dueAt, 'long'),
      }),
      confirmLabel: t('player.laterDate.confirm'),
    });
  }

  return {
    confirmDueDate,

    /** Resolves to false if `confirmDueDate` does. */
    async completeAssignment(report: CompletionReport): Promise<boolean> {
      if (!(await confirmDueDate())) return false;
      await submitCompletion(assignment, report);
      discardDrafts();
      showUndoToast(describeCompletion(assignment.taskContent, report, t), () =>
        reopenAssignment({ ...assignment, ...report, completionRevision: assignment.completionRevision + 1 }),
      );
      return true;
    },

    /** Keeps `completedAt`, also that of a completion by staff. */
    async correctCompletion(report: CompletionReport): Promise<void> {
      await submitCompletion(assignment, report, assignment.completedAt ?? undefined);
      formDraft.writeDraft(undefined);
      showToast({ message: t('player.correction.saved') });
    },

    /** An open assignment is completed as of the end of `run`; a completed one keeps `completedAt`. */
    async completeWithRun(report: CompletionReport, run: Run): Promise<void> {
      const runReport = attachRun(report, run, assignment.taskContent.runPlan);
      await submitCompletion(assignment, runReport, assignment.completedAt ?? run.endedAt);
      discardDrafts();
      showToast({ message: t('runSummary.attached') });
    },

    hasCorrectionDraft: () => correctionDraft.readDraft() !== undefined,

    /** Resolves to false if the player chooses to keep editing. */
    async discardCorrection(): Promise<boolean> {
      const isConfirmed =
        formDraft.readDraft() === undefined ||
        (await requestConfirmation({
          title: t('player.correction.discardTitle'),
          message: t('player.correction.discardMessage'),
          confirmLabel: t('player.correction.discard'),
          cancelLabel: t('player.correction.keepEditing'),
          isDestructive: true,
        }));
      if (isConfirmed) formDraft.writeDraft(undefined);
      return isConfirmed;
    },

    async undoCompletion(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t('player.undo.title'),
        message: t(assignment.runId ? 'player.undo.messageWithRun' : 'player.undo.message'),
        confirmLabel: t('player.undo.confirm'),
        ...(assignment.staffCompletion && {
          title: t('player.undo.removeDetailsTitle'),
          message: t('player.undo.removeDetailsMessage'),
          confirmLabel: t('player.undo.removeDetailsConfirm'),
        }),
        isDestructive: true,
      });
      if (isConfirmed) await reopenAssignment(assignment);
    },
  };
}
