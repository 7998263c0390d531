import { group, groups } from 'd3-array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAlert, summarizeAlerts } from '@/i18n/describeAlert';
import { joinParts } from '@/i18n/describeTask';
import { sortAlerts } from '@/logic/results/alerts';
import { needsAttention, type ResultRow } from '@/logic/results/resultRows';
import { getFirstName } from '@/logic/text';

import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { AlertSummaryCard, REASON_LINE_COUNT } from '../AlertSummaryCard';

/** A longer list of names would truncate the title, so the players are counted instead. */
const MAX_NAMES_LENGTH = 26;

interface OccurrenceAlertsCardProps {
  rows: readonly ResultRow[];
  isHighlighted: boolean;
  onPress(): void;
}

/** Who needs attention on this date, most urgent first. It stays when nobody does, so the table does not jump. */
export function OccurrenceAlertsCard({ rows, ...cardProps }: OccurrenceAlertsCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { alerts, names, reasons } = useMemo(() => {
    const flaggedRows = rows.filter(needsAttention);
    const rowsByFirstName = group(rows, ({ name }) => getFirstName(name));
    const shortenName = (name: string) =>
      rowsByFirstName.get(getFirstName(name))?.length === 1 ? getFirstName(name) : name;
    const namesByPlayerId = new Map(flaggedRows.map(({ playerId, name }) => [playerId, shortenName(name)]));
    const sortedAlerts = sortAlerts(flaggedRows.flatMap((row) => row.alerts));
    const players = groups(sortedAlerts, ({ result }) => result.playerId).map(([playerId, playerAlerts]) => ({
      name: namesByPlayerId.get(playerId) ?? '',
      alerts: playerAlerts,
    }));
    return {
      alerts: sortedAlerts,
      names: players.map(({ name }) => name),
      reasons:
        players.length > REASON_LINE_COUNT
          ? [summarizeAlerts(sortedAlerts, t, formatter)]
          : players.map((player) => {
              const text = joinParts(player.alerts.map((alert) => describeAlert(alert, t, formatter)));
              return players.length > 1 ? `${player.name}: ${text}` : text;
            }),
    };
  }, [rows, t, formatter]);

  const [mostUrgentAlert] = alerts;
  if (!mostUrgentAlert) {
    return (
      <Card isPadded={false} style={styles.card}>
        <ListRow
          leading={<IconTile icon={CircleCheck} color="done" />}
          title={t('results.alerts.noneTitle')}
          subtitle={t('results.alerts.noneHint')}
        />
      </Card>
    );
  }
  const namesText = formatter.formatList(names);
  return (
    <AlertSummaryCard
      {...cardProps}
      title={
        namesText.length > MAX_NAMES_LENGTH
          ? t('results.alerts.playerCount', { count: names.length })
          : t('results.alerts.playerNames', { count: names.length, names: namesText })
      }
      reasons={reasons}
      mostUrgentType={mostUrgentAlert.type}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
