import { router } from 'expo-router';

import { useTeamAlerts } from '@/hooks/results/useTeamAlerts';
import { useFormatter } from '@/hooks/useFormatter';
import { useMembership } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { summarizeAlerts } from '@/i18n/describeAlert';

import { AlertSummaryCard } from './AlertSummaryCard';

/** The team's alerts, for the staff's Tasks. Renders nothing while there are none. */
export function AttentionCard() {
  const { t } = useTranslation();
  const { data: alerts = [] } = useTeamAlerts();
  const formatter = useFormatter();
  const [mostUrgentAlert] = alerts;
  // One membership is read, not the roster, whose size grows with the team.
  const { data: member } = useMembership(mostUrgentAlert?.result.playerId);
  const getName = (playerId: string) => (playerId === member?.userId ? member.displayName : undefined);
  if (!mostUrgentAlert) return null;
  const playerCount = new Set(alerts.map(({ result }) => result.playerId)).size;
  return (
    <AlertSummaryCard
      title={t('results.alerts.playerCount', { count: playerCount })}
      reasons={summarizeAlerts(alerts, getName, t, formatter)}
      mostUrgentType={mostUrgentAlert.type}
      onPress={() => router.push('/alerts')}
    />
  );
}
