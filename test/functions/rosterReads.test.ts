import { recordReads } from '@test/support/recordReads';

import { createTaskScenario } from './taskScenario';

const ABSENCE = { absenceId: 'flu', playerId: 'mia', startDate: '2026-01-06', endDate: '2026-01-10' };

let scenario;

beforeEach(async () => {
  scenario = await createTaskScenario();
  await scenario.changeMembership('zoe');
  await scenario.saveTask();
});

async function countReads(name, input) {
  return (await recordReads(() => scenario.callAsCoach(name, input))).countsByCollection;
}

test("an absence reads no task and only the caller's and the player's membership", async () => {
  const readCounts = await countReads('saveAbsence', ABSENCE);
  expect(readCounts.memberships).toBe(2);
  expect(readCounts).not.toHaveProperty('tasks');
  expect((await scenario.readAssignment('task_2026-01-06_mia')).excusal).toMatchObject({ absenceId: 'flu' });
});

test('a group change reads only the occurrences of tasks that are assigned to groups', async () => {
  const group = { groupId: 'backs', name: 'Backs', playerIds: ['mia'] };
  expect((await countReads('saveGroup', group)).memberships).toBe(2);
  await scenario.saveTask({ taskId: 'drill', assignees: { type: 'groups', groupIds: ['backs'] } });
  // One query for the date and one transaction.
  expect((await countReads('saveGroup', { ...group, playerIds: ['ada'] })).occurrences).toBe(2);
  expect(await scenario.readAssignment('drill_2026-01-06_ada')).toMatchObject({ cancelledAt: null });
});

test('a new member reads no absence that has ended', async () => {
  await scenario.callAsCoach('saveAbsence', ABSENCE);
  await scenario.callAsCoach('saveAbsence', {
    ...ABSENCE,
    absenceId: 'trip',
    startDate: '2025-12-20',
    endDate: '2026-01-02',
  });
  const { countsByCollection } = await recordReads(() => scenario.changeMembership('eva'));
  expect(countsByCollection.absences).toBe(1);
});

test('an absence also finishes a pending change that names no source', async () => {
  await scenario.getCollection('memberships').doc('ada').update({ active: false });
  await scenario.getCollection('rosterState').doc('current').set({ changeId: 'interrupted', reconcileAt: 1 });
  await scenario.callAsCoach('saveAbsence', ABSENCE);
  expect(await scenario.readAssignment('task_2026-01-06_ada')).toMatchObject({ cancelReason: 'unassigned' });
});
