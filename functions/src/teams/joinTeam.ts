import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';
import { HOUR_MS } from '@/logic/time';

import { runLimitedTransaction } from './capacity';
import { getInviteCollection } from './invites';
import {
  getMembershipRef,
  getRoleLimit,
  getTeamLimit,
  prepareMembership,
  queryTeamMemberships,
} from './memberships';
import type { ServerContext } from '../context';
import { countDocuments, getTeamRef, readAllDocuments, readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';

const INVITE_LOOKUP_LIMIT: RateLimit = { name: 'inviteLookup', maxCount: 30, windowMs: HOUR_MS };

/**
 * Resolves `code` for `userId`. A member passes even with an expired or revoked invite. Every
 * refusal is the same error, so that it reveals nothing about the code.
 */
async function resolveInvite(
  context: ServerContext,
  code: string,
  userId: string,
  transaction?: Transaction,
) {
  const createRefusal = () => new AppError('inviteInvalid', `code ${code} does not admit the caller`);
  const invite = await readDocument(getInviteCollection(context).doc(code), transaction);
  if (!invite) throw createRefusal();

  const [team, membership] = await readAllDocuments(transaction ?? context.firestore, [
    getTeamRef(context, invite.teamId),
    getMembershipRef(context, invite.teamId, userId),
  ]);
  const isMember = membership?.active === true;
  const isValid =
    !invite.revoked &&
    invite.expiresAt > context.currentTimeMs &&
    invite.createdAt > (membership?.removedAt ?? -Infinity);
  if (team?.deletedAt !== null || !(isMember || isValid)) throw createRefusal();
  return { team, role: invite.role, isMember };
}

export const previewInvite: CallableHandler<'previewInvite'> = async (context, { code }, { userId }) => {
  await consumeRateLimit(context, INVITE_LOOKUP_LIMIT, userId);
  const { team, role, isMember } = await resolveInvite(context, code, userId);
  const memberCount = await countDocuments(queryTeamMemberships(context, team.id));
  return { teamId: team.id, teamName: team.name, sport: team.sport, memberCount, role, isMember };
};

export const joinTeam: CallableHandler<'joinTeam'> = async (context, { code }, { userId }) => {
  await consumeRateLimit(context, INVITE_LOOKUP_LIMIT, userId);
  const teamId = await runLimitedTransaction(context, async (transaction, reserveCapacity) => {
    const { team, role, isMember } = await resolveInvite(context, code, userId, transaction);
    if (isMember) return team.id;
    const membership = await prepareMembership(context, { teamId: team.id, userId, role }, transaction);
    await reserveCapacity(getTeamLimit(context, userId), getRoleLimit(context, team.id, role));
    transaction.set(getMembershipRef(context, team.id, userId), membership);
    markRosterChanged(context, team.id, transaction);
    return team.id;
  });
  await reconcileTeam(context, teamId);
  return { teamId };
};
