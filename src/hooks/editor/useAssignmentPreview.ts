import { resolveAssignees } from '@/logic/assignees';
import { type AssigneeOptions, buildAssignees, filterExcusingAbsences } from '@/logic/editor/assigneeValues';
import type { EditTarget } from '@/logic/editor/editTarget';
import { buildSchedule, previewSchedule } from '@/logic/editor/scheduleValues';

import { useTaskFormValue } from './useTaskForm';
import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useAbsences } from '../useRoster';

/** The dates and players that saving the form would affect. */
export function useAssignmentPreview(assigneeOptions: AssigneeOptions, editTarget?: EditTarget) {
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const absences = useAbsences().data ?? [];
  const kind = useTaskFormValue('taskContent.kind');
  const schedule = buildSchedule(useTaskFormValue('schedule'), timeZone);
  const assignees = buildAssignees(useTaskFormValue('assignees'), kind, assigneeOptions);
  const skippedDates = schedule.repeatDays && editTarget ? editTarget.skippedDates : [];
  const { dates, laterDateCount } = previewSchedule(schedule, timeZone, currentTimeMs, skippedDates);
  const localDates = dates.map((date) => date.localDate);
  const playerIds = resolveAssignees(assignees, assigneeOptions.players, assigneeOptions.groups);
  return {
    schedule,
    localDates,
    skippedDates,
    laterDateCount,
    dateCount: dates.length + laterDateCount,
    assignees,
    playerCount: playerIds.length,
    absences: filterExcusingAbsences(absences, playerIds, kind, localDates),
  };
}
