import { JOBS } from '@functions/handlers';

import { createTaskScenario } from './taskScenario';

test('a task that fails does not hold up an interrupted roster change', async () => {
  const scenario = await createTaskScenario();
  await scenario.saveTask();
  await scenario.getCollection('tasks').doc('malformed').set({ reconcileAt: 1 });
  await scenario.getCollection('memberships').doc('ada').update({ active: false });
  await scenario.getCollection('rosterState').doc('current').set({ changeId: 'interrupted', reconcileAt: 1 });
  await expect(JOBS.reconcileDueTasks.runJob(scenario.context)).rejects.toThrow();
  expect(await scenario.readAssignment('task_2026-01-06_ada')).toMatchObject({ cancelReason: 'unassigned' });
});
