import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { FieldValue, type PartialWithFieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Task } from '@/logic/model/task';
import { MISSED_AFTER_MS } from '@/logic/status';
import { SECOND_MS } from '@/logic/time';

import { syncExcusals } from '../assignments/syncExcusals';
import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import { runWithLease } from '../lease';
import { RECONCILE_GRACE_MS, reconcileTask } from './reconcile';
import {
  type AbsenceRange,
  ASSIGNEE_SOURCES,
  type AssigneeSource,
  createRosterLoader,
  getRosterStateRef,
  type RosterState,
} from './rosterState';

/** Each task runs several transactions at once itself. */
export const TASK_CONCURRENCY = 4;

/** The lease only avoids contention: a reconciliation that outlasts it stays correct. */
const LEASE_MS = 15 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 300;

function markChange(
  context: ServerContext,
  teamId: string,
  transaction: Transaction,
  change: PartialWithFieldValue<RosterState>,
): void {
  transaction.set(
    getRosterStateRef(context, teamId),
    { ...change, changeId: randomUUID(), reconcileAt: context.currentTimeMs + RECONCILE_GRACE_MS },
    { merge: true },
  );
}

/** Call in the transaction that changes `source`, and `reconcileTeam` after it. A job takes over if that fails. */
export function markRosterChanged(
  context: ServerContext,
  teamId: string,
  transaction: Transaction,
  source: AssigneeSource = 'members',
): void {
  markChange(context, teamId, transaction, { reconciledSources: FieldValue.arrayRemove(source) });
}

/** As `markRosterChanged`, for the ranges that an absence covered before and covers after its change. */
export function markAbsenceChanged(
  context: ServerContext,
  teamId: string,
  transaction: Transaction,
  absenceRanges: AbsenceRange[],
): void {
  const ranges = absenceRanges.map(({ playerId, startDate, endDate }) => ({ playerId, startDate, endDate }));
  markChange(context, teamId, transaction, { changedAbsenceRanges: FieldValue.arrayUnion(...ranges) });
}

/** The tasks that have an upcoming or overdue date. */
export function createCurrentTasksQuery(context: ServerContext, teamId: string) {
  return getTeamCollection(context, teamId, 'tasks').where(
    'endsAt',
    '>',
    context.currentTimeMs - MISSED_AFTER_MS,
  );
}

function isAssignedToGroups(task: Task): boolean {
  return [task, ...Object.values(task.overridesByLocalDate)].some(
    ({ assignees }) => assignees?.type === 'groups',
  );
}

async function readAffectedTasks(
  context: ServerContext,
  teamId: string,
  { reconciledSources = [] }: RosterState,
): Promise<Task[]> {
  const isChanged = (source: AssigneeSource) => !reconciledSources.includes(source);
  if (!ASSIGNEE_SOURCES.some(isChanged)) return [];
  const tasks = await readDocuments(createCurrentTasksQuery(context, teamId));
  return tasks.filter((task) => !task.archived && (isChanged('members') || isAssignedToGroups(task)));
}

async function applyRosterChanges(context: ServerContext, teamId: string): Promise<void> {
  const stateRef = getRosterStateRef(context, teamId);
  const state = await readDocument(stateRef);
  if (!state?.reconcileAt) return;

  for (const range of state.changedAbsenceRanges ?? [])
    await syncExcusals(context, teamId, range, state.changeId);
  const tasks = await readAffectedTasks(context, teamId, state);
  const loadRoster = createRosterLoader(context, teamId);
  await Promise.all([
    // Started here, so that no transaction waits for it while holding locks.
    tasks.length > 0 && loadRoster(state.changeId),
    runConcurrently(tasks, (task) => reconcileTask(context, task, loadRoster), TASK_CONCURRENCY),
  ]);

  await context.firestore.runTransaction(async (transaction) => {
    const { changeId, reconcileAt } = (await readDocument(stateRef, transaction)) ?? {};
    if (changeId === state.changeId && reconcileAt !== null)
      transaction.set(stateRef, { changeId, reconcileAt: null, reconciledSources: [...ASSIGNEE_SOURCES] });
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
