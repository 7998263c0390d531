import { countOccurrenceStatuses } from './taskFilter';
import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';

export type TaskAction =
  | 'restoreDate'
  | 'editTask'
  | 'editDate'
  | 'editUpcoming'
  | 'move'
  | 'skip'
  | 'reschedule'
  | 'duplicate'
  | 'saveTemplate'
  | 'archive'
  | 'restoreTask';

export function isDateSkipped(task: Task, { localDate }: Occurrence): boolean {
  return task.overridesByLocalDate[localDate]?.skipped === true;
}

export function canRestoreDate(task: Task, occurrence: Occurrence, currentTimeMs: number): boolean {
  return !task.archived && occurrence.dueAt > currentTimeMs && isDateSkipped(task, occurrence);
}

/** The number of players that a reschedule of `occurrence` is for. */
export function countUncompleted(occurrence: Occurrence): number {
  const { open, missed } = countOccurrenceStatuses(occurrence);
  return open + missed;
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
  const isDateEditable =
    !task.archived && !isPastDue && occurrence.cancelledAt === null && !isDateSkipped(task, occurrence);
  const isAvailableByAction: Record<TaskAction, boolean> = {
    restoreDate: canRestoreDate(task, occurrence, currentTimeMs),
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
