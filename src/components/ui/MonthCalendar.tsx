import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { type LocalDate, moment } from '@/logic/time';
import { createStyles, LAYOUT, RADIUS } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { Touchable } from './Touchable';

export interface MonthCalendarProps {
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange(localDate: LocalDate): void;
}

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}

function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  if (!date) return null;
  return (
    <Touchable
      aria-label={formatter.formatDate(date.dateString, 'long')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, marking?.selected && styles.selectedDay]}
    >
      <AppText variant="figure" color={marking?.selected ? 'onAccentFill' : 'text'}>
        {date.day}
      </AppText>
    </Touchable>
  );
}

function WeekdayHeader() {
  const formatter = useFormatter();
  return (
    <Row aria-hidden gap="none">
      {ISO_WEEKDAYS.map((isoWeekday) => (
        <AppText key={isoWeekday} variant="caption" color="textSecondary" align="center" fill>
          {formatter.formatWeekday(isoWeekday)}
        </AppText>
      ))}
    </Row>
  );
}

export default function MonthCalendar({ value, minimumDate, maximumDate, onChange }: MonthCalendarProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [visibleDate, setVisibleDate] = useState(value);
  const addMonths = (monthCount: number) =>
    setVisibleDate(moment(visibleDate).add(monthCount, 'months').format('YYYY-MM-DD'));
  return (
    <Column gap="xs">
      <Row>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label={t('common.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <AppText aria-live="polite" variant="heading" align="center" fill>
          {formatter.formatDate(visibleDate, 'month')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          color="accent"
          label={t('common.nextMonth')}
          onPress={() => addMonths(1)}
        />
      </Row>
      <Calendar
        initialDate={visibleDate}
        firstDay={1}
        minDate={minimumDate}
        maxDate={maximumDate}
        hideExtraDays
        markedDates={{ [value]: { selected: true } }}
        onDayPress={(date) => onChange(date.dateString)}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    width: '100%',
    maxWidth: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.accentFill },
}));
