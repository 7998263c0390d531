import { range } from 'd3-array';

import { changeTeamTimeZone } from '@functions/tasks/changeTeamTimeZone';

import { expectConsistentOccurrences } from './taskAssertions';
import { createTaskScenario, parseBerlinTime } from './taskScenario';

const TUESDAYS = { repeatDays: [2], repeatUntil: '2026-01-27' };

/** "MM-DD HH:mm title" of each of the player's assignments that is not cancelled, in UTC+1. */
async function listAssignments(scenario, playerId) {
  const state = await scenario.readState();
  expectConsistentOccurrences(state);
  return state.liveAssignments
    .filter((assignment) => assignment.playerId === playerId)
    .map(
      ({ dueAt, taskContent }) =>
        `${new Date(dueAt + 3_600_000).toISOString().slice(5, 16).replace('T', ' ')} ${taskContent.title}`,
    )
    .sort();
}

test('case 2: 12 dates for 24 players, edited and regenerated twice, are 288 assignments', async () => {
  const scenario = await createTaskScenario(range(24).map((index) => `player${index}`));
  const series = { repeatDays: [2, 4], repeatUntil: '2026-02-12' };
  await scenario.saveTask(series);
  for (const expectedRevision of [1, 2]) {
    await scenario.saveTask({ ...series, expectedRevision, title: `Edit ${expectedRevision}` });
    await scenario.changeMembership('player0', {});
  }
  const state = await scenario.readState();
  expect(state.assignments).toHaveLength(288);
  expect(state.liveAssignments.filter(({ taskContent }) => taskContent.title === 'Edit 2')).toHaveLength(288);
  expectConsistentOccurrences(state);
});

test('an edit changes only future open assignments', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ ...TUESDAYS, title: 'A' });
  scenario.setTime('2026-01-12T10:00');
  await scenario.completeAssignment('task_2026-01-13_mia');
  await scenario.saveTask({
    ...TUESDAYS,
    expectedRevision: 1,
    title: 'B',
    due: '2026-01-06T19:00',
    repeatUntil: '2026-01-20',
  });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A', '01-13 18:00 A', '01-20 19:00 B']);
  expect(await listAssignments(scenario, 'ada')).toEqual(['01-06 18:00 A', '01-13 19:00 B', '01-20 19:00 B']);

  await scenario.completeAssignment('task_2026-01-13_mia', null);
  expect(await listAssignments(scenario, 'mia')).toEqual(await listAssignments(scenario, 'ada'));
});

test('a date whose new time has already passed today keeps its previous time', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ ...TUESDAYS, title: 'A', repeatUntil: '2026-01-13' });
  scenario.setTime('2026-01-06T15:00');
  await scenario.saveTask({
    ...TUESDAYS,
    title: 'B',
    repeatUntil: '2026-01-13',
    expectedRevision: 1,
    due: '2026-01-06T12:00',
  });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 B', '01-13 12:00 B']);
});

test('a stale revision, a past due time and a passed date are refused', async () => {
  const scenario = await createTaskScenario();
  await expect(scenario.saveTask({ due: '2026-01-05T08:59' })).rejects.toMatchObject({ reason: 'dueInPast' });
  await expect(scenario.saveTask({ repeatDays: [1], repeatUntil: '2026-01-11' })).rejects.toMatchObject({
    reason: 'noDates',
  });
  await expect(
    scenario.saveTask({ assignees: { type: 'players', playerIds: ['coach'] } }),
  ).rejects.toMatchObject({ reason: 'noAssignees' });
  await scenario.saveTask({ title: 'A' });
  await scenario.saveTask({ title: 'B', expectedRevision: 1 });
  await expect(scenario.saveTask({ title: 'C', expectedRevision: 1 })).rejects.toMatchObject({
    reason: 'staleRevision',
  });
  scenario.setTime('2026-01-06T18:00');
  await expect(
    scenario.saveTask({ title: 'B', expectedRevision: 2, due: '2026-01-09T18:00' }),
  ).rejects.toMatchObject({ reason: 'duePassed' });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 B']);
});

test('moving a one-off task and turning it into a repeat and back duplicates no date', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ title: 'A' });
  await scenario.callAsCoach('saveOccurrence', {
    taskId: 'task',
    localDate: '2026-01-06',
    expectedRevision: 1,
    dueAt: parseBerlinTime('2026-01-08T18:00'),
  });
  await scenario.completeAssignment('task_2026-01-06_mia');
  await scenario.saveTask({ title: 'A', expectedRevision: 2, repeatDays: [2, 4], repeatUntil: '2026-01-08' });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A', '01-08 18:00 A']);
  await scenario.saveTask({ title: 'A', expectedRevision: 3, due: '2026-01-08T18:00' });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-08 18:00 A']);
  expect(await scenario.readAssignment('task_2026-01-06_mia')).toMatchObject({ status: 'done' });
});

