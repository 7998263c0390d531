import { formatDuration } from '@/logic/formatDuration';
import type { Occurrence, PlayerResult } from '@/logic/model/assignment';
import { HOUR_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';

import { layOutMarkers } from '../chartMarkers';
import { flattenOccurrence } from '../datedResults';
import { analyzeIntervals } from '../intervals';
import { computeMetricChange, createResultMetric, getMetricTarget, listTaskMetrics } from '../resultMetrics';
import { buildResultRows, computeAttemptChange, getDelayedUploadTime } from '../resultRows';
import { resolveSortOrder, sortResultRows } from '../resultSorting';
import { summarizeOccurrence } from '../resultSummary';
import { buildSeriesGrid, getSeriesPosition } from '../series';
import { buildOccurrence, CURRENT_TIME_MS, getPlayerLabel } from './buildOccurrence';

const PACE = createResultMetric('paceSecPerKm');
const buildRunResult = (paceSecPerKm: number): PlayerResult => ({
  status: 'done',
  metrics: { paceSecPerKm },
});

function buildTable(occurrence: Occurrence, previousOccurrences: Occurrence[] = []) {
  const summary = summarizeOccurrence(occurrence, previousOccurrences[0], CURRENT_TIME_MS);
  const rows = buildResultRows({
    summary,
    previousOccurrences,
    streaksByPlayerId: new Map(),
    getPlayerLabel,
    currentTimeMs: CURRENT_TIME_MS,
  });
  return { summary, rows };
}

test('case 4: 2 done, 1 late, 1 missed, 1 open and 1 excused past due give 75%', () => {
  const statuses = ['done', 'done', 'late', 'missed', 'excused', 'open'] as const;
  const occurrences = [
    ...statuses.map((status, index) => buildOccurrence(index - 6, { mia: { status } })),
    buildOccurrence(1, { mia: { status: 'done' } }),
  ];
  const { rows } = buildSeriesGrid(occurrences, buildTaskContent(), getPlayerLabel, CURRENT_TIME_MS);
  expect(rows[0]?.ratio).toEqual({ completedCount: 3, totalCount: 4, rate: 0.75 });
});

test.each([
  ['ascending', ['4:50', '9:30', '10:05', '–']],
  ['descending', ['10:05', '9:30', '4:50', '–']],
] as const)('case 8: paces sort %s by value, with the unknown one last', (direction, expectedTexts) => {
  const { summary, rows } = buildTable(
    buildOccurrence(
      -1,
      { a: buildRunResult(605), b: buildRunResult(290), c: { status: 'done' }, d: buildRunResult(570) },
      { kind: 'run' },
    ),
  );
  const sortedRows = sortResultRows(rows, { columnId: PACE.id, direction }, summary);
  expect(sortedRows.map(({ result }) => formatDuration(result.metrics?.paceSecPerKm))).toEqual(expectedTexts);
});

test('the previous attempt skips dates without a value, while the median uses the previous date', () => {
  const { summary, rows } = buildTable(buildOccurrence(-1, { mia: buildRunResult(280) }, { kind: 'run' }), [
    buildOccurrence(-2, { mia: { status: 'missed' }, ada: buildRunResult(270) }),
    buildOccurrence(-3, { mia: { status: 'done' } }),
    buildOccurrence(-4, { mia: buildRunResult(286) }),
    buildOccurrence(-5, { mia: buildRunResult(300) }),
  ]);
  expect(computeAttemptChange(rows[0]!, PACE)).toEqual({ difference: -6, trend: 'better' });
  expect(summary.medians[0]).toMatchObject({ value: 280, change: { difference: 10, trend: 'worse' } });
});

test('two paces that display alike have no change', () => {
  expect(computeMetricChange(PACE, 299.6, 300.4)).toEqual({ difference: 0, trend: 'neutral' });
});

test('a strength session without weights is ranked by sets, and an unknown sort column falls back to that', () => {
  const { summary } = buildTable(
    buildOccurrence(
      -1,
      { mia: { status: 'done', metrics: { setsDone: 3 } } },
      { kind: 'strength', exercises: [{ name: 'Push-up', sets: 3 }] },
    ),
  );
  expect(resolveSortOrder({ columnId: PACE.id, direction: 'ascending' }, summary)).toEqual({
    columnId: 'setsDone',
    direction: 'descending',
  });
});

test('measured tests come first, and a task without exercises has no exercise metrics', () => {
  const sprint = { name: 'Sprint', test: { unit: 'sec', betterDirection: 'lower' } } as const;
  const listKeys = (exercises: (typeof sprint)[]) =>
    listTaskMetrics(buildTaskContent({ kind: 'athletic', exercises })).map(({ key }) => key);
  expect(listKeys([sprint, sprint])).toEqual(['test', 'setsDone', 'effort']);
  expect(listKeys([])).toEqual(['effort']);
});

test('the target volume counts an exercise on each side twice', () => {
  const taskContent = buildTaskContent({
    exercises: [
      { name: 'Squat', sets: 3, reps: 10, weightKg: 20 },
      { name: 'Lunge', sets: 2, reps: 8, weightKg: 5, side: 'each' },
    ],
  });
  expect(getMetricTarget(createResultMetric('volumeKg'), taskContent)).toBe(760);
});

test('the upload time is shown only for an on-time completion that arrived after the due time', () => {
  const uploadedAt = CURRENT_TIME_MS + HOUR_MS;
  const occurrence = buildOccurrence(0, {
    delayed: { status: 'done', uploadedAt },
    immediate: { status: 'done', uploadedAt: CURRENT_TIME_MS },
    late: { status: 'late', uploadedAt },
  });
  expect(flattenOccurrence(occurrence).map(getDelayedUploadTime)).toEqual([uploadedAt, undefined, undefined]);
});

test('the trend of a rehab series is its pain', () => {
  const occurrences = [6, 7, 0].map((pain, index) =>
    buildOccurrence(index - 3, { tia: { status: 'done', metrics: { pain } } }),
  );
  const { rows } = buildSeriesGrid(
    occurrences,
    buildTaskContent({ kind: 'rehab' }),
    getPlayerLabel,
    CURRENT_TIME_MS,
  );
  expect(rows).toMatchObject([{ firstValue: 6, latestValue: 0, trend: { trend: 'better' } }]);
});

test('the series position omits skipped dates and is unknown if the stored dates disagree', () => {
  // Tuesdays and Thursdays: 5, 7, 12, 14, 19 and 21 January.
  const task = {
    dueAt: Date.parse('2027-01-05T17:00:00Z'),
    repeatDays: [2, 4],
    repeatUntil: '2027-01-21',
    overridesByLocalDate: { '2027-01-07': { skipped: true } },
  };
  expect(getSeriesPosition(task, '2027-01-14', 2, 'Europe/Berlin')).toEqual({ position: 3, total: 5 });
  expect(getSeriesPosition(task, '2027-01-14', 4, 'Europe/Berlin')).toBeUndefined();
});

describe('analyzeIntervals', () => {
  const lap = { workMeters: 400, restSec: 60 };

  test.each([
    [[200, 210], 'held'],
    [[200, 212], 'faded'],
    [[200], 'stopped'],
    [undefined, undefined],
  ])('paces %j of two laps give verdict %s', (paces, expectedVerdict) => {
    expect(analyzeIntervals(paces, [lap, lap]).verdict).toBe(expectedVerdict);
  });

  test('compares only repetitions of equal length, and gives a timed one as its pace', () => {
    const timedBlock = { workSec: 180, restSec: 60 };
    expect(analyzeIntervals([200, 300, 250, null], [lap, timedBlock, lap, timedBlock])).toEqual({
      repetitions: [
        { valueSec: 80, slowdown: 0 },
        { valueSec: 300, slowdown: 0 },
        { valueSec: 100, slowdown: 0.25 },
        undefined,
      ],
      fade: 0.25,
      verdict: 'faded',
    });
  });
});

test('chart markers stack where they overlap and merge once the lanes are full', () => {
  expect(layOutMarkers([40, 0, 5, 8], (x) => x, 20, 2)).toEqual([
    { x: 0, laneIndex: 0, items: [0] },
    { x: 40, laneIndex: 0, items: [40] },
    { x: 5, laneIndex: 1, items: [5, 8] },
  ]);
});

test('a run with a target time is also compared by its time', () => {
  const runPlan = { intervals: [{ workSec: 1800, restSec: 0 }], repeats: 1 };
  const metricKeys = listTaskMetrics(buildTaskContent({ kind: 'run', runPlan })).map(({ key }) => key);
  expect(metricKeys).toEqual(['paceSecPerKm', 'distanceM', 'planRatio', 'durationSec', 'effort']);
});
