import type { Review } from '@/logic/model/review';
import { getReviewId, getTeamDocumentPath } from '@/logic/paths';
import type { DatedResult } from '@/logic/results/datedResults';
import type { ResultRow } from '@/logic/results/resultRows';
import { requestConfirmation, showToast, showUndoToast } from '@/store/overlays';
import { enqueueUpload } from '@/store/session';

import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';
import { useTranslation } from '../useTranslation';

export function useResultActions() {
  const { t } = useTranslation();
  const { teamId, userId } = useActiveTeam();

  /** An empty `text` acknowledges the result. */
  function sendReview({ assignmentId, playerId, taskContent }: DatedResult, text = ''): Promise<void> {
    const id = getReviewId(assignmentId, userId);
    const path = getTeamDocumentPath(teamId, 'reviews', id);
    const review: Review = {
      id,
      teamId,
      assignmentId,
      playerId,
      authorId: userId,
      text,
      createdAt: Date.now(),
    };
    return enqueueUpload({
      clientId: path,
      label: t('results.review.uploadLabel', { title: taskContent.title }),
      writes: [{ type: 'set', path, data: review }],
    });
  }

  /** One queue item per result: the rules look up each review's assignment, and a batch allows 20 look-ups. */
  async function acknowledgeResults(results: readonly DatedResult[]): Promise<void> {
    const count = results.length;
    const isConfirmed = await requestConfirmation({
      title: t('results.review.confirmTitle', { count }),
      message: t('results.review.confirmMessage'),
      confirmLabel: t('results.review.acknowledge'),
    });
    if (!isConfirmed) return;
    await Promise.all(results.map((result) => sendReview(result)));
    showToast({ message: t('results.review.acknowledgedCount', { count }) });
  }

  async function setExcused(
    { name, result: { assignmentId } }: ResultRow,
    isExcused: boolean,
  ): Promise<void> {
    const saveExcusal = (excused: boolean) =>
      callFunction('setAssignmentExcused', { teamId, assignmentId, excused });
    await saveExcusal(isExcused);
    showUndoToast(t(isExcused ? 'results.actions.excused' : 'results.actions.excusalRemoved', { name }), () =>
      saveExcusal(!isExcused),
    );
  }

  async function setCompleted(
    { name, result: { assignmentId, status } }: ResultRow,
    isCompleted: boolean,
    onTime = status === 'done',
  ): Promise<void> {
    const saveCompletion = (completed: boolean) =>
      callFunction('setStaffCompletion', { teamId, assignmentId, completed, onTime });
    await saveCompletion(isCompleted);
    showUndoToast(
      t(isCompleted ? 'results.actions.markedDone' : 'results.actions.markedNotDone', { name }),
      () => saveCompletion(!isCompleted),
    );
  }

  return { sendReview, acknowledgeResults, setExcused, setCompleted };
}
