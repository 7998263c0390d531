import { AppError } from '@/logic/errors';
import { HOUR_MS } from '@/logic/time';

import { runLimitedTransaction } from './capacity';
import { getMembershipRef, getTeamLimit, prepareMembership } from './memberships';
import { getTeamRef, readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { changeTeamTimeZone } from '../tasks/changeTeamTimeZone';

const CREATION_LIMIT: RateLimit = { name: 'createTeam', maxCount: 25, windowMs: HOUR_MS };

export const createTeam: CallableHandler<'createTeam'> = async (
  context,
  { teamId, ...details },
  { userId },
) => {
  await consumeRateLimit(context, CREATION_LIMIT, userId);
  await runLimitedTransaction(context, async (transaction, reserveCapacity) => {
    const teamRef = getTeamRef(context, teamId);
    const existingTeam = await readDocument(teamRef, transaction);
    const isRetry = existingTeam?.ownerId === userId && existingTeam.deletedAt === null;
    if (isRetry) return;
    if (existingTeam) throw new AppError('forbidden', `teamId ${teamId} is already in use`);

    const membership = await prepareMembership(context, { teamId, userId, role: 'coach' }, transaction);
    await reserveCapacity(getTeamLimit(context, userId));
    transaction.set(teamRef, {
      ...details,
      id: teamId,
      ownerId: userId,
      createdAt: context.currentTimeMs,
      deletedAt: null,
    });
    transaction.set(getMembershipRef(context, teamId, userId), membership);
  });
};

export const updateTeam: CallableHandler<'updateTeam'> = async (
  context,
  { teamId, name, sport, timeZone },
  { team },
) => {
  await getTeamRef(context, teamId).update({ name, sport });
  if (timeZone !== team.timeZone) await changeTeamTimeZone(context, teamId, timeZone);
};
