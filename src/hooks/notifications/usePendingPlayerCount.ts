import type { Occurrence } from '@/logic/model/assignment';
import { listPendingPlayerIds } from '@/logic/notifications/reminders';

import { useRoster } from '../useRoster';

/** How many players a reminder about `occurrence` is for; 0 until the roster has loaded. */
export function usePendingPlayerCount(occurrence: Occurrence): number {
  return listPendingPlayerIds(occurrence, useRoster().data?.players ?? []).length;
}
