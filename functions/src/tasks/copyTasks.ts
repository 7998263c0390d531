import { range } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { AppError } from '@/logic/errors';
import type { Occurrence } from '@/logic/model/assignment';
import type { Assignees } from '@/logic/model/task';
import { getOccurrenceId } from '@/logic/paths';
import { createTask } from '@/logic/planning/taskEdits';
import { isCompletedStatus } from '@/logic/status';
import { addDays, getDayStartMs, getLocalDate, getLocalTime, getTimeMs } from '@/logic/time';

import type { TeamCaller } from '../authorization';
import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import type { CallableHandler } from '../feature';
import { hashText } from '../hash';
import { filterAssignees, requireAssignees } from './saveTask';
import { storeTask } from './storeTask';

const COPY_ID_LENGTH = 32;

interface TaskCopy extends Pick<Occurrence, 'taskId' | 'taskContent' | 'dueAt' | 'assignees'> {
  copyRequestId: string | null;
}

function storeTaskCopy(
  context: ServerContext,
  { team, userId }: TeamCaller,
  { taskId, taskContent, dueAt, assignees, copyRequestId }: TaskCopy,
) {
  const identity = { id: taskId, teamId: team.id, createdBy: userId, copyRequestId };
  const definition = { taskContent, assignees, schedule: { dueAt, repeatDays: null, repeatUntil: null } };
  return storeTask(context, { team, taskId, buildTask: (clock) => createTask(identity, definition, clock) });
}

export const rescheduleOccurrence: CallableHandler<'rescheduleOccurrence'> = async (
  context,
  { teamId, taskId, localDate, newTaskId, dueAt },
  caller,
) => {
  const occurrence = await readDocument(
    getTeamCollection(context, teamId, 'occurrences').doc(getOccurrenceId(taskId, localDate)),
  );
  if (!occurrence)
    throw new AppError('notFound', `taskId ${taskId} has no occurrence with localDate ${localDate}`);
  if (occurrence.dueAt > context.currentTimeMs)
    throw new AppError(
      'invalidInput',
      `The occurrence with localDate ${localDate} is upcoming; move it with saveOccurrence`,
    );

  const playerIds = Object.entries(occurrence.resultsByPlayerId).flatMap(([playerId, { status }]) =>
    isCompletedStatus(status) ? [] : playerId,
  );
  const assignees: Assignees = await requireAssignees(context, teamId, { type: 'players', playerIds });
  await storeTaskCopy(context, caller, {
    taskId: newTaskId,
    taskContent: occurrence.taskContent,
    dueAt,
    assignees,
    copyRequestId: null,
  });
  return { playerCount: assignees.type === 'players' ? assignees.playerIds.length : 0 };
};

/** Leaves out archived tasks, times that have passed, and copies that a target week already has. */
export const copyWeek: CallableHandler<'copyWeek'> = async (
  context,
  { teamId, requestId, weekStart, weekCount },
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
  const sources = occurrences.filter(({ dueAt, repeatDays }) => !repeatDays && dueAt < getWeekStartMs(1));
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
