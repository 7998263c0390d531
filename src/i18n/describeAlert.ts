import { groups } from 'd3-array';
import type { TFunction } from 'i18next';

import { type Alert, MIN_PLAN_RATIO } from '@/logic/results/alerts';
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
  const { intervalPaces, distanceM, setsDone, setsPlanned, planRatio = 0 } = metrics;
  // Rounding must not reach the threshold of the alert.
  const shownRatio = Math.min(planRatio, MIN_PLAN_RATIO - 0.01);
  if (intervalPaces && runPlan)
    return t('results.alerts.stoppedEarly', {
      done: intervalPaces.length,
      planned: getRunPlanTotals(runPlan).workIntervalCount,
    });
  return distanceM === undefined
    ? t('results.alerts.fewSets', { done: setsDone, planned: setsPlanned })
    : t('results.alerts.underPlan', { percent: formatter.formatPercent(shownRatio) });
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

/** Counts players by their most urgent alert: "2 missed · 1 overdue". `alerts` has one per player. */
function describePlayerCounts(alerts: readonly Alert[], t: TFunction): string {
  return joinParts(
    groups(alerts, ({ type }) => type).map(([type, { length }]) =>
      t(`results.alerts.totals.${type}`, { total: length }),
    ),
  );
}

/**
 * Up to two lines for `alerts`, which are sorted by urgency: the first player's reasons, then those of the second
 * player or, if there are more or `getName` does not know the second, the others' counts.
 */
export function summarizeAlerts(
  alerts: readonly Alert[],
  getName: (playerId: string) => string | undefined,
  t: TFunction,
  formatter: Formatter,
): string[] {
  const players = groups(alerts, ({ result }) => result.playerId);
  const namedCount = players.length === 2 && getName(players[1]![0]) ? 2 : 1;
  const lines = players.slice(0, namedCount).map(([playerId, playerAlerts]) => {
    const reasons = new Set(playerAlerts.map((alert) => describeAlert(alert, t, formatter)));
    return [getName(playerId), joinParts([...reasons])].filter(Boolean).join(': ');
  });
  const otherAlerts = players.slice(namedCount).flatMap(([, playerAlerts]) => playerAlerts.slice(0, 1));
  if (otherAlerts.length === 0) return lines;
  return [...lines, t('results.alerts.others', { counts: describePlayerCounts(otherAlerts, t) })];
}
