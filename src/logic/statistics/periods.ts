import { bisectRight, range } from 'd3-array';

import { addDays, countDaysBetween, getDayStartMs, getWeekStart, type LocalDate } from '../time';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];
export const PLAYER_PERIOD_DAY_COUNT: PeriodDayCount = 30;

/** This week and the last, each with the four before it that its load is compared with. */
const MIN_WEEK_COUNT = 6;

/** Whole days in team time. `endMs` is exclusive. */
export interface DateRange {
  startDate: LocalDate;
  startMs: number;
  endMs: number;
}

/** The last `dayCount` days, today included. */
export interface Period extends DateRange {
  dayCount: PeriodDayCount;
  endDate: LocalDate;
  timeZone: string;
  /** The whole weeks that cover the period, and at least six. The last is the current week. */
  weeks: DateRange[];
  weeksStartMs: number;
  columnUnit: 'day' | 'week';
  /** Divides the period exactly: its first week can be shorter than seven days. */
  columns: DateRange[];
}

export function createDateRange(startDate: LocalDate, dayCount: number, timeZone: string): DateRange {
  return {
    startDate,
    startMs: getDayStartMs(startDate, timeZone),
    endMs: getDayStartMs(addDays(startDate, dayCount), timeZone),
  };
}

export function createPeriod(dayCount: PeriodDayCount, endDate: LocalDate, timeZone: string): Period {
  const dateRange = createDateRange(addDays(endDate, 1 - dayCount), dayCount, timeZone);
  const { startDate, startMs } = dateRange;
  const currentWeekStart = getWeekStart(endDate);
  const weekCount = Math.max(
    MIN_WEEK_COUNT,
    countDaysBetween(getWeekStart(startDate), currentWeekStart) / 7 + 1,
  );
  const weeks = range(1 - weekCount, 1).map((offset) =>
    createDateRange(addDays(currentWeekStart, 7 * offset), 7, timeZone),
  );
  const columnUnit = dayCount === 7 ? 'day' : 'week';
  const columns =
    columnUnit === 'day'
      ? range(dayCount).map((offset) => createDateRange(addDays(startDate, offset), 1, timeZone))
      : weeks
          .filter((week) => week.endMs > startMs)
          .map((week, index) => (index === 0 ? { ...week, startDate, startMs } : week));
  return {
    ...dateRange,
    dayCount,
    endDate,
    timeZone,
    weeks,
    weeksStartMs: weeks[0]!.startMs,
    columnUnit,
    columns,
  };
}

export function isInRange(timeMs: number, { startMs, endMs }: DateRange): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

/** One list for each of `dateRanges`, which are in ascending order. Items outside all of them are left out. */
export function groupByRange<Item>(
  items: readonly Item[],
  dateRanges: readonly DateRange[],
  getTimeMs: (item: Item) => number,
): { dateRange: DateRange; items: Item[] }[] {
  const startTimes = dateRanges.map(({ startMs }) => startMs);
  const groups = dateRanges.map((dateRange) => ({ dateRange, items: [] as Item[] }));
  for (const item of items) {
    const timeMs = getTimeMs(item);
    const group = groups[bisectRight(startTimes, timeMs) - 1];
    if (group && timeMs < group.dateRange.endMs) group.items.push(item);
  }
  return groups;
}
