import type { AccessLevel } from '@/logic/api/contract';
import { AppError } from '@/logic/errors';
import type { Role, Team } from '@/logic/model/team';

import type { ServerContext } from './context';
import { getTeamCollection, getTeamRef, readDocument } from './documents';
import { hashText } from './hash';

export interface SignedInCaller {
  userId: string;
}

export interface TeamCaller extends SignedInCaller {
  team: Team;
  role: Role;
}

export type Caller<Access extends AccessLevel> = Access extends 'public'
  ? null
  : Access extends 'signedIn'
    ? SignedInCaller
    : TeamCaller;

const ROLES_BY_ACCESS: Record<'member' | 'staff' | 'owner', Role[]> = {
  member: ['coach', 'assistant', 'player'],
  staff: ['coach', 'assistant'],
  owner: ['coach'],
};

/** The marker that outlives a deleted account, because its ID token stays valid for up to an hour. */
export function getAccountDeletionRef({ firestore }: ServerContext, userId: string) {
  return firestore.doc(`accountDeletions/${hashText(userId)}`);
}

export async function authorizeCaller(
  context: ServerContext,
  access: AccessLevel,
  userId: string | null,
  teamId: string,
): Promise<Caller<AccessLevel>> {
  if (access === 'public') return null;
  if (userId === null) throw new AppError('signedOut', `access ${access} requires a signed-in caller`);
  if (access === 'signedIn') {
    if (await readDocument(getAccountDeletionRef(context, userId)))
      throw new AppError('forbidden', 'The account of the caller is deleted');
    return { userId };
  }
  const [team, membership] = await Promise.all([
    readDocument(getTeamRef(context, teamId)),
    readDocument(getTeamCollection(context, teamId, 'memberships').doc(userId)),
  ]);
  if (team?.deletedAt !== null || !membership?.active || !ROLES_BY_ACCESS[access].includes(membership.role)) {
    throw new AppError('forbidden', `The caller lacks access ${access} to teamId ${teamId}`);
  }
  return { userId, team, role: membership.role };
}
