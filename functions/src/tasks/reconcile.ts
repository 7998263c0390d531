import type { Task } from '@/logic/model/task';
import { getAssignmentId, getOccurrenceId } from '@/logic/paths';
import {
  diffAssignments,
  getExpectedPlayerIds,
  type OccurrenceState,
} from '@/logic/planning/diffAssignments';
import { planOccurrences } from '@/logic/planning/planOccurrences';
import { getGenerationEndDate } from '@/logic/schedule';
import { MISSED_AFTER_MS } from '@/logic/status';
import { addDays, getDayStartMs, getLocalDate, type LocalDate, MINUTE_MS } from '@/logic/time';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readAllDocuments, readDocument, readDocuments } from '../documents';
import { createRosterLoader, getRosterStateRef, type RosterLoader } from './rosterState';
import { requestReminderCheck } from '../notifications/reminderChecks';

/** The job leaves a change to the callable that made it for this long. */
export const RECONCILE_GRACE_MS = 2 * MINUTE_MS;

/** Edits, roster changes and completions all write the same occurrences. */
const TRANSACTION_OPTIONS = { maxAttempts: 12 };

/** After a roster change alone, only the players who were added or removed need a look. */
function selectPlayerIds(state: OccurrenceState, includesUnchanged: boolean): string[] {
  const expectedIds = new Set(getExpectedPlayerIds(state));
  const storedIds = new Set(Object.keys(state.stored?.resultsByPlayerId ?? {}));
  return [...new Set([...expectedIds, ...storedIds])].filter(
    (playerId) => includesUnchanged || expectedIds.has(playerId) !== storedIds.has(playerId),
  );
}

/** Returns a function that applies one occurrence in one transaction, from the task as it is by then. */
export function createOccurrenceReconciler(
  context: ServerContext,
  teamId: string,
  taskId: string,
  loadRoster = createRosterLoader(context, teamId),
) {
  const { firestore, currentTimeMs } = context;
  const taskRef = getTeamCollection(context, teamId, 'tasks').doc(taskId);
  const assignmentCollection = getTeamCollection(context, teamId, 'assignments');
  const plansByRevision = new Map<number, ReturnType<typeof planOccurrences>>();

  return function reconcileOccurrence(
    localDate: LocalDate,
    { includesAllPlayers = false } = {},
  ): Promise<void> {
    const occurrenceRef = getTeamCollection(context, teamId, 'occurrences').doc(
      getOccurrenceId(taskId, localDate),
    );
    return firestore.runTransaction(async (transaction) => {
      const [task, rosterState, stored] = await readAllDocuments(transaction, [
        taskRef,
        getRosterStateRef(context, teamId),
        occurrenceRef,
      ]);
      const roster = await loadRoster(rosterState?.changeId);
      if (!task || !roster) return;
      const plan =
        plansByRevision.get(task.revision) ?? planOccurrences(task, roster.timeZone, currentTimeMs);
      plansByRevision.set(task.revision, plan);

      const state = { task, planned: plan.get(localDate), stored, roster, currentTimeMs };
      const playerIds = selectPlayerIds(
        state,
        includesAllPlayers || task.revision !== task.reconciledRevision,
      );
      const getAssignmentRef = (playerId: string) =>
        assignmentCollection.doc(getAssignmentId(occurrenceRef.id, playerId));
      const storedAssignments = stored
        ? await readAllDocuments(transaction, playerIds.map(getAssignmentRef))
        : [];
      const { occurrence, assignments } = diffAssignments(
        state,
        new Map(playerIds.map((playerId, index) => [playerId, storedAssignments[index]])),
      );
      if (occurrence) transaction.set(occurrenceRef, occurrence);
      for (const assignment of assignments) {
        transaction.set(assignmentCollection.doc(assignment.id), assignment);
        requestReminderCheck(context, transaction, assignment);
      }
    }, TRANSACTION_OPTIONS);
  };
}

/** A repeat that runs beyond the generated dates is extended at the start of each day in team time. */
function getNextReconcileAt(task: Task, timeZone: string, currentTimeMs: number): number | null {
  if (task.archived || !task.repeatUntil || task.repeatUntil <= getGenerationEndDate(timeZone, currentTimeMs))
    return null;
  return getDayStartMs(addDays(getLocalDate(currentTimeMs, timeZone), 1), timeZone);
}

/** The upcoming and overdue dates that exist. A new task has none outside its plan. */
async function readStoredDates(context: ServerContext, { id, teamId, revision, reconciledRevision }: Task) {
  if (revision === 1 && reconciledRevision === 0) return [];
  return readDocuments(
    getTeamCollection(context, teamId, 'occurrences')
      .where('taskId', '==', id)
      .where('dueAt', '>', context.currentTimeMs - MISSED_AFTER_MS)
      .select('localDate'),
  );
}

/** Brings the task's upcoming and overdue occurrences in line with it and the roster. Repeating it changes nothing. */
export async function reconcileTask(
  context: ServerContext,
  task: Task,
  loadRoster?: RosterLoader,
): Promise<void> {
  const { id: taskId, teamId } = task;
  const { firestore, currentTimeMs } = context;
  const [team, storedOccurrences] = await Promise.all([
    readDocument(getTeamRef(context, teamId)),
    readStoredDates(context, task),
  ]);
  if (team?.deletedAt !== null) return;

  const upcomingOccurrences = [...planOccurrences(task, team.timeZone, currentTimeMs).values()].filter(
    ({ dueAt }) => dueAt > currentTimeMs,
  );
  const localDates = new Set<LocalDate>(
    [...upcomingOccurrences, ...storedOccurrences].map(({ localDate }) => localDate),
  );
  const reconcileOccurrence = createOccurrenceReconciler(context, teamId, taskId, loadRoster);
  await runConcurrently(localDates, (localDate) => reconcileOccurrence(localDate));

  const progress = {
    reconciledRevision: task.revision,
    reconcileAt: getNextReconcileAt(task, team.timeZone, currentTimeMs),
  };
  if (progress.reconciledRevision === task.reconciledRevision && progress.reconcileAt === task.reconcileAt)
    return;
  const taskRef = getTeamCollection(context, teamId, 'tasks').doc(taskId);
  await firestore.runTransaction(async (transaction) => {
    if ((await readDocument(taskRef, transaction))?.revision === task.revision)
      transaction.update(taskRef, progress);
  }, TRANSACTION_OPTIONS);
}
