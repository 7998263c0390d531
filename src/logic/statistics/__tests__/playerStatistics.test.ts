import { formatDuration } from '@/logic/formatDuration';
import type { Assignment } from '@/logic/model/assignment';
import type { Exercise } from '@/logic/model/taskContent';
import { createAssignment, deriveAssignment } from '@/logic/status';
import { buildTaskContent } from '@dev/seed/taskContent';
import { buildRunDocument } from '@test/support/statisticsDocuments';

import { listExerciseProgress } from '../exerciseProgress';
import { listPainSamples } from '../painSamples';
import { findPersonalBests } from '../personalBests';
import { computeRunPace, computeRunTotals } from '../runTotals';
import { computeStreakLength, findStreakMilestone } from '../streak';

function buildAssignment(fields: Partial<Assignment>): Assignment {
  const occurrence = {
    id: 'occurrence',
    teamId: 'u17',
    taskId: 'task',
    dueAt: 0,
    taskContent: buildTaskContent({}),
  };
  return { ...createAssignment(occurrence, 'player'), ...fields };
}

function buildSeries(statuses: Assignment['status'][]): Assignment[] {
  return statuses.map((status, index) =>
    buildAssignment({ status, dueAt: index + 1, completedAt: 100 + index }),
  );
}

describe('pace', () => {
  test('case 9: 1 km in 4:00 and 9 km in 54:00 give 5:48 per km', () => {
    const totals = computeRunTotals([
      { distanceM: 1000, movingSec: 240 },
      { distanceM: 9000, movingSec: 3240 },
    ]);
    expect(totals.distanceM).toBe(10_000);
    expect(formatDuration(totals.paceSecPerKm)).toBe('5:48');
  });

  test('an interval run has the pace of its finished work intervals', () => {
    const interval = { idx: 1, steps: null, finished: true };
    const run = buildRunDocument({
      intervals: [
        { ...interval, kind: 'work', sec: 80, meters: 400 },
        { ...interval, kind: 'rest', sec: 60, meters: 50 },
        { ...interval, kind: 'work', sec: 50, meters: 100, idx: 2, finished: false },
      ],
    });
    expect(computeRunPace(run)).toBe(200);
  });

  test.each([
    [0, undefined],
    [49.9, undefined],
    [50, 400],
  ])('%d m in 20 s have a pace of %s', (distanceM, expectedPace) => {
    const run = buildRunDocument({ distanceM, movingSec: 20 });
    expect([computeRunPace(run), computeRunTotals([run]).paceSecPerKm]).toEqual([expectedPace, expectedPace]);
  });
});

describe('streak', () => {
  test('case 11: Monday and Wednesday done give a streak of 2 on Friday at 00:01', () => {
    const getDueAt = (day: number) => Date.parse(`2027-01-${day}T18:00+01:00`);
    const fridayAssignment = deriveAssignment(
      buildAssignment({ dueAt: getDueAt(15) }),
      null,
      Date.parse('2027-01-15T00:01+01:00'),
    );
    const completed = [11, 13].map((day) => buildAssignment({ status: 'done', dueAt: getDueAt(day) }));
    expect(computeStreakLength([...completed, fridayAssignment])).toBe(2);
  });

  test.each<[Assignment['status'][], number]>([
    [[], 0],
    [['done', 'done', 'missed'], 0],
    [['done', 'missed', 'late', 'open', 'done'], 2],
  ])('%j gives %d in either order of input', (statuses, expectedLength) => {
    expect(computeStreakLength(buildSeries(statuses))).toBe(expectedLength);
    expect(computeStreakLength(buildSeries(statuses).reverse())).toBe(expectedLength);
  });

  test.each([
    [5, 5],
    [9, 5],
    [10, 10],
    [49, 25],
    [50, 50],
    [149, 100],
  ])('a streak of %d has reached the milestone %d', (length, streakLength) => {
    expect(findStreakMilestone(buildSeries(Array(length).fill('done')))).toEqual({
      streakLength,
      startedAt: 1,
      reachedAt: 99 + streakLength,
    });
  });

  test('a streak of 4 has no milestone', () => {
    expect(findStreakMilestone(buildSeries(Array(4).fill('done')))).toBeNull();
  });
});

test('a personal best names its run and the best before it; a later equal or slower time changes neither', () => {
  const runs = [300, 280, 262, 270, 262].map((best1KmSec, index) =>
    buildRunDocument({ id: `run-${index}`, startedAt: index, best1KmSec }),
  );
  expect(findPersonalBests(runs.reverse())).toMatchObject([
    { distanceM: 1000, durationSec: 262, previousDurationSec: 280, run: { id: 'run-2' } },
  ]);
});

test('exercise progress takes the heaviest set done and test values, and skips bodyweight exercises', () => {
  const sprint: Exercise = { name: '30 m sprint', test: { unit: 'sec', betterDirection: 'lower' } };
  const buildSquatSession = (completedAt: number, name: string, weightKg: number) =>
    buildAssignment({
      completedAt,
      exerciseResults: [
        {
          planned: { name },
          sets: [
            { done: true, weightKg: 10 },
            { done: true, weightKg },
            { done: false, weightKg: 99 },
          ],
        },
        { planned: { name: 'Push-up' }, sets: [{ done: true, reps: 10 }] },
      ],
    });
  const assignments = [
    buildSquatSession(3, 'Squat', 42.5),
    buildSquatSession(1, 'Squat', 35),
    buildSquatSession(2, 'squat', 40),
    buildAssignment({ completedAt: 4, exerciseResults: [{ planned: sprint, sets: [], testValue: 4.6 }] }),
  ];
  expect(listExerciseProgress(assignments, 2)).toMatchObject([
    { metric: { unit: 'sec', betterDirection: 'lower' }, samples: [{ value: 4.6 }] },
    { metric: { unit: 'kg', exercise: { name: 'Squat' } }, samples: [{ value: 40 }, { value: 42.5 }] },
  ]);
});

test('pain is compared with the limit of its task, or with 4', () => {
  const assignments = [
    buildAssignment({ completedAt: 3, pain: 5 }),
    buildAssignment({
      completedAt: 2,
      pain: 5,
      taskContent: buildTaskContent({ kind: 'rehab', painLimit: 5 }),
    }),
    buildAssignment({ completedAt: 1, pain: 0 }),
    buildAssignment({ completedAt: 4 }),
  ];
  expect(listPainSamples(assignments).map(({ pain, isAboveLimit }) => [pain, isAboveLimit])).toEqual([
    [0, false],
    [5, false],
    [5, true],
  ]);
});
