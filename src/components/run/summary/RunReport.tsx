import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRunTitle } from '@/hooks/run/runActions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUploadPending } from '@/hooks/usePendingWrites';
import { joinParts } from '@/i18n/describeTask';
import type { Run } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { listFinishedWorkIntervals } from '@/logic/run/documents';
import { computeRunPace } from '@/logic/statistics/runTotals';

import { SplitsSection } from './SplitsSection';
import { AppText } from '../../ui/AppText';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Flex';
import { Pill } from '../../ui/Pill';

interface RunReportProps {
  run: Run;
  routeCard: ReactNode;
  chartCard: ReactNode;
  /** Effort and note, between the totals and the chart. */
  children: ReactNode;
}

/** What every viewer sees of a run, saved or not. */
export function RunReport({ run, routeCard, chartCard, children }: RunReportProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDuration, formatKilometers, formatNumber } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const isUploadPending = useIsUploadPending(getRunPath(run.id));
  const hasIntervals = listFinishedWorkIntervals(run).length > 0;
  const detailText = joinParts([
    run.pausedSec >= 1 && t('runSummary.pausedFor', { duration: formatDuration(run.pausedSec) }),
    !hasIntervals &&
      run.best1KmSec &&
      t('runSummary.bestStretch', { km: 1, duration: formatDuration(run.best1KmSec) }),
    !hasIntervals &&
      run.best5KmSec &&
      t('runSummary.bestStretch', { km: 5, duration: formatDuration(run.best5KmSec) }),
  ]);
  return (
    <>
      <Column gap="xs" align="flex-start">
        <AppText role="heading" aria-level={2} variant="heading">
          {getRunTitle(run)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts([
            `${formatDay(run.startedAt, currentTimeMs)}, ${formatTime(run.startedAt)}`,
            detailText,
          ])}
        </AppText>
        {isUploadPending && <Pill icon={CloudUpload} label={t('common.waitingForUpload')} />}
      </Column>
      {routeCard}
      <Row wrap align="flex-start" justify="space-around">
        <Figure
          align="center"
          color="accent"
          label={t('runSummary.figures.distance')}
          value={formatKilometers(run.distanceM)}
        />
        <Figure
          align="center"
          label={t('runSummary.figures.movingTime')}
          value={formatDuration(run.movingSec)}
        />
        <Figure
          align="center"
          label={t(hasIntervals ? 'runSummary.figures.intervalPace' : 'runSummary.figures.pace')}
          value={formatDuration(computeRunPace(run))}
        />
        <Figure align="center" label={t('runSummary.figures.steps')} value={formatNumber(run.steps)} />
      </Row>
      {children}
      {chartCard}
      <SplitsSection run={run} />
    </>
  );
}
