import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import type { Membership } from '../model/team';
import { isCompletedStatus } from '../status';

export type TaskAction =
  | 'restoreDate'
  | 'reschedule'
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
  { resultsByPlayerId }: Occurrence,
  activePlayers: readonly Membership[],
): number {
  return activePlayers.filter(({ userId }) => {
    const result = resultsByPlayerId[userId];
    return result !== undefined && !isCompletedStatus(result.status);
  }).length;
}

/** What staff can do with `occurrence`, in menu order. With a null `task`, only its content can be reused. */
export function listTaskActions(
  occurrence: Occurrence,
  task: Task | null,
  activePlayers: readonly Membership[],
  currentTimeMs: number,
): TaskAction[] {
  if (!task) return ['duplicate', 'saveTemplate'];
  const isRepeat = task.repeatDays !== null;
  const isPastDue = occurrence.dueAt <= currentTimeMs;
  const isTaskEditable = !task.archived && task.endsAt > currentTimeMs;
  const isDateEditable = !task.archived && !isPastDue && !occurrence.cancelReason;
  const isAvailableByAction: Record<TaskAction, boolean> = {
    restoreDate: canRestoreDate(occurrence, currentTimeMs),
    reschedule: isPastDue && countUncompletedPlayers(occurrence, activePlayers) > 0,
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
