import { useEffect } from 'react';

import { getServices } from '@/services';
import { useSessionState } from '@/store/session';
import { useSyncState } from '@/store/syncState';

import { useOwnMemberships } from './useActiveTeam';

const SERVER_RESPONSE_TIMEOUT_MS = 8000;

/** Follows the memberships listener, which is always open: detects an unresponsive server and purges lost teams. */
export function useSessionEffects(): void {
  const queryRegistry = useSessionState((state) => state.session?.queryRegistry);
  const { data: memberships, isLive } = useOwnMemberships();

  useEffect(() => {
    if (isLive || !queryRegistry) return useSyncState.setState({ isServerUnresponsive: false });
    const timer = setTimeout(
      () => useSyncState.setState({ isServerUnresponsive: true }),
      SERVER_RESPONSE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isLive, queryRegistry]);

  useEffect(() => {
    if (!isLive || !memberships) return;
    queryRegistry
      ?.retainTeams(memberships.map(({ teamId }) => teamId))
      .catch(getServices().crashReporter.reportError);
  }, [isLive, memberships, queryRegistry]);
}
