import type { Occurrence } from '../model/assignment';
import type { Assignees, Task } from '../model/task';

function removeAssignee<Owner extends { assignees?: Assignees }>(owner: Owner, userId: string): Owner {
  const { assignees } = owner;
  if (assignees?.type !== 'players') return owner;
  return {
    ...owner,
    assignees: { ...assignees, playerIds: assignees.playerIds.filter((id) => id !== userId) },
  };
}

/** Keeps `revision`: nothing changes for the other players, so nobody is notified. */
export function removeUserFromTask(task: Task, userId: string): Task {
  return {
    ...removeAssignee(task, userId),
    createdBy: task.createdBy === userId ? null : task.createdBy,
    overridesByLocalDate: Object.fromEntries(
      Object.entries(task.overridesByLocalDate).map(([localDate, override]) => [
        localDate,
        removeAssignee(override, userId),
      ]),
    ),
  };
}

export function removeUserFromOccurrence(occurrence: Occurrence, userId: string): Occurrence {
  const { [userId]: _removedResult, ...resultsByPlayerId } = occurrence.resultsByPlayerId;
  return { ...removeAssignee(occurrence, userId), resultsByPlayerId };
}
