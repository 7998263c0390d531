import { group } from 'd3-array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { summarizeAlerts } from '@/i18n/describeAlert';
import { sortAlerts } from '@/logic/results/alerts';
import { needsAttention, type ResultRow } from '@/logic/results/resultRows';
import { getFirstName } from '@/logic/text';

import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { AlertSummaryCard } from '../AlertSummaryCard';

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
    const playerIds = [...new Set(sortedAlerts.map(({ result }) => result.playerId))];
    // The title already names a single player.
    const getName = (playerId: string) => (playerIds.length > 1 ? namesByPlayerId.get(playerId) : undefined);
    return {
      alerts: sortedAlerts,
      names: playerIds.flatMap((playerId) => namesByPlayerId.get(playerId) ?? []),
      reasons: summarizeAlerts(sortedAlerts, getName, t, formatter),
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
        names.length > 1 && namesText.length > MAX_NAMES_LENGTH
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
