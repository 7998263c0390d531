import { useMemo } from 'react';

import { getNotificationTexts } from '@/i18n/notificationTexts';
import { listReminders } from '@/logic/notifications/reminders';
import { HOUR_MS } from '@/logic/time';
import type { LocalAlarm } from '@/services/account';

import { useCurrentTime } from '../useCurrentTime';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatter } from '../useFormatter';
import { useOwnAssignments } from '../useOwnAssignments';

/** The unexpired reminders of the player in the context's team; undefined while the assignments load. */
export function useTeamAlarms(): LocalAlarm[] | undefined {
  const { reminderLeadMin } = useCurrentUser();
  const { language } = useFormatter();
  const { data: assignments } = useOwnAssignments();
  const currentTimeMs = useCurrentTime(HOUR_MS);
  return useMemo(() => {
    const { describeReminder } = getNotificationTexts(language);
    return assignments?.flatMap((assignment) =>
      listReminders(assignment, reminderLeadMin)
        .filter(({ expiresAt }) => expiresAt > currentTimeMs)
        .map(({ sendAt }) => ({
          ...describeReminder(assignment, sendAt),
          id: `${assignment.id}:${sendAt}`,
          fireAt: sendAt,
          data: { userId: assignment.playerId, teamId: assignment.teamId, assignmentId: assignment.id },
        })),
    );
  }, [assignments, reminderLeadMin, language, currentTimeMs]);
}
