import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentDate } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { addDays, getIsoWeekday, getLocalDate, getLocalTime, getTimeMs, type LocalDate } from '@/logic/time';

import { TimeField } from './TimeField';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Flex';

interface DueTimeFieldsProps {
  dueAt: number;
  onChange(dueAt: number): void;
  error?: string;
  dateLabel?: string;
}

/** A date and a time in the team's time zone, each with quick choices. The caller rejects a past time. */
export function DueTimeFields({ dueAt, onChange, error, dateLabel }: DueTimeFieldsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const currentDate = useCurrentDate(timeZone);
  const localDate = getLocalDate(dueAt, timeZone);
  const localTime = getLocalTime(dueAt, timeZone);
  const deviceTimeText = formatter.formatTime(dueAt);
  const thirdDate = addDays(currentDate, 2);
  const changeDate = (nextDate: LocalDate) => onChange(getTimeMs(nextDate, localTime, timeZone));

  return (
    <Column gap="sm">
      <Row>
        <DateField
          fill
          label={dateLabel ?? t('editor.schedule.dueDate')}
          value={localDate}
          minimumDate={currentDate}
          onChange={changeDate}
        />
        <TimeField
          label={t('editor.fields.dueAt')}
          value={localTime}
          onChange={(nextTime) => onChange(getTimeMs(localDate, nextTime, timeZone))}
        />
      </Row>
      <FieldError message={error} />
      <SegmentedControl
        label={t('editor.schedule.presetDates')}
        options={[
          { value: currentDate, label: t('common.today') },
          { value: addDays(currentDate, 1), label: t('common.tomorrow') },
          { value: thirdDate, label: formatter.formatWeekday(getIsoWeekday(thirdDate), 'long') },
        ]}
        value={localDate}
        onChange={changeDate}
      />
      {deviceTimeText !== formatter.formatTime(dueAt, timeZone) && (
        <AppText variant="caption" color="textSecondary">
          {t('editor.schedule.teamTimeHint', {
            localTime: `${formatter.formatDate(dueAt)}, ${deviceTimeText}`,
          })}
        </AppText>
      )}
    </Column>
  );
}
