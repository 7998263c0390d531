import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import {
  describeMetricChange,
  describeMetricName,
  describeMetricUnit,
  describeMetricValue,
  formatMetricValue,
} from '@/i18n/describeMetric';
import { joinParts } from '@/i18n/describeTask';
import {
  hasOneAssignee,
  isHeadlineMetric,
  type ResultSummary,
  type TeamMedian,
} from '@/logic/results/resultSummary';

import { AppText } from '../../ui/AppText';

/** The known medians that are not shown beside the ratio, each with its change. */
export function SecondaryMedians({ summary }: { summary: ResultSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const medians = summary.medians.filter(
    ({ metric, value }) => !isHeadlineMetric(metric, summary.keyMetric) && value !== undefined,
  );
  if (medians.length === 0) return null;

  function describeMedian({ metric, value, change }: TeamMedian): string {
    const valueText = describeMetricUnit(metric, t)
      ? describeMetricValue(metric, value, t, formatter)
      : formatMetricValue(metric, value, formatter);
    const text = `${describeMetricName(metric, t)} ${valueText}`;
    return change?.difference ? `${text} (${describeMetricChange(metric, change, t, formatter)})` : text;
  }

  const mediansText = joinParts(medians.map(describeMedian));
  return (
    <AppText variant="caption" color="textSecondary">
      {hasOneAssignee(summary) ? mediansText : t('results.otherMedians', { medians: mediansText })}
    </AppText>
  );
}
