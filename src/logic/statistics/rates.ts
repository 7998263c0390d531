import {
  type CompletionRatio,
  computeCompletionRate,
  countStatuses,
  type StatusCounts,
} from '../completionRate';
import type { Assignment, DisplayStatus } from '../model/assignment';
import { TASK_KINDS } from '../model/taskContent';
import { addDays } from '../time';
import { createDateRange, type DateRange, isInRange, type Period } from './periods';

interface DueResult {
  status: DisplayStatus;
  dueAt: number;
}

/** Both compared ranges lie inside the period's weeks, so a trend costs no further reads. */
const TREND_DAY_COUNT_BY_PERIOD = { 7: 7, 30: 14, 90: 30 } as const;

export interface RateSummary extends CompletionRatio {
  /** Of the results that the rate is made of. */
  counts: StatusCounts;
}

/** The completion rate of the results that are due in `dateRange`. */
export function summarizeRate(
  results: readonly DueResult[],
  dateRange: DateRange,
  currentTimeMs: number,
): RateSummary {
  const dueResults = results.filter(({ dueAt }) => isInRange(dueAt, dateRange) && dueAt <= currentTimeMs);
  return {
    ...computeCompletionRate(dueResults, currentTimeMs),
    counts: { ...countStatuses(dueResults), open: 0, excused: 0 },
  };
}

/** Only kinds that have a rate. */
export function summarizeRatesByKind(
  assignments: readonly Assignment[],
  period: Period,
  currentTimeMs: number,
) {
  return TASK_KINDS.map((kind) => {
    const kindAssignments = assignments.filter(({ taskContent }) => taskContent.kind === kind);
    return { kind, ...summarizeRate(kindAssignments, period, currentTimeMs) };
  }).filter(({ totalCount }) => totalCount > 0);
}

export interface RateTrend {
  dayCount: number;
  /** The rounded percentage of the last `dayCount` days minus that of as many days before. */
  pointChange: number;
}

export function computeRateTrend(
  results: readonly DueResult[],
  period: Period,
  currentTimeMs: number,
): RateTrend | null {
  const dayCount = TREND_DAY_COUNT_BY_PERIOD[period.dayCount];
  function computeRate(dayOffset: number): number | null {
    const dateRange = createDateRange(addDays(period.endDate, 1 - dayOffset), dayCount, period.timeZone);
    return summarizeRate(results, dateRange, currentTimeMs).rate;
  }
  const rate = computeRate(dayCount);
  const previousRate = computeRate(2 * dayCount);
  if (rate === null || previousRate === null) return null;
  return { dayCount, pointChange: Math.round(100 * rate) - Math.round(100 * previousRate) };
}
