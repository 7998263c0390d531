import type { DocumentReference } from 'firebase-admin/firestore';

import type { Absence } from '@/logic/model/team';
import type { RosterSnapshot } from '@/logic/planning/diffAssignments';
import { addDays, getLocalDate } from '@/logic/time';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';

export type AbsenceRange = Pick<Absence, 'playerId' | 'startDate' | 'endDate'>;

/** What decides who is assigned. A change of the time zone counts as one of `members`. */
export const ASSIGNEE_SOURCES = ['members', 'groups'] as const;
export type AssigneeSource = (typeof ASSIGNEE_SOURCES)[number];

/** Written with every change to a team's members, groups, absences or time zone. */
export interface RosterState {
  changeId: string;
  /** When the reconciliation job must take over; null once the assignments follow the change. */
  reconcileAt: number | null;
  changedAbsenceRanges?: AbsenceRange[];
  /** The sources that have not changed since the last reconciliation. */
  reconciledSources?: AssigneeSource[];
}

export const ROSTER_STATE_COLLECTION = 'rosterState';

export function getRosterStateRef(context: ServerContext, teamId: string) {
  return getTeamRef(context, teamId)
    .collection(ROSTER_STATE_COLLECTION)
    .doc('current') as DocumentReference<RosterState>;
}

/** undefined if the team is deleted. It has only the absences that can cover an upcoming date. */
export async function readRoster(
  context: ServerContext,
  teamId: string,
): Promise<RosterSnapshot | undefined> {
  const earliestDate = addDays(getLocalDate(context.currentTimeMs, 'UTC'), -1);
  const [team, memberships, groups, absences] = await Promise.all([
    readDocument(getTeamRef(context, teamId)),
    readDocuments(getTeamCollection(context, teamId, 'memberships').where('active', '==', true)),
    readDocuments(getTeamCollection(context, teamId, 'groups')),
    readDocuments(getTeamCollection(context, teamId, 'absences').where('endDate', '>=', earliestDate)),
  ]);
  return team?.deletedAt === null ? { timeZone: team.timeZone, memberships, groups, absences } : undefined;
}

export type RosterLoader = (changeId: string | undefined) => Promise<RosterSnapshot | undefined>;

/** Calls `readValue` once per `changeId`, so a transaction needs one read to know that the value is current. */
export function cacheByChangeId<Value>(readValue: () => Promise<Value>) {
  const valuesByChangeId = new Map<string | undefined, Promise<Value>>();
  return (changeId: string | undefined) => {
    const value = valuesByChangeId.get(changeId) ?? readValue();
    valuesByChangeId.set(changeId, value);
    return value;
  };
}

export function createRosterLoader(context: ServerContext, teamId: string): RosterLoader {
  return cacheByChangeId(() => readRoster(context, teamId));
}
