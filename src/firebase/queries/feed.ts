import { postSchema, type PostStats, reactionSchema } from '@/logic/model/post';

import { createCollectionQuery, createTeamCollectionQuery } from '../liveQuery';
import { createPageQuery } from '../pageQuery';

export function createPostsQuery(teamId: string, limit: number) {
  return createPageQuery(
    createTeamCollectionQuery(teamId, 'posts', {
      schema: postSchema,
      orderBy: ['createdAt', 'desc'],
      limit,
      cacheName: 'feed',
    }),
  );
}

/** The stats of the posts that `createPostsQuery` returns for the same `limit`. */
export function createPostStatsQuery(teamId: string, limit: number) {
  return createTeamCollectionQuery<PostStats>(teamId, 'postStats', {
    filters: [['removed', '==', false]],
    orderBy: ['createdAt', 'desc'],
    limit,
    cacheName: 'feed',
  });
}

export function createOwnPostsQuery(teamId: string, userId: string, limit: number) {
  return createPageQuery(
    createTeamCollectionQuery(teamId, 'posts', {
      schema: postSchema,
      filters: [['authorId', '==', userId]],
      orderBy: ['createdAt', 'desc'],
      limit,
      cacheName: 'own',
    }),
  );
}

export function createOwnReactionsQuery(teamId: string, userId: string, startMs: number) {
  return createCollectionQuery('reactions', {
    isCollectionGroup: true,
    schema: reactionSchema,
    teamId,
    filters: [
      ['userId', '==', userId],
      ['teamId', '==', teamId],
      ['createdAt', '>=', startMs],
    ],
    orderBy: ['createdAt', 'desc'],
    cacheName: teamId,
  });
}
