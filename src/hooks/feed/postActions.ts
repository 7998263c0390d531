import { i18n } from '@/i18n';
import { type Post, postSchema } from '@/logic/model/post';
import { getTeamDocumentPath } from '@/logic/paths';
import { enqueueUpload } from '@/store/session';
import { findPendingItem, useSyncState } from '@/store/syncState';

import { callFunction } from '../callFunction';

export function getPostPath({ teamId, id }: Post): string {
  return getTeamDocumentPath(teamId, 'posts', id);
}

/** `title` names the post in the upload queue. */
export async function publishPost(content: Omit<Post, 'createdAt'>, title: string): Promise<void> {
  // Parsing drops any field of the source that a post must not carry.
  const post = postSchema.parse({ ...content, createdAt: Date.now() });
  const path = getPostPath(post);
  await enqueueUpload({
    clientId: path,
    label: i18n.t('feed.uploads.post', { title }),
    writes: [{ type: 'set', path, data: post }],
  });
}

/** A post that awaits upload is superseded by an item without writes, which also works offline. */
export async function removePost(post: Post): Promise<void> {
  const path = getPostPath(post);
  const { isConnected } = useSyncState.getState();
  if (findPendingItem(path)) {
    await enqueueUpload({ clientId: path, label: i18n.t('feed.uploads.removal'), writes: [] });
    if (!isConnected) return;
  }
  await callFunction('removePost', { teamId: post.teamId, postId: post.id });
}
