import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useAssignmentPreview } from '@/hooks/editor/useAssignmentPreview';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { abbreviateNames, getAssigneeNames } from '@/i18n/describeAssignees';
import { describeDateRange, describeSchedule } from '@/i18n/describeSchedule';
import { joinParts } from '@/i18n/describeTask';
import { type AssigneeOptions, findEmptySelectionField } from '@/logic/editor/assigneeValues';
import type { EditTarget } from '@/logic/editor/editTarget';
import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import { LIMITS } from '@/logic/limits';
import type { Absence } from '@/logic/model/team';
import type { LocalDate } from '@/logic/time';

import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

const MAX_LISTED_DATES = 12;

function SummaryRow({ label, value }: { label: string; value: string }) {
  return (
    <Row align="flex-start" gap="md">
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyBold" align="right" fill>
        {value}
      </AppText>
    </Row>
  );
}

function SummaryNote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

function DateList({ localDates, dateCount }: { localDates: LocalDate[]; dateCount: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const listedDates = localDates.slice(0, MAX_LISTED_DATES);
  const hiddenCount = dateCount - listedDates.length;
  return (
    <Row wrap gap="xs">
      <Pill label={t('editor.summary.dateCount', { count: dateCount })} />
      {listedDates.map((localDate) => (
        <Pill key={localDate} color="textSecondary" label={formatter.formatDate(localDate, 'dayMonth')} />
      ))}
      {listedDates.length > 0 && hiddenCount > 0 && <Pill color="textSecondary" label={`+${hiddenCount}`} />}
    </Row>
  );
}

interface SummaryCardProps {
  assigneeOptions: AssigneeOptions;
  editTarget?: EditTarget;
}

export const SummaryCard = memo(function SummaryCard({ assigneeOptions, editTarget }: SummaryCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const { schedule, localDates, skippedDates, laterDateCount, dateCount, assignees, playerCount, absences } =
    useAssignmentPreview(assigneeOptions, editTarget);
  const hasAssignees = findEmptySelectionField(assignees) === null;
  const awayCount = new Set(absences.map((absence) => absence.playerId)).size;
  const formatDayMonth = (localDate: LocalDate) => formatter.formatDate(localDate, 'dayMonth');

  function describeAbsence({ playerId, startDate, endDate }: Absence): string {
    const name = assigneeOptions.players.find(({ id }) => id === playerId)?.displayName;
    return `${name} (${describeDateRange(startDate, endDate, formatter)})`;
  }

  const scheduleText = describeSchedule(schedule, timeZone, t, formatter);
  const isIndividual = assignees.type === 'players' && playerCount === 1;
  const assigneeText = joinParts([
    (assignees.type !== 'players' || isIndividual) &&
      abbreviateNames(getAssigneeNames(assignees, assigneeOptions, t), t, formatter),
    !isIndividual && playerCount && t('common.playerCount', { count: playerCount }),
    awayCount && t('editor.summary.away', { awayCount }),
  ]);

  return (
    <Card isHighlighted>
      <Section title={t('editor.summary.title')}>
        <SummaryRow
          label={t('editor.summary.when')}
          value={dateCount > 0 ? scheduleText : UNKNOWN_VALUE_TEXT}
        />
        {schedule.repeatDays && dateCount > 0 && <DateList localDates={localDates} dateCount={dateCount} />}
        {skippedDates.length > 0 && (
          <SummaryNote
            text={t('editor.summary.skipped', {
              dates: formatter.formatList(skippedDates.map(formatDayMonth)),
            })}
          />
        )}
        {laterDateCount > 0 && (
          <SummaryNote
            text={t('editor.summary.laterDates', { count: laterDateCount, dayCount: LIMITS.generationDays })}
          />
        )}
        <Divider />
        <SummaryRow
          label={t('editor.assignees.title')}
          value={hasAssignees ? assigneeText : UNKNOWN_VALUE_TEXT}
        />
        {hasAssignees && playerCount === 0 && <SummaryNote text={t('editor.summary.noPlayers')} />}
        {awayCount > 0 && (
          <SummaryNote
            text={t('editor.summary.excused', {
              names: abbreviateNames(absences.map(describeAbsence), t, formatter),
            })}
          />
        )}
      </Section>
    </Card>
  );
});

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
