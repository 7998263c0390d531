import { groups } from 'd3-array';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { useResultActions } from '@/hooks/results/useResultActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAlert } from '@/i18n/describeAlert';
import type { Alert } from '@/logic/results/alerts';
import type { PlayerLabel } from '@/logic/results/resultRows';
import { SPACING } from '@/theme';

import { COLOR_BY_ALERT_TYPE } from './resultColors';
import { KindTile } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** A player, and under them each result that raised one of `alerts`. */
export function PlayerAlertsCard({ player, alerts }: { player: PlayerLabel; alerts: readonly Alert[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sendReview } = useResultActions();
  const { playerId, name, isFormer } = player;
  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={isFormer && t('common.formerPlayer')}
        accessibleName={t('results.openPlayer', { name })}
        onPress={() => router.push(`/players/${playerId}`)}
      />
      {groups(alerts, (alert) => alert.result).map(([result, resultAlerts]) => (
        <ListRow
          key={result.assignmentId}
          leading={<KindTile kind={result.kind} size={36} />}
          title={result.taskContent.title}
          subtitle={
            <>
              {resultAlerts.map((alert) => (
                <AppText key={alert.type} variant="caption" color={COLOR_BY_ALERT_TYPE[alert.type]}>
                  {describeAlert(alert, t, formatter)}
                </AppText>
              ))}
              <AppText variant="caption" color="textSecondary">
                {formatter.formatDate(result.dueAt)}
              </AppText>
            </>
          }
          onPress={() => router.push(`/results/${result.occurrenceId}?playerId=${playerId}`)}
          action={
            <IconButton
              icon={Check}
              color="accent"
              isOutlined
              label={t('results.review.acknowledgeResult', { name, title: result.taskContent.title })}
              onPress={() => sendReview(result)}
              style={styles.acknowledgeButton}
            />
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  acknowledgeButton: { marginRight: SPACING.sm },
});
