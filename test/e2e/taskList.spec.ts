import { getAssignmentId } from '@/logic/paths';
import { assignTestTask, completeTestAssignment, markTestTeamMissed } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { invokeCallable } from '@functions/handlers';

import { expect, test } from './fixtures';
import { expectCards, getDateFromToday, getEveningMs, getTaskCards, pressButton } from './plannerSteps';

test('a coach searches and filters the task list, whose ratios are live', async ({ openApp }) => {
  const context = createDevContext();
  const testTeam = await createTestTeam(context);
  const { teamId, coach, players } = testTeam;
  const assignOnDay = (dayOffset: number, spec: object) =>
    assignTestTask(context, testTeam, { ...spec, dueAt: getEveningMs(getDateFromToday(dayOffset)) });
  await invokeCallable(context, coach.userId, 'saveGroup', {
    teamId,
    groupId: 'goalkeepers',
    name: 'Goalkeepers',
    playerIds: [players[0].userId],
  });
  await assignOnDay(-3, { title: 'Hill sprints', kind: 'athletic' });
  await assignOnDay(1, {
    title: 'Reaction drills',
    kind: 'athletic',
    assignees: { type: 'groups', groupIds: ['goalkeepers'] },
  });
  const { occurrenceId } = await assignOnDay(2, {
    title: 'Legs',
    kind: 'strength',
    exercises: [{ name: 'Goblet squat' }],
  });
  await markTestTeamMissed(context, teamId);
  const page = await openApp(coach);
  const searchField = page.getByRole('textbox', { name: 'Search tasks' });

  async function addFilter(name: string): Promise<void> {
    await page.getByRole('button', { name: /^Filter tasks/ }).click();
    await page.getByRole('checkbox', { name }).check();
    await pressButton(page, 'Show tasks');
  }

  await expect(getTaskCards(page)).toHaveCount(3);
  await addFilter('Athletic');
  await expect(getTaskCards(page)).toHaveCount(2);
  await addFilter('Goalkeepers');
  await expectCards(page, ['Reaction drills', '0/1']);
  await pressButton(page, 'Remove filter Goalkeepers');
  await addFilter('Missed by someone');
  await expectCards(page, ['Hill sprints', '0/3']);

  await searchField.fill('squat');
  await expect(page.getByRole('heading', { name: 'No matching tasks' })).toBeVisible();
  await pressButton(page, 'Clear search and filters');
  await expect(searchField).toHaveValue('');
  await expect(getTaskCards(page)).toHaveText([/Reaction drills/, /Legs/, /Hill sprints/]);

  await searchField.fill('squat');
  await expectCards(page, ['Legs', '0/3']);
  await completeTestAssignment(context, teamId, getAssignmentId(occurrenceId, players[1].userId));
  await expectCards(page, ['Legs', '1/3']);
  await expect(searchField).toBeFocused();
  await getTaskCards(page).click();
  await expect(page).toHaveURL(`/results/${occurrenceId}`);
});
