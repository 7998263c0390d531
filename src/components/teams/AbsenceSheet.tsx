import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { callFunction } from '@/hooks/callFunction';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentDate } from '@/hooks/useCurrentTime';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { Absence } from '@/logic/model/team';
import { countAbsenceDays, createDateRange, type DateRange, moveStartDate } from '@/logic/teams/absences';
import { showUndoToast } from '@/store/overlays';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';

const DAY_COUNT_CHOICES = [1, 7, 14];
const DEFAULT_DAY_COUNT = 7;

interface AbsenceSheetProps {
  playerId: string;
  /** The absence to change. Without it, the sheet adds one. */
  absence?: Absence;
  onClose(): void;
}

export function AbsenceSheet({ playerId, absence, onClose }: AbsenceSheetProps) {
  const { t } = useTranslation();
  const { teamId, timeZone } = useActiveTeam();
  const currentDate = useCurrentDate(timeZone);
  const name = useRoster().data?.membershipsByUserId.get(playerId)?.displayName ?? t('common.roles.player');
  const [absenceId] = useState(() => absence?.id ?? randomUUID());
  const [range, setRange] = useState<DateRange>(absence ?? createDateRange(currentDate, DEFAULT_DAY_COUNT));
  const dayCount = countAbsenceDays(range);

  const saveRange = ({ startDate, endDate }: DateRange) =>
    callFunction('saveAbsence', { teamId, absenceId, playerId, startDate, endDate });

  async function submitAbsence(): Promise<void> {
    await saveRange(range);
    onClose();
    showUndoToast(t('teams.absences.saved', { name }), () =>
      absence ? saveRange(absence) : callFunction('deleteAbsence', { teamId, absenceId }),
    );
  }

  return (
    <Sheet
      title={t('teams.absences.sheetTitle', { name })}
      onClose={onClose}
      footer={<Button fill label={t('teams.absences.save', { count: dayCount })} onPress={submitAbsence} />}
    >
      <Row wrap>
        <DateField
          label={t('teams.absences.startDate')}
          value={range.startDate}
          onChange={(startDate) => setRange(moveStartDate(range, startDate))}
          containerStyle={styles.dateField}
        />
        <DateField
          label={t('teams.absences.endDate')}
          value={range.endDate}
          minimumDate={range.startDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
          containerStyle={styles.dateField}
        />
      </Row>
      <SegmentedControl
        label={t('teams.absences.duration')}
        options={DAY_COUNT_CHOICES.map((count) => ({
          value: count,
          label: t('teams.absences.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={(count) => setRange(createDateRange(range.startDate, count))}
      />
      <AppText color="textSecondary">{t('teams.absences.hint')}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ dateField: { flexGrow: 1, flexBasis: 160 } });
