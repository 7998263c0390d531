import { sortByValue, type SortDirection, type SortValue } from '../sorting';
import { getMetricValue, type ResultMetric } from './resultMetrics';
import { computeAttemptChange, getStatusRank, type ResultRow } from './resultRows';
import type { ResultSummary } from './resultSummary';
import type { SortOrder } from './sortOrder';

export function getRepetitionColumnId(index: number): string {
  return `repetition:${index}`;
}

/** Best first, except that the highest pain, soreness and effort come first. */
export function getInitialDirection(metric: ResultMetric): SortDirection {
  return metric.betterDirection === 'lower' && metric.key !== 'pain' && metric.key !== 'soreness'
    ? 'ascending'
    : 'descending';
}

/** The sort value of each column that the tables of `summary` can have. */
function createValueGetters({ metrics, keyMetric, intervalBlocks }: ResultSummary) {
  const gettersByColumnId = new Map<string, (row: ResultRow) => SortValue>([
    ['name', (row) => row.name],
    ['status', getStatusRank],
    ['completedAt', (row) => row.result.completedAt],
    ['change', (row) => computeAttemptChange(row, keyMetric)?.difference],
    ['fade', (row) => row.intervals.fade],
  ]);
  metrics.forEach((metric) => gettersByColumnId.set(metric.id, (row) => getMetricValue(row.result, metric)));
  intervalBlocks.forEach((_block, index) =>
    gettersByColumnId.set(getRepetitionColumnId(index), (row) => row.intervals.repetitions[index]?.valueSec),
  );
  return gettersByColumnId;
}

/** `sortOrder` if this occurrence has its column, otherwise the default order by key metric. */
export function resolveSortOrder(sortOrder: SortOrder | null, summary: ResultSummary): SortOrder {
  return sortOrder && createValueGetters(summary).has(sortOrder.columnId)
    ? sortOrder
    : { columnId: summary.keyMetric.id, direction: getInitialDirection(summary.keyMetric) };
}

export function sortResultRows(
  rows: readonly ResultRow[],
  sortOrder: SortOrder,
  summary: ResultSummary,
): ResultRow[] {
  return sortByValue(
    rows,
    createValueGetters(summary).get(sortOrder.columnId) ?? getStatusRank,
    sortOrder.direction,
  );
}
