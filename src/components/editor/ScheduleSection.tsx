import Repeat from 'lucide-react-native/icons/repeat';

import { useTaskForm, useTaskFormErrors, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { buildSchedule } from '@/logic/editor/scheduleValues';
import { countDaysBetween, getLocalDate, type LocalDate } from '@/logic/time';

import { DueTimeFields } from './DueTimeFields';
import { WeekdayField } from './WeekdayField';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Icon } from '../ui/Icon';
import { SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const PRESET_WEEK_COUNTS = [2, 4, 6, 8];

interface RepeatFieldsProps {
  firstDate: LocalDate;
  repeatDays: number[];
  repeatUntil: LocalDate;
}

function RepeatFields({ firstDate, repeatDays, repeatUntil }: RepeatFieldsProps) {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const errors = useTaskFormErrors().schedule;

  function selectWeekCount(weekCount: number): void {
    setValue('schedule.weekCount', weekCount);
    setValue('schedule.repeatUntil', null);
  }

  return (
    <>
      <WeekdayField
        value={repeatDays}
        onChange={(value) => setValue('schedule.repeatDays', value)}
        error={errors?.repeatDays?.message}
      />
      <DateField
        label={t('editor.fields.repeatUntil')}
        value={repeatUntil}
        minimumDate={firstDate}
        onChange={(localDate) => setValue('schedule.repeatUntil', localDate)}
        error={errors?.repeatUntil?.message}
      />
      <SegmentedControl
        label={t('editor.schedule.length')}
        options={PRESET_WEEK_COUNTS.map((weekCount) => ({
          value: weekCount,
          label: t('editor.schedule.weeks', { weekCount }),
        }))}
        value={(countDaysBetween(firstDate, repeatUntil) + 1) / 7}
        onChange={selectWeekCount}
      />
    </>
  );
}

export function ScheduleSection({ canRepeat }: { canRepeat: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useActiveTeam();
  const { setValue } = useTaskForm();
  const { dueAt, repeatDays, repeatUntil } = buildSchedule(useTaskFormValue('schedule'), timeZone);
  return (
    <Section title={t('editor.schedule.title')}>
      <DueTimeFields
        dueAt={dueAt}
        dateLabel={repeatDays ? t('editor.schedule.startDate') : undefined}
        onChange={(value) => setValue('schedule.dueAt', value)}
        error={useTaskFormErrors().schedule?.dueAt?.message}
      />
      {canRepeat && (
        <ListCard>
          <SwitchRow
            title={t('editor.schedule.repeat')}
            leading={<Icon icon={Repeat} color="accent" size={18} />}
            isChecked={repeatDays !== null}
            onChange={(isChecked) => setValue('schedule.isRepeating', isChecked)}
          />
        </ListCard>
      )}
      {repeatDays && repeatUntil && (
        <RepeatFields
          firstDate={getLocalDate(dueAt, timeZone)}
          repeatDays={repeatDays}
          repeatUntil={repeatUntil}
        />
      )}
    </Section>
  );
}
