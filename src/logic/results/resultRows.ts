import { group } from 'd3-array';

import type { DisplayStatus, Occurrence, PlayerResult } from '../model/assignment';
import { sortByValue } from '../sorting';
import { isCompletedStatus } from '../status';
import { matchesSearchText } from '../text';
import { type Alert, applyMissedStreak, findOccurrenceAlerts } from './alerts';
import { type DatedResult, flattenOccurrence } from './datedResults';
import { analyzeIntervals, type IntervalAnalysis } from './intervals';
import { computeMetricChange, getMetricValue, type MetricChange, type ResultMetric } from './resultMetrics';
import type { ResultSummary } from './resultSummary';

export const STATUS_ORDER: readonly DisplayStatus[] = ['done', 'late', 'missed', 'open', 'excused'];

export interface PlayerLabel {
  playerId: string;
  name: string;
  isFormer: boolean;
}

export interface ResultRow extends PlayerLabel {
  result: DatedResult;
  /** The player's entries in earlier occurrences, latest first. */
  previousResults: PlayerResult[];
  /** Settled alerts included. */
  alerts: Alert[];
  intervals: IntervalAnalysis;
}

interface ResultRowSources {
  summary: ResultSummary;
  /** Latest first. */
  previousOccurrences: readonly Occurrence[];
  /** From `findUncompletedStreaks`. */
  streaksByPlayerId: ReadonlyMap<string, DatedResult[]>;
  getPlayerLabel(playerId: string): PlayerLabel;
  currentTimeMs: number;
}

/** One row per assignee, by status and then name. Sorting is stable, so this order breaks every tie. */
export function buildResultRows({
  summary: { occurrence, intervalBlocks },
  previousOccurrences,
  streaksByPlayerId,
  getPlayerLabel,
  currentTimeMs,
}: ResultRowSources): ResultRow[] {
  const alertsByPlayerId = group(
    findOccurrenceAlerts(occurrence, currentTimeMs),
    (alert) => alert.result.playerId,
  );
  const rows = flattenOccurrence(occurrence).map((result) => {
    const { playerId } = result;
    return {
      ...getPlayerLabel(playerId),
      result,
      previousResults: previousOccurrences.flatMap(
        ({ resultsByPlayerId }) => resultsByPlayerId[playerId] ?? [],
      ),
      alerts: (alertsByPlayerId.get(playerId) ?? []).map((alert) =>
        applyMissedStreak(alert, streaksByPlayerId.get(playerId)),
      ),
      intervals: analyzeIntervals(result.metrics?.intervalPaces, intervalBlocks),
    };
  });
  return sortByValue(
    sortByValue(rows, (row) => row.name),
    getStatusRank,
  );
}

export function getStatusRank(row: ResultRow): number {
  return STATUS_ORDER.indexOf(row.result.status);
}

/** The change from the player's latest earlier attempt that has a value for `metric`. */
export function computeAttemptChange(row: ResultRow, metric: ResultMetric): MetricChange | undefined {
  const previousResult = row.previousResults.find((result) => getMetricValue(result, metric) !== undefined);
  return (
    previousResult &&
    computeMetricChange(metric, getMetricValue(row.result, metric), getMetricValue(previousResult, metric))
  );
}

export function needsAttention(row: ResultRow): boolean {
  return row.alerts.length > 0 && !row.result.reviewed;
}

export function canAcknowledge(row: ResultRow): boolean {
  return !row.result.reviewed && (isCompletedStatus(row.result.status) || row.alerts.length > 0);
}

export function listAcknowledgeableResults(rows: readonly ResultRow[]): DatedResult[] {
  return rows.filter(canAcknowledge).map(({ result }) => result);
}

/** How the result's values were obtained; undefined for a player's own result without a run. */
export function getResultSource(result: PlayerResult): 'recorded' | 'selfReported' | 'staff' | undefined {
  if (result.completedBy === 'staff') return 'staff';
  if (result.runId) return 'recorded';
  return result.metrics?.distanceM === undefined ? undefined : 'selfReported';
}

/** Staff can read a run only while its owner is in the team. */
export function getViewableRunId({ result, isFormer }: ResultRow): string | undefined {
  return isFormer ? undefined : result.runId;
}

/** The upload time of an on-time completion that reached the server after the due time. */
export function getDelayedUploadTime({ status, uploadedAt = 0, dueAt }: DatedResult): number | undefined {
  return status === 'done' && uploadedAt > dueAt ? uploadedAt : undefined;
}

export type RowFilter = DisplayStatus | 'attention' | null;

export function filterResultRows(
  rows: readonly ResultRow[],
  filter: RowFilter,
  searchText: string,
): ResultRow[] {
  return rows.filter(
    (row) =>
      (filter === null || (filter === 'attention' ? needsAttention(row) : row.result.status === filter)) &&
      (searchText === '' || matchesSearchText(row.name, searchText)),
  );
}
