import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useTeamAlerts } from '@/hooks/results/useTeamAlerts';

import { AlertSummaryCard } from './AlertSummaryCard';

/** The team's alerts, for the staff's Tasks. Renders nothing while there are none. */
export function AttentionCard() {
  const { t } = useTranslation();
  const { data: alerts = [] } = useTeamAlerts();
  if (alerts.length === 0) return null;
  const playerCount = new Set(alerts.map(({ result }) => result.playerId)).size;
  return (
    <AlertSummaryCard
      title={t('results.alerts.playerCount', { count: playerCount })}
      alerts={alerts}
      onPress={() => router.push('/alerts')}
    />
  );
}
