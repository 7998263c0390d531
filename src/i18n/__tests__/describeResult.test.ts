import { createInstance } from 'i18next';

import { EMPTY_REPORT, type SetResult } from '@/logic/model/completion';
import { computeMetricChange, createResultMetric, listTaskMetrics } from '@/logic/results/resultMetrics';
import { buildTaskContent } from '@dev/seed/taskContent';

import { describeAlert } from '../describeAlert';
import { describeCompletion } from '../describeCompletion';
import { describeMetricChange, formatMetricValue } from '../describeMetric';
import { describeExerciseResult } from '../describeResult';
import { describeExerciseList } from '../describeWorkload';
import { en } from '../en';
import { createFormatter } from '../formatter';

const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en } }, lng: 'en', initAsync: false });
const t = i18n.getFixedT('en');
const formatter = createFormatter('en', t, true);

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

test.each([
  [{ pain: 4, soreness: 6 }, '“Knee” is done. Good work!'],
  [{ pain: 7 }, '“Knee” is done. Your coaches will see that the pain was above your limit.'],
  [{ soreness: 7 }, '“Knee” is done. Your coaches will see how sore you are.'],
])('with a pain limit of 4, the report %j is answered with "%s"', (report, expectedText) => {
  const content = buildTaskContent({ title: 'Knee', kind: 'rehab', painLimit: 4 });
  expect(describeCompletion(content, { ...EMPTY_REPORT, ...report }, t)).toBe(expectedText);
});

test.each([
  ['2027-01-08T03:00', '2027-01-09T18:00', 'in a day'],
  ['2027-01-08T22:00', '2027-01-10T07:00', 'in 2 days'],
  ['2027-01-08T00:30', '2027-01-08T23:30', 'in 23 hours'],
  ['2027-01-08T23:00', '2027-01-09T07:00', 'in 8 hours'],
  ['2027-01-08T12:00', '2027-01-08T11:55', '5 minutes ago'],
])('at %s, the due time %s is "%s"', (currentTime, dueTime, expectedText) => {
  expect(formatter.formatRelativeTime(Date.parse(dueTime), Date.parse(currentTime))).toBe(expectedText);
});
