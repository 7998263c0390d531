import { range } from 'd3-array';
import { Transaction } from 'firebase-admin/firestore';

import { countStatuses } from '@/logic/completionRate';
import { EMPTY_REPORT } from '@/logic/model/completion';
import { summarizeOccurrence } from '@/logic/results/resultSummary';
import { createCompletion } from '@/logic/status';
import { TRIGGERS } from '@functions/handlers';

import { expectConsistentOccurrences } from './taskAssertions';
import { createTaskScenario, parseBerlinTime } from './taskScenario';

const ASSIGNMENT_ID = 'task_2026-01-06_mia';

async function readResults(scenario, taskId = 'task') {
  const state = await scenario.readState();
  expectConsistentOccurrences(state);
  return state.occurrences.find((occurrence) => occurrence.taskId === taskId).resultsByPlayerId;
}

async function createAssignedScenario(playerIds) {
  const scenario = await createTaskScenario(playerIds);
  await scenario.saveTask();
  return scenario;
}

test('the job marks an open assignment missed from 24 hours after it was due, and completing it makes it late', async () => {
  const scenario = await createAssignedScenario();
  scenario.setTime('2026-01-07T17:59');
  await scenario.runJobs();
  expect((await readResults(scenario)).mia.status).toBe('open');
  scenario.setTime('2026-01-07T18:00');
  await scenario.runJobs();
  expect((await readResults(scenario)).mia.status).toBe('missed');
  await scenario.completeAssignment(ASSIGNMENT_ID, { effort: 6 });
  expect((await readResults(scenario)).mia).toMatchObject({ status: 'late', effort: 6 });
});

test('case 3: completed offline at 16:30 and uploaded twice two days later is one completion, done', async () => {
  const scenario = await createAssignedScenario();
  const completedAt = parseBerlinTime('2026-01-06T16:30');
  const completion = createCompletion(
    await scenario.readAssignment(ASSIGNMENT_ID),
    EMPTY_REPORT,
    completedAt,
  );
  const uploadedAt = scenario.setTime('2026-01-08T17:00');
  await scenario.runJobs();
  await scenario.uploadCompletion(completion);
  scenario.setTime('2026-01-08T17:05');
  await scenario.uploadCompletion(completion);
  expect((await scenario.getCollection('completions').get()).size).toBe(1);
  expect((await readResults(scenario)).mia).toEqual({
    status: 'done',
    completedBy: 'player',
    completedAt,
    uploadedAt,
  });
});

test('a device clock that runs ahead is capped at the receipt time, also after a correction', async () => {
  const scenario = await createAssignedScenario();
  const receivedAt = scenario.context.currentTimeMs;
  const completion = createCompletion(
    await scenario.readAssignment(ASSIGNMENT_ID),
    EMPTY_REPORT,
    parseBerlinTime('2030-01-01T00:00'),
  );
  await scenario.uploadCompletion(completion);
  scenario.setTime('2026-01-09T09:00');
  await scenario.uploadCompletion({ ...completion, revision: completion.revision + 1, effort: 3 });
  expect((await readResults(scenario)).mia).toMatchObject({
    status: 'done',
    completedAt: receivedAt,
    effort: 3,
  });
});

test('an offline completion reinstates a cancelled assignment, and undoing it cancels it again', async () => {
  const scenario = await createAssignedScenario();
  await scenario.callAsCoach('setTaskArchived', { taskId: 'task', archived: true });
  await scenario.completeAssignment(ASSIGNMENT_ID);
  expect(Object.keys(await readResults(scenario))).toEqual(['mia']);
  expect((await scenario.readState()).occurrences[0].cancelledAt).toBeNull();
  scenario.setTime('2026-01-20T09:00');
  await scenario.completeAssignment(ASSIGNMENT_ID, null);
  expect(await readResults(scenario)).toEqual({});
  expect((await scenario.readState()).occurrences[0].cancelledAt).not.toBeNull();
});

