import { createOwnPostsQuery } from '@/firebase/queries/feed';
import type { DatedSubject } from '@/logic/feed/postSubjects';
import type { Post } from '@/logic/model/post';
import { getTeamCollectionPath } from '@/logic/paths';

import { useActiveTeam } from '../useActiveTeam';
import type { QueryResult } from '../useLiveQuery';
import { useOfflineFallback } from '../useOfflineFallback';
import { usePagedQuery } from '../usePagedQuery';
import { usePendingWrites } from '../usePendingWrites';

const INITIAL_LIMIT = 20;

/** The user's posts back to the earliest of `subjects`, with those that await upload. Without subjects it reads nothing. */
export function useOwnPosts(subjects: readonly DatedSubject[]): QueryResult<Post[]> {
  const { teamId, userId } = useActiveTeam();
  const startMs = Math.min(...subjects.map(({ reachedAt }) => reachedAt));
  const { result } = usePagedQuery(
    (limit) => (subjects.length > 0 ? createOwnPostsQuery(teamId, userId, limit) : null),
    INITIAL_LIMIT,
    (posts) => posts.every(({ createdAt }) => createdAt >= startMs),
  );
  return usePendingWrites(useOfflineFallback(result), getTeamCollectionPath(teamId, 'posts'));
}
