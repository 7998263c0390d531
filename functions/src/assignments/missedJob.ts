import type { Query } from 'firebase-admin/firestore';

import { MISSED_AFTER_MS } from '@/logic/status';

import { runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { syncAssignment } from './syncAssignment';

/** Marks those of `assignments`, by default all teams', that are still open 24 hours after they were due. */
export function markMissedAssignments(
  context: ServerContext,
  assignments: Query = context.firestore.collectionGroup('assignments'),
): Promise<void> {
  const overdueQuery = assignments
    .where('status', '==', 'open')
    .where('cancelledAt', '==', null)
    .where('excusal', '==', null)
    .where('dueAt', '<=', context.currentTimeMs - MISSED_AFTER_MS)
    .select('teamId', 'dueAt');
  return runForEachDocument(overdueQuery, (snapshot) =>
    syncAssignment(context, snapshot.get('teamId'), snapshot.id),
  );
}