test.each([
  [true, 'done', '2026-01-06T18:00'],
  [false, 'late', '2026-01-09T09:00'],
])('a staff completion after the due time with onTime %s is %s', async (onTime, status, completedAt) => {
  const scenario = await createAssignedScenario();
  scenario.setTime('2026-01-09T09:00');
  await scenario.callAsCoach('setStaffCompletion', { assignmentId: ASSIGNMENT_ID, completed: true, onTime });
  expect((await readResults(scenario)).mia).toMatchObject({
    status,
    completedAt: parseBerlinTime(completedAt),
  });
});

test('an occurrence records its last upload after the due time', async () => {
  const scenario = await createAssignedScenario();
  await scenario.completeAssignment('task_2026-01-06_ada');
  expect((await scenario.readState()).occurrences[0].lateUploadAt).toBeUndefined();
  const uploadedAt = scenario.setTime('2026-01-25T09:00');
  await scenario.completeAssignment(ASSIGNMENT_ID, { pain: 9 });
  expect((await scenario.readState()).occurrences[0].lateUploadAt).toBe(uploadedAt);
});

test('a value reported for a test stays in the results when the test is renamed', async () => {
  const scenario = await createTaskScenario();
  const buildTest = (name) => ({ name, test: { unit: 'sec', betterDirection: 'lower' } });
  const saveTest = (name, expectedRevision) =>
    scenario.saveTask({ kind: 'athletic', exercises: [buildTest(name)], expectedRevision });
  await saveTest('30 m sprint', 0);
  await scenario.completeAssignment(ASSIGNMENT_ID, {
    exerciseResults: [{ planned: buildTest('30 m sprint'), sets: [{ done: true }], testValue: 4.52 }],
  });
  await saveTest('35 m sprint', 1);
  await saveTest('40 m sprint', 2);

  const [occurrence] = (await scenario.readState()).occurrences;
  const testMedians = summarizeOccurrence(occurrence, undefined, 0).medians.filter(
    ({ metric }) => metric.key === 'test',
  );
  expect(testMedians.map(({ metric, value }) => [metric.exercise.name, value])).toEqual([
    ['30 m sprint', 4.52],
    ['40 m sprint', undefined],
  ]);
});

test("the player's completion overrides a staff completion, which overrides an excusal", async () => {
  const scenario = await createAssignedScenario();
  await scenario.callAsCoach('setAssignmentExcused', { assignmentId: ASSIGNMENT_ID, excused: true });
  await scenario.callAsCoach('setStaffCompletion', { assignmentId: ASSIGNMENT_ID, completed: true });
  await scenario.completeAssignment(ASSIGNMENT_ID);
  expect((await readResults(scenario)).mia).toMatchObject({ status: 'done', completedBy: 'player' });
  await scenario.completeAssignment(ASSIGNMENT_ID, null);
  expect((await readResults(scenario)).mia).toMatchObject({ status: 'done', completedBy: 'staff' });
  await scenario.callAsCoach('setStaffCompletion', { assignmentId: ASSIGNMENT_ID, completed: false });
  scenario.setTime('2026-01-20T09:00');
  await scenario.runJobs();
  expect((await readResults(scenario)).mia).toEqual({ status: 'excused' });
});

test('an absence excuses afterwards and in advance, leaves rehab active, and can be taken back', async () => {
  const scenario = await createAssignedScenario();
  scenario.setTime('2026-01-08T09:00');
  await scenario.runJobs();
  await scenario.callAsCoach('saveAbsence', {
    absenceId: 'flu',
    playerId: 'mia',
    startDate: '2026-01-06',
    endDate: '2026-01-10',
  });
  await scenario.saveTask({ taskId: 'during', due: '2026-01-10T23:30' });
  await scenario.saveTask({ taskId: 'rehab', due: '2026-01-10T18:00', kind: 'rehab' });
  await scenario.saveTask({ taskId: 'after', due: '2026-01-11T00:30' });
  const readStatuses = () =>
    Promise.all(
      ['task', 'during', 'rehab', 'after'].map(
        async (taskId) => (await readResults(scenario, taskId)).mia.status,
      ),
    );
  expect(await readStatuses()).toEqual(['excused', 'excused', 'open', 'open']);
  await scenario.callAsCoach('deleteAbsence', { absenceId: 'flu' });
  expect(await readStatuses()).toEqual(['missed', 'open', 'open', 'open']);
});

