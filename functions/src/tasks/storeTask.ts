import isEqual from 'fast-deep-equal';

import { AppError } from '@/logic/errors';
import type { Task } from '@/logic/model/task';
import type { Team } from '@/logic/model/team';
import type { TeamClock } from '@/logic/planning/taskEdits';
import { addDays, getDayStartMs } from '@/logic/time';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readAllDocuments } from '../documents';
import { RECONCILE_GRACE_MS, reconcileTask } from './reconcile';

/** The task as it is stored after a change: the next revision, awaiting reconciliation. */
export function createNextRevision(task: Task, { timeZone, currentTimeMs }: TeamClock): Task {
  const scheduleEndsAt = task.repeatUntil
    ? getDayStartMs(addDays(task.repeatUntil, 1), timeZone)
    : task.dueAt;
  return {
    ...task,
    revision: task.revision + 1,
    updatedAt: currentTimeMs,
    reconcileAt: currentTimeMs + RECONCILE_GRACE_MS,
    endsAt: Math.max(
      scheduleEndsAt,
      ...Object.values(task.overridesByLocalDate).map(({ dueAt = 0 }) => dueAt),
    ),
  };
}

interface TaskChange {
  team: Team;
  taskId: string;
  /** Omitted for a change that overwrites nobody's edit. */
  expectedRevision?: number;
  /** Builds the task if it does not exist. */
  buildTask?(clock: TeamClock): Task;
  updateTask?(task: Task, clock: TeamClock): Task;
}

/** Stores a change and reconciles. A change that is already stored succeeds at any revision, so a retry is safe. */
export async function storeTask(
  context: ServerContext,
  { team, taskId, expectedRevision, buildTask, updateTask }: TaskChange,
): Promise<{ revision: number }> {
  const taskRef = getTeamCollection(context, team.id, 'tasks').doc(taskId);
  const task = await context.firestore.runTransaction(async (transaction) => {
    const [currentTeam, storedTask] = await readAllDocuments(transaction, [
      getTeamRef(context, team.id),
      taskRef,
    ]);
    if (currentTeam?.deletedAt !== null) throw new AppError('forbidden', `teamId ${team.id} is deleted`);
    const clock = { timeZone: currentTeam.timeZone, currentTimeMs: context.currentTimeMs };
    const changedTask = storedTask ? (updateTask?.(storedTask, clock) ?? storedTask) : buildTask?.(clock);
    if (!changedTask) throw new AppError('notFound', `taskId ${taskId} does not exist`);
    if (isEqual(changedTask, storedTask)) return changedTask;
    if (expectedRevision !== undefined && expectedRevision !== changedTask.revision) {
      throw new AppError(
        'staleRevision',
        `expectedRevision must be ${changedTask.revision}, received ${expectedRevision}`,
      );
    }
    const nextTask = createNextRevision(changedTask, clock);
    transaction.set(taskRef, nextTask);
    return nextTask;
  });
  if (task.reconciledRevision !== task.revision) await reconcileTask(context, task);
  return { revision: task.revision };
}
