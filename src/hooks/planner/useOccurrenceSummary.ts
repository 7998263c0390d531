import { joinParts } from '@/i18n/describeTask';
import { getProgressRatio } from '@/logic/completionRate';
import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { Occurrence } from '@/logic/model/assignment';
import type { Assignees } from '@/logic/model/task';
import { countOccurrenceStatuses } from '@/logic/planner/taskFilter';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatter } from '../useFormatter';
import { useTranslation } from '../useTranslation';
import { useAssigneesText } from './useAssigneesText';
import { useReschedule } from './useReschedule';

/** A selected player who left the team stays in `assignees`, but has no assignment. */
function getCurrentAssignees({ assignees, cancelReason, resultsByPlayerId }: Occurrence): Assignees {
  if (assignees.type !== 'players' || cancelReason) return assignees;
  return { ...assignees, playerIds: assignees.playerIds.filter((playerId) => playerId in resultsByPlayerId) };
}

/** The counts and texts that the cards of the list and of the week show for an occurrence. */
export function useOccurrenceSummary(occurrence: Occurrence) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const assignees = getCurrentAssignees(occurrence);
  const namesText = useAssigneesText(assignees);
  const rescheduleText = useReschedule(occurrence)?.label;
  const { title, kind } = occurrence.taskContent;
  const counts = countOccurrenceStatuses(occurrence);
  const { completedCount, totalCount } = getProgressRatio(counts);
  const cancellationText =
    occurrence.cancelReason && t(`planner.card.cancelReasons.${occurrence.cancelReason}`);
  const dueText = formatter.formatDueAt(occurrence.dueAt, timeZone, currentTimeMs);
  const hasNoMembers =
    assignees.type !== 'players' && !occurrence.cancelReason && totalCount + counts.excused === 0;
  const assigneesText = joinParts([namesText, hasNoMembers && t('planner.card.unassigned')]);
  const stateText = cancellationText ?? t('planner.card.ratio', { completedCount, totalCount });
  return {
    counts,
    cancellationText,
    rescheduleText,
    dueText,
    assigneesText,
    ratioText: totalCount === 0 ? UNKNOWN_VALUE_TEXT : `${completedCount}/${totalCount}`,
    accessibleName: [title, t(`task.kinds.${kind}`), dueText, assigneesText, rescheduleText, stateText]
      .filter(Boolean)
      .join(', '),
  };
}
