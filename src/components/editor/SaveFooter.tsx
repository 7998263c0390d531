import { useAssignmentPreview } from '@/hooks/editor/useAssignmentPreview';
import { useTaskFormErrors } from '@/hooks/editor/useTaskForm';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSchedule } from '@/i18n/describeSchedule';
import { type AssigneeOptions, findEmptySelectionField } from '@/logic/editor/assigneeValues';
import type { EditTarget } from '@/logic/editor/editTarget';
import { useIsOffline } from '@/store/syncState';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';

/** The fields that can be invalid, in screen order. */
const VALIDATED_FIELDS = [
  'title',
  'description',
  'runPlan',
  'circuit',
  'exercises',
  'dueAt',
  'repeatDays',
  'repeatUntil',
  'groupIds',
  'playerIds',
] as const;

interface SaveFooterProps {
  assigneeOptions: AssigneeOptions;
  editTarget?: EditTarget;
  onSubmit(): Promise<unknown>;
}

/** The button that names the result of saving, below the due time or the fields that are still invalid. */
export function SaveFooter({ assigneeOptions, editTarget, onSubmit }: SaveFooterProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const isOffline = useIsOffline();
  const errors = useTaskFormErrors();
  const { schedule, dateCount, assignees, playerCount } = useAssignmentPreview(assigneeOptions, editTarget);
  const errorsByField = { ...errors.taskContent, ...errors.schedule, ...errors.assignees };
  const invalidLabels = VALIDATED_FIELDS.filter((field) => errorsByField[field]).map((field) =>
    t(`editor.fields.${field}`),
  );

  function getButtonLabel(): string {
    if (editTarget?.localDate) return t('editor.save.oneDate');
    if (editTarget) {
      return schedule.repeatDays && dateCount > 0
        ? t('editor.save.upcomingDates', { count: dateCount })
        : t('editor.save.changes');
    }
    if (playerCount > 0) return t('editor.save.assignTo', { count: playerCount });
    if (findEmptySelectionField(assignees)) return t('editor.save.assign');
    return t(assignees.type === 'team' ? 'editor.save.planForTeam' : 'editor.save.plan');
  }

  return (
    <Column fill gap="sm">
      {invalidLabels.length > 0 ? (
        <AppText role="status" variant="caption" color="danger" align="center">
          {t('editor.save.check', { fields: formatter.formatList(invalidLabels) })}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {isOffline
            ? t('editor.save.offline')
            : t('editor.save.due', { schedule: describeSchedule(schedule, timeZone, t, formatter) })}
        </AppText>
      )}
      <Button label={getButtonLabel()} onPress={onSubmit} />
    </Column>
  );
}
