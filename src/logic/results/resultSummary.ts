import { type CompletionRatio, countStatuses, getProgressRatio, type StatusCounts } from '../completionRate';
import type { Occurrence } from '../model/assignment';
import type { IntervalBlock } from '../model/taskContent';
import { expandIntervals } from '../runPlan';
import {
  computeMedian,
  computeMetricChange,
  listOccurrenceMetrics,
  type MetricChange,
  type ResultMetric,
  selectKeyMetric,
} from './resultMetrics';

export interface TeamMedian {
  metric: ResultMetric;
  value: number | undefined;
  /** From the median of the previous occurrence. */
  change: MetricChange | undefined;
}

export interface ResultSummary {
  occurrence: Occurrence;
  counts: StatusCounts;
  ratio: CompletionRatio;
  /** Undefined unless the previous occurrence is past due. */
  previousRatio: CompletionRatio | undefined;
  /** The key metric first, then the others in the order of `listOccurrenceMetrics`. */
  metrics: ResultMetric[];
  keyMetric: ResultMetric;
  /** In the order of `metrics`. */
  medians: TeamMedian[];
  /** Empty unless the task has an interval plan. */
  intervalBlocks: IntervalBlock[];
}

export function summarizeOccurrence(
  occurrence: Occurrence,
  previousOccurrence: Occurrence | undefined,
  currentTimeMs: number,
): ResultSummary {
  const { runPlan } = occurrence.taskContent;
  const results = Object.values(occurrence.resultsByPlayerId);
  const previousResults = Object.values(previousOccurrence?.resultsByPlayerId ?? {});
  const taskMetrics = listOccurrenceMetrics(occurrence);
  const keyMetric = selectKeyMetric(taskMetrics, results);
  const metrics = [keyMetric, ...taskMetrics.filter((metric) => metric !== keyMetric)];
  const counts = countStatuses(results);
  return {
    occurrence,
    counts,
    ratio: getProgressRatio(counts),
    previousRatio:
      previousOccurrence && previousOccurrence.dueAt <= currentTimeMs
        ? getProgressRatio(countStatuses(previousResults))
        : undefined,
    metrics,
    keyMetric,
    medians: metrics.map((metric) => {
      const value = computeMedian(results, metric);
      return {
        metric,
        value,
        change: computeMetricChange(metric, value, computeMedian(previousResults, metric)),
      };
    }),
    intervalBlocks: runPlan ? expandIntervals(runPlan) : [],
  };
}

/** The median of one player is that player's value, so it is not labelled as a median. */
export function hasOneAssignee({ ratio, counts }: ResultSummary): boolean {
  return ratio.totalCount + counts.excused === 1;
}

/** True for the metrics whose medians are shown beside the ratio. */
export function isHeadlineMetric(metric: ResultMetric, keyMetric: ResultMetric): boolean {
  return metric === keyMetric || metric.key === 'effort';
}
