import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import type { Membership } from '@/logic/model/team';
import { canRemoveMember } from '@/logic/teams/permissions';

import { assertCallerRole, getMembershipRef } from './memberships';
import { prepareRoleCleanup } from './roleCleanup';
import type { TeamCaller } from '../authorization';
import type { ServerContext } from '../context';
import { readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';

/** Returns the function that ends an active membership in `transaction`. Throws `ownsTeam` for an owner. */
export async function prepareDeactivation(
  context: ServerContext,
  membership: Membership,
  transaction: Transaction,
  removedAt: number | null = null,
): Promise<() => void> {
  const { teamId, userId, role } = membership;
  if (role === 'coach') throw new AppError('ownsTeam', `userId ${userId} owns teamId ${teamId}`);
  const applyCleanup = await prepareRoleCleanup(context, membership, transaction);
  return () => {
    applyCleanup();
    transaction.update(getMembershipRef(context, teamId, userId), { active: false, removedAt });
    markRosterChanged(context, teamId, transaction);
  };
}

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
    const membership = await readDocument(getMembershipRef(context, teamId, userId), transaction);
    if (!membership?.active) return;
    if (remover) {
      await assertCallerRole(context, remover, transaction);
      if (!canRemoveMember(remover.role, membership.role))
        throw new AppError('forbidden', `role ${remover.role} cannot remove role ${membership.role}`);
    }
    const removedAt = remover ? context.currentTimeMs : null;
    const applyDeactivation = await prepareDeactivation(context, membership, transaction, removedAt);
    applyDeactivation();
  });
  await reconcileTeam(context, teamId);
}

export const removeMember: CallableHandler<'removeMember'> = (context, { teamId, userId }, caller) =>
  deactivateMembership(context, teamId, userId, caller);

export const leaveTeam: CallableHandler<'leaveTeam'> = (context, { teamId }, { userId }) =>
  deactivateMembership(context, teamId, userId);
