import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWeekOccurrences } from '@/hooks/planner/useWeekOccurrences';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { describeDateRange } from '@/i18n/describeSchedule';
import { filterOccurrences, isFilterActive, type TaskFilter } from '@/logic/planner/taskFilter';
import { DAYS_PER_WEEK, groupByDay } from '@/logic/planner/week';
import { getGenerationEndDate } from '@/logic/schedule';
import { addDays, getLocalDate, getWeekStart } from '@/logic/time';

import { CopyWeekSheet } from './CopyWeekSheet';
import { WeekDayColumn } from './WeekDay';
import { WeekDayList } from './WeekDayList';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { QueryBoundary } from '../ui/QueryBoundary';

interface WeekViewProps {
  filter: TaskFilter;
  searchText: string;
  onClearFilters(): void;
}

/** One week in team time: seven columns on wide screens, a list of days elsewhere. */
export function WeekView({ filter, searchText, onClearFilters }: WeekViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWideLayout();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const currentDate = getLocalDate(currentTimeMs, timeZone);
  const currentWeekStart = getWeekStart(currentDate);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const result = useWeekOccurrences(weekStart);
  const matchingOccurrences = filterOccurrences(result.data ?? [], filter, searchText);
  const isFiltered = isFilterActive(filter, searchText);
  const days = groupByDay(matchingOccurrences, weekStart, timeZone);

  return (
    <>
      <Row wrap>
        <Row style={isWide ? styles.wideNavigation : styles.navigation}>
          <IconButton
            isOutlined
            icon={ChevronLeft}
            color="accent"
            label={t('planner.week.previous')}
            onPress={() => setWeekStart(addDays(weekStart, -DAYS_PER_WEEK))}
          />
          <AppText role="heading" aria-level={2} aria-live="polite" variant="heading" align="center" fill>
            {describeDateRange(weekStart, weekEnd, formatter)}
          </AppText>
          <IconButton
            isOutlined
            icon={ChevronRight}
            color="accent"
            label={t('planner.week.next')}
            onPress={() => setWeekStart(addDays(weekStart, DAYS_PER_WEEK))}
          />
        </Row>
        {weekStart === currentWeekStart ? (
          <Pill label={t('planner.week.current')} />
        ) : (
          <Button
            variant="secondary"
            isCompact
            label={t('common.today')}
            onPress={() => setWeekStart(currentWeekStart)}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={CopyPlus}
          label={t('planner.copy.title')}
          disabled={!result.data}
          onPress={() => setIsCopySheetOpen(true)}
          style={styles.copyButton}
        />
      </Row>
      {formatter.formatTime(currentTimeMs) !== formatter.formatTime(currentTimeMs, timeZone) && (
        <AppText variant="caption" color="textSecondary">
          {t('planner.week.teamTimeHint', { time: formatter.formatTime(currentTimeMs, timeZone) })}
        </AppText>
      )}
      {weekEnd > getGenerationEndDate(timeZone, currentTimeMs) && (
        <Notice message={t('planner.week.beyondGeneration')} />
      )}
      {result.data && matchingOccurrences.length === 0 && isFiltered && (
        <Notice
          message={t('planner.empty.noMatchesInWeek')}
          action={{ label: t('planner.empty.clearFilters'), onPress: onClearFilters }}
        />
      )}
      <QueryBoundary result={result}>
        {() =>
          isWide ? (
            <Row align="stretch" gap="xs">
              {days.map((day) => (
                <WeekDayColumn key={day.localDate} day={day} currentDate={currentDate} />
              ))}
            </Row>
          ) : (
            <WeekDayList days={days} currentDate={currentDate} isFiltered={isFiltered} />
          )
        }
      </QueryBoundary>
      {isCopySheetOpen && (
        <CopyWeekSheet
          weekStart={weekStart}
          occurrences={result.data ?? []}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigation: { width: '100%' },
  wideNavigation: { width: 300 },
  copyButton: { marginLeft: 'auto' },
});
