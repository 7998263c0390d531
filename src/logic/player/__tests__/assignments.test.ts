import { buildTaskContent } from '@dev/seed/taskContent';

import { getExerciseKey } from '../../exercises';
import type { Assignment } from '../../model/assignment';
import { createAssignment } from '../../status';
import { HOUR_MS } from '../../time';
import { findEarlierUpcomingAssignment, findNextAssignment, groupAssignments } from '../assignmentGroups';
import { indexPreviousResults } from '../exerciseResults';
import { type ExerciseValues, mergeDraftExercises } from '../reportValues';

const EXCUSAL = { absenceId: null, excusedAt: 0 };

function buildAssignment(id: string, dueHour: number, overrides: Partial<Assignment> = {}): Assignment {
  const occurrence = {
    id,
    teamId: 'team',
    taskId: id,
    dueAt: dueHour * HOUR_MS,
    taskContent: buildTaskContent(),
  };
  return { ...createAssignment(occurrence, 'player'), id, ...overrides };
}

describe('groupAssignments', () => {
  const assignments = [
    buildAssignment('tomorrow', 40),
    buildAssignment('evening', 18),
    buildAssignment('excusedToday', 14, { excusal: EXCUSAL }),
    buildAssignment('morning', 8),
    buildAssignment('missed', -30, { status: 'missed' }),
    buildAssignment('doneEarly', 60, { status: 'done', completedAt: 9 * HOUR_MS }),
    buildAssignment('late', -10, { status: 'late', completedAt: 10 * HOUR_MS }),
  ];
  const groupAtHour = (hour: number, dayEndHour: number) =>
    groupAssignments(assignments, hour * HOUR_MS, dayEndHour * HOUR_MS - 1);
  const listIdsByGroup = (hour: number, dayEndHour: number) =>
    Object.values(groupAtHour(hour, dayEndHour)).map((group) => group.map(({ id }) => id));

  test('groups as due today, upcoming, overdue and done', () => {
    expect(listIdsByGroup(12, 24)).toEqual([
      ['excusedToday', 'evening'],
      ['tomorrow'],
      ['morning', 'missed'],
      ['late', 'doneEarly'],
    ]);
  });

  test('regroups after midnight and never lists an excused assignment as overdue', () => {
    expect(listIdsByGroup(24, 48)).toEqual([
      ['tomorrow'],
      [],
      ['evening', 'morning', 'missed'],
      ['excusedToday', 'late', 'doneEarly'],
    ]);
  });

  test('selects the next open assignment, then the latest overdue one', () => {
    expect(findNextAssignment(groupAtHour(12, 24))?.id).toBe('evening');
    expect(findNextAssignment(groupAtHour(41, 48))?.id).toBe('tomorrow');
  });
});

test('findEarlierUpcomingAssignment finds only an open, upcoming date of the same task', () => {
  const taskId = 'repeat';
  const laterDate = buildAssignment('later', 100, { taskId });
  const ignoredAssignments = [
    laterDate,
    buildAssignment('otherTask', 20),
    buildAssignment('pastDue', -1, { taskId }),
    buildAssignment('done', 24, { taskId, status: 'done' }),
    buildAssignment('excused', 48, { taskId, excusal: EXCUSAL }),
  ];
  const earlierDate = buildAssignment('earlier', 72, { taskId });
  expect(findEarlierUpcomingAssignment(laterDate, ignoredAssignments, 0)).toBeUndefined();
  expect(findEarlierUpcomingAssignment(laterDate, [...ignoredAssignments, earlierDate], 0)).toBe(earlierDate);
});

test('indexPreviousResults selects the latest earlier result with a set done', () => {
  const planned = { name: 'Squat' };
  const buildAttempt = (completedAt: number, weightKg: number, done = true) =>
    buildAssignment(String(completedAt), 0, {
      completedAt,
      exerciseResults: [{ planned, sets: [{ done, weightKg }] }],
    });
  const attempts = [buildAttempt(3, 50, false), buildAttempt(2, 40), buildAttempt(1, 30)];
  const getPreviousWeight = (assignment: Assignment) =>
    indexPreviousResults(assignment, attempts).get(getExerciseKey(planned))?.sets[0]?.weightKg;
  expect(getPreviousWeight(buildAssignment('open', 10))).toBe(40);
  expect(getPreviousWeight(attempts[1]!)).toBe(30);
});

test.each([
  ['sec', '3,1'],
  ['m', ''],
] as const)(
  'mergeDraftExercises for a timed test that is renamed and measured in %s',
  (unit, expectedValue) => {
    const buildTest = (name, testUnit, testValue) => ({
      planned: { name, test: { unit: testUnit, betterDirection: 'lower' } },
      sets: [],
      testValue,
    });
    expect(
      mergeDraftExercises([buildTest('Flying sprint', unit, '')], [buildTest('Sprint', 'sec', '3,1')]),
    ).toEqual([buildTest('Flying sprint', unit, expectedValue)]);
  },
);

test('mergeDraftExercises keeps the sets done when staff reorder and change the plan', () => {
  const buildValues = (name: string, reps: number, doneFlags: boolean[]): ExerciseValues => ({
    planned: { name, reps, sets: doneFlags.length },
    sets: doneFlags.map((done) => ({ done, reps: String(reps), weightKg: '', durationSec: '' })),
    testValue: '',
  });
  const mergedExercises = mergeDraftExercises(
    [
      buildValues('Row', 5, [false]),
      buildValues('Lunge', 6, [false]),
      buildValues('Squat', 12, [false, false, false]),
    ],
    [
      buildValues('Squat', 10, [true, false]),
      buildValues('Plank', 1, [true]),
      buildValues('Lunge', 6, [true]),
    ],
  );
  expect(mergedExercises.map(({ sets }) => sets.map(({ reps, done }) => `${reps} ${done}`))).toEqual([
    ['5 false'],
    ['6 true'],
    ['10 true', '12 false', '12 false'],
  ]);
});
