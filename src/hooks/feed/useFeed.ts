import { useCallback } from 'react';

import { createPostsQuery, createPostStatsQuery } from '@/firebase/queries/feed';
import { buildFeedEntries } from '@/logic/feed/feedEntries';
import type { Post } from '@/logic/model/post';
import { getTeamCollectionPath } from '@/logic/paths';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useLiveQuery, useMappedResult } from '../useLiveQuery';
import { useOfflineFallback } from '../useOfflineFallback';
import { usePagedQuery } from '../usePagedQuery';
import { usePendingWrites } from '../usePendingWrites';

const INITIAL_LIMIT = 20;

/** The team's posts, latest first, with those that await upload. */
export function useFeed() {
  const { teamId, userId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const { result, limit, hasMore, loadMore } = usePagedQuery(
    (pageLimit) => createPostsQuery(teamId, pageLimit),
    INITIAL_LIMIT,
    (posts) => posts.every(({ createdAt }) => createdAt > currentTimeMs),
  );
  const { data: postStats } = useLiveQuery(createPostStatsQuery(teamId, limit));
  const startMs = (hasMore ? result.data?.at(-1)?.createdAt : undefined) ?? 0;
  const entriesResult = useMappedResult(
    usePendingWrites(useOfflineFallback(result), getTeamCollectionPath(teamId, 'posts')),
    useCallback(
      (posts: Post[]) =>
        buildFeedEntries({ posts, postStats: postStats ?? [], startMs, userId, currentTimeMs }),
      [postStats, startMs, userId, currentTimeMs],
    ),
  );
  // A feed that was never loaded is not known to be empty.
  const isUnknown = result.data === undefined && entriesResult.data?.length === 0;
  return { result: isUnknown ? { ...entriesResult, data: undefined } : entriesResult, hasMore, loadMore };
}
