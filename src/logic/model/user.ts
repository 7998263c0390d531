import { z } from 'zod';

import { LIMITS } from '../limits';
import { createLineSchema, documentIdSchema, type Language, languageSchema, timeMsSchema } from './common';

const displayNameSchema = createLineSchema(1, LIMITS.displayNameLength);

/** 0 turns reminders off. */
export const REMINDER_LEAD_MINUTES = [30, 60, 120, 0] as const;

export const userSchema = z.object({
  id: documentIdSchema,
  displayName: displayNameSchema,
  locale: languageSchema,
  pushToken: z.string().max(4096).nullable(),
  pushPlatform: z.enum(['ios', 'android']).nullable(),
  reminderLeadMin: z.literal(REMINDER_LEAD_MINUTES),
  notifyTaskChanges: z.boolean(),
  notifyReviews: z.boolean(),
  notifyPainAlerts: z.boolean(),
  routesVisibleToStaff: z.boolean(),
  createdAt: timeMsSchema,
});
export type User = z.infer<typeof userSchema>;

export function createUser(id: string, displayName: string, locale: Language, createdAt: number): User {
  return {
    id,
    displayName,
    locale,
    pushToken: null,
    pushPlatform: null,
    reminderLeadMin: 60,
    notifyTaskChanges: true,
    notifyReviews: true,
    notifyPainAlerts: true,
    routesVisibleToStaff: true,
    createdAt,
  };
}
