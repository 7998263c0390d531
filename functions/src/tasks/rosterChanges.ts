import { randomUUID } from 'node:crypto';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { applyAbsences } from '@/logic/planning/diffAssignments';
import { MISSED_AFTER_MS } from '@/logic/status';
import { addDays, getDayStartMs } from '@/logic/time';

import { syncAssignment } from '../assignments/syncAssignment';
import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import { RECONCILE_GRACE_MS, reconcileTask } from './reconcile';
import { type AbsenceRange, createRosterLoader, getRosterStateRef, type RosterLoader } from './rosterState';

/** Each task runs several transactions at once itself. */
export const TASK_CONCURRENCY = 4;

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

/** Makes the team's assignments follow its members, groups and absences. */
export async function reconcileTeam(context: ServerContext, teamId: string): Promise<void> {
  const stateRef = getRosterStateRef(context, teamId);
  const state = await readDocument(stateRef);
  const loadRoster = createRosterLoader(context, teamId);
  const [roster, tasks] = await Promise.all([
    loadRoster(state?.changeId),
    readDocuments(createCurrentTasksQuery(context, teamId)),
  ]);
  if (!roster) return;

  for (const range of state?.changedAbsenceRanges ?? [])
    await syncExcusals(context, teamId, range, roster.timeZone, loadRoster);
  await runConcurrently(
    tasks.filter((task) => !task.archived),
    (task) => reconcileTask(context, task, loadRoster),
    TASK_CONCURRENCY,
  );

  if (!state) return;
  await context.firestore.runTransaction(async (transaction) => {
    const { changeId, reconcileAt } = (await readDocument(stateRef, transaction)) ?? {};
    if (changeId === state.changeId && reconcileAt !== null)
      transaction.set(stateRef, { changeId, reconcileAt: null });
  });
}
