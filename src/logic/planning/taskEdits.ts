import isEqual from 'fast-deep-equal';

import { AppError } from '../errors';
import type { Assignees, OccurrenceOverride, Task, TaskSchedule } from '../model/task';
import type { TaskContent } from '../model/taskContent';
import { mapValues } from '../objects';
import { expandSchedule } from '../schedule';
import { DAY_MS, getLocalDate, getLocalTime, getTimeMs, type LocalDate } from '../time';
import { mergeDefinitions } from './mergeEdits';
import { type PlannedOccurrence, planOccurrences, swapOccurrenceIds } from './planOccurrences';

export interface TaskDefinition {
  taskContent: TaskContent;
  schedule: TaskSchedule;
  assignees: Assignees;
}

export interface TeamClock {
  timeZone: string;
  currentTimeMs: number;
}

function assertFutureDueAt(dueAt: number, { currentTimeMs }: TeamClock): void {
  if (dueAt <= currentTimeMs)
    throw new AppError('dueInPast', `dueAt must be after ${currentTimeMs}, received ${dueAt}`);
}

function getFirstDueAt(schedule: TaskSchedule, { timeZone }: TeamClock): number {
  const [firstDate] = expandSchedule(schedule, timeZone, schedule.dueAt);
  if (!firstDate)
    throw new AppError(
      'noDates',
      `No day of repeatDays lies between dueAt and repeatUntil ${schedule.repeatUntil}`,
    );
  return firstDate.dueAt;
}

/** A task at revision 0. Storing it sets its revision and reconciliation state. */
export function createTask(
  identity: Pick<Task, 'id' | 'teamId' | 'createdBy' | 'copyRequestId' | 'rescheduledFromId'>,
  { taskContent, schedule, assignees }: TaskDefinition,
  clock: TeamClock,
): Task {
  assertFutureDueAt(getFirstDueAt(schedule, clock), clock);
  return {
    ...identity,
    ...taskContent,
    ...schedule,
    assignees,
    createdAt: clock.currentTimeMs,
    updatedAt: clock.currentTimeMs,
    archived: false,
    revision: 0,
    overridesByLocalDate: {},
    localDatesByScheduledDate: {},
    reconciledRevision: 0,
    reconcileAt: null,
    endsAt: schedule.dueAt,
  };
}

/** Lets an occurrence that was moved to a day of the new schedule stand for that day, so that it is not assigned twice. */
function adoptMovedDates(previousTask: Task, task: Task, { timeZone, currentTimeMs }: TeamClock): Task {
  if (!previousTask.repeatDays && !task.repeatDays) {
    return swapOccurrenceIds(
      task,
      getLocalDate(previousTask.dueAt, timeZone),
      getLocalDate(task.dueAt, timeZone),
    );
  }
  const previousDates = [...planOccurrences(previousTask, timeZone, currentTimeMs).values()];
  const addedDates = new Set(expandSchedule(task, timeZone, currentTimeMs).map(({ localDate }) => localDate));
  for (const { scheduledDate } of previousDates) addedDates.delete(scheduledDate);
  return previousDates.reduce((adoptingTask, { scheduledDate, dueAt, skipped }) => {
    const dueDate = getLocalDate(dueAt, timeZone);
    return !skipped && addedDates.delete(dueDate)
      ? swapOccurrenceIds(adoptingTask, scheduledDate, dueDate)
      : adoptingTask;
  }, task);
}

/** One date of a task as a one-off task. */
export function getOccurrenceDefinition({
  taskContent,
  dueAt,
  assignees,
}: Pick<PlannedOccurrence, 'taskContent' | 'dueAt' | 'assignees'>): TaskDefinition {
  return { taskContent, schedule: { dueAt, repeatDays: null, repeatUntil: null }, assignees };
}

/** An upcoming date keeps each field that was set for it alone, unless the edit changes that field of the series. */
function retainOverrides(
  previousTask: Task,
  task: Task,
  { timeZone, currentTimeMs }: TeamClock,
): Task['overridesByLocalDate'] {
  const planSeries = (series: Task) =>
    planOccurrences({ ...series, overridesByLocalDate: {} }, timeZone, currentTimeMs);
  const basePlan = planSeries(previousTask);
  const plan = planSeries(task);
  const overrides: Task['overridesByLocalDate'] = {};
  for (const [localDate, previous] of planOccurrences(previousTask, timeZone, currentTimeMs)) {
    const base = basePlan.get(localDate);
    const planned = plan.get(localDate);
    const { skipped } = previous;
    if (!base || !planned || (previous.dueAt <= currentTimeMs && !skipped)) continue;
    const { taskContent, assignees, schedule } = mergeDefinitions(
      mapValues({ base, preferred: planned, other: previous }, getOccurrenceDefinition),
      timeZone,
    ).definition;
    // A date whose new time has already passed today stays at its previous time.
    const dueAt = schedule.dueAt <= currentTimeMs && !skipped ? previous.dueAt : schedule.dueAt;
    const override = omitUnchanged({ skipped, taskContent, assignees, dueAt }, planned);
    if (Object.keys(override).length > 0) overrides[localDate] = override;
  }
  return overrides;
}

