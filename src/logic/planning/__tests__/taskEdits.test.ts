import { buildTaskContent } from '@dev/seed/taskContent';

import type { OccurrenceOverride } from '../../model/task';
import { planOccurrences } from '../planOccurrences';
import { createTask, editOccurrence, editTask, type TaskDefinition } from '../taskEdits';

const WEDNESDAY = '2027-01-13';
const parseBerlinTime = (text: string) => Date.parse(`2027-01-${text}+01:00`);
const createClock = (text: string) => ({ timeZone: 'Europe/Berlin', currentTimeMs: parseBerlinTime(text) });
const buildRun = (title: string, targetMeters: number) =>
  buildTaskContent({ kind: 'run', title, runPlan: { targetMeters, intervals: [], repeats: 1 } });
const buildSchedule = (localTime: string) => ({
  dueAt: parseBerlinTime(`13T${localTime}`),
  repeatDays: [3],
  repeatUntil: '2027-01-20',
});
const SERIES: TaskDefinition = {
  taskContent: buildRun('Base', 5000),
  schedule: buildSchedule('18:00'),
  assignees: { type: 'players', playerIds: ['ada', 'lea', 'mia'] },
};

/** Edits the first Wednesday, then the series at `editTime`. */
function applyEdits(override: OccurrenceOverride, changes: Partial<TaskDefinition>, editTime = '11T10:00') {
  const identity = { id: 'task', teamId: 'u17', createdBy: 'coach', copyRequestId: null };
  const initialClock = createClock('11T09:00');
  const clock = createClock(editTime);
  const task = editTask(
    editOccurrence(createTask(identity, SERIES, initialClock), WEDNESDAY, override, initialClock),
    { ...SERIES, ...changes },
    clock,
  );
  return { task, wednesday: planOccurrences(task, clock.timeZone, clock.currentTimeMs).get(WEDNESDAY) };
}

test('a date keeps its own distance and takes the new title of the series', () => {
  const { wednesday } = applyEdits(
    { taskContent: buildRun('Base', 3500) },
    { taskContent: buildRun('Endurance', 5000) },
  );
  expect(wednesday?.taskContent).toEqual(buildRun('Endurance', 3500));
});

test('a new distance of the series replaces that of the date, which leaves no override', () => {
  const { task } = applyEdits(
    { taskContent: buildRun('Base', 3500) },
    { taskContent: buildRun('Base', 8000) },
  );
  expect(task.overridesByLocalDate).toEqual({});
});

test.each([
  ['before its scheduled day', '11T10:00', '18:30', '14T18:30'],
  ['after its scheduled day', '14T09:00', '18:30', '14T18:30'],
  ['after the new time on its own day', '14T09:00', '08:00', '14T18:00'],
])(
  'a moved date keeps its day when the series time changes %s',
  (_name, editTime, localTime, expectedTime) => {
    const { wednesday } = applyEdits(
      { dueAt: parseBerlinTime('14T18:00') },
      { schedule: buildSchedule(localTime) },
      editTime,
    );
    expect(wednesday?.dueAt).toBe(parseBerlinTime(expectedTime));
  },
);

test('a player who was taken off one date stays off it when the series loses another player', () => {
  const { wednesday } = applyEdits(
    { assignees: { type: 'players', playerIds: ['lea', 'mia'] } },
    { assignees: { type: 'players', playerIds: ['ada', 'mia'] } },
  );
  expect(wednesday?.assignees).toEqual({ type: 'players', playerIds: ['mia'] });
});
