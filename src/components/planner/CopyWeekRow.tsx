import { useAssigneesText } from '@/hooks/planner/useAssigneesText';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeTeamTime } from '@/i18n/describeSchedule';
import { joinParts } from '@/i18n/describeTask';
import type { Occurrence } from '@/logic/model/assignment';

import { KindTile } from '../task/KindLabel';
import { CheckboxRow } from '../ui/ListRow';

interface CopyWeekRowProps {
  occurrence: Occurrence;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CopyWeekRow({ occurrence, ...checkboxProps }: CopyWeekRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const assigneesText = useAssigneesText(occurrence.assignees);
  const { title, kind } = occurrence.taskContent;
  const subtitle = joinParts([
    occurrence.rescheduledFromId && t('planner.copy.rescheduled'),
    describeTeamTime(occurrence.dueAt, timeZone, formatter),
    assigneesText,
  ]);
  return (
    <CheckboxRow
      {...checkboxProps}
      leading={<KindTile kind={kind} />}
      title={title}
      subtitle={subtitle}
      accessibleName={`${title}, ${subtitle}`}
    />
  );
}