function omitUnchanged(changes: OccurrenceOverride, planned: PlannedOccurrence): OccurrenceOverride {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) => !isEqual(planned[field as keyof OccurrenceOverride], value),
    ),
  );
}

/** Changes a one-off task, or all upcoming dates of a repeat. */
export function editTask(
  previousTask: Task,
  { taskContent, schedule, assignees }: TaskDefinition,
  clock: TeamClock,
): Task {
  const { timeZone, currentTimeMs } = clock;
  const editedTask = { ...previousTask, ...taskContent, ...schedule, assignees };
  if (isEqual(editedTask, previousTask)) return previousTask;

  const firstDueAt = getFirstDueAt(schedule, clock);
  // A running repeat keeps its start date, which lies in the past.
  if (schedule.repeatDays && schedule.dueAt < previousTask.dueAt - DAY_MS)
    assertFutureDueAt(firstDueAt, clock);
  const task = adoptMovedDates(previousTask, editedTask, clock);
  if (schedule.repeatDays)
    return { ...task, overridesByLocalDate: retainOverrides(previousTask, task, clock) };

  const [localDate = ''] = planOccurrences(task, timeZone, currentTimeMs).keys();
  assertNotPassed(
    planOccurrences(previousTask, timeZone, currentTimeMs).get(localDate)?.dueAt ?? Infinity,
    clock,
  );
  assertFutureDueAt(firstDueAt, clock);
  return { ...task, overridesByLocalDate: {} };
}

function assertNotPassed(dueAt: number, { currentTimeMs }: TeamClock): void {
  if (dueAt <= currentTimeMs)
    throw new AppError('duePassed', `The occurrence is fixed since its dueAt ${dueAt}`);
}

/** Changes, moves, skips or restores one upcoming date. */
export function editOccurrence(
  task: Task,
  localDate: LocalDate,
  changes: OccurrenceOverride,
  clock: TeamClock,
): Task {
  const planned = planOccurrences(task, clock.timeZone, clock.currentTimeMs).get(localDate);
  if (!planned)
    throw new AppError('notFound', `taskId ${task.id} has no occurrence with localDate ${localDate}`);
  const changedFields = omitUnchanged(changes, planned);
  if (Object.keys(changedFields).length === 0) return task;

  const changedOccurrence = { ...planned, ...changes };
  assertNotPassed(planned.dueAt, clock);
  assertFutureDueAt(changedOccurrence.dueAt, clock);
  if (!task.repeatDays && changes.skipped === undefined)
    return editTask(task, getOccurrenceDefinition(changedOccurrence), clock);
  const override = { ...task.overridesByLocalDate[localDate], ...changedFields };
  return { ...task, overridesByLocalDate: { ...task.overridesByLocalDate, [localDate]: override } };
}

/** Keeps the wall-clock time of the upcoming dates, except where that would lie in the past. */
export function moveTaskToTimeZone(
  task: Task,
  previousTimeZone: string,
  { timeZone, currentTimeMs }: TeamClock,
): Task {
  const convertTime = (timeMs: number) =>
    getTimeMs(getLocalDate(timeMs, previousTimeZone), getLocalTime(timeMs, previousTimeZone), timeZone);
  const convertUpcomingTime = (timeMs: number) =>
    Math.min(timeMs, convertTime(timeMs)) > currentTimeMs ? convertTime(timeMs) : timeMs;
  if (!task.repeatDays) {
    const dueAt = convertUpcomingTime(task.dueAt);
    return swapOccurrenceIds(
      { ...task, dueAt },
      getLocalDate(task.dueAt, previousTimeZone),
      getLocalDate(dueAt, timeZone),
    );
  }
  const overridesByLocalDate = { ...task.overridesByLocalDate };
  for (const { localDate, dueAt } of planOccurrences(task, previousTimeZone, currentTimeMs).values()) {
    const override = overridesByLocalDate[localDate];
    if (dueAt > currentTimeMs && (override?.dueAt !== undefined || convertTime(dueAt) <= currentTimeMs)) {
      overridesByLocalDate[localDate] = { ...override, dueAt: convertUpcomingTime(dueAt) };
    }
  }
  return { ...task, dueAt: convertTime(task.dueAt), overridesByLocalDate };
}
