import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { PlannedDay } from '@/logic/planner/week';
import type { LocalDate } from '@/logic/time';
import { createStyles, getTint, LAYOUT, RADIUS, SPACING } from '@/theme';

import { WeekCard } from './WeekCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';

interface WeekDayProps {
  day: PlannedDay;
  currentDate: LocalDate;
}

/** Renders nothing for a past day, since a new due time cannot lie in the past. */
function AddTaskButton({ day: { localDate }, currentDate }: WeekDayProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (localDate < currentDate) return null;
  return (
    <Button
      variant="text"
      icon={Plus}
      label={t('planner.week.add')}
      accessibleName={t('planner.week.addTask', { date: formatter.formatDate(localDate, 'long') })}
      onPress={() => router.push(`/tasks/new?date=${localDate}`)}
    />
  );
}

export function WeekDayColumn({ day, currentDate }: WeekDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = day.localDate === currentDate;
  return (
    <Column
      role="group"
      aria-label={formatter.formatDate(day.localDate, 'long')}
      fill
      gap="xs"
      style={[styles.column, isToday && styles.currentColumn]}
    >
      <Column gap="none" align="center" style={styles.columnHeader}>
        <AppText variant="label" color={isToday ? 'accent' : 'textSecondary'}>
          {isToday ? t('common.today') : formatter.formatDate(day.localDate, 'weekday')}
        </AppText>
        <AppText variant="figure">{formatter.formatDate(day.localDate, 'dayMonth')}</AppText>
      </Column>
      {day.occurrences.map((occurrence) => (
        <WeekCard key={occurrence.id} occurrence={occurrence} isNarrow />
      ))}
      <AddTaskButton day={day} currentDate={currentDate} />
    </Column>
  );
}

export function WeekDayRow({ day, currentDate }: WeekDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = day.localDate === currentDate;
  return (
    <Column
      role="group"
      aria-label={formatter.formatDate(day.localDate, 'long')}
      gap="none"
      style={styles.row}
    >
      <Row style={styles.rowHeader}>
        <AppText
          role="heading"
          aria-level={3}
          variant="label"
          color={isToday ? 'accent' : 'textSecondary'}
          fill
        >
          {joinParts([isToday && t('common.today'), formatter.formatDate(day.localDate)])}
        </AppText>
        <AddTaskButton day={day} currentDate={currentDate} />
      </Row>
      {day.occurrences.length > 0 && (
        <Column gap="sm" style={styles.rowCards}>
          {day.occurrences.map((occurrence) => (
            <WeekCard key={occurrence.id} occurrence={occurrence} />
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    minHeight: 360,
    padding: SPACING.xs,
    borderRadius: RADIUS.md + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  currentColumn: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  columnHeader: { paddingVertical: SPACING.sm },
  row: { borderTopWidth: 1, borderColor: colors.border },
  rowHeader: { minHeight: LAYOUT.touchTarget },
  rowCards: { paddingBottom: SPACING.md },
}));
