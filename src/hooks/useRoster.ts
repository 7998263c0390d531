import {
  createAbsencesQuery,
  createGroupsQuery,
  createMembershipQuery,
  createMembershipsQuery,
} from '@/firebase/queries/core';
import { type Group, isActivePlayer, isStaffRole, type Membership } from '@/logic/model/team';
import { indexById } from '@/logic/objects';
import { sortByValue } from '@/logic/sorting';

import { useActiveTeam } from './useActiveTeam';
import { useLiveQuery, useMappedResult } from './useLiveQuery';

export interface Roster {
  /** Everyone who is or was a member, by name. */
  memberships: Membership[];
  membershipsByUserId: Map<string, Membership>;
  players: Membership[];
  staff: Membership[];
}

const rosterByDocuments = new WeakMap<Membership[], Roster>();

function buildRoster(documents: Membership[]): Roster {
  const cachedRoster = rosterByDocuments.get(documents);
  if (cachedRoster) return cachedRoster;
  const memberships = sortByValue(documents, (membership) => membership.displayName);
  const roster = {
    memberships,
    membershipsByUserId: indexById(memberships),
    players: memberships.filter(isActivePlayer),
    staff: memberships.filter((membership) => membership.active && isStaffRole(membership.role)),
  };
  rosterByDocuments.set(documents, roster);
  return roster;
}

export function useRoster() {
  return useMappedResult(useLiveQuery(createMembershipsQuery(useActiveTeam().teamId)), buildRoster);
}

export function useMembership(userId: string | undefined) {
  const { teamId } = useActiveTeam();
  return useLiveQuery(userId ? createMembershipQuery(teamId, userId) : null);
}

function sortGroups(groups: Group[]): Group[] {
  return sortByValue(groups, ({ name }) => name);
}

/** Staff only. */
export function useGroups(isEnabled = true) {
  const { teamId } = useActiveTeam();
  return useMappedResult(useLiveQuery(isEnabled ? createGroupsQuery(teamId) : null), sortGroups);
}

/** Staff only. */
export function useAbsences() {
  return useLiveQuery(createAbsencesQuery(useActiveTeam().teamId));
}
