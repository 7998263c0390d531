import { router } from 'expo-router';

import type { LiveQuery } from '@/firebase/liveQuery';
import { createOwnMembershipsQuery, createTeamQuery } from '@/firebase/queries/core';
import { rejectAfterTimeout } from '@/logic/async';
import { SECOND_MS } from '@/logic/time';
import type { Unsubscribe } from '@/services/backend';
import { usePreferences } from '@/store/preferences';
import { getSession } from '@/store/session';

import { selectTeam } from '../useActiveTeam';

const LISTENER_TIMEOUT_MS = 20 * SECOND_MS;

async function waitForData<Data>(query: LiveQuery<Data>, isExpected: (data: Data) => boolean): Promise<void> {
  const { queryRegistry } = getSession();
  let unsubscribe: Unsubscribe | undefined;
  const arrival = new Promise<void>((resolve) => {
    function checkData(): void {
      const { data } = queryRegistry.getQueryState(query);
      if (data !== undefined && isExpected(data)) resolve();
    }
    unsubscribe = queryRegistry.observeQuery(query, checkData);
    checkData();
  });
  await rejectAfterTimeout(arrival, LISTENER_TIMEOUT_MS).finally(unsubscribe);
}

/**
 * Selects a team that the user has just created or joined. A callable can answer before the
 * listeners do, and the team layout would then redirect to the Team Picker.
 */
export async function selectTeamWhenLoaded(teamId: string): Promise<void> {
  await waitForData(createOwnMembershipsQuery(getSession().userId), (memberships) =>
    memberships.some((membership) => membership.teamId === teamId),
  );
  await waitForData(createTeamQuery(teamId), (team) => team !== null);
  selectTeam(teamId);
}

/** Shows the Team Picker after the user left or deleted `teamId`, unless they have opened another team since. */
export function closeTeam(teamId: string): void {
  if (usePreferences.getState().activeTeamId !== teamId) return;
  selectTeam(null);
  router.dismissTo('/teams');
}
