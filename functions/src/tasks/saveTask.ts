import { resolveAssignees } from '@/logic/assignees';
import { AppError } from '@/logic/errors';
import type { Assignees } from '@/logic/model/task';
import { omitNullish } from '@/logic/objects';
import { createTask, editOccurrence, editTask } from '@/logic/planning/taskEdits';

import type { ServerContext } from '../context';
import { getTeamCollection, readDocuments } from '../documents';
import type { CallableHandler } from '../feature';
import { storeTask } from './storeTask';

/** `assignees` without the players and groups that the team no longer has; null if none is left. */
export async function filterAssignees(
  context: ServerContext,
  teamId: string,
  assignees: Assignees,
): Promise<Assignees | null> {
  if (assignees.type === 'team') return assignees;
  if (assignees.type === 'groups') {
    const groups = await readDocuments(getTeamCollection(context, teamId, 'groups'));
    const groupIds = groups.map(({ id }) => id).filter((id) => assignees.groupIds.includes(id));
    return groupIds.length > 0 ? { type: 'groups', groupIds } : null;
  }
  const playerIds = resolveAssignees(
    assignees,
    await readDocuments(getTeamCollection(context, teamId, 'memberships')),
    [],
  );
  return playerIds.length > 0 ? { type: 'players', playerIds } : null;
}

export async function requireAssignees(
  context: ServerContext,
  teamId: string,
  assignees: Assignees,
): Promise<Assignees> {
  const currentAssignees = await filterAssignees(context, teamId, assignees);
  if (!currentAssignees)
    throw new AppError('noAssignees', `assignees names none of the ${assignees.type} of teamId ${teamId}`);
  return currentAssignees;
}

export const saveTask: CallableHandler<'saveTask'> = async (
  context,
  { teamId, taskId, expectedRevision, ...input },
  { team, userId },
) => {
  const definition = { ...input, assignees: await requireAssignees(context, teamId, input.assignees) };
  return storeTask(context, {
    team,
    taskId,
    expectedRevision,
    buildTask: (clock) =>
      createTask({ id: taskId, teamId, createdBy: userId, copyRequestId: null }, definition, clock),
    updateTask: (task, clock) => editTask(task, definition, clock),
  });
};

export const saveOccurrence: CallableHandler<'saveOccurrence'> = async (context, input, { team }) => {
  const { taskId, expectedRevision, localDate, dueAt, taskContent } = input;
  const assignees = input.assignees && (await requireAssignees(context, team.id, input.assignees));
  const changes = omitNullish({ dueAt, taskContent, assignees });
  return storeTask(context, {
    team,
    taskId,
    expectedRevision,
    updateTask: (task, clock) => editOccurrence(task, localDate, changes, clock),
  });
};

export const setOccurrenceSkipped: CallableHandler<'setOccurrenceSkipped'> = (
  context,
  { taskId, localDate, skipped },
  { team },
) =>
  storeTask(context, {
    team,
    taskId,
    updateTask: (task, clock) => editOccurrence(task, localDate, { skipped }, clock),
  });

export const setTaskArchived: CallableHandler<'setTaskArchived'> = (
  context,
  { taskId, archived },
  { team },
) => storeTask(context, { team, taskId, updateTask: (task) => ({ ...task, archived }) });
