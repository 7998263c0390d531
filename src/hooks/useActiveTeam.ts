import { createContext, useContext, useEffect, useMemo } from 'react';

import { createOwnMembershipsQuery, createTeamQuery } from '@/firebase/queries/core';
import { isStaffRole, type Role, type Team } from '@/logic/model/team';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { useSessionState } from '@/store/session';

import { type QueryResult, useLiveQuery } from './useLiveQuery';

export interface ActiveTeam {
  team: Team;
  teamId: string;
  timeZone: string;
  userId: string;
  role: Role;
  isStaff: boolean;
  isOwner: boolean;
}

/** The signed-in user's active memberships, one per team. */
export function useOwnMemberships() {
  const userId = useSessionState((state) => state.session?.userId);
  return useLiveQuery(userId ? createOwnMembershipsQuery(userId) : null);
}

export function useTeam(teamId: string | null) {
  return useLiveQuery(teamId ? createTeamQuery(teamId) : null);
}

export function selectTeam(teamId: string | null): void {
  updatePreferences({ activeTeamId: teamId });
}

/** The selected team, or the user's only one. Its data is null when the user has to pick a team. */
export function useActiveTeamResult(): QueryResult<ActiveTeam | null> {
  const selectedTeamId = usePreferences((state) => state.activeTeamId);
  const membershipsResult = useOwnMemberships();
  const memberships = membershipsResult.data;
  const membership =
    selectedTeamId === null && memberships?.length === 1
      ? memberships[0]
      : memberships?.find(({ teamId }) => teamId === selectedTeamId);
  const { teamId = null, userId, role } = membership ?? {};
  const teamResult = useTeam(teamId);
  const team = teamResult.data;

  // Storing an implicit choice keeps the team open when the user joins a second one elsewhere.
  useEffect(() => {
    if (teamId !== null && selectedTeamId === null) selectTeam(teamId);
  }, [teamId, selectedTeamId]);

  const activeTeam = useMemo(
    () =>
      team && userId && role
        ? {
            team,
            teamId: team.id,
            timeZone: team.timeZone,
            userId,
            role,
            isStaff: isStaffRole(role),
            isOwner: role === 'coach',
          }
        : null,
    [team, userId, role],
  );
  if (!membership) return { ...membershipsResult, data: memberships && null };
  return { ...teamResult, data: team === undefined ? undefined : activeTeam };
}

export const ActiveTeamContext = createContext<ActiveTeam | null>(null);

/** For screens under `app/(app)/(team)`, whose layout guarantees a team. */
export function useActiveTeam(): ActiveTeam {
  const activeTeam = useContext(ActiveTeamContext);
  if (!activeTeam) throw new Error('useActiveTeam requires ActiveTeamContext');
  return activeTeam;
}
