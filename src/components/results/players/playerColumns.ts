import { sum } from 'd3-array';

import type { ResultMetric } from '@/logic/results/resultMetrics';
import type { ResultSummary } from '@/logic/results/resultSummary';
import { SPACING } from '@/theme';

export const COLUMN_WIDTHS = {
  avatar: 52,
  status: 124,
  completedAt: 92,
  repetition: 48,
  change: 108,
  runLink: 44,
};

/** From this table width on, status, completion time and change have columns of their own. */
const MIN_WIDE_TABLE_WIDTH = 720;
const MIN_AVATAR_TABLE_WIDTH = 340;
const MIN_NAME_WIDTH = { narrow: 112, wide: 124 };
const NARROW_WIDTH_BY_METRIC: Partial<Record<ResultMetric['key'], number>> = {
  effort: 40,
  distanceM: 48,
  test: 92,
};

export interface MetricColumn {
  metric: ResultMetric;
  width: number;
}

export interface PlayerColumns {
  isWide: boolean;
  hasAvatar: boolean;
  /** The width of the name, with the avatar, in a wide table. */
  nameWidth: number;
  /** The other metrics that fit, effort first. */
  secondaryColumns: MetricColumn[];
  keyColumn: MetricColumn;
  hasRepetitions: boolean;
  hasRunLinks: boolean;
}

function getMetricWidth({ key }: ResultMetric, isWide: boolean): number {
  if (isWide) return key === 'test' ? 112 : 58;
  return NARROW_WIDTH_BY_METRIC[key] ?? 52;
}

/** The columns that fit into `tableWidth`. The key metric and the sorted one always do; an open row shows the rest. */
export function selectPlayerColumns(
  { occurrence, metrics, keyMetric, intervalBlocks }: ResultSummary,
  sortedColumnId: string,
  tableWidth: number,
): PlayerColumns {
  const isWide = tableWidth >= MIN_WIDE_TABLE_WIDTH;
  const hasAvatar = tableWidth >= MIN_AVATAR_TABLE_WIDTH;
  const hasRunLinks = isWide && Object.values(occurrence.resultsByPlayerId).some(({ runId }) => runId);
  const keyColumn = {
    metric: keyMetric,
    width: Math.max(isWide ? 72 : 80, getMetricWidth(keyMetric, isWide)),
  };
  const minNameWidth =
    (hasAvatar ? COLUMN_WIDTHS.avatar : SPACING.md) + MIN_NAME_WIDTH[isWide ? 'wide' : 'narrow'];
  let freeWidth =
    tableWidth -
    sum([
      minNameWidth,
      keyColumn.width,
      hasRunLinks ? COLUMN_WIDTHS.runLink : SPACING.md,
      isWide ? COLUMN_WIDTHS.status + COLUMN_WIDTHS.completedAt + COLUMN_WIDTHS.change : 0,
    ]);

  const otherMetrics = metrics.filter((metric) => metric !== keyMetric);
  const candidates = [
    ...otherMetrics.filter(({ key }) => key === 'effort'),
    ...otherMetrics.filter(({ key }) => key !== 'effort'),
  ].map((metric) => ({ metric, width: getMetricWidth(metric, isWide) }));
  const sortedColumn = candidates.find(({ metric }) => metric.id === sortedColumnId);
  freeWidth -= sortedColumn?.width ?? 0;
  const secondaryColumns: MetricColumn[] = [];
  for (const column of candidates) {
    if (column !== sortedColumn && column.width > freeWidth) continue;
    if (column !== sortedColumn) freeWidth -= column.width;
    secondaryColumns.push(column);
  }

  const repetitionsWidth = intervalBlocks.length * COLUMN_WIDTHS.repetition + SPACING.md;
  const hasRepetitions = isWide && intervalBlocks.length > 0 && repetitionsWidth <= freeWidth;
  if (hasRepetitions) freeWidth -= repetitionsWidth;
  return {
    isWide,
    hasAvatar,
    nameWidth: minNameWidth + Math.max(0, freeWidth) / 2,
    secondaryColumns,
    keyColumn,
    hasRepetitions,
    hasRunLinks,
  };
}
