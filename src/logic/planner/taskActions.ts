import { countOccurrenceStatuses } from './taskFilter';
import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';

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

/** The number of players that a reschedule of `occurrence` is for. */
export function countUncompleted(occurrence: Occurrence): number {
  const { open, missed, excused } = countOccurrenceStatuses(occurrence);
  return open + missed + excused;
}

/** What staff can do with `occurrence`, in menu order. With a null `task`, only its content can be reused. */
export function listTaskActions(
  occurrence: Occurrence,
  task: Task | null,
  currentTimeMs: number,
): TaskAction[] {
  if (!task) return ['duplicate', 'saveTemplate'];
  const isRepeat = task.repeatDays !== null;
  const isPastDue = occurrence.dueAt <= currentTimeMs;
  const isTaskEditable = !task.archived && task.endsAt > currentTimeMs;
  const isDateEditable = !task.archived && !isPastDue && !occurrence.cancelReason;
  const isAvailableByAction: Record<TaskAction, boolean> = {
    restoreDate: canRestoreDate(occurrence, currentTimeMs),
    reschedule: isPastDue && countUncompleted(occurrence) > 0,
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
