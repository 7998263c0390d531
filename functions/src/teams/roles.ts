import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import { isStaffRole, type Role } from '@/logic/model/team';

import { type CapacityReserver, runLimitedTransaction } from './capacity';
import { assertCallerRole, getMembershipRef, getRoleLimit } from './memberships';
import { prepareRoleCleanup } from './roleCleanup';
import { getAccountDeletionRef, type TeamCaller } from '../authorization';
import type { ServerContext } from '../context';
import { getTeamRef, readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';

/** Gives another member of the owner's team `role`. `transaction` cannot read afterwards. */
async function writeRole(
  context: ServerContext,
  owner: TeamCaller,
  { userId, role }: { userId: string; role: Role },
  transaction: Transaction,
  reserveCapacity: CapacityReserver,
): Promise<void> {
  const teamId = owner.team.id;
  if (userId === owner.userId) throw new AppError('ownsTeam', `userId ${userId} owns teamId ${teamId}`);
  await assertCallerRole(context, owner, transaction);
  const membershipRef = getMembershipRef(context, teamId, userId);
  const membership = await readDocument(membershipRef, transaction);
  if (!membership?.active)
    throw new AppError('notFound', `userId ${userId} is not a member of teamId ${teamId}`);
  if (membership.role === role) return;

  if (isStaffRole(membership.role) !== isStaffRole(role)) {
    await reserveCapacity(getRoleLimit(context, teamId, role));
    const applyCleanup = await prepareRoleCleanup(context, membership, transaction);
    applyCleanup();
    markRosterChanged(context, teamId, transaction);
  }
  transaction.update(membershipRef, { role });
}

export const changeRole: CallableHandler<'changeRole'> = async (context, input, caller) => {
  await runLimitedTransaction(context, (transaction, reserveCapacity) =>
    writeRole(context, caller, input, transaction, reserveCapacity),
  );
  await reconcileTeam(context, input.teamId);
};

export const transferOwnership: CallableHandler<'transferOwnership'> = async (
  context,
  { teamId, userId },
  caller,
) => {
  await runLimitedTransaction(context, async (transaction, reserveCapacity) => {
    if (await readDocument(getAccountDeletionRef(context, userId), transaction))
      throw new AppError('notFound', `The account of userId ${userId} is being deleted`);
    const applyOwnerCleanup = await prepareRoleCleanup(context, { ...caller, teamId }, transaction);
    await writeRole(context, caller, { userId, role: 'coach' }, transaction, reserveCapacity);
    applyOwnerCleanup();
    transaction.update(getMembershipRef(context, teamId, caller.userId), { role: 'assistant' });
    transaction.update(getTeamRef(context, teamId), { ownerId: userId });
  });
  await reconcileTeam(context, teamId);
};
