import { count, group } from 'd3-array';

import type { Occurrence } from '../model/assignment';
import { sortByValue } from '../sorting';
import { isCompletedStatus } from '../status';
import { DAY_MS } from '../time';
import { type DatedResult, flattenOccurrence, flattenOccurrences } from './datedResults';
import { computeMedian, createResultMetric, getPainLimit } from './resultMetrics';

export const ALERT_HISTORY_DAYS = 14;
const MIN_MISSED_STREAK = 3;
export const MIN_PLAN_RATIO = 0.8;
export const HIGH_SORENESS = 7;
const HIGH_EFFORT_MARGIN = 3;
const MIN_EFFORT_SAMPLE_SIZE = 4;

/** Most urgent first. */
const ALERT_TYPES = [
  'pain',
  'missedStreak',
  'soreness',
  'missed',
  'underPlan',
  'highEffort',
  'note',
  'overdue',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** A reason for staff to look at `result`. A current review of that result settles it. */
export type Alert = { result: DatedResult } & (
  | { type: Exclude<AlertType, 'missedStreak' | 'highEffort'> }
  | { type: 'missedStreak'; missedCount: number }
  | { type: 'highEffort'; medianEffort: number }
);

/** Most urgent first; alerts of one type keep their order. */
export function sortAlerts(alerts: readonly Alert[]): Alert[] {
  return sortByValue(alerts, (alert) => ALERT_TYPES.indexOf(alert.type));
}

function findResultAlerts(
  result: DatedResult,
  medianEffort: number | undefined,
  currentTimeMs: number,
): Alert[] {
  const { pain = 0, soreness = 0, planRatio = 1 } = result.metrics ?? {};
  const candidates: (Alert | false)[] = [
    pain > getPainLimit(result.taskContent) && { type: 'pain', result },
    soreness >= HIGH_SORENESS && { type: 'soreness', result },
    result.status === 'missed' && { type: 'missed', result },
    planRatio < MIN_PLAN_RATIO && { type: 'underPlan', result },
    medianEffort !== undefined &&
      (result.effort ?? 0) >= medianEffort + HIGH_EFFORT_MARGIN && {
        type: 'highEffort',
        result,
        medianEffort,
      },
    result.notePreview !== undefined && !result.reviewed && { type: 'note', result },
    result.status === 'open' && result.dueAt < currentTimeMs && { type: 'overdue', result },
  ];
  return candidates.filter((candidate) => candidate !== false);
}

/** The alerts that follow from one occurrence alone, settled ones included. */
export function findOccurrenceAlerts(occurrence: Occurrence, currentTimeMs: number): Alert[] {
  const results = flattenOccurrence(occurrence);
  const medianEffort =
    count(results, (result) => result.effort) >= MIN_EFFORT_SAMPLE_SIZE
      ? computeMedian(results, createResultMetric('effort'))
      : undefined;
  return results.flatMap((result) => findResultAlerts(result, medianEffort, currentTimeMs));
}

/** True if `result` was due or uploaded in the last 14 days, or is not due yet. */
function isRecentResult({ dueAt, uploadedAt = dueAt }: DatedResult, currentTimeMs: number): boolean {
  return Math.max(dueAt, uploadedAt) >= currentTimeMs - ALERT_HISTORY_DAYS * DAY_MS;
}

/** Per player, the missed and overdue results of the last 14 days that follow their last completed one, latest first. */
export function findUncompletedStreaks(
  occurrences: readonly Occurrence[],
  currentTimeMs: number,
): Map<string, DatedResult[]> {
  // A result that is not due yet counts from its completion, if it has one.
  const getResultTimeMs = ({ dueAt, completedAt }: DatedResult) =>
    dueAt < currentTimeMs ? dueAt : completedAt;
  const pastResults = sortByValue(
    flattenOccurrences(occurrences).filter(
      (result) => getResultTimeMs(result) !== undefined && isRecentResult(result, currentTimeMs),
    ),
    getResultTimeMs,
    'descending',
  );
  const streaksByPlayerId = new Map<string, DatedResult[]>();
  for (const [playerId, results] of group(pastResults, (result) => result.playerId)) {
    const completedIndex = results.findIndex(({ status }) => isCompletedStatus(status));
    const laterResults = completedIndex === -1 ? results : results.slice(0, completedIndex);
    streaksByPlayerId.set(
      playerId,
      laterResults.filter(({ status }) => status !== 'excused'),
    );
  }
  return streaksByPlayerId;
}

/** Turns a `missed` alert into a `missedStreak` one if its result is one of at least 3 missed in `streak`. */
export function applyMissedStreak(alert: Alert, streak: readonly DatedResult[] = []): Alert {
  if (alert.type !== 'missed') return alert;
  const missedResults = streak.filter(({ status }) => status === 'missed');
  const isInStreak = missedResults.some(({ assignmentId }) => assignmentId === alert.result.assignmentId);
  return isInStreak && missedResults.length >= MIN_MISSED_STREAK
    ? { type: 'missedStreak', result: alert.result, missedCount: missedResults.length }
    : alert;
}

/**
 * The team's unsettled alerts of recent results, most urgent first. Of a player's
 * missed and overdue results only the latest counts, and only until they complete a later task.
 */
export function findTeamAlerts(occurrences: readonly Occurrence[], currentTimeMs: number): Alert[] {
  const streaksByPlayerId = findUncompletedStreaks(occurrences, currentTimeMs);

  function isCurrent({ type, result }: Alert): boolean {
    if (type !== 'missed' && type !== 'overdue') return isRecentResult(result, currentTimeMs);
    return streaksByPlayerId.get(result.playerId)?.find(({ status }) => status === result.status) === result;
  }

  return sortAlerts(
    sortByValue(occurrences, ({ dueAt }) => dueAt, 'descending')
      .flatMap((occurrence) => findOccurrenceAlerts(occurrence, currentTimeMs))
      .filter((alert) => !alert.result.reviewed && isCurrent(alert))
      .map((alert) => applyMissedStreak(alert, streaksByPlayerId.get(alert.result.playerId))),
  );
}
