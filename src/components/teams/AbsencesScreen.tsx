import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { callFunction } from '@/hooks/callFunction';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentDate } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useAbsences, useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { Absence } from '@/logic/model/team';
import { indexById } from '@/logic/objects';
import { countAbsenceDays, groupAbsencesByPeriod } from '@/logic/teams/absences';
import type { LocalDate } from '@/logic/time';
import { showUndoToast } from '@/store/overlays';
import { SPACING } from '@/theme';

import { AbsenceSheet } from './AbsenceSheet';
import { MemberPickerSheet } from './MemberPickerSheet';
import { ListScreen } from '../shell/ListScreen';
import { navigateBack } from '../shell/ScreenHeader';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { ListCardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SectionLabel } from '../ui/Section';

const PERIODS = ['current', 'upcoming', 'past'] as const;

interface AbsenceRowProps {
  absence: Absence & { playerName: string };
  currentDate: LocalDate;
  onEdit(): void;
}

function AbsenceRow({ absence, currentDate, onEdit }: AbsenceRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id: absenceId, teamId, playerId, playerName, startDate, endDate } = absence;
  const isCurrentYear = endDate.slice(0, 4) === currentDate.slice(0, 4);
  const endText = formatter.formatDate(endDate, isCurrentYear ? 'dayMonth' : 'withYear');
  const rangeText =
    startDate === endDate ? endText : `${formatter.formatDate(startDate, 'dayMonth')} – ${endText}`;

  async function deleteAbsence(): Promise<void> {
    await callFunction('deleteAbsence', { teamId, absenceId });
    showUndoToast(t('teams.absences.deleted'), () =>
      callFunction('saveAbsence', { teamId, absenceId, playerId, startDate, endDate }),
    );
  }

  return (
    <ListRow
      title={playerName}
      subtitle={`${rangeText} · ${t('teams.absences.dayCount', { count: countAbsenceDays(absence) })}`}
      leading={<Avatar name={playerName} color="excused" />}
      onPress={onEdit}
      action={
        <IconButton
          icon={Trash}
          label={t('teams.absences.delete', { name: playerName })}
          onPress={deleteAbsence}
        />
      }
    />
  );
}

export function AbsencesScreen() {
  const { t } = useTranslation();
  const currentDate = useCurrentDate(useActiveTeam().timeZone);
  const result = combineQueryResults({ absences: useAbsences(), roster: useRoster() });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [sheet, setSheet] = useState<{ playerId: string; absence?: Absence } | null>(null);

  const players = result.data?.roster.players ?? [];
  const playersById = indexById(players);
  const playerAbsences = (result.data?.absences ?? []).flatMap((absence) => {
    const player = playersById.get(absence.playerId);
    return player ? { ...absence, playerName: player.displayName } : [];
  });
  const absencesByPeriod = groupAbsencesByPeriod(playerAbsences, currentDate);
  const rows = PERIODS.flatMap((period) =>
    absencesByPeriod[period].map((absence, index, { length }) => ({
      absence,
      period,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  );

  return (
    <>
      <ListScreen
        title={t('teams.absences.title')}
        onBack={() => navigateBack('/team')}
        footer={
          <Button
            fill
            icon={Plus}
            label={t('teams.absences.add')}
            disabled={players.length === 0}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        items={rows}
        getItemKey={({ absence }) => absence.id}
        listHeader={
          rows.length === 0 && (
            <QueryBoundary result={result}>
              {() => (
                <EmptyState
                  icon={CalendarOff}
                  title={t('teams.absences.emptyTitle')}
                  message={t('teams.absences.emptyMessage')}
                />
              )}
            </QueryBoundary>
          )
        }
        renderItem={({ absence, period, isFirst, isLast }) => (
          <Column gap="sm" style={isLast && styles.sectionEnd}>
            {isFirst && <SectionLabel title={t(`teams.absences.periods.${period}`)} />}
            <ListCardSegment isFirst={isFirst} isLast={isLast}>
              <AbsenceRow
                absence={absence}
                currentDate={currentDate}
                onEdit={() => setSheet({ playerId: absence.playerId, absence })}
              />
            </ListCardSegment>
          </Column>
        )}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          title={t('teams.absences.choosePlayer')}
          members={players}
          onSelect={({ userId }) => setSheet({ playerId: userId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {sheet && <AbsenceSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: SPACING.lg } });
