import { useFormatter } from '@/hooks/useFormatter';
import { formatMetricValue } from '@/i18n/describeMetric';
import type { PlayerResult } from '@/logic/model/assignment';
import { getMetricValue, getPlannedCount, type ResultMetric } from '@/logic/results/resultMetrics';

import { AppText, type AppTextProps } from '../../ui/AppText';
import { CELL_FONT_SCALE, CELL_TEXT_PROPS } from '../tableView';

/** A player's value in a table cell, followed in smaller type by the planned count if it has one. */
export function MetricValueText({
  result,
  metric,
  color,
  ...textProps
}: AppTextProps & { result: PlayerResult; metric: ResultMetric }) {
  const formatter = useFormatter();
  const value = getMetricValue(result, metric);
  const plannedCount = getPlannedCount(result, metric);
  return (
    <AppText
      {...CELL_TEXT_PROPS}
      {...textProps}
      variant="figure"
      color={value === undefined ? 'textSecondary' : color}
    >
      {formatMetricValue(metric, value, formatter)}
      {plannedCount !== undefined && (
        <AppText
          variant="figureSmall"
          color="textSecondary"
          maxFontSizeMultiplier={CELL_FONT_SCALE}
        >{`/${plannedCount}`}</AppText>
      )}
    </AppText>
  );
}
