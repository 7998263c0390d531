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
