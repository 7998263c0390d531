import { range } from 'd3-array';

import { buildTaskContent } from '@dev/seed/taskContent';

import { computeMetrics } from '../metrics';
import { EMPTY_REPORT } from '../model/completion';
import { createAssignment, createCompletion, createPlayerResult, deriveAssignment } from '../status';

const ASSIGNMENT = createAssignment(
  { id: 'task_2027-01-05', teamId: 'u17', taskId: 'task', dueAt: 1000, taskContent: buildTaskContent() },
  'mia',
);
const INTERVAL_PLAN = { intervals: [{ workMeters: 400, restSec: 60 }], repeats: 4 };

function completeAssignment(report, completedAt) {
  return deriveAssignment(
    ASSIGNMENT,
    createCompletion(ASSIGNMENT, { ...EMPTY_REPORT, ...report }, completedAt),
    completedAt,
  );
}

/** Firestore's storage size: 8 bytes per number, 1 per boolean or null, UTF-8 length plus 1 per string and field name. */
function computeStorageSize(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value !== 'object' || value === null) return typeof value === 'number' ? 8 : 1;
  return (Array.isArray(value) ? value : Object.entries(value).flat()).reduce(
    (size, item) => size + computeStorageSize(item),
    0,
  );
}

test('a completion exactly at dueAt is done, and one a millisecond later is late', () => {
  expect([1000, 1001].map((completedAt) => completeAssignment({}, completedAt).status)).toEqual([
    'done',
    'late',
  ]);
});

test('a plain completion has no metrics', () => {
  expect(computeMetrics(EMPTY_REPORT)).toEqual({});
});

test('volume counts the sets that were done, twice for each side', () => {
  const set = { done: true, reps: 10, weightKg: 12.5 };
  const exerciseResults = [
    { planned: { name: 'Squat', sets: 3 }, sets: [set, set, { ...set, done: false }] },
    { planned: { name: 'Lunge', side: 'each' }, sets: [set] },
  ];
  expect(computeMetrics({ ...EMPTY_REPORT, exerciseResults, pain: 0 })).toEqual({
    setsDone: 3,
    setsPlanned: 4,
    planRatio: 0.75,
    exercisesDone: 1,
    exercisesPlanned: 2,
    volumeKg: 500,
    pain: 0,
  });
});

test('a recorded interval run is measured by its work intervals, a typed one by its totals', () => {
  const runResult = { planned: INTERVAL_PLAN, distanceM: 1200, movingSec: 360, workIntervals: [] };
  expect(computeMetrics({ ...EMPTY_REPORT, runResult })).toMatchObject({
    paceSecPerKm: 300,
    planRatio: 0.75,
  });
  const workIntervals = [
    { sec: 80, meters: 400 },
    { sec: 100, meters: 400 },
  ];
  expect(
    computeMetrics({ ...EMPTY_REPORT, runId: 'run', runResult: { ...runResult, workIntervals } }),
  ).toMatchObject({ paceSecPerKm: 225, planRatio: 0.5, intervalPaces: [200, 250] });
});

test('a recorded run with a target time is measured by its moving time', () => {
  const planned = { intervals: [{ workSec: 1800, restSec: 0 }], repeats: 1 };
  const runResult = { planned, distanceM: 5400, movingSec: 1620, workIntervals: [] };
  expect(computeMetrics({ ...EMPTY_REPORT, runId: 'run', runResult })).toEqual({
    distanceM: 5400,
    durationSec: 1620,
    paceSecPerKm: 300,
    planRatio: 0.9,
  });
});

test.each([
  [
    '50 intervals',
    {
      runId: 'r'.repeat(36),
      runResult: {
        planned: { ...INTERVAL_PLAN, repeats: 50 },
        distanceM: 1,
        movingSec: 1,
        workIntervals: range(50).map(() => ({ sec: 80, meters: 400 })),
      },
    },
  ],
  [
    '30 tests',
    {
      exerciseResults: range(30).map((index) => ({
        planned: { name: `Test ${index}`, test: { unit: 'cm' } },
        sets: [{ done: true }],
        testValue: 1,
      })),
    },
  ],
])('a player result with %s and a long note fits into 1 KiB', (_description, report) => {
  const assignment = completeAssignment({ ...report, effort: 9, note: '😀'.repeat(250) }, 500);
  expect(computeStorageSize(createPlayerResult(assignment))).toBeLessThanOrEqual(1024);
});
