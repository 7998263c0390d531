import { timeMsSchema } from '@/logic/model/common';
import type { PostStats } from '@/logic/model/post';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument } from '../documents';

/**
 * Sets a post's stats from its current reactions, so repeated and reordered events give the same result.
 * It does not read the stats document: concurrent transactions would contend for its lock.
 */
export async function syncPostStats(context: ServerContext, teamId: string, postId: string): Promise<void> {
  const postRef = getTeamCollection(context, teamId, 'posts').doc(postId);
  await context.firestore.runTransaction(async (transaction) => {
    const team = await readDocument(getTeamRef(context, teamId), transaction);
    const postSnapshot = await transaction.get(postRef);
    if (team?.deletedAt !== null || !postSnapshot.createTime) return;

    const reactionSnapshots = await transaction.get(postRef.collection('reactions').select());
    const receivedAt = postSnapshot.createTime.toMillis();
    const createdAt = timeMsSchema.catch(receivedAt).parse(postSnapshot.get('createdAt'));
    transaction.set(getTeamCollection(context, teamId, 'postStats').doc(postId), {
      id: postId,
      reactions: reactionSnapshots.size,
      reactorIds: reactionSnapshots.docs.map(({ id }) => id),
      removed: false,
      createdAt,
      postedAt: Math.min(createdAt, receivedAt),
    } satisfies PostStats);
  });
}
