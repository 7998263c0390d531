import { createOwnReactionsQuery } from '@/firebase/queries/feed';
import { i18n } from '@/i18n';
import type { FeedEntry } from '@/logic/feed/feedEntries';
import type { Post, Reaction } from '@/logic/model/post';
import { DAY_MS } from '@/logic/time';
import { enqueueUpload } from '@/store/session';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery } from '../useLiveQuery';
import { getPostPath } from './postActions';

/** The query's start is rounded down to this, so that a new post seldom replaces the listener. */
const START_ROUNDING_MS = 7 * DAY_MS;

function getReactionsPath(post: Post): string {
  return `${getPostPath(post)}/reactions`;
}

/** The user's reactions to `entries` (latest first), with changes that await upload applied. */
export function useOwnReactions(entries: readonly FeedEntry[] | undefined) {
  const { teamId, userId } = useActiveTeam();
  const pendingItems = useSyncState((state) => state.pendingItems);
  const earliestMs = entries?.at(-1)?.postedAt;
  const { data: reactions = [] } = useLiveQuery(
    earliestMs === undefined
      ? null
      : createOwnReactionsQuery(teamId, userId, earliestMs - (earliestMs % START_ROUNDING_MS)),
  );

  function hasReacted({ post }: FeedEntry): boolean {
    const uploadedReactions = reactions.filter(({ postId }) => postId === post.id);
    return applyPendingWrites(uploadedReactions, getReactionsPath(post), pendingItems).length > 0;
  }

  async function toggleReaction(entry: FeedEntry): Promise<void> {
    const path = `${getReactionsPath(entry.post)}/${userId}`;
    const createdAt = Math.max(Date.now(), entry.post.createdAt);
    const data: Reaction = { id: userId, teamId, postId: entry.post.id, userId, createdAt };
    await enqueueUpload({
      clientId: path,
      label: i18n.t('feed.uploads.reaction'),
      writes: [hasReacted(entry) ? { type: 'delete', path } : { type: 'set', path, data }],
    });
  }

  return { hasReacted, toggleReaction };
}
