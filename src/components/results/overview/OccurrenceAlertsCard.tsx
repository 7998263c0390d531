import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { sortAlerts } from '@/logic/results/alerts';
import { needsAttention, type ResultRow } from '@/logic/results/resultRows';
import { getFirstName } from '@/logic/text';

import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { AlertSummaryCard } from '../AlertSummaryCard';

const MAX_NAME_COUNT = 4;

interface OccurrenceAlertsCardProps {
  rows: readonly ResultRow[];
  isHighlighted: boolean;
  onPress(): void;
}

/** Who needs attention on this date, most urgent first. It stays when nobody does, so the table does not jump. */
export function OccurrenceAlertsCard({ rows, ...cardProps }: OccurrenceAlertsCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { alerts, names } = useMemo(() => {
    const rowsByPlayerId = new Map(rows.filter(needsAttention).map((row) => [row.playerId, row]));
    const sortedAlerts = sortAlerts([...rowsByPlayerId.values()].flatMap((row) => row.alerts));
    const playerIds = new Set(sortedAlerts.map(({ result }) => result.playerId));
    return {
      alerts: sortedAlerts,
      names: [...playerIds].flatMap((id) => rowsByPlayerId.get(id)?.name ?? []).map(getFirstName),
    };
  }, [rows]);

  if (alerts.length === 0) {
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
  const listedNames =
    names.length > MAX_NAME_COUNT
      ? [
          ...names.slice(0, MAX_NAME_COUNT - 1),
          t('results.alerts.morePlayers', { total: names.length - MAX_NAME_COUNT + 1 }),
        ]
      : names;
  return (
    <AlertSummaryCard
      {...cardProps}
      title={t('results.alerts.playerNames', {
        count: names.length,
        names: formatter.formatList(listedNames),
      })}
      alerts={alerts}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
