import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { getRunTitle } from '@/hooks/run/runActions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUploadPending } from '@/hooks/usePendingWrites';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { Run } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';

import { RunTotals } from './RunTotals';
import { SplitsSection } from './SplitsSection';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Flex';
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
  const { formatDayAndTime, formatDuration } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const isUploadPending = useIsUploadPending(getRunPath(run.id));
  const detailText = joinParts([
    run.pausedSec >= 1 && t('runSummary.pausedFor', { duration: formatDuration(run.pausedSec) }),
    run.best1KmSec && t('runSummary.bestStretch', { count: 1, duration: formatDuration(run.best1KmSec) }),
    run.best5KmSec && t('runSummary.bestStretch', { count: 5, duration: formatDuration(run.best5KmSec) }),
  ]);
  return (
    <>
      <Column gap="xs" align="flex-start">
        <AppText role="heading" aria-level={2} variant="heading">
          {getRunTitle(run)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts([formatDayAndTime(run.startedAt, currentTimeMs), detailText])}
        </AppText>
        {isUploadPending && <Pill icon={CloudUpload} label={t('common.waitingForUpload')} />}
      </Column>
      {routeCard}
      <RunTotals run={run} />
      {children}
      {chartCard}
      <SplitsSection run={run} />
    </>
  );
}
