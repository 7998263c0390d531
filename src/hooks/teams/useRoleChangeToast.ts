import { useContext, useEffect, useRef } from 'react';

import { i18n } from '@/i18n';
import { showToast } from '@/store/overlays';

import { ActiveTeamContext } from '../useActiveTeam';

/** Explains why the screens change when the user joins or leaves the staff of the open team. */
export function useRoleChangeToast(): void {
  const activeTeam = useContext(ActiveTeamContext);
  const previousTeamRef = useRef(activeTeam);
  useEffect(() => {
    const previousTeam = previousTeamRef.current;
    previousTeamRef.current = activeTeam;
    if (
      activeTeam &&
      activeTeam.teamId === previousTeam?.teamId &&
      activeTeam.isStaff !== previousTeam.isStaff
    )
      showToast({
        message: i18n.t('shell.roleChanged', { role: i18n.t(`common.roles.${activeTeam.role}`) }),
      });
  }, [activeTeam]);
}
