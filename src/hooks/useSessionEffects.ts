import { useEffect } from 'react';

import { isStaffRole, type Membership } from '@/logic/model/team';
import { getServices } from '@/services';
import { type Session, useSessionState } from '@/store/session';
import { useSyncState } from '@/store/syncState';

import { isRevokedStaffDraft } from './staffDraftKeys';
import { useOwnMemberships } from './useActiveTeam';

const SERVER_RESPONSE_TIMEOUT_MS = 8000;

async function purgeRevokedData(
  { queryRegistry, draftStore }: Session,
  memberships: readonly Membership[],
): Promise<void> {
  const staffTeamIds = memberships.filter(({ role }) => isStaffRole(role)).map(({ teamId }) => teamId);
  draftStore.deleteMatchingDrafts((draftKey) => isRevokedStaffDraft(draftKey, staffTeamIds));
  await Promise.all([
    queryRegistry.retainTeams(memberships.map(({ teamId }) => teamId)),
    queryRegistry.retainStaffTeams(staffTeamIds),
  ]);
}

/** Follows the memberships listener, which is always open: detects an unresponsive server and purges what the user may no longer read. */
export function useSessionEffects(): void {
  const session = useSessionState((state) => state.session);
  const { data: memberships, isLive } = useOwnMemberships();

  useEffect(() => {
    if (isLive || !session) return useSyncState.setState({ isServerUnresponsive: false });
    const timer = setTimeout(
      () => useSyncState.setState({ isServerUnresponsive: true }),
      SERVER_RESPONSE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isLive, session]);

  useEffect(() => {
    if (isLive && memberships && session)
      purgeRevokedData(session, memberships).catch(getServices().crashReporter.reportError);
  }, [isLive, memberships, session]);
}
