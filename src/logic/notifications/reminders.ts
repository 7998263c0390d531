import { sort } from 'd3-array';

import type { Assignment, Occurrence } from '../model/assignment';
import { isActivePlayer, type Membership } from '../model/team';
import { REMINDER_LEAD_MINUTES } from '../model/user';
import { getDisplayStatus } from '../status';
import { MINUTE_MS } from '../time';

const DUE_REMINDER_LIFETIME_MS = 60 * MINUTE_MS;
/** How long before the due time a reminder can be sent, ascending. */
const SEND_OFFSETS_MS = sort(new Set([0, ...REMINDER_LEAD_MINUTES])).map(
  (minuteCount) => minuteCount * MINUTE_MS,
);

export interface Reminder {
  stage: 'lead' | 'due';
  sendAt: number;
  /** A reminder that was not delivered by this time is dropped. */
  expiresAt: number;
}

/** The due times above `afterMs` and up to `untilMs`. */
interface DueWindow {
  afterMs: number;
  untilMs: number;
}

/** The due times for which a reminder can be current. */
export function getReminderWindow(currentTimeMs: number): DueWindow {
  return {
    afterMs: currentTimeMs - DUE_REMINDER_LIFETIME_MS,
    untilMs: currentTimeMs + Math.max(...SEND_OFFSETS_MS),
  };
}

/** The parts of `getReminderWindow` in which a reminder can have fallen due after `checkedUntil`. They do not overlap. */
export function listElapsedWindows(checkedUntil: number, currentTimeMs: number): DueWindow[] {
  return SEND_OFFSETS_MS.map((offsetMs, index) => ({
    afterMs: Math.max(
      checkedUntil + offsetMs,
      currentTimeMs + (SEND_OFFSETS_MS[index - 1] ?? -DUE_REMINDER_LIFETIME_MS),
    ),
    untilMs: currentTimeMs + offsetMs,
  }));
}

export function isAwaitingCompletion(
  assignment: Pick<Assignment, 'status' | 'excusal' | 'cancelledAt'>,
): boolean {
  return assignment.cancelledAt === null && getDisplayStatus(assignment) === 'open';
}

/** An assignment's reminders, for push messages and local alarms alike. Their time ranges do not overlap. */
export function listReminders(
  assignment: Pick<Assignment, 'dueAt' | 'status' | 'excusal' | 'cancelledAt'>,
  reminderLeadMin: number,
): Reminder[] {
  const { dueAt } = assignment;
  if (reminderLeadMin === 0 || !isAwaitingCompletion(assignment)) return [];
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
