import type { Query, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import { LIMITS } from '@/logic/limits';
import { isStaffRole, type Membership, type Role } from '@/logic/model/team';
import { userSchema } from '@/logic/model/user';

import type { CapacityLimit } from './capacity';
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

export function getRoleLimit(context: ServerContext, teamId: string, role: Role): CapacityLimit {
  const { roles, ...limit } = isStaffRole(role)
    ? ({ roles: ['coach', 'assistant'], maxCount: LIMITS.staffPerTeam, reason: 'staffLimit' } as const)
    : ({ roles: ['player'], maxCount: LIMITS.playersPerTeam, reason: 'playerLimit' } as const);
  return {
    ...limit,
    subjectId: teamId,
    query: queryTeamMemberships(context, teamId).where('role', 'in', roles),
  };
}

export function getTeamLimit(context: ServerContext, userId: string): CapacityLimit {
  return {
    reason: 'teamLimit',
    subjectId: userId,
    query: queryUserMemberships(context, userId),
    maxCount: LIMITS.teamsPerUser,
  };
}

/** A new membership for the caller to write. */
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