test('one date can be edited, moved and skipped, and keeps what a series edit does not change', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ ...TUESDAYS, title: 'A' });
  const { taskContent } = await scenario.readAssignment('task_2026-01-13_mia');
  const changes = {
    dueAt: parseBerlinTime('2026-01-14T07:00'),
    taskContent: { ...taskContent, title: 'Own' },
  };
  await scenario.callAsCoach('saveOccurrence', {
    taskId: 'task',
    localDate: '2026-01-13',
    expectedRevision: 1,
    ...changes,
  });
  await scenario.callAsCoach('setOccurrenceSkipped', {
    taskId: 'task',
    localDate: '2026-01-20',
    skipped: true,
  });
  expect(await listAssignments(scenario, 'mia')).toEqual([
    '01-06 18:00 A',
    '01-14 07:00 Own',
    '01-27 18:00 A',
  ]);
  await scenario.saveTask({ ...TUESDAYS, title: 'B', expectedRevision: 3 });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 B', '01-14 07:00 B', '01-27 18:00 B']);
  await scenario.callAsCoach('setOccurrenceSkipped', {
    taskId: 'task',
    localDate: '2026-01-20',
    skipped: false,
  });
  expect(await listAssignments(scenario, 'mia')).toContain('01-20 18:00 B');
});

test('archiving removes open assignments, keeps history, and restoring brings them back', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ ...TUESDAYS, title: 'A' });
  scenario.setTime('2026-01-13T20:00');
  await scenario.runJobs();
  const assignmentsBefore = await listAssignments(scenario, 'mia');
  await scenario.callAsCoach('setTaskArchived', { taskId: 'task', archived: true });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A']);
  await scenario.callAsCoach('setTaskArchived', { taskId: 'task', archived: false });
  expect(await listAssignments(scenario, 'mia')).toEqual(assignmentsBefore);
});

test('assignments follow joins, removals, role changes and groups, for future dates only', async () => {
  const scenario = await createTaskScenario();
  await scenario.callAsCoach('saveGroup', { groupId: 'keepers', name: 'Keepers', playerIds: ['mia'] });
  await scenario.saveTask({ ...TUESDAYS, title: 'A', repeatUntil: '2026-01-20' });
  await scenario.saveTask({
    taskId: 'group',
    title: 'G',
    due: '2026-01-22T18:00',
    assignees: { type: 'groups', groupIds: ['keepers'] },
  });
  scenario.setTime('2026-01-13T20:00');
  await scenario.changeMembership('zoe', {});
  await scenario.changeMembership('ada', { active: false });
  await scenario.changeMembership('lea', { role: 'assistant' });
  await scenario.callAsCoach('saveGroup', { groupId: 'keepers', name: 'Keepers', playerIds: ['zoe'] });
  expect(await listAssignments(scenario, 'zoe')).toEqual(['01-20 18:00 A', '01-22 18:00 G']);
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A', '01-13 18:00 A', '01-20 18:00 A']);
  expect(await listAssignments(scenario, 'ada')).toEqual(['01-06 18:00 A']);
  expect(await listAssignments(scenario, 'lea')).toEqual(['01-06 18:00 A']);
  await expect(
    scenario.callAsCoach('saveGroup', { groupId: 'other', name: ' keepers ', playerIds: [] }),
  ).rejects.toMatchObject({ reason: 'groupNameTaken' });
  await scenario.callAsCoach('deleteGroup', { groupId: 'keepers' });
  expect(await listAssignments(scenario, 'zoe')).toEqual(['01-20 18:00 A']);
});

test('the job extends a repeat to 60 days ahead', async () => {
  const scenario = await createTaskScenario(['mia']);
  await scenario.saveTask({ ...TUESDAYS, title: 'A', repeatUntil: '2026-03-17' });
  expect((await listAssignments(scenario, 'mia')).at(-1)).toBe('03-03 18:00 A');
  scenario.setTime('2026-01-09T00:00');
  await scenario.runJobs();
  expect((await listAssignments(scenario, 'mia')).at(-1)).toBe('03-10 18:00 A');
  scenario.setTime('2026-01-16T00:00');
  await scenario.runJobs();
  expect(await listAssignments(scenario, 'mia')).toHaveLength(11);
  expect((await scenario.readState()).tasks[0].reconcileAt).toBeNull();
});

test('rescheduling assigns a new task to those who have not completed the date', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask({ title: 'A' });
  await scenario.completeAssignment('task_2026-01-06_mia');
  scenario.setTime('2026-01-08T09:00');
  const input = {
    taskId: 'task',
    localDate: '2026-01-06',
    newTaskId: 'again',
    dueAt: parseBerlinTime('2026-01-10T10:00'),
  };
  expect(await scenario.callAsCoach('rescheduleOccurrence', input)).toEqual({ playerCount: 2 });
  await scenario.callAsCoach('rescheduleOccurrence', input);
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A']);
  expect(await listAssignments(scenario, 'ada')).toEqual(['01-06 18:00 A', '01-10 10:00 A']);
  expect(await scenario.readAssignment('task_2026-01-06_ada')).toMatchObject({
    status: 'missed',
    excusal: null,
  });
});

