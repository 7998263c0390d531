import { describeAssignees } from '@/i18n/describeAssignees';
import { getProgressRatio } from '@/logic/completionRate';
import type { Occurrence } from '@/logic/model/assignment';
import { countOccurrenceStatuses } from '@/logic/planner/taskFilter';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatter } from '../useFormatter';
import { useGroups } from '../useRoster';
import { useTranslation } from '../useTranslation';
import { useReschedule } from './useReschedule';

/** The counts and texts that the cards of the list and of the week show for an occurrence. */
export function useOccurrenceSummary(occurrence: Occurrence) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const { data: groups } = useGroups();
  const rescheduleText = useReschedule(occurrence)?.label;
  const { title, kind } = occurrence.taskContent;
  const counts = countOccurrenceStatuses(occurrence);
  const { completedCount, totalCount } = getProgressRatio(counts);
  const cancellationText =
    occurrence.cancelReason && t(`planner.card.cancelReasons.${occurrence.cancelReason}`);
  const dueText = formatter.formatDueAt(occurrence.dueAt, timeZone, currentTimeMs);
  const assigneesText = describeAssignees(occurrence.assignees, groups, t, formatter);
  const stateText = cancellationText ?? t('planner.card.ratio', { completedCount, totalCount });
  return {
    counts,
    cancellationText,
    rescheduleText,
    dueText,
    assigneesText,
    ratioText: `${completedCount}/${totalCount}`,
    accessibleName: [title, t(`task.kinds.${kind}`), dueText, assigneesText, rescheduleText, stateText]
      .filter(Boolean)
      .join(', '),
  };
}