test('a review reaches the assignment, and a later correction needs a new one', async () => {
  const scenario = await createAssignedScenario();
  await scenario.completeAssignment(ASSIGNMENT_ID, { note: 'Tight calf' });
  const review = {
    id: `${ASSIGNMENT_ID}_coach`,
    teamId: 'team',
    assignmentId: ASSIGNMENT_ID,
    playerId: 'mia',
    authorId: 'coach',
    text: 'Rest it',
    createdAt: 1,
  };
  await scenario.getCollection('reviews').doc(review.id).set(review);
  await TRIGGERS.applyReview.handleEvent(scenario.context, { params: { teamId: 'team' }, after: review });
  expect((await scenario.readAssignment(ASSIGNMENT_ID)).latestReview.text).toBe('Rest it');
  expect((await readResults(scenario)).mia).toMatchObject({ notePreview: 'Tight calf', reviewed: true });
  await scenario.completeAssignment(ASSIGNMENT_ID, { note: 'Worse now' });
  expect((await readResults(scenario)).mia).toMatchObject({ notePreview: 'Worse now', reviewed: false });
});

test('a trigger that arrives twice and out of order applies the current completion', async () => {
  const scenario = await createAssignedScenario();
  const staleCompletion = createCompletion(
    await scenario.readAssignment(ASSIGNMENT_ID),
    { ...EMPTY_REPORT, effort: 9 },
    scenario.context.currentTimeMs,
  );
  await scenario.uploadCompletion({ ...staleCompletion, revision: staleCompletion.revision + 1, effort: 4 });
  const staleEvent = { params: { teamId: 'team', assignmentId: ASSIGNMENT_ID }, after: staleCompletion };
  await Promise.all(
    [staleEvent, staleEvent].map((event) => TRIGGERS.applyCompletion.handleEvent(scenario.context, event)),
  );
  expect((await readResults(scenario)).mia.effort).toBe(4);
});

test('a correction sends only the fields that it changes', async () => {
  const scenario = await createAssignedScenario();
  await scenario.completeAssignment(ASSIGNMENT_ID, { effort: 5 });
  const updateSpy = jest.spyOn(Transaction.prototype, 'update');
  await scenario.completeAssignment(ASSIGNMENT_ID, { effort: 7 });
  const assignmentUpdates = updateSpy.mock.calls.filter(([{ id }]) => id === ASSIGNMENT_ID);
  updateSpy.mockRestore();
  expect(assignmentUpdates.map(([, fields]) => fields)).toEqual([
    { effort: 7, completionRevision: expect.any(Number) },
  ]);
  expect((await readResults(scenario)).mia.effort).toBe(7);
});

test('a completion with malformed results counts as a plain one', async () => {
  const scenario = await createAssignedScenario();
  await scenario.completeAssignment(ASSIGNMENT_ID, { effort: 5, exerciseResults: [{ sets: 'many' }, null] });
  expect(await scenario.readAssignment(ASSIGNMENT_ID)).toMatchObject({
    status: 'done',
    effort: 5,
    exerciseResults: [],
  });
});

test('200 players complete one task at once and the totals are right', async () => {
  const playerIds = range(200).map((index) => `player${index}`);
  const scenario = await createAssignedScenario(playerIds);
  await Promise.all(
    playerIds.map((playerId, index) =>
      scenario.completeAssignment(`task_2026-01-06_${playerId}`, { effort: 1 + (index % 10) }),
    ),
  );
  const results = Object.values(await readResults(scenario));
  expect(countStatuses(results)).toEqual({ done: 200, late: 0, missed: 0, open: 0, excused: 0 });
  expect(results.reduce((total, { effort }) => total + effort, 0)).toBe(1100);
});