test('rescheduling an overdue date links both dates and excuses the open assignments', async () => {
  const scenario = await createTaskScenario();
  const rescheduleTo = (newTaskId, due) =>
    scenario.callAsCoach('rescheduleOccurrence', {
      taskId: 'task',
      localDate: '2026-01-06',
      newTaskId,
      dueAt: parseBerlinTime(due),
    });
  await scenario.saveTask({ title: 'A' });
  await scenario.completeAssignment('task_2026-01-06_mia');
  scenario.setTime('2026-01-07T09:00');
  await rescheduleTo('first', '2026-01-08T10:00');
  // A retry with another time leaves the stored copy, and the link to it, unchanged.
  await rescheduleTo('first', '2026-01-09T10:00');
  scenario.setTime('2026-01-08T09:00');
  await scenario.runJobs();
  expect((await scenario.readState()).occurrences).toMatchObject([
    { id: 'first_2026-01-08', rescheduledFromId: 'task_2026-01-06' },
    {
      rescheduledToId: 'first_2026-01-08',
      resultsByPlayerId: { mia: { status: 'done' }, ada: { status: 'excused' }, lea: { status: 'excused' } },
    },
  ]);
  expect((await scenario.readAssignment('task_2026-01-06_ada')).excusal.isRescheduled).toBe(true);

  await scenario.completeAssignment('first_2026-01-08_ada');
  expect(await rescheduleTo('second', '2026-01-11T10:00')).toEqual({ playerCount: 1 });
  expect(await listAssignments(scenario, 'lea')).toContain('01-11 10:00 A');
});

test('copying a week copies its one-off tasks once, however often it is requested', async () => {
  const scenario = await createTaskScenario(['mia']);
  await scenario.saveTask({ title: 'A' });
  await scenario.saveTask({ taskId: 'series', title: 'S', repeatDays: [3], repeatUntil: '2026-01-07' });
  const input = { requestId: 'first', weekStart: '2026-01-05', weekCount: 2 };
  expect(await scenario.callAsCoach('copyWeek', input)).toEqual({ taskCount: 2 });
  expect(await scenario.callAsCoach('copyWeek', input)).toEqual({ taskCount: 2 });
  expect(await scenario.callAsCoach('copyWeek', { ...input, requestId: 'second' })).toEqual({ taskCount: 0 });
  expect(await listAssignments(scenario, 'mia')).toEqual([
    '01-06 18:00 A',
    '01-07 18:00 S',
    '01-13 18:00 A',
    '01-20 18:00 A',
  ]);
});

test('copying a week with taskIds copies only those tasks', async () => {
  const scenario = await createTaskScenario(['mia']);
  await scenario.saveTask({ title: 'A' });
  await scenario.saveTask({ taskId: 'other', title: 'B' });
  await scenario.callAsCoach('copyWeek', {
    requestId: 'first',
    weekStart: '2026-01-05',
    weekCount: 1,
    taskIds: ['other'],
  });
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A', '01-06 18:00 B', '01-13 18:00 B']);
});

test('a new time zone keeps the wall-clock time of upcoming dates', async () => {
  const scenario = await createTaskScenario(['mia']);
  await scenario.saveTask({ ...TUESDAYS, title: 'A', repeatUntil: '2026-01-13' });
  await scenario.saveTask({ taskId: 'once', title: 'B', due: '2026-01-09T23:00' });
  scenario.setTime('2026-01-07T09:00');
  await changeTeamTimeZone(scenario.context, scenario.teamId, 'America/New_York');
  expect(await listAssignments(scenario, 'mia')).toEqual(['01-06 18:00 A', '01-10 05:00 B', '01-14 00:00 A']);
});

describe('a save ends in the same state as a clean one', () => {
  let expectedState;

  beforeAll(async () => {
    const scenario = await createTaskScenario();
    await scenario.saveTask(TUESDAYS);
    expectedState = await scenario.readState();
    expect(expectedState.assignments).toHaveLength(12);
  });

  test('when it is repeated', async () => {
    const scenario = await createTaskScenario();
    expect([await scenario.saveTask(TUESDAYS), await scenario.saveTask(TUESDAYS)]).toEqual([
      { revision: 1 },
      { revision: 1 },
    ]);
    expect(await scenario.readState()).toEqual(expectedState);
  });

  test('when it runs twice at once', async () => {
    const scenario = await createTaskScenario();
    await Promise.all([scenario.saveTask(TUESDAYS), scenario.saveTask(TUESDAYS)]);
    expect(await scenario.readState()).toEqual(expectedState);
  });

  test.each([1, 3, 5])(
    'when it is interrupted after %i transactions and the job takes over',
    async (successCount) => {
      const scenario = await createTaskScenario();
      const { firestore } = scenario.context;
      const runTransaction = firestore.runTransaction.bind(firestore);
      const spy = jest
        .spyOn(firestore, 'runTransaction')
        .mockImplementation((...args) =>
          spy.mock.calls.length > successCount
            ? Promise.reject(new Error('interrupted'))
            : runTransaction(...args),
        );
      await expect(scenario.saveTask(TUESDAYS)).rejects.toThrow('interrupted');
      spy.mockRestore();
      scenario.setTime('2026-01-05T09:10');
      await scenario.runJobs();
      expect(await scenario.readState()).toEqual(expectedState);
    },
  );
});
