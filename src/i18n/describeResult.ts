import type { TFunction } from 'i18next';

import { getSetCount } from '@/logic/exercises';
import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { PlayerResult } from '@/logic/model/assignment';
import type { ExerciseResult, RunResult, SetResult } from '@/logic/model/completion';
import { getMetricValue, getPlannedCount, type ResultMetric } from '@/logic/results/resultMetrics';
import { computeAttemptChange, type ResultRow } from '@/logic/results/resultRows';
import type { SeriesRow } from '@/logic/results/series';
import { DAY_MS } from '@/logic/time';

import {
  describeMetricChange,
  describeMetricValue,
  describeMetricName,
  describeMetricUnit,
  formatMetricValue,
} from './describeMetric';
import { describeTestValue, joinParts } from './describeTask';
import type { Formatter } from './formatter';

/** The heading of a narrow column: "km". */
export function describeShortHeading(metric: ResultMetric, t: TFunction): string {
  return metric.key === 'test'
    ? describeMetricHeading(metric, t)
    : t(`results.shortMetricNames.${metric.key}`);
}

/** "Distance (km)". */
export function describeMetricHeading(metric: ResultMetric, t: TFunction): string {
  const name = describeMetricName(metric, t);
  const unit = describeMetricUnit(metric, t);
  return unit ? `${name} (${unit})` : name;
}

/** "median pace". */
export function describeMedianLabel(metric: ResultMetric, t: TFunction): string {
  return metric.key === 'test'
    ? t('results.medians.test', { name: describeMetricHeading(metric, t) })
    : t(`results.medians.${metric.key}`);
}

/** A player's value without its unit. Sets and exercises show actual against planned: "8/9". */
export function formatResultValue(result: PlayerResult, metric: ResultMetric, formatter: Formatter): string {
  const plannedCount = getPlannedCount(result, metric);
  const valueText = formatMetricValue(metric, getMetricValue(result, metric), formatter);
  return plannedCount ? `${valueText}/${plannedCount}` : valueText;
}

/** Within this distance of the due time, a weekday identifies a date. */
const WEEKDAY_RANGE_MS = 3 * DAY_MS;

/** "Tue 16:10", or "3 Jan 16:10" for a time far from `dueAt`. */
export function formatResultTime(timeMs: number | undefined, dueAt: number, formatter: Formatter): string {
  if (timeMs === undefined) return UNKNOWN_VALUE_TEXT;
  const dateStyle = Math.abs(timeMs - dueAt) <= WEEKDAY_RANGE_MS ? 'weekday' : 'dayMonth';
  return `${formatter.formatDate(timeMs, dateStyle)} ${formatter.formatTime(timeMs)}`;
}

/** A table row for screen readers: "Mia Kern, Done, Tue 16:10, Effort 8, Pace 3:28/km, 6 s faster". */
export function describeResultRow(
  row: ResultRow,
  otherMetrics: readonly ResultMetric[],
  keyMetric: ResultMetric,
  t: TFunction,
  formatter: Formatter,
): string {
  const { status, completedAt, dueAt } = row.result;
  const change = computeAttemptChange(row, keyMetric);
  const parts = [
    row.name,
    t(`common.statuses.${status}`),
    completedAt && formatResultTime(completedAt, dueAt, formatter),
    ...[...otherMetrics, keyMetric].map((metric) => {
      const value = getMetricValue(row.result, metric);
      return (
        value !== undefined &&
        `${describeMetricName(metric, t)} ${describeMetricValue(metric, value, t, formatter)}`
      );
    }),
    change && describeMetricChange(keyMetric, change, t, formatter),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeSet({ reps, durationSec, weightKg }: SetResult, t: TFunction, formatter: Formatter): string {
  const amount = reps ?? (durationSec && formatter.formatSeconds(Math.round(durationSec)));
  if (!weightKg) return String(amount ?? '');
  const weight = t('units.kg', { value: formatter.formatNumber(weightKg, 2) });
  return amount === undefined ? weight : t('results.details.setWithWeight', { amount, weight });
}

/** "2 × 10 at 12 kg · 1 × 8 at 10 kg": the sets done, with equal neighbours merged. */
export function describeExerciseResult(
  { planned, sets, testValue }: ExerciseResult,
  t: TFunction,
  formatter: Formatter,
): string {
  if (planned.test && testValue !== undefined)
    return describeTestValue(testValue, planned.test.unit, t, formatter);
  const setTexts = sets.filter((set) => set.done).map((set) => describeSet(set, t, formatter));
  if (setTexts.length === 0) return t('results.details.notDone');
  if (setTexts.includes(''))
    return getSetCount(planned) === 1
      ? t('common.statuses.done')
      : t('units.sets', { count: setTexts.length });

  const setGroups: { text: string; setCount: number }[] = [];
  for (const text of setTexts) {
    const lastGroup = setGroups.at(-1);
    if (lastGroup?.text === text) lastGroup.setCount += 1;
    else setGroups.push({ text, setCount: 1 });
  }
  return joinParts(setGroups.map(({ text, setCount }) => `${setCount} × ${text}`));
}

/** "820 m in 3:25". */
export function describeRunResult(
  { distanceM, movingSec }: RunResult,
  t: TFunction,
  formatter: Formatter,
): string {
  const distance = formatter.formatDistance(distanceM);
  return movingSec > 0
    ? t('results.details.distanceInTime', { distance, duration: formatter.formatDuration(movingSec) })
    : distance;
}

/** "6 → 3": the first and the latest value of the series. */
export function describeTrend(
  { firstValue, latestValue, trend }: SeriesRow,
  metric: ResultMetric,
  formatter: Formatter,
): string {
  const latestText = formatMetricValue(metric, latestValue, formatter);
  return trend ? `${formatMetricValue(metric, firstValue, formatter)} → ${latestText}` : latestText;
}
