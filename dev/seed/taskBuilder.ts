import { randomUUID } from 'node:crypto';

import { type CompletionReport, completionSchema, EMPTY_REPORT } from '@/logic/model/completion';
import type { Assignees, TaskSchedule } from '@/logic/model/task';
import type { TaskContent } from '@/logic/model/taskContent';
import { getOccurrenceId } from '@/logic/paths';
import { expandSchedule } from '@/logic/schedule';
import { createCompletion, deriveAssignment } from '@/logic/status';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { markMissedAssignments } from '@functions/assignments/missedJob';
import { writeAssignment } from '@functions/assignments/syncAssignment';
import type { ServerContext } from '@functions/context';
import { getTeamCollection, readDocument } from '@functions/documents';
import { invokeCallable } from '@functions/handlers';
import { reconcileTask } from '@functions/tasks/reconcile';

import { buildTaskContent } from './taskContent';
import type { TestTeam } from './teamBuilder';

export type TaskSpec = Partial<TaskContent & TaskSchedule> & {
  dueAt: number;
  taskId?: string;
  assignees?: Assignees;
};

/** Less than the generation horizon, so that extending at this interval leaves out no date. */
const EXTENSION_INTERVAL_MS = 50 * DAY_MS;

/** Saves a task as the coach. With a past `dueAt` it is saved an hour before that and extended up to the present. */
export async function assignTestTask(
  context: ServerContext,
  { teamId, team, coach }: TestTeam,
  spec: TaskSpec,
) {
  const {
    taskId = randomUUID(),
    dueAt,
    repeatDays = null,
    repeatUntil = null,
    assignees = { type: 'team' },
    ...content
  } = spec;
  const schedule = { dueAt, repeatDays, repeatUntil };
  let currentTimeMs = dueAt > context.currentTimeMs ? context.currentTimeMs : dueAt - HOUR_MS;
  const input = {
    teamId,
    taskId,
    expectedRevision: 0,
    taskContent: buildTaskContent(content),
    schedule,
    assignees,
  };
  await invokeCallable({ ...context, currentTimeMs }, coach.userId, 'saveTask', input);

  while (repeatDays && currentTimeMs < context.currentTimeMs) {
    currentTimeMs = Math.min(context.currentTimeMs, currentTimeMs + EXTENSION_INTERVAL_MS);
    const task = await readDocument(getTeamCollection(context, teamId, 'tasks').doc(taskId));
    if (task?.reconcileAt) await reconcileTask({ ...context, currentTimeMs }, task);
  }
  const occurrenceIds = expandSchedule(schedule, team.timeZone, context.currentTimeMs).map(({ localDate }) =>
    getOccurrenceId(taskId, localDate),
  );
  return { taskId, occurrenceIds, occurrenceId: occurrenceIds[0] ?? '' };
}

/** Writes a completion and applies it as if it had been uploaded at `completedAt`. */
export async function completeTestAssignment(
  context: ServerContext,
  teamId: string,
  assignmentId: string,
  report: Partial<CompletionReport> = {},
  completedAt = context.currentTimeMs,
): Promise<void> {
  const assignment = await readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId));
  if (!assignment) throw new Error(`assignmentId ${assignmentId} does not exist`);
  const completion = completionSchema.parse(
    createCompletion(assignment, { ...EMPTY_REPORT, ...report }, completedAt),
  );
  // One commit for all three documents leaves the trigger nothing to change.
  await context.firestore.runTransaction(async (transaction) => {
    transaction.set(getTeamCollection(context, teamId, 'completions').doc(assignmentId), completion);
    writeAssignment(context, transaction, deriveAssignment(assignment, completion, completedAt), assignment);
  });
}

/** Runs the missed job for one team only. */
export function markTestTeamMissed(context: ServerContext, teamId: string): Promise<void> {
  return markMissedAssignments(context, getTeamCollection(context, teamId, 'assignments'));
}
