import type { DocumentReference } from 'firebase-admin/firestore';

import type { Absence } from '@/logic/model/team';
import type { RosterSnapshot } from '@/logic/planning/diffAssignments';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';

export type AbsenceRange = Pick<Absence, 'playerId' | 'startDate' | 'endDate'>;

/** Written with every change to a team's members, groups, absences or time zone. */
export interface RosterState {
  changeId: string;
  /** When the reconciliation job must take over; null once the assignments follow the change. */
  reconcileAt: number | null;
  changedAbsenceRanges?: AbsenceRange[];
}

export const ROSTER_STATE_COLLECTION = 'rosterState';

export function getRosterStateRef(context: ServerContext, teamId: string) {
  return getTeamRef(context, teamId)
    .collection(ROSTER_STATE_COLLECTION)
    .doc('current') as DocumentReference<RosterState>;
}

/** undefined if the team is deleted. */
export async function readRoster(
  context: ServerContext,
  teamId: string,
): Promise<RosterSnapshot | undefined> {
  const [team, memberships, groups, absences] = await Promise.all([
    readDocument(getTeamRef(context, teamId)),
    readDocuments(getTeamCollection(context, teamId, 'memberships').where('active', '==', true)),
    readDocuments(getTeamCollection(context, teamId, 'groups')),
    readDocuments(getTeamCollection(context, teamId, 'absences')),
  ]);
  return team?.deletedAt === null ? { timeZone: team.timeZone, memberships, groups, absences } : undefined;
}

export type RosterLoader = (changeId: string | undefined) => Promise<RosterSnapshot | undefined>;

/** Reads the roster once per `changeId`, so a transaction needs one read to know that its roster is current. */
export function createRosterLoader(context: ServerContext, teamId: string): RosterLoader {
  const rostersByChangeId = new Map<string | undefined, ReturnType<RosterLoader>>();
  return (changeId) => {
    const roster = rostersByChangeId.get(changeId) ?? readRoster(context, teamId);
    rostersByChangeId.set(changeId, roster);
    return roster;
  };
}
