import type { Query, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import { LIMITS } from '@/logic/limits';
import { isStaffRole, type Membership, type Role } from '@/logic/model/team';
import { userSchema } from '@/logic/model/user';

import { getAccountDeletionRef, type TeamCaller } from '../authorization';
import type { ServerContext } from '../context';
import { getTeamCollection, getUserRef, readAllDocuments, readDocument } from '../documents';

export function getMembershipRef(context: ServerContext, teamId: string, userId: string) {
  return getTeamCollection(context, teamId, 'memberships').doc(userId);
}

export function queryTeamMemberships(context: ServerContext, teamId: string): Query<Membership> {
  return getTeamCollection(context, teamId, 'memberships').where('active', '==', true);
}

export function queryUserMemberships({ firestore }: ServerContext, userId: string) {
  return firestore
    .collectionGroup('memberships')
    .where('userId', '==', userId)
    .where('active', '==', true) as Query<Membership>;
}

export async function countDocuments(query: Query, transaction?: Transaction): Promise<number> {
  return (await (transaction ? transaction.get(query.count()) : query.count().get())).data().count;
}

/**
 * A count inside a transaction locks the memberships, so the joins of a squad that scans one QR code
 * would abort each other. The lock is therefore taken only from half of `maxCount` on.
 */
async function isLimitReached(query: Query, maxCount: number, transaction: Transaction): Promise<boolean> {
  return (
    (await countDocuments(query)) >= maxCount / 2 && (await countDocuments(query, transaction)) >= maxCount
  );
}

/** Access is checked before a handler runs; this catches a role change or removal that committed since. */
export async function assertCallerRole(
  context: ServerContext,
  { team, userId, role }: TeamCaller,
  transaction: Transaction,
): Promise<void> {
  const membership = await readDocument(getMembershipRef(context, team.id, userId), transaction);
  if (!membership?.active || membership.role !== role)
    throw new AppError('forbidden', `The caller no longer has role ${role} in teamId ${team.id}`);
}

/** Throws unless the team can take one more member with `role`. */
export async function assertRoleCapacity(
  context: ServerContext,
  teamId: string,
  role: Role,
  transaction: Transaction,
): Promise<void> {
  const { roles, maxCount, reason } = isStaffRole(role)
    ? ({ roles: ['coach', 'assistant'], maxCount: LIMITS.staffPerTeam, reason: 'staffLimit' } as const)
    : ({ roles: ['player'], maxCount: LIMITS.playersPerTeam, reason: 'playerLimit' } as const);
  const query = queryTeamMemberships(context, teamId).where('role', 'in', roles);
  if (await isLimitReached(query, maxCount, transaction))
    throw new AppError(
      reason,
      `teamId ${teamId} has maxCount ${maxCount} members with roles ${roles.join()}`,
    );
}

/** A new membership for the caller to write. Throws if the user is in too many teams. */
export async function prepareMembership(
  context: ServerContext,
  { teamId, userId, role }: Pick<Membership, 'teamId' | 'userId' | 'role'>,
  transaction: Transaction,
): Promise<Membership> {
  const [userDocument, deletionMarker] = await readAllDocuments(transaction, [
    getUserRef(context, userId),
    getAccountDeletionRef(context, userId),
  ]);
  if (deletionMarker) throw new AppError('forbidden', `The account of userId ${userId} is deleted`);
  const user = userSchema.safeParse(userDocument).data;
  if (!user) throw new AppError('forbidden', `userId ${userId} has no user document`);
  if (await isLimitReached(queryUserMemberships(context, userId), LIMITS.teamsPerUser, transaction))
    throw new AppError('teamLimit', `userId ${userId} is in the maximum of ${LIMITS.teamsPerUser} teams`);
  return {
    id: userId,
    teamId,
    userId,
    displayName: user.displayName,
    role,
    active: true,
    joinedAt: context.currentTimeMs,
    removedAt: null,
  };
}
