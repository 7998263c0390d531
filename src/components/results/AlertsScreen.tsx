import { groups } from 'd3-array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';

import { usePlayerLabels } from '@/hooks/results/usePlayerLabels';
import { useTeamAlerts } from '@/hooks/results/useTeamAlerts';
import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ALERT_HISTORY_DAYS } from '@/logic/results/alerts';

import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { PlayerAlertsCard } from './PlayerAlertsCard';
import { ListScreen } from '../shell/ListScreen';
import { navigateBack } from '../shell/ScreenHeader';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';

export function AlertsScreen() {
  const { t } = useTranslation();
  const queryResult = combineQueryResults({ alerts: useTeamAlerts(), getPlayerLabel: usePlayerLabels() });
  const { alerts, getPlayerLabel } = queryResult.data ?? {};
  const playerGroups = useMemo(() => groups(alerts ?? [], (alert) => alert.result.playerId), [alerts]);
  const results = useMemo(() => [...new Set(alerts?.map(({ result }) => result))], [alerts]);
  return (
    <ListScreen
      title={t('results.alerts.title')}
      items={playerGroups}
      getItemKey={([playerId]) => playerId}
      renderItem={([playerId, playerAlerts]) =>
        getPlayerLabel && <PlayerAlertsCard player={getPlayerLabel(playerId)} alerts={playerAlerts} />
      }
      listHeader={
        <QueryBoundary result={queryResult}>
          {() =>
            results.length > 0 ? (
              <AppText color="textSecondary">
                {t('results.alerts.listHint', { dayCount: ALERT_HISTORY_DAYS })}
              </AppText>
            ) : (
              <EmptyState
                icon={CircleCheck}
                title={t('results.alerts.noneTitle')}
                message={t('results.alerts.noneMessage', { dayCount: ALERT_HISTORY_DAYS })}
              >
                <Button label={t('shell.goHome')} onPress={() => navigateBack()} />
              </EmptyState>
            )
          }
        </QueryBoundary>
      }
      footer={results.length > 1 && <AcknowledgeAllButton variant="secondary" fill results={results} />}
    />
  );
}
