import EyeOff from 'lucide-react-native/icons/eye-off';

import type { useRunDetails } from '@/hooks/run/useSavedRun';
import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';

import { RouteCard, RoutePlaceholder } from './RouteCard';
import { RunReport } from './RunReport';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { QueryBoundary } from '../../ui/QueryBoundary';
import { SpeedChartCard } from '../chart/SpeedChartCard';

type RunDetails = ReturnType<typeof useRunDetails>;

function SavedRoute({ routeResult: { data: route, error, retryQuery } }: Pick<RunDetails, 'routeResult'>) {
  const { t } = useTranslation();
  if (route) return <RouteCard route={route} isTrimmed={route.id === 'staffRoute'} />;
  if (error?.reason === 'forbidden') return <Notice icon={EyeOff} message={t('runSummary.route.hidden')} />;
  if (!error) return route === undefined && <RoutePlaceholder />;
  return (
    <Notice
      severity="error"
      message={t('runSummary.route.failed')}
      action={{ label: t('common.retry'), onPress: retryQuery }}
    />
  );
}

/** The totals and splits show at once; the route and the chart as they load. */
export function SavedRunReport({ run, chartResult, routeResult }: RunDetails & { run: Run }) {
  const { t } = useTranslation();
  return (
    <RunReport
      run={run}
      routeCard={<SavedRoute routeResult={routeResult} />}
      chartCard={
        chartResult.data !== null && (
          <QueryBoundary result={chartResult}>{(chart) => <SpeedChartCard chart={chart} />}</QueryBoundary>
        )
      }
    >
      {(run.effort !== null || run.note !== '') && (
        <Card>
          {run.effort !== null && (
            <AppText variant="bodyBold">{t('runSummary.effort', { effort: run.effort })}</AppText>
          )}
          {run.note !== '' && <AppText color="textSecondary">{run.note}</AppText>}
        </Card>
      )}
    </RunReport>
  );
}
