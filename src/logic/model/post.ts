import { z } from 'zod';

import { LIMITS } from '../limits';
import { documentIdSchema, timeMsSchema } from './common';
import { taskKindSchema, taskTitleSchema } from './taskContent';

const secondsSchema = z.number().min(0).max(LIMITS.sessionSec);

/** What a post shows. It never holds coordinates, pain values or notes. */
export const achievementSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('run'),
    /** null for a free run. */
    taskTitle: taskTitleSchema.nullable(),
    distanceM: z.number().min(0).max(LIMITS.distanceM),
    movingSec: secondsSchema,
    paceSecPerKm: z.number().min(0).nullable(),
  }),
  z.object({
    type: z.literal('task'),
    taskTitle: taskTitleSchema,
    kind: taskKindSchema.exclude(['rehab']),
  }),
  z.object({
    type: z.literal('personalBest'),
    distanceM: z.literal([1000, 5000]),
    durationSec: secondsSchema,
    previousDurationSec: secondsSchema.nullable(),
  }),
  z.object({ type: z.literal('streak'), streakLength: z.int().min(1) }),
]);
export type Achievement = z.infer<typeof achievementSchema>;

export const postSchema = z.object({
  id: documentIdSchema,
  teamId: documentIdSchema,
  authorId: documentIdSchema,
  runId: documentIdSchema.nullable(),
  assignmentId: documentIdSchema.nullable(),
  achievement: achievementSchema,
  text: z.string().trim().max(LIMITS.postTextLength),
  createdAt: timeMsSchema,
});
export type Post = z.infer<typeof postSchema>;

/** An achievement with the run or assignment that it comes from. */
export type PostSubject = Pick<Post, 'achievement' | 'runId' | 'assignmentId'>;

export const reactionSchema = z.object({
  /** Equal to `userId`, so a member has one reaction per post. */
  id: documentIdSchema,
  teamId: documentIdSchema,
  postId: documentIdSchema,
  userId: documentIdSchema,
  /** Never before the post's `postedAt`, so that a time filter finds the reactions to a page of posts. */
  createdAt: timeMsSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

/** What the server derives from a post and its reactions. */
export interface PostStats {
  /** Equal to the post's id. */
  id: string;
  reactions: number;
  /** Tells a device whether `reactions` already includes its user's latest change. */
  reactorIds: string[];
  removed: false;
  /** The post's `createdAt`, so that posts and their stats page in the same order. */
  createdAt: number;
  /** `createdAt`, capped at the time when the server stored the post. */
  postedAt: number;
}

/** Replaces `PostStats` and keeps a replayed upload from restoring the post. */
export interface RemovedPostStats {
  id: string;
  reactions: 0;
  removed: true;
}
