import { sum } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import type { PlannedDay } from '@/logic/planner/week';
import type { LocalDate } from '@/logic/time';

import { WeekDayRow } from './WeekDay';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';

interface WeekDayListProps {
  days: readonly PlannedDay[];
  currentDate: LocalDate;
  /** The matches of a search or filter are never collapsed. */
  isFiltered: boolean;
}

/** A week on a phone. The current one starts at today, with its earlier days on request. */
export function WeekDayList({ days, currentDate, isFiltered }: WeekDayListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const todayIndex = days.findIndex(({ localDate }) => localDate === currentDate);
  const earlierDayCount = isFiltered ? 0 : Math.max(todayIndex, 0);
  const earlierTaskCount = sum(days.slice(0, earlierDayCount), (day) => day.occurrences.length);
  return (
    <Column gap="none">
      {earlierTaskCount > 0 && (
        <Button
          variant="subtleText"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={
            isExpanded
              ? t('planner.week.hideEarlier')
              : t('planner.week.showEarlier', { count: earlierTaskCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {days.slice(isExpanded ? 0 : earlierDayCount).map((day) => (
        <WeekDayRow key={day.localDate} day={day} currentDate={currentDate} />
      ))}
    </Column>
  );
}
