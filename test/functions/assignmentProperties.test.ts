import fc from 'fast-check';

import { resolveAssignees } from '@/logic/assignees';
import { AppError } from '@/logic/errors';
import { isCompletedStatus } from '@/logic/status';
import { addDays, getLocalDate, getTimeMs, HOUR_MS } from '@/logic/time';
import { readRoster } from '@functions/tasks/rosterState';

import { expectConsistentOccurrences } from './taskAssertions';
import { createTaskScenario } from './taskScenario';

const TIME_ZONE = 'Europe/Berlin';
const SEED = Number(process.env.PROPERTY_SEED ?? 20260105);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 15);

const taskId = fc.constantFrom('a', 'b');
const playerId = fc.constantFrom('mia', 'ada', 'zoe');
const createOperation = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), index: fc.nat(1000), isEnabled: fc.boolean(), ...fields });

const saveOperation = createOperation('save', {
  taskId,
  dayOffset: fc.integer({ min: 0, max: 4 }),
  localTime: fc.constantFrom('08:00', '18:00'),
  repeatDays: fc.option(fc.subarray([1, 3, 4, 6], { minLength: 1 }), { freq: 2 }),
  kind: fc.constantFrom('stretching', 'rehab'),
  assignees: fc.constantFrom(
    { type: 'team' },
    { type: 'groups', groupIds: ['group'] },
    { type: 'players', playerIds: ['mia', 'zoe'] },
  ),
});

const anyOperation = fc.oneof(
  { weight: 3, arbitrary: saveOperation },
  { weight: 4, arbitrary: createOperation('complete') },
  { weight: 3, arbitrary: createOperation('advanceTime', { hourCount: fc.constantFrom(5, 13, 30) }) },
  createOperation('undo'),
  createOperation('editDate'),
  createOperation('skip'),
  createOperation('archive', { taskId }),
  createOperation('joinOrLeave', { playerId }),
  createOperation('changeGroup', { playerIds: fc.uniqueArray(playerId) }),
  createOperation('excuse'),
  createOperation('changeAbsence', { playerId }),
  createOperation('runJobs'),
);

/** `completedIds` is the model: the assignments whose latest upload is a completion. */
async function applyOperation(scenario, state, completedIds, { type, index, isEnabled, ...operation }) {
  const today = getLocalDate(scenario.context.currentTimeMs, TIME_ZONE);
  const selectItem = (items) => items[index % items.length];
  const getRevision = (id) => state.tasks.find((task) => task.id === id)?.revision ?? 0;
  const assignmentId = selectItem(state.assignments)?.id;
  const occurrence = selectItem(state.occurrences);
  const occurrenceInput = { taskId: occurrence?.taskId, localDate: occurrence?.localDate };
  switch (type) {
    case 'save': {
      const { dayOffset, localTime, ...fields } = operation;
      const dueAt = getTimeMs(addDays(today, dayOffset), localTime, TIME_ZONE);
      return scenario.saveTask({
        ...fields,
        dueAt,
        title: `Title ${index}`,
        repeatUntil: fields.repeatDays && addDays(today, 9),
        expectedRevision: getRevision(fields.taskId),
      });
    }
    case 'complete':
      return assignmentId && completedIds.add(assignmentId) && scenario.completeAssignment(assignmentId);
    case 'undo': {
      const completedId = selectItem([...completedIds]);
      return completedIds.delete(completedId) && scenario.completeAssignment(completedId, null);
    }
    case 'editDate':
      return scenario.callAsCoach('saveOccurrence', {
        ...occurrenceInput,
        expectedRevision: getRevision(occurrence?.taskId),
        taskContent: { ...occurrence?.taskContent, title: `Date ${index}` },
      });
    case 'skip':
      return scenario.callAsCoach('setOccurrenceSkipped', { ...occurrenceInput, skipped: isEnabled });
    case 'archive':
      return scenario.callAsCoach('setTaskArchived', { ...operation, archived: isEnabled });
    case 'joinOrLeave':
      return scenario.changeMembership(operation.playerId, { active: isEnabled });
    case 'changeGroup':
      return scenario.callAsCoach('saveGroup', { ...operation, groupId: 'group', name: 'Group' });
    case 'excuse':
      return scenario.callAsCoach('setAssignmentExcused', { assignmentId, excused: isEnabled });
    case 'changeAbsence':
      return scenario.callAsCoach(isEnabled ? 'saveAbsence' : 'deleteAbsence', {
        ...operation,
        absenceId: 'absence',
        startDate: addDays(today, -2),
        endDate: addDays(today, 2),
      });
    case 'advanceTime':
      return (scenario.context.currentTimeMs += operation.hourCount * HOUR_MS);
    case 'runJobs':
      return scenario.runJobs();
  }
}

async function expectInvariants(scenario, previousState, state, completedIds) {
  const { currentTimeMs } = scenario.context;
  expectConsistentOccurrences(state);

  const dateKeys = state.liveAssignments
    .filter(({ status }) => !isCompletedStatus(status))
    .map((item) => `${item.taskId} ${item.playerId} ${getLocalDate(item.dueAt, TIME_ZONE)}`);
  expect(dateKeys).toEqual([...new Set(dateKeys)]);

  expect(
    new Set(state.liveAssignments.filter(({ status }) => isCompletedStatus(status)).map(({ id }) => id)),
  ).toEqual(completedIds);

  for (const { id, dueAt, taskContent, status } of previousState.liveAssignments) {
    if (dueAt > currentTimeMs && !isCompletedStatus(status)) continue;
    if (isCompletedStatus(status) && !completedIds.has(id)) continue;
    expect(state.assignments.find((assignment) => assignment.id === id)).toMatchObject({
      dueAt,
      taskContent,
    });
  }

  const { memberships, groups } = await readRoster(scenario.context, scenario.teamId);
  for (const occurrence of state.occurrences.filter(({ dueAt }) => dueAt > currentTimeMs)) {
    const openIds = Object.entries(occurrence.resultsByPlayerId).flatMap(([id, { status }]) =>
      isCompletedStatus(status) ? [] : id,
    );
    const expectedIds = resolveAssignees(occurrence.assignees, memberships, groups).filter(
      (id) => !completedIds.has(`${occurrence.id}_${id}`),
    );
    if (openIds.length > 0) expect(openIds.sort()).toEqual(expectedIds.sort());
  }
}

test('random operation sequences duplicate nothing, lose no completion and rewrite no history', async () => {
  const sequence = fc.tuple(saveOperation, fc.array(anyOperation, { minLength: 25, maxLength: 30 }));
  const property = fc.asyncProperty(sequence, async ([firstOperation, laterOperations]) => {
    const scenario = await createTaskScenario(['mia', 'ada']);
    await scenario.callAsCoach('saveGroup', { groupId: 'group', name: 'Group', playerIds: ['ada'] });
    const completedIds = new Set();
    let state = await scenario.readState();
    for (const operation of [firstOperation, ...laterOperations]) {
      const previousState = state;
      const refusal = await applyOperation(scenario, state, completedIds, operation).then(
        () => null,
        (error) => error,
      );
      if (refusal && !(refusal instanceof AppError)) throw refusal;
      state = await scenario.readState();
      if (refusal) expect(state).toEqual(previousState);
      await expectInvariants(scenario, previousState, state, completedIds);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}, 600_000);
