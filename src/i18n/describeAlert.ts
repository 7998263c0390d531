import { groups } from 'd3-array';
import type { TFunction } from 'i18next';

import { type Alert, sortAlerts } from '@/logic/results/alerts';
import type { DatedResult } from '@/logic/results/datedResults';
import { getPainLimit } from '@/logic/results/resultMetrics';
import { getRunPlanTotals } from '@/logic/runPlan';

import { joinParts } from './describeTask';
import type { Formatter } from './formatter';

function describeShortfall(
  { metrics = {}, taskContent: { runPlan } }: DatedResult,
  t: TFunction,
  formatter: Formatter,
): string {
  const { intervalPaces, distanceM, setsDone, setsPlanned, planRatio } = metrics;
  if (intervalPaces && runPlan)
    return t('results.alerts.stoppedEarly', {
      done: intervalPaces.length,
      planned: getRunPlanTotals(runPlan).workIntervalCount,
    });
  return distanceM === undefined
    ? t('results.alerts.fewSets', { done: setsDone, planned: setsPlanned })
    : t('results.alerts.underPlan', { percent: formatter.formatPercent(planRatio) });
}

/** The reason in plain words: "Pain 6/10, limit 4". */
export function describeAlert(alert: Alert, t: TFunction, formatter: Formatter): string {
  const { metrics, effort, notePreview, taskContent } = alert.result;
  switch (alert.type) {
    case 'pain':
      return t('results.alerts.pain', { pain: metrics?.pain, limit: getPainLimit(taskContent) });
    case 'soreness':
      return t('results.alerts.soreness', { soreness: metrics?.soreness });
    case 'missedStreak':
      return t('results.alerts.missedStreak', { missedCount: alert.missedCount });
    case 'underPlan':
      return describeShortfall(alert.result, t, formatter);
    case 'highEffort':
      return t('results.alerts.highEffort', {
        effort,
        median: formatter.formatNumber(alert.medianEffort, 1),
      });
    case 'note':
      return t('results.alerts.note', { note: notePreview?.replace(/\s+/g, ' ') });
    default:
      return t(`results.alerts.${alert.type}`);
  }
}

/** One phrase per alert type, most urgent first: "Pain 6/10, limit 4 · 2 missed". */
export function summarizeAlerts(alerts: readonly Alert[], t: TFunction, formatter: Formatter): string {
  return joinParts(
    groups(sortAlerts(alerts), (alert) => alert.type).map(([type, [firstAlert, ...otherAlerts]]) =>
      firstAlert && otherAlerts.length === 0 && type !== 'missed' && type !== 'overdue'
        ? describeAlert(firstAlert, t, formatter)
        : t(`results.alerts.totals.${type}`, { total: otherAlerts.length + 1 }),
    ),
  );
}
