import type { TFunction } from 'i18next';

import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { MetricChange, ResultMetric } from '@/logic/results/resultMetrics';

import { describeTestValue } from './describeTask';
import type { Formatter } from './formatter';

function isTimeTrial(metric: ResultMetric): boolean {
  return metric.key === 'test' && metric.unit === 'sec' && metric.betterDirection === 'lower';
}

/** "Pace", or a test's name. */
export function describeMetricName(metric: ResultMetric, t: TFunction): string {
  if (metric.key === 'test') {
    const { name, side } = metric.exercise;
    return side && side !== 'each' ? `${name}, ${t(`task.sides.${side}`)}` : name;
  }
  return metric.key === 'effort' ? t('task.effort') : t(`task.metrics.${metric.key}`);
}

/** The unit of `formatMetricValue`, such as "km"; empty where the name or the value implies it. */
export function describeMetricUnit(metric: ResultMetric, t: TFunction): string {
  if (metric.key === 'test') return t(`results.unitSymbols.${metric.unit}`);
  if (metric.key === 'distanceM') return t('results.unitSymbols.km');
  if (metric.key === 'paceSecPerKm') return t('results.unitSymbols.pace');
  return metric.key === 'volumeKg' ? t('results.unitSymbols.kg') : '';
}

/** The value without its unit, for a table cell: "3:28" or "1.62". */
export function formatMetricValue(
  metric: ResultMetric,
  value: number | undefined,
  formatter: Formatter,
): string {
  switch (metric.key) {
    case 'distanceM':
      return formatter.formatKilometers(value);
    case 'paceSecPerKm':
    case 'durationSec':
      return formatter.formatDuration(value);
    case 'planRatio':
      return formatter.formatPercent(value);
    case 'volumeKg':
      return formatter.formatNumber(value);
    default:
      return formatter.formatNumber(value, 2, isTimeTrial(metric) ? 2 : 0);
  }
}

/** The value with its unit: "3:28/km" or "1.62 km". */
export function describeMetricValue(
  metric: ResultMetric,
  value: number | undefined,
  t: TFunction,
  formatter: Formatter,
): string {
  if (value === undefined) return UNKNOWN_VALUE_TEXT;
  const valueText = formatMetricValue(metric, value, formatter);
  switch (metric.key) {
    case 'test':
      return describeTestValue(value, metric.unit, t, formatter);
    case 'distanceM':
      return formatter.formatDistance(value);
    case 'durationSec':
      return formatter.formatSeconds(Math.round(value));
    case 'paceSecPerKm':
      return t('units.pace', { value: valueText });
    case 'volumeKg':
      return t('units.kg', { value: valueText });
    default:
      return valueText;
  }
}

/** "6 s faster", "+40 kg" or "no change". */
export function describeMetricChange(
  metric: ResultMetric,
  { difference }: MetricChange,
  t: TFunction,
  formatter: Formatter,
): string {
  if (difference === 0) return t('results.change.none');
  const magnitude = Math.abs(difference);

  if (metric.key === 'paceSecPerKm' || isTimeTrial(metric)) {
    const amount =
      magnitude < 60
        ? describeTestValue(magnitude, 'sec', t, formatter)
        : formatter.formatDuration(magnitude);
    return t(difference < 0 ? 'results.change.faster' : 'results.change.slower', { amount });
  }
  const amount =
    metric.key === 'test' && metric.unit === 'level'
      ? formatMetricValue(metric, magnitude, formatter)
      : describeMetricValue(metric, magnitude, t, formatter);
  return `${difference < 0 ? '−' : '+'}${amount}`;
}
