import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentDate } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useAbsences } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { describeDateRange } from '@/i18n/describeSchedule';
import type { Absence } from '@/logic/model/team';
import { countDaysBetween } from '@/logic/time';

import { AbsenceSheet } from '../teams/AbsenceSheet';
import { Button } from '../ui/Button';
import { EmptyCard } from '../ui/EmptyCard';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Section } from '../ui/Section';

function AbsenceList({ absences }: { absences: readonly Absence[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate(useActiveTeam().timeZone);
  if (absences.length === 0) return <EmptyCard icon={CalendarOff} message={t('analysis.absences.empty')} />;
  return (
    <PagedList
      items={absences}
      initialCount={3}
      renderItem={({ id, startDate, endDate }) => (
        <ListRow
          key={id}
          title={describeDateRange(startDate, endDate, formatter)}
          subtitle={t('analysis.absences.dayCount', { count: countDaysBetween(startDate, endDate) + 1 })}
          leading={<IconTile icon={CalendarOff} color="excused" />}
          trailing={
            startDate <= currentDate &&
            currentDate <= endDate && <Pill color="excused" label={t('analysis.absences.current')} />
          }
        />
      )}
    />
  );
}

export function AbsencesSection({ playerId }: { playerId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('analysis.absences.title')}>
      <QueryBoundary result={useAbsences()}>
        {(absences) => <AbsenceList absences={absences.filter((absence) => absence.playerId === playerId)} />}
      </QueryBoundary>
      <Button
        variant="secondary"
        isCompact
        label={t('analysis.absences.manage')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AbsenceSheet playerId={playerId} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
