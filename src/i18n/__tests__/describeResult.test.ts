import type { SetResult } from '@/logic/model/completion';
import { computeMetricChange, createResultMetric, listTaskMetrics } from '@/logic/results/resultMetrics';
import { buildTaskContent } from '@dev/seed/taskContent';
import { formatter, t } from '@test/support/englishLocale';

import { describeAlert } from '../describeAlert';
import { describeMetricChange, formatMetricValue } from '../describeMetric';
import { describeExerciseResult } from '../describeResult';
import { describeExerciseList } from '../describeWorkload';

const [SPRINT] = listTaskMetrics(
  buildTaskContent({
    kind: 'athletic',
    exercises: [{ name: 'Sprint', test: { unit: 'sec', betterDirection: 'lower' } }],
  }),
);

test('case 7: 299.6 s per km shows as 5:00', () => {
  expect(formatMetricValue(createResultMetric('paceSecPerKm'), 299.6, formatter)).toBe('5:00');
});

test('an alert for 3.98 of 5 km does not round up to its threshold', () => {
  const result = { metrics: { distanceM: 3980, planRatio: 0.796 }, taskContent: buildTaskContent({}) };
  expect(describeAlert({ type: 'underPlan', result }, t, formatter)).toBe('Only 79% of the plan');
});

test.each([
  ['4:35 slower', createResultMetric('paceSecPerKm'), 605, 330],
  ['6\u00A0s faster', createResultMetric('paceSecPerKm'), 208, 214],
  ['+1,040\u00A0kg', createResultMetric('volumeKg'), 2000, 960],
  ['−2', createResultMetric('pain'), 3, 5],
  ['no change', createResultMetric('distanceM'), 5001, 4999],
  ['0.12\u00A0s slower', SPRINT!, 4.52, 4.4],
])('a change reads "%s"', (expectedText, metric, value, previousValue) => {
  expect(describeMetricChange(metric, computeMetricChange(metric, value, previousValue)!, t, formatter)).toBe(
    expectedText,
  );
});

test.each<[string, SetResult[]]>([
  [
    '2 × 10 at 42.5\u00A0kg · 1 × 8 at 40\u00A0kg',
    [
      { done: true, reps: 10, weightKg: 42.5 },
      { done: true, reps: 10, weightKg: 42.5 },
      { done: true, reps: 8, weightKg: 40 },
    ],
  ],
  [
    '1 × 30\u00A0s',
    [
      { done: true, durationSec: 30 },
      { done: false, durationSec: 30 },
    ],
  ],
  ['2\u00A0sets', [{ done: true }, { done: true }]],
  ['Not done', [{ done: false, reps: 10 }]],
])('the sets of an exercise read "%s"', (expectedText, sets) => {
  expect(describeExerciseResult({ planned: { name: 'Squat', sets: 3 }, sets }, t, formatter)).toBe(
    expectedText,
  );
});

test('a caption cannot wrap between a number and its unit', () => {
  const content = buildTaskContent({ exercises: [{ name: 'Calves', durationSec: 100 }] });
  expect(describeExerciseList(content, t)).toBe('1\u00A0exercise · 2\u00A0min');
});
