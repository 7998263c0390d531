import { logger } from 'firebase-functions/logger';

import { rejectAfterTimeout } from '@/logic/async';
import { MINUTE_MS, SECOND_MS } from '@/logic/time';

import { getAccountDeletionRef } from '../authorization';
import { runConcurrently, runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { readDocuments } from '../documents';
import type { CallableHandler, Job } from '../feature';
import { hashText } from '../hash';
import { deleteAuthRecord, readAuthRecord } from './authRecord';
import { ERASURE_STAGES, listUserDataLocations, readAllMemberships } from './userDataLocations';
import { TASK_CONCURRENCY } from '../tasks/rosterChanges';
import { queryUserMemberships } from '../teams/memberships';
import { deactivateMembership, prepareDeactivation } from '../teams/removal';

/** The job leaves a deletion to the callable that started it for this long. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;
/** Below a callable's timeout of 60 s, which erasing years of results can exceed. */
const INLINE_ERASURE_TIMEOUT_MS = 45 * SECOND_MS;

/** Every step is safe to repeat, so an interrupted deletion simply starts over. */
async function eraseAccount(
  context: ServerContext,
  userId: string,
  { isResumed = false } = {},
): Promise<void> {
  await runConcurrently(
    await readAllMemberships(context, userId),
    ({ teamId }) => deactivateMembership(context, teamId, userId),
    TASK_CONCURRENCY,
  );
  const locations = await listUserDataLocations(context, userId, { scansOccurrences: isResumed });
  for (const stage of ERASURE_STAGES) {
    await runConcurrently(
      locations.filter(({ erasureStage = 'teamData' }) => erasureStage === stage),
      ({ query, eraseData }) => runForEachDocument(query, eraseData ?? (({ ref }) => ref.delete())),
    );
  }

  const email = (await readAuthRecord(context, userId))?.email;
  if (email) await context.firestore.doc(`signInCodes/${hashText(email)}`).delete();
  await deleteAuthRecord(context, userId);
  await getAccountDeletionRef(context, userId).set({ finishedAt: context.currentTimeMs });
}

export const deleteAccount: CallableHandler<'deleteAccount'> = async (context, _input, { userId }) => {
  await context.firestore.runTransaction(async (transaction) => {
    // Rules and callables that require a membership do not look for the marker, so both change in one commit.
    const deactivations = [];
    for (const membership of await readDocuments(queryUserMemberships(context, userId), transaction))
      deactivations.push(await prepareDeactivation(context, membership, transaction));
    for (const applyDeactivation of deactivations) applyDeactivation();
    transaction.set(getAccountDeletionRef(context, userId), {
      userId,
      resumeAt: context.currentTimeMs + RESUME_DELAY_MS,
    });
  });
  // The marker has closed the account, and the caller cannot retry. The job finishes what fails here.
  await rejectAfterTimeout(eraseAccount(context, userId), INLINE_ERASURE_TIMEOUT_MS).catch((error: unknown) =>
    logger.error('eraseAccount did not finish; resumeAccountDeletions retries it', error),
  );
};

export const resumeAccountDeletions: Job = {
  schedule: '*/15 * * * *',
  runJob: (context) =>
    runForEachDocument(
      context.firestore.collection('accountDeletions').where('resumeAt', '<=', context.currentTimeMs),
      (marker) => eraseAccount(context, marker.get('userId'), { isResumed: true }),
      1,
    ),
};
