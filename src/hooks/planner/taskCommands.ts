import { i18n } from '@/i18n';
import type { Occurrence } from '@/logic/model/assignment';
import { requestConfirmation, showToast, showUndoToast } from '@/store/overlays';

import { callFunction } from '../callFunction';

export async function restoreDate({ teamId, taskId, localDate }: Occurrence): Promise<void> {
  await callFunction('setOccurrenceSkipped', { teamId, taskId, localDate, skipped: false });
  showToast({ message: i18n.t('planner.toasts.dateRestored') });
}

export async function skipDate(occurrence: Occurrence): Promise<void> {
  const { teamId, taskId, localDate } = occurrence;
  await callFunction('setOccurrenceSkipped', { teamId, taskId, localDate, skipped: true });
  showUndoToast(i18n.t('planner.toasts.dateSkipped'), () => restoreDate(occurrence));
}

/** Asks first, because the menu belongs to one date and archiving affects all dates of the task. */
export async function archiveTask(teamId: string, taskId: string, title: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('planner.archive.confirmTitle', { title }),
    message: i18n.t('planner.archive.confirmMessage'),
    confirmLabel: i18n.t('planner.actions.archive'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await callFunction('setTaskArchived', { teamId, taskId, archived: true });
  showUndoToast(i18n.t('planner.toasts.taskArchived', { title }), () => restoreTask(teamId, taskId, title));
}

export async function restoreTask(teamId: string, taskId: string, title: string): Promise<void> {
  await callFunction('setTaskArchived', { teamId, taskId, archived: false });
  showToast({ message: i18n.t('planner.toasts.taskRestored', { title }) });
}
