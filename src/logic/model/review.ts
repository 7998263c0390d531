import { z } from 'zod';

import { LIMITS } from '../limits';
import { documentIdSchema, timeMsSchema } from './common';

export const reviewSchema = z.object({
  /** See `getReviewId`. */
  id: documentIdSchema,
  teamId: documentIdSchema,
  assignmentId: documentIdSchema,
  playerId: documentIdSchema,
  authorId: documentIdSchema,
  /** Empty for an acknowledgement. */
  text: z.string().trim().max(LIMITS.reviewLength),
  createdAt: timeMsSchema,
});
export type Review = z.infer<typeof reviewSchema>;
