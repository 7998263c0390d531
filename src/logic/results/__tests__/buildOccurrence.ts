import type { Occurrence, PlayerResult } from '@/logic/model/assignment';
import type { TaskContent } from '@/logic/model/taskContent';
import { DAY_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';

export const CURRENT_TIME_MS = Date.parse('2027-01-14T12:00:00Z');

/** An occurrence of one series, due `dayOffset` days from `CURRENT_TIME_MS`. */
export function buildOccurrence(
  dayOffset: number,
  resultsByPlayerId: Record<string, PlayerResult>,
  taskContent: Partial<TaskContent> = {},
): Occurrence {
  const dueAt = CURRENT_TIME_MS + dayOffset * DAY_MS;
  const localDate = new Date(dueAt).toISOString().slice(0, 10);
  return {
    id: `task_${localDate}`,
    teamId: 'team',
    taskId: 'task',
    localDate,
    dueAt,
    taskContent: buildTaskContent(taskContent),
    assignees: { type: 'team' },
    repeatDays: [1, 2, 3, 4, 5, 6, 7],
    cancelReason: null,
    cancelledAt: null,
    resultsByPlayerId,
  };
}

export function getPlayerLabel(playerId: string) {
  return { playerId, name: playerId, isFormer: false };
}
