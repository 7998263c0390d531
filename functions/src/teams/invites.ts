import { randomInt } from 'node:crypto';

import { type CollectionReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import {
  type GrantableRole,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type InviteSummary,
} from '@/logic/teams/invite';
import { DAY_MS } from '@/logic/time';

import { assertCallerRole } from './memberships';
import type { TeamCaller } from '../authorization';
import type { ServerContext } from '../context';
import { readDocuments } from '../documents';
import type { CallableHandler } from '../feature';

interface Invite extends InviteSummary {
  teamId: string;
  /** null once the creator's account is deleted. */
  createdBy: string | null;
  createdAt: number;
  revoked: boolean;
  /** Drives the collection's TTL policy. */
  deleteAt: Timestamp;
}

/** An expired invite is kept for this long, so that its link still opens the team for members. */
const RETENTION_MS = 365 * DAY_MS;

export function getInviteCollection({ firestore }: ServerContext) {
  return firestore.collection('invites') as CollectionReference<Invite>;
}

export function readUnrevokedInvites(
  context: ServerContext,
  teamId: string,
  roles: readonly GrantableRole[],
  transaction: Transaction,
): Promise<Invite[]> {
  const query = getInviteCollection(context)
    .where('teamId', '==', teamId)
    .where('revoked', '==', false)
    .where('role', 'in', roles);
  return readDocuments(query, transaction);
}

export function revokeInvites(
  context: ServerContext,
  invites: readonly Invite[],
  transaction: Transaction,
): void {
  for (const { code } of invites)
    transaction.update(getInviteCollection(context).doc(code), { revoked: true });
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

async function issueInvite(
  context: ServerContext,
  caller: TeamCaller,
  { role, canReuse }: { role: GrantableRole; canReuse: boolean },
): Promise<InviteSummary> {
  if (role === 'assistant' && caller.role !== 'coach')
    throw new AppError('forbidden', 'An invite with role assistant requires access owner');

  return context.firestore.runTransaction(async (transaction) => {
    await assertCallerRole(context, caller, transaction);
    const invites = await readUnrevokedInvites(context, caller.team.id, [role], transaction);
    const liveInvite = invites.find(({ expiresAt }) => expiresAt > context.currentTimeMs);
    if (liveInvite && canReuse) return { code: liveInvite.code, role, expiresAt: liveInvite.expiresAt };

    const code = generateInviteCode();
    const expiresAt = context.currentTimeMs + INVITE_LIFETIME_DAYS * DAY_MS;
    revokeInvites(context, invites, transaction);
    // `create` fails on a code collision instead of overwriting another team's invite.
    transaction.create(getInviteCollection(context).doc(code), {
      code,
      role,
      expiresAt,
      teamId: caller.team.id,
      createdBy: caller.userId,
      createdAt: context.currentTimeMs,
      revoked: false,
      deleteAt: Timestamp.fromMillis(expiresAt + RETENTION_MS),
    });
    return { code, role, expiresAt };
  });
}

export const getInvite: CallableHandler<'getInvite'> = (context, { role }, caller) =>
  issueInvite(context, caller, { role, canReuse: true });

export const regenerateInvite: CallableHandler<'regenerateInvite'> = (context, { role }, caller) =>
  issueInvite(context, caller, { role, canReuse: false });
