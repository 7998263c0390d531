import { buildTaskContent } from '@dev/seed/taskContent';

import { getExerciseKey } from '../../exercises';
import {
  type CompletionReport,
  EMPTY_REPORT,
  type ExerciseResult,
  type SetResult,
} from '../../model/completion';
import type { Exercise } from '../../model/taskContent';
import { createAssignment } from '../../status';
import { findImplausibleValues } from '../implausibleValues';

const DEADLIFT = { name: 'Deadlift', sets: 3, reps: 8, weightKg: 20 };

interface Context {
  exercises?: Exercise[];
  previousResult?: ExerciseResult;
  savedReport?: Partial<CompletionReport>;
}

function findValues(
  report: Partial<CompletionReport>,
  { exercises = [], previousResult, savedReport }: Context = {},
) {
  const occurrence = {
    id: 'date',
    teamId: 'team',
    taskId: 'task',
    dueAt: 0,
    taskContent: buildTaskContent({ exercises }),
  };
  return findImplausibleValues(
    { ...EMPTY_REPORT, ...report },
    { ...createAssignment(occurrence, 'player'), ...savedReport },
    new Map(previousResult && [[getExerciseKey(previousResult.planned), previousResult]]),
  );
}

function buildResult(planned: Exercise, ...sets: Partial<SetResult>[]): ExerciseResult {
  return { planned, sets: sets.map((set) => ({ done: true, ...set })) };
}

describe('sets', () => {
  test('425 kg against a plan of 20 kg is listed once, and a set that is not done is ignored', () => {
    const result = buildResult(
      DEADLIFT,
      { weightKg: 425 },
      { weightKg: 425 },
      { weightKg: 300, done: false },
    );
    expect(findValues({ exerciseResults: [result] })).toEqual([
      {
        subject: { exerciseName: 'Deadlift' },
        unit: 'kg',
        value: 425,
        reference: { source: 'plan', value: 20 },
      },
    ]);
  });

  test.each<[Partial<SetResult>, Partial<Exercise>, number]>([
    [{ weightKg: 60 }, { weightKg: 20 }, 0],
    [{ weightKg: 61 }, { weightKg: 20 }, 1],
    [{ weightKg: 4.25 }, { weightKg: 40 }, 1],
    [{ weightKg: 0 }, { weightKg: 40 }, 0],
    [{ weightKg: 8 }, { weightKg: 2 }, 0],
    [{ weightKg: 425 }, { weightKg: 150 }, 1],
    [{ weightKg: 240 }, { weightKg: 220 }, 0],
    [{ weightKg: 80 }, {}, 0],
    [{ weightKg: 425 }, {}, 1],
    [{ reps: 2 }, { reps: 12 }, 0],
    [{ reps: 108 }, { reps: 10 }, 1],
    [{ durationSec: 2 }, { durationSec: 120 }, 1],
  ])('%j against a plan of %j gives %i', (set, plan, expectedCount) => {
    expect(findValues({ exerciseResults: [buildResult({ name: 'Squat', ...plan }, set)] })).toHaveLength(
      expectedCount,
    );
  });

  test('a weight far from the plan is plausible near the previous result', () => {
    const report = { exerciseResults: [buildResult(DEADLIFT, { weightKg: 85 })] };
    expect(findValues(report)).toHaveLength(1);
    expect(findValues(report, { previousResult: buildResult(DEADLIFT, { weightKg: 80 }) })).toEqual([]);
  });

  test('a correction lists only the values that are not saved yet', () => {
    const savedReport = { exerciseResults: [buildResult(DEADLIFT, { weightKg: 425 })] };
    expect(findValues({ ...savedReport, durationSec: 90 }, { savedReport })).toEqual([
      { subject: 'durationSec', unit: 'sec', value: 90 },
    ]);
  });
});

test.each([
  ['30 m sprint', 292, 'sec', undefined, 1],
  ['30-m-Sprint', 45.2, 'sec', undefined, 1],
  ['30 m sprint', 4.52, 'sec', undefined, 0],
  ['Shuttle run 4 × 10 m', 10.35, 'sec', undefined, 0],
  ['Shuttle run 4 × 10 m', 1.35, 'sec', undefined, 1],
  ['1.500 m row', 520, 'sec', undefined, 0],
  ['Slalom', 14, 'sec', 6, 1],
  ['Slalom', 7, 'sec', 6, 0],
  ['Long jump', 1.85, 'cm', undefined, 1],
  ['Long jump', 185, 'cm', undefined, 0],
  ['Long jump', 18.5, 'cm', 180, 1],
] as const)(
  'test "%s" with %d %s after %s gives %i',
  (name, testValue, unit, previousValue, expectedCount) => {
    const result = buildResult(
      { name, test: { unit, betterDirection: unit === 'sec' ? 'lower' : 'higher' } },
      {},
    );
    const previousResult = { ...result, testValue: previousValue };
    expect(findValues({ exerciseResults: [{ ...result, testValue }] }, { previousResult })).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [90, DEADLIFT, 1],
  [5400, DEADLIFT, 0],
  [18_000, DEADLIFT, 1],
  [90, { name: 'Calves', durationSec: 60 }, 0],
  [6000, { name: 'Jog', durationSec: 600 }, 1],
])('a duration of %i s for %j gives %i', (durationSec, exercise, expectedCount) => {
  expect(findValues({ durationSec }, { exercises: [exercise] })).toHaveLength(expectedCount);
});

test('the typed time of a run is compared with its target time', () => {
  const planned = { intervals: [{ workSec: 1800, restSec: 0 }], repeats: 1 };
  const runResult = { planned, distanceM: 1200, movingSec: 330, workIntervals: [] };
  expect(findValues({ runResult })).toMatchObject([{ subject: 'durationSec', reference: { value: 1800 } }]);
});

test('the distance and pace of a run are checked only if it was typed', () => {
  const planned = { targetMeters: 5000, intervals: [], repeats: 1 };
  const runResult = { planned, distanceM: 500, movingSec: 1500, workIntervals: [] };
  expect(findValues({ runResult })).toMatchObject([
    { subject: 'distanceM', value: 500, reference: { value: 5000 } },
    { subject: 'paceSecPerKm', value: 3000 },
  ]);
  expect(findValues({ runResult, runId: 'run' })).toEqual([]);
  expect(findValues({ runResult: { ...runResult, distanceM: 5000 } })).toEqual([]);
});
