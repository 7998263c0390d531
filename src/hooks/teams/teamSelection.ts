import { router } from 'expo-router';

import { createOwnMembershipsQuery, createTeamQuery } from '@/firebase/queries/core';
import { SECOND_MS } from '@/logic/time';
import { usePreferences } from '@/store/preferences';
import { getSession } from '@/store/session';

import { selectTeam } from '../useActiveTeam';
import { waitForQuery } from '../waitForQuery';

// For a member who rejoins, the team query can still hold the permission error of the removal.
const WAIT_OPTIONS = { timeoutMs: 20 * SECOND_MS, ignoresErrors: true };

/**
 * Selects a team that the user has just created or joined. A callable can answer before the
 * listeners do, and the team layout would then redirect to the Team Picker.
 */
export async function selectTeamWhenLoaded(teamId: string): Promise<void> {
  await waitForQuery(createOwnMembershipsQuery(getSession().userId), {
    ...WAIT_OPTIONS,
    isExpected: (memberships) => memberships.some((membership) => membership.teamId === teamId),
  });
  await waitForQuery(createTeamQuery(teamId), { ...WAIT_OPTIONS, isExpected: (team) => team !== null });
  selectTeam(teamId);
}

/** Shows the Team Picker after the user left or deleted `teamId`, unless they have opened another team since. */
export function closeTeam(teamId: string): void {
  if (usePreferences.getState().activeTeamId !== teamId) return;
  selectTeam(null);
  router.dismissTo('/teams');
}
