import { z } from 'zod';

import { LIMITS } from '../limits';
import { createLineSchema, documentIdSchema, timeMsSchema } from '../model/common';
import { HOUR_MS } from '../time';

export const FEEDBACK_TOPICS = ['problem', 'idea', 'question', 'other'] as const;

export const FEEDBACK_RATE_LIMIT = { name: 'feedback', maxCount: 5, windowMs: HOUR_MS };

export const feedbackFormSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  body: z.string().trim().min(1).max(LIMITS.feedbackLength),
});
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;

export const feedbackSchema = feedbackFormSchema.extend({
  id: documentIdSchema,
  userId: documentIdSchema,
  appVersion: createLineSchema(1, 40),
  createdAt: timeMsSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

export function getFeedbackPath(feedbackId: string): string {
  return `feedback/${feedbackId}`;
}
