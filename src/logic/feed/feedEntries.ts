import type { Post, PostStats } from '../model/post';
import { indexById } from '../objects';
import { sortByValue } from '../sorting';

export interface FeedEntry {
  post: Post;
  /** See `PostStats`. */
  postedAt: number;
  /** The reactions of everyone but the reader, whose own is known sooner on the device. */
  otherReactionCount: number;
}

interface FeedSources {
  posts: readonly Post[];
  postStats: readonly PostStats[];
  /** Older posts are not all loaded; 0 if the whole feed is. */
  startMs: number;
  userId: string;
  currentTimeMs: number;
}

/**
 * Orders posts by `postedAt`, latest first. A post that a wrong device clock dated in the future is in
 * every page of the query; it is left out until the loaded pages reach its `postedAt`.
 */
export function buildFeedEntries({
  posts,
  postStats,
  startMs,
  userId,
  currentTimeMs,
}: FeedSources): FeedEntry[] {
  const statsById = indexById(postStats);
  const entries = sortByValue(posts, (post) => post.createdAt, 'descending').map((post) => {
    const stats = statsById.get(post.id);
    return {
      post,
      postedAt: Math.min(stats?.postedAt ?? post.createdAt, currentTimeMs),
      otherReactionCount: stats ? stats.reactions - Number(stats.reactorIds.includes(userId)) : 0,
    };
  });
  return sortByValue(
    entries.filter(({ postedAt }) => postedAt >= Math.min(startMs, currentTimeMs)),
    (entry) => entry.postedAt,
    'descending',
  );
}
