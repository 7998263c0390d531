import { group, range } from 'd3-array';

import { type CompletionRatio, computeCompletionRate } from '../completionRate';
import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import { sortByValue } from '../sorting';
import { addDays, countDaysBetween, getIsoWeekday, getLocalDate } from '../time';
import { flattenOccurrences } from './datedResults';
import {
  computeMetricChange,
  getMetricValue,
  listTaskMetrics,
  type MetricChange,
  type ResultMetric,
  selectKeyMetric,
} from './resultMetrics';
import type { PlayerLabel } from './resultRows';
import type { SortOrder } from './sortOrder';
import type { TaskContent } from '../model/taskContent';

/** How many earlier occurrences are searched for a player's previous attempt. */
export const PREVIOUS_OCCURRENCE_COUNT = 8;

export interface SeriesRow extends PlayerLabel {
  ratio: CompletionRatio;
  firstValue: number | undefined;
  latestValue: number | undefined;
  /** From `firstValue` to `latestValue`; undefined with fewer than two values. */
  trend: MetricChange | undefined;
}

export interface SeriesGrid {
  /** Earliest first. */
  occurrences: readonly Occurrence[];
  trendMetric: ResultMetric;
  /** Everyone who has an assignment on any date, by name. */
  rows: SeriesRow[];
}

export function buildSeriesGrid(
  occurrences: readonly Occurrence[],
  taskContent: TaskContent,
  getPlayerLabel: (playerId: string) => PlayerLabel,
  currentTimeMs: number,
): SeriesGrid {
  const results = flattenOccurrences(occurrences);
  const trendMetric = selectKeyMetric(listTaskMetrics(taskContent), results);
  const rows = Array.from(
    group(results, (result) => result.playerId),
    ([playerId, playerResults]) => {
      const values = playerResults.flatMap((result) => getMetricValue(result, trendMetric) ?? []);
      return {
        ...getPlayerLabel(playerId),
        ratio: computeCompletionRate(playerResults, currentTimeMs),
        firstValue: values[0],
        latestValue: values.at(-1),
        trend: values.length > 1 ? computeMetricChange(trendMetric, values.at(-1), values[0]) : undefined,
      };
    },
  );
  return { occurrences, trendMetric, rows: sortByValue(rows, (row) => row.name) };
}

const SERIES_VALUE_GETTERS = {
  name: (row: SeriesRow) => row.name,
  rate: (row: SeriesRow) => row.ratio.rate,
  trend: (row: SeriesRow) => row.trend?.difference,
};
export type SeriesSortOrder = SortOrder<keyof typeof SERIES_VALUE_GETTERS>;

export function sortSeriesRows(
  rows: readonly SeriesRow[],
  { columnId, direction }: SeriesSortOrder,
): SeriesRow[] {
  return sortByValue(rows, SERIES_VALUE_GETTERS[columnId], direction);
}

interface SeriesPosition {
  /** From 1. */
  position: number;
  total: number;
}

/**
 * Counts dates from the schedule, which spares reading every occurrence. Undefined if that disagrees
 * with `previousCount`, the number of earlier occurrences read, as after the weekdays were edited.
 */
export function getSeriesPosition(
  task: Pick<Task, 'dueAt' | 'repeatDays' | 'repeatUntil' | 'overridesByLocalDate'>,
  localDate: string,
  previousCount: number,
  timeZone: string,
): SeriesPosition | undefined {
  const { dueAt, repeatDays, repeatUntil, overridesByLocalDate } = task;
  if (!repeatDays || !repeatUntil) return undefined;
  const firstDate = getLocalDate(dueAt, timeZone);
  const dates = range(countDaysBetween(firstDate, repeatUntil) + 1)
    .map((dayOffset) => addDays(firstDate, dayOffset))
    .filter((date) => repeatDays.includes(getIsoWeekday(date)) && !overridesByLocalDate[date]?.skipped);
  const index = dates.indexOf(localDate);
  return Math.min(index, PREVIOUS_OCCURRENCE_COUNT) === previousCount
    ? { position: index + 1, total: dates.length }
    : undefined;
}
