import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { applyAbsences } from '@/logic/planning/diffAssignments';
import { MISSED_AFTER_MS } from '@/logic/status';
import { addDays, getDayStartMs, SECOND_MS } from '@/logic/time';

import { syncAssignment } from '../assignments/syncAssignment';
import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import { runWithLease } from '../lease';
import { RECONCILE_GRACE_MS, reconcileTask } from './reconcile';
import { type AbsenceRange, createRosterLoader, getRosterStateRef, type RosterLoader } from './rosterState';

/** Each task runs several transactions at once itself. */
export const TASK_CONCURRENCY = 4;

/** The lease only avoids contention: a reconciliation that outlasts it stays correct. */
const LEASE_MS = 15 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 300;

/** Call in the transaction that changes the roster, and `reconcileTeam` after it. A job takes over if that fails. */
export function markRosterChanged(
  context: ServerContext,
  teamId: string,
  transaction: Transaction,
  absenceRanges: AbsenceRange[] = [],
): void {
  const ranges = absenceRanges.map(({ playerId, startDate, endDate }) => ({ playerId, startDate, endDate }));
  transaction.set(
    getRosterStateRef(context, teamId),
    {
      changeId: randomUUID(),
      reconcileAt: context.currentTimeMs + RECONCILE_GRACE_MS,
      ...(ranges.length > 0 && { changedAbsenceRanges: FieldValue.arrayUnion(...ranges) }),
    },
    { merge: true },
  );
}

/** The tasks that have an upcoming or overdue date. */
export function createCurrentTasksQuery(context: ServerContext, teamId: string) {
  return getTeamCollection(context, teamId, 'tasks').where(
    'endsAt',
    '>',
    context.currentTimeMs - MISSED_AFTER_MS,
  );
}

async function syncExcusals(
  context: ServerContext,
  teamId: string,
  range: AbsenceRange,
  timeZone: string,
  loadRoster: RosterLoader,
): Promise<void> {
  const assignments = await getTeamCollection(context, teamId, 'assignments')
    .where('playerId', '==', range.playerId)
    .where('dueAt', '>=', getDayStartMs(range.startDate, timeZone))
    .where('dueAt', '<', getDayStartMs(addDays(range.endDate, 1), timeZone))
    .select()
    .get();
  await runConcurrently(assignments.docs, ({ id }) =>
    syncAssignment(context, teamId, id, async (assignment, transaction) => {
      const roster = await loadRoster(
        (await readDocument(getRosterStateRef(context, teamId), transaction))?.changeId,
      );
      return roster ? applyAbsences(assignment, roster, context.currentTimeMs) : assignment;
    }),
  );
}

async function applyRosterChanges(context: ServerContext, teamId: string): Promise<void> {
  const stateRef = getRosterStateRef(context, teamId);
  const state = await readDocument(stateRef);
  if (!state?.reconcileAt) return;
  const loadRoster = createRosterLoader(context, teamId);
  const [roster, tasks] = await Promise.all([
    loadRoster(state.changeId),
    readDocuments(createCurrentTasksQuery(context, teamId)),
  ]);
  if (!roster) return;

  for (const range of state.changedAbsenceRanges ?? [])
    await syncExcusals(context, teamId, range, roster.timeZone, loadRoster);
  await runConcurrently(
    tasks.filter((task) => !task.archived),
    (task) => reconcileTask(context, task, loadRoster),
    TASK_CONCURRENCY,
  );

  await context.firestore.runTransaction(async (transaction) => {
    const { changeId, reconcileAt } = (await readDocument(stateRef, transaction)) ?? {};
    if (changeId === state.changeId && reconcileAt !== null)
      transaction.set(stateRef, { changeId, reconcileAt: null });
  });
}

/**
 * Makes the team's assignments follow its members, groups and absences. Players who join together would
 * all write the same occurrences, so one caller at a time applies every pending change while the others wait.
 */
export async function reconcileTeam(context: ServerContext, teamId: string): Promise<void> {
  const stateRef = getRosterStateRef(context, teamId);
  while ((await readDocument(stateRef))?.reconcileAt) {
    if (await runWithLease(stateRef.parent.doc('lease'), LEASE_MS, () => applyRosterChanges(context, teamId)))
      return;
    await setTimeout(LEASE_POLL_INTERVAL_MS);
  }
}
