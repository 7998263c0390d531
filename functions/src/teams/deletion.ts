import * as logger from 'firebase-functions/logger';

import { rejectAfterTimeout } from '@/logic/async';
import { grantableRoleSchema } from '@/logic/teams/invite';
import { SECOND_MS } from '@/logic/time';

import { getInviteCollection, readUnrevokedInvites, revokeInvites } from './invites';
import { assertCallerRole, queryTeamMemberships } from './memberships';
import { runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamRef } from '../documents';
import type { CallableHandler, Job } from '../feature';

/** Well below a callable's own timeout, which the purge of a large team can exceed. */
const INLINE_PURGE_TIMEOUT_MS = 20 * SECOND_MS;
const PURGE_CONCURRENCY = 2;

/** Deletes the team document last, because its `deletedAt` marks the unfinished work. Runs are not touched. */
async function purgeTeam(context: ServerContext, teamId: string): Promise<void> {
  const teamRef = getTeamRef(context, teamId);
  for (const collection of await teamRef.listCollections())
    await context.firestore.recursiveDelete(collection);
  await runForEachDocument(getInviteCollection(context).where('teamId', '==', teamId), ({ ref }) =>
    ref.delete(),
  );
  await teamRef.delete();
}

export const deleteTeam: CallableHandler<'deleteTeam'> = async (context, { teamId }, caller) => {
  await context.firestore.runTransaction(async (transaction) => {
    await assertCallerRole(context, caller, transaction);
    const memberships = await transaction.get(queryTeamMemberships(context, teamId));
    const invites = await readUnrevokedInvites(context, teamId, grantableRoleSchema.options, transaction);
    transaction.update(getTeamRef(context, teamId), { deletedAt: context.currentTimeMs });
    memberships.forEach(({ ref }) => transaction.update(ref, { active: false }));
    revokeInvites(context, invites, transaction);
  });
  // Nobody has access from here on, so the call succeeds whatever becomes of the purge.
  await rejectAfterTimeout(purgeTeam(context, teamId), INLINE_PURGE_TIMEOUT_MS).catch((error) =>
    logger.warn(`purgeTeam did not finish for teamId ${teamId}; resumeTeamDeletions retries it`, error),
  );
};

export const resumeTeamDeletions: Job = {
  schedule: '20 * * * *',
  runJob: (context) =>
    runForEachDocument(
      context.firestore.collection('teams').where('deletedAt', '>=', 0),
      ({ id }) => purgeTeam(context, id),
      PURGE_CONCURRENCY,
    ),
};
