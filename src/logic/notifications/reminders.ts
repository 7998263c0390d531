import type { Assignment, Occurrence } from '../model/assignment';
import { isActivePlayer, type Membership } from '../model/team';
import { REMINDER_LEAD_MINUTES } from '../model/user';
import { getDisplayStatus } from '../status';
import { MINUTE_MS } from '../time';

export const MAX_REMINDER_LEAD_MS = Math.max(...REMINDER_LEAD_MINUTES) * MINUTE_MS;
export const DUE_REMINDER_LIFETIME_MS = 60 * MINUTE_MS;

export interface Reminder {
  stage: 'lead' | 'due';
  sendAt: number;
  /** A reminder that was not delivered by this time is dropped. */
  expiresAt: number;
}

/** An assignment's reminders, for push messages and local alarms alike. Their time ranges do not overlap. */
export function listReminders(
  assignment: Pick<Assignment, 'dueAt' | 'status' | 'excusal' | 'cancelledAt'>,
  reminderLeadMin: number,
): Reminder[] {
  const { dueAt, cancelledAt } = assignment;
  if (reminderLeadMin === 0 || cancelledAt !== null || getDisplayStatus(assignment) !== 'open') return [];
  return [
    { stage: 'lead', sendAt: dueAt - reminderLeadMin * MINUTE_MS, expiresAt: dueAt },
    { stage: 'due', sendAt: dueAt, expiresAt: dueAt + DUE_REMINDER_LIFETIME_MS },
  ];
}

/** The active players who have neither completed the occurrence nor been excused from it. */
export function listPendingPlayerIds(
  { resultsByPlayerId }: Pick<Occurrence, 'resultsByPlayerId'>,
  memberships: readonly Membership[],
): string[] {
  return memberships
    .filter(isActivePlayer)
    .map(({ userId }) => userId)
    .filter((playerId) => {
      const status = resultsByPlayerId[playerId]?.status;
      return status === 'open' || status === 'missed';
    });
}
