import { AppError } from '@/logic/errors';
import type { RemovedPostStats } from '@/logic/model/post';
import { isStaffRole } from '@/logic/model/team';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument } from '../documents';
import type { CallableHandler } from '../feature';

/** Deletes a post with its reactions in one transaction, and marks it removed unless its team is deleted. */
export async function deletePost(context: ServerContext, teamId: string, postId: string): Promise<void> {
  const postRef = getTeamCollection(context, teamId, 'posts').doc(postId);
  await context.firestore.runTransaction(async (transaction) => {
    const team = await readDocument(getTeamRef(context, teamId), transaction);
    const reactionSnapshots = await transaction.get(postRef.collection('reactions').select());
    for (const { ref } of reactionSnapshots.docs) transaction.delete(ref);
    transaction.delete(postRef);
    if (team?.deletedAt !== null) return;
    transaction.set(getTeamCollection(context, teamId, 'postStats').doc(postId), {
      id: postId,
      reactions: 0,
      removed: true,
    } satisfies RemovedPostStats);
  });
}

export const removePost: CallableHandler<'removePost'> = async (context, { teamId, postId }, caller) => {
  const post = await readDocument(getTeamCollection(context, teamId, 'posts').doc(postId));
  if (!post) return;
  if (post.authorId !== caller.userId && !isStaffRole(caller.role))
    throw new AppError('forbidden', `The caller is neither staff nor the author of postId ${postId}`);
  await deletePost(context, teamId, postId);
};
