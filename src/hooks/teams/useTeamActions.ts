import type { Membership } from '@/logic/model/team';
import type { GrantableRole } from '@/logic/teams/invite';
import { requestConfirmation, showToast } from '@/store/overlays';

import { useTranslation } from '../useTranslation';
import { closeTeam } from './teamSelection';
import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';

const IS_DESTRUCTIVE_BY_ACTION = {
  makeAssistant: false,
  makePlayer: false,
  removePlayer: true,
  removeAssistant: true,
  transfer: true,
  leave: true,
  delete: true,
};

/** Changes to the active team's members. Each asks for confirmation and reports its result. */
export function useTeamActions() {
  const { t } = useTranslation();
  const { team, teamId } = useActiveTeam();

  async function runConfirmedAction(
    actionName: keyof typeof IS_DESTRUCTIVE_BY_ACTION,
    name: string,
    runAction: () => Promise<void>,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`teams.actions.${actionName}.title`, { name }),
      message: t(`teams.actions.${actionName}.message`),
      confirmLabel: t(`teams.actions.${actionName}.label`),
      isDestructive: IS_DESTRUCTIVE_BY_ACTION[actionName],
    });
    if (!isConfirmed) return;
    await runAction();
    showToast({ message: t(`teams.actions.${actionName}.result`, { name }) });
  }

  return {
    changeRole: ({ userId, displayName }: Membership, role: GrantableRole) =>
      runConfirmedAction(role === 'player' ? 'makePlayer' : 'makeAssistant', displayName, () =>
        callFunction('changeRole', { teamId, userId, role }),
      ),
    removeMember: ({ userId, displayName, role }: Membership) =>
      runConfirmedAction(role === 'player' ? 'removePlayer' : 'removeAssistant', displayName, () =>
        callFunction('removeMember', { teamId, userId }),
      ),
    transferOwnership: ({ userId, displayName }: Membership) =>
      runConfirmedAction('transfer', displayName, () =>
        callFunction('transferOwnership', { teamId, userId }),
      ),
    leaveTeam: () =>
      runConfirmedAction('leave', team.name, async () => {
        await callFunction('leaveTeam', { teamId });
        closeTeam(teamId);
      }),
    deleteTeam: () =>
      runConfirmedAction('delete', team.name, async () => {
        await callFunction('deleteTeam', { teamId });
        closeTeam(teamId);
      }),
  };
}
