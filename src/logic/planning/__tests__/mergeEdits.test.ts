import { buildTaskContent } from '@dev/seed/taskContent';

import type { Assignees, TaskSchedule } from '../../model/task';
import type { TaskContent } from '../../model/taskContent';
import { mergeDefinitions } from '../mergeEdits';
import type { TaskDefinition } from '../taskEdits';

type Changes = Partial<TaskContent & TaskSchedule & { assignees: Assignees }>;

const SQUAT = { name: 'Squat', reps: 10 };
const HEAVY_SQUAT = { ...SQUAT, weightKg: 40 };
const PLANK = { name: 'Plank', durationSec: 30 };
const LONG_PLANK = { ...PLANK, durationSec: 60 };
const LUNGE = { name: 'Lunge' };

const parseBerlinTime = (text: string) => Date.parse(`2027-01-${text}+01:00`);
const selectPlayers = (...playerIds: string[]): Changes => ({ assignees: { type: 'players', playerIds } });

function buildDefinition({
  dueAt = parseBerlinTime('13T18:00'),
  repeatDays = [3],
  repeatUntil = '2027-02-03',
  assignees = { type: 'players', playerIds: ['ada', 'mia'] },
  ...content
}: Changes): TaskDefinition {
  return {
    taskContent: buildTaskContent({ kind: 'strength', exercises: [SQUAT, PLANK], ...content }),
    schedule: { dueAt, repeatDays, repeatUntil },
    assignees,
  };
}

function mergeChanges(preferred: Changes, other: Changes) {
  return mergeDefinitions(
    { base: buildDefinition({}), preferred: buildDefinition(preferred), other: buildDefinition(other) },
    'Europe/Berlin',
  );
}

test.each<[string, Changes, Changes, Changes]>([
  ['title and instructions', { title: 'A' }, { description: 'B' }, { title: 'A', description: 'B' }],
  ['equal changes', { title: 'A' }, { title: 'A' }, { title: 'A' }],
  ['kind and title', { kind: 'other' }, { title: 'B' }, { kind: 'other', title: 'B' }],
  [
    'two exercises',
    { exercises: [HEAVY_SQUAT, PLANK] },
    { exercises: [SQUAT, LONG_PLANK] },
    { exercises: [HEAVY_SQUAT, LONG_PLANK] },
  ],
  [
    'the weight and the amount of one exercise',
    { exercises: [HEAVY_SQUAT, PLANK] },
    { exercises: [{ name: 'Squat', durationSec: 20 }, PLANK] },
    { exercises: [{ name: 'Squat', durationSec: 20, weightKg: 40 }, PLANK] },
  ],
  [
    'a reordered list with a duplicate and an edited exercise',
    { exercises: [PLANK, SQUAT, SQUAT] },
    { exercises: [HEAVY_SQUAT, PLANK] },
    { exercises: [PLANK, HEAVY_SQUAT, SQUAT] },
  ],
  [
    'day and time',
    { dueAt: parseBerlinTime('14T18:00') },
    { dueAt: parseBerlinTime('13T00:30') },
    { dueAt: parseBerlinTime('14T00:30') },
  ],
  [
    'weekdays and end date',
    { repeatDays: [3, 5] },
    { repeatUntil: '2027-03-03' },
    { repeatDays: [3, 5], repeatUntil: '2027-03-03' },
  ],
  [
    'an added and a removed player',
    selectPlayers('ada', 'lea', 'mia'),
    selectPlayers('mia'),
    selectPlayers('lea', 'mia'),
  ],
  [
    'the same players in another order and the whole team',
    selectPlayers('mia', 'ada'),
    { assignees: { type: 'team' } },
    { assignees: { type: 'team' } },
  ],
])('%s merge without a conflict, in either order', (_name, first, second, expectedChanges) => {
  const expectedResult = { definition: buildDefinition(expectedChanges), hasConflict: false };
  expect(mergeChanges(first, second)).toEqual(expectedResult);
  expect(mergeChanges(second, first)).toEqual(expectedResult);
});

test.each<[string, Changes, Changes]>([
  ['two titles', { title: 'A' }, { title: 'B' }],
  ['a new kind and a field of the previous kind', { kind: 'other' }, { exercises: [HEAVY_SQUAT, PLANK] }],
  ['no repeat and a later end date', { repeatDays: null, repeatUntil: null }, { repeatUntil: '2027-03-03' }],
  ['removals that leave no player', selectPlayers('ada'), selectPlayers('mia')],
])('%s conflict, and the preferred edit applies', (_name, preferred, other) => {
  expect(mergeChanges(preferred, other)).toEqual({
    definition: buildDefinition(preferred),
    hasConflict: true,
  });
});

test.each([
  ['an edit does not bring back a removed exercise', [HEAVY_SQUAT, PLANK], [PLANK], [PLANK]],
  ['both additions are kept', [SQUAT, PLANK, LUNGE], [SQUAT, PLANK, PLANK], [SQUAT, PLANK, LUNGE, PLANK]],
])('in conflicting exercise lists, %s', (_name, preferred, other, expectedExercises) => {
  expect(mergeChanges({ exercises: preferred }, { exercises: other })).toEqual({
    definition: buildDefinition({ exercises: expectedExercises }),
    hasConflict: true,
  });
});
