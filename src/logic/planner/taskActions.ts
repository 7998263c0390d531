import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import type { Membership } from '../model/team';
import { listUncompletedPlayerIds } from '../planning/reschedule';

export type TaskAction =
  | 'restoreDate'
  | 'reschedule'
  | 'rescheduleAgain'
  | 'editTask'
  | 'editDate'
  | 'editUpcoming'
  | 'move'
  | 'skip'
  | 'duplicate'
  | 'saveTemplate'
  | 'archive'
  | 'restoreTask';

export function canRestoreDate({ cancelReason, dueAt }: Occurrence, currentTimeMs: number): boolean {
  return cancelReason === 'skipped' && dueAt > currentTimeMs;
}

/** The number of players that a reschedule is for. Former players keep their results but are not in `activePlayers`. */
export function countUncompletedPlayers(
  occurrence: Occurrence,
  activePlayers: readonly Membership[],
  rescheduledCopy?: Occurrence,
): number {
  const playerIds = new Set(listUncompletedPlayerIds(occurrence, rescheduledCopy));
  return activePlayers.filter(({ userId }) => playerIds.has(userId)).length;
}

/** What staff can do with `occurrence`, in menu order. With a null `task`, only its content can be reused. */
export function listTaskActions(
  occurrence: Occurrence,
  task: Task | null,
  activePlayers: readonly Membership[],
  currentTimeMs: number,
  rescheduledCopy?: Occurrence,
): TaskAction[] {
  if (!task) return ['duplicate', 'saveTemplate'];
  const isRepeat = task.repeatDays !== null;
  const isPastDue = occurrence.dueAt <= currentTimeMs;
  const isTaskEditable = !task.archived && task.endsAt > currentTimeMs;
  const isDateEditable = !task.archived && !isPastDue && !occurrence.cancelReason;
  const canReschedule = isPastDue && countUncompletedPlayers(occurrence, activePlayers, rescheduledCopy) > 0;
  const isAvailableByAction: Record<TaskAction, boolean> = {
    restoreDate: canRestoreDate(occurrence, currentTimeMs),
    reschedule: canReschedule && !rescheduledCopy,
    rescheduleAgain: canReschedule && rescheduledCopy !== undefined,
    editTask: isTaskEditable && !isRepeat,
    editDate: isDateEditable && isRepeat,
    editUpcoming: isTaskEditable && isRepeat,
    move: isDateEditable,
    skip: isDateEditable && isRepeat,
    duplicate: true,
    saveTemplate: true,
    archive: !task.archived,
    restoreTask: task.archived,
  };
  return (Object.keys(isAvailableByAction) as TaskAction[]).filter((action) => isAvailableByAction[action]);
}
