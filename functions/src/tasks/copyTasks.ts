import { range } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { AppError } from '@/logic/errors';
import type { Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import { getAssignmentId, getOccurrenceId } from '@/logic/paths';
import { excuseIfOverdue, listUncompletedPlayerIds } from '@/logic/planning/reschedule';
import { createTask } from '@/logic/planning/taskEdits';
import { addDays, getDayStartMs, getLocalDate, getLocalTime, getTimeMs } from '@/logic/time';

import { syncAssignment } from '../assignments/syncAssignment';
import type { TeamCaller } from '../authorization';
import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import type { CallableHandler } from '../feature';
import { hashText } from '../hash';
import { filterAssignees, requireAssignees } from './saveTask';
import { storeTask } from './storeTask';

const COPY_ID_LENGTH = 32;

type TaskCopy = Pick<Occurrence, 'taskId' | 'taskContent' | 'dueAt' | 'assignees'> &
  Pick<Task, 'copyRequestId' | 'rescheduledFromId'>;

function storeTaskCopy(
  context: ServerContext,
  { team, userId }: TeamCaller,
  { taskId, taskContent, dueAt, assignees, ...origin }: TaskCopy,
) {
  const identity = { id: taskId, teamId: team.id, createdBy: userId, ...origin };
  const definition = { taskContent, assignees, schedule: { dueAt, repeatDays: null, repeatUntil: null } };
  return storeTask(context, { team, taskId, buildTask: (clock) => createTask(identity, definition, clock) });
}

export const rescheduleOccurrence: CallableHandler<'rescheduleOccurrence'> = async (
  context,
  { teamId, taskId, localDate, newTaskId, dueAt },
  caller,
) => {
  const collection = getTeamCollection(context, teamId, 'occurrences');
  const occurrence = await readDocument(collection.doc(getOccurrenceId(taskId, localDate)));
  if (!occurrence)
    throw new AppError('notFound', `taskId ${taskId} has no occurrence with localDate ${localDate}`);
  if (occurrence.dueAt > context.currentTimeMs)
    throw new AppError(
      'invalidInput',
      `The occurrence with localDate ${localDate} is upcoming; move it with saveOccurrence`,
    );

  const { id, taskContent, rescheduledToId } = occurrence;
  const previousCopy = rescheduledToId ? await readDocument(collection.doc(rescheduledToId)) : undefined;
  const playerIds = listUncompletedPlayerIds(occurrence, previousCopy);
  await storeTaskCopy(context, caller, {
    taskId: newTaskId,
    taskContent,
    dueAt,
    assignees: await requireAssignees(context, teamId, { type: 'players', playerIds }),
    copyRequestId: null,
    rescheduledFromId: id,
  });

  // A retry can carry another dueAt than the stored copy, so its id cannot be derived from the input.
  const [copy] = await readDocuments(collection.where('taskId', '==', newTaskId).orderBy('dueAt').limit(1));
  if (!copy) throw new AppError('notFound', `newTaskId ${newTaskId} has no occurrence`);
  await collection.doc(id).update({ rescheduledToId: copy.id });
  const assignedPlayerIds = Object.keys(copy.resultsByPlayerId);
  await runConcurrently(
    assignedPlayerIds.filter((playerId) => occurrence.resultsByPlayerId[playerId]?.status === 'open'),
    (playerId) =>
      syncAssignment(context, teamId, getAssignmentId(id, playerId), (assignment) =>
        excuseIfOverdue(assignment, context.currentTimeMs),
      ),
  );
  return { playerCount: assignedPlayerIds.length };
};

/** Leaves out archived tasks, times that have passed, and copies that a target week already has. */
export const copyWeek: CallableHandler<'copyWeek'> = async (
  context,
  { teamId, requestId, weekStart, weekCount, taskIds },
  caller,
) => {
  const { timeZone } = caller.team;
  const getWeekStartMs = (weekOffset: number) => getDayStartMs(addDays(weekStart, 7 * weekOffset), timeZone);
  const occurrences = await readDocuments(
    getTeamCollection(context, teamId, 'occurrences')
      .where('cancelledAt', '==', null)
      .where('dueAt', '>=', getWeekStartMs(0))
      .where('dueAt', '<', getWeekStartMs(weekCount + 1)),
  );

  const copies: TaskCopy[] = [];
  const sources = occurrences.filter(
    ({ taskId, dueAt, repeatDays }) =>
      !repeatDays && dueAt < getWeekStartMs(1) && (taskIds?.includes(taskId) ?? true),
  );
  await runConcurrently(sources, async (source) => {
    const [task, assignees] = await Promise.all([
      readDocument(getTeamCollection(context, teamId, 'tasks').doc(source.taskId)),
      filterAssignees(context, teamId, source.assignees),
    ]);
    if (task?.archived !== false || !assignees) return;
    for (const weekOffset of range(1, weekCount + 1)) {
      const taskId = hashText(`${requestId}:${source.taskId}:${weekOffset}`).slice(0, COPY_ID_LENGTH);
      const dueAt = getTimeMs(
        addDays(getLocalDate(source.dueAt, timeZone), 7 * weekOffset),
        getLocalTime(source.dueAt, timeZone),
        timeZone,
      );
      const isDuplicate = occurrences.some(
        (other) =>
          other.taskId !== taskId &&
          other.dueAt === dueAt &&
          other.taskContent.title === source.taskContent.title &&
          isEqual(other.assignees, assignees),
      );
      if (dueAt > context.currentTimeMs && !isDuplicate)
        copies.push({ taskId, taskContent: source.taskContent, dueAt, assignees, copyRequestId: requestId });
    }
  });

  await runConcurrently(copies, (copy) => storeTaskCopy(context, caller, copy));
  return { taskCount: copies.length };
};
