import { AppError } from '@/logic/errors';
import { canRemoveMember } from '@/logic/teams/permissions';

import { assertCallerRole, getMembershipRef } from './memberships';
import { prepareRoleCleanup } from './roleCleanup';
import type { TeamCaller } from '../authorization';
import type { ServerContext } from '../context';
import { readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';

/**
 * Ends a membership and cancels its open assignments. Without `remover` the user leaves voluntarily
 * and may rejoin with the same invite. Idempotent; throws `ownsTeam` for an owner who leaves.
 */
export async function deactivateMembership(
  context: ServerContext,
  teamId: string,
  userId: string,
  remover?: TeamCaller,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const membershipRef = getMembershipRef(context, teamId, userId);
    const membership = await readDocument(membershipRef, transaction);
    if (!membership?.active) return;
    if (remover) {
      await assertCallerRole(context, remover, transaction);
      if (!canRemoveMember(remover.role, membership.role))
        throw new AppError('forbidden', `role ${remover.role} cannot remove role ${membership.role}`);
    }
    if (membership.role === 'coach') throw new AppError('ownsTeam', `userId ${userId} owns teamId ${teamId}`);

    const applyCleanup = await prepareRoleCleanup(context, membership, transaction);
    applyCleanup();
    transaction.update(membershipRef, { active: false, removedAt: remover ? context.currentTimeMs : null });
    markRosterChanged(context, teamId, transaction);
  });
  await reconcileTeam(context, teamId);
}

export const removeMember: CallableHandler<'removeMember'> = (context, { teamId, userId }, caller) =>
  deactivateMembership(context, teamId, userId, caller);

export const leaveTeam: CallableHandler<'leaveTeam'> = (context, { teamId }, { userId }) =>
  deactivateMembership(context, teamId, userId);
