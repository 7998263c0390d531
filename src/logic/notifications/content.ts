import { z } from 'zod';

import { documentIdSchema } from '../model/common';

/** Also the `defaultChannel` in app.config.ts. */
export const ANDROID_CHANNEL_ID = 'training';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationContent extends NotificationText {
  data: Record<string, string>;
}

/** The `data` of every notification: who it is for and what a tap opens. */
const notificationTargetSchema = z.object({
  userId: documentIdSchema,
  teamId: documentIdSchema,
  assignmentId: documentIdSchema.optional(),
  occurrenceId: documentIdSchema.optional(),
  playerId: documentIdSchema.optional(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** undefined if `data` is malformed or meant for another user. */
export function parseNotificationTarget(data: unknown, userId: string): NotificationTarget | undefined {
  const target = notificationTargetSchema.safeParse(data).data;
  return target?.userId === userId ? target : undefined;
}

export function getTargetPath({ assignmentId, occurrenceId, playerId }: NotificationTarget): string {
  if (assignmentId) return `/assignments/${assignmentId}`;
  return occurrenceId && playerId ? `/results/${occurrenceId}?playerId=${playerId}` : '/';
}
