import { sum } from 'd3-array';
import type { TFunction } from 'i18next';

import { isChecklist } from '@/logic/exercises';
import { countDoneSets } from '@/logic/metrics';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import type { TaskContent } from '@/logic/model/taskContent';
import { indexById } from '@/logic/objects';
import { HIGH_SORENESS } from '@/logic/results/alerts';
import {
  createResultMetric,
  getMetricValue,
  getPainLimit,
  listTaskMetrics,
} from '@/logic/results/resultMetrics';
import { truncateText } from '@/logic/text';

import { describeMetricName, describeMetricUnit, formatMetricValue } from './describeMetric';
import { joinParts } from './describeTask';
import type { Formatter } from './formatter';

const MAX_TITLE_LENGTH = 32;

/** The message after "Mark done". A report that alerts staff says so and gets no praise. */
export function describeCompletion(
  taskContent: TaskContent,
  { pain, soreness }: CompletionReport,
  t: TFunction,
): string {
  const title = truncateText(taskContent.title, MAX_TITLE_LENGTH);
  if ((pain ?? 0) > getPainLimit(taskContent)) return t('player.markedDoneWithPain', { title });
  return t((soreness ?? 0) >= HIGH_SORENESS ? 'player.markedDoneWithSoreness' : 'player.markedDone', {
    title,
  });
}

/** The metrics of a completed assignment for its result card. Tests are counted apart from sets, without their values. */
export function describeCompletionMetrics(
  assignment: Assignment,
  t: TFunction,
  formatter: Formatter,
): { label: string; value: string }[] {
  const { taskContent, exerciseResults } = assignment;
  const describeCount = (name: 'sets' | 'tests' | 'exercises' | 'items', count: number) => ({
    label: t(`player.completion.counts.${name}`, { count }),
    value: formatter.formatNumber(count),
  });
  const metricsById = indexById([...listTaskMetrics(taskContent), createResultMetric('durationSec')]);
  return [...metricsById.values()].flatMap((metric) => {
    const value = getMetricValue(assignment, metric);
    if (value === undefined || metric.key === 'test') return [];
    if (metric.key === 'exercisesDone')
      return describeCount(isChecklist(taskContent) ? 'items' : 'exercises', value);
    if (metric.key === 'setsDone') {
      const tests = exerciseResults.filter((result) => result.planned.test && countDoneSets(result) > 0);
      const counts = [
        ['tests', tests.length],
        ['sets', value - sum(tests, countDoneSets)],
      ] as const;
      return counts.filter(([, count]) => count > 0).map(([name, count]) => describeCount(name, count));
    }
    const name = metric.key === 'durationSec' ? t('player.timeTaken') : describeMetricName(metric, t);
    return {
      label: joinParts([name, describeMetricUnit(metric, t)]),
      value: formatMetricValue(metric, value, formatter),
    };
  });
}
