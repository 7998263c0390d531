import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { isStaffRole, type Membership } from '@/logic/model/team';

import { readUnrevokedInvites, revokeInvites } from './invites';
import type { ServerContext } from '../context';
import { getTeamCollection } from '../documents';

/**
 * Reads what must change when `membership` loses its role, and returns the function that writes it,
 * because a transaction's reads precede its writes. A player leaves their groups. Staff may know the
 * assistant invite, which would give the role back after leaving, so it is revoked.
 */
export async function prepareRoleCleanup(
  context: ServerContext,
  { teamId, userId, role }: Pick<Membership, 'teamId' | 'userId' | 'role'>,
  transaction: Transaction,
): Promise<() => void> {
  if (isStaffRole(role)) {
    const invites = await readUnrevokedInvites(context, teamId, ['assistant'], transaction);
    return () => revokeInvites(context, invites, transaction);
  }
  const groups = await transaction.get(
    getTeamCollection(context, teamId, 'groups').where('playerIds', 'array-contains', userId),
  );
  return () =>
    groups.forEach(({ ref }) => transaction.update(ref, { playerIds: FieldValue.arrayRemove(userId) }));
}
