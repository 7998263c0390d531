import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { getBuiltInTemplates } from '@/i18n/library';
import { getAssignmentId } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { saveTestRun } from '@dev/seed/runBuilder';
import { assignTestTask, markTestTeamMissed } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection } from '@functions/documents';
import { invokeCallable } from '@functions/handlers';

import { getSaveButton, getTitleField } from './editorSteps';
import { expect, getVisibleText, test } from './fixtures';
import { expectResultRow, getTaskButton } from './playerSteps';
import { APP_ROUTES, buildRoutePath } from '../support/appRoutes';

const MAX_TAB_COUNT = 60;

/** A team with a recorded interval run, a missed task, an upcoming task and a post, and an invite to another team. */
async function arrangeRoutes() {
  const context = createDevContext();
  const [testTeam, otherTeam] = await Promise.all([
    createTestTeam(context),
    createTestTeam(context, { players: [] }),
  ]);
  const { teamId, coach, players } = testTeam;
  const playerId = players[0].userId;
  const getContent = (templateId) =>
    getBuiltInTemplates('en').find(({ id }) => id === templateId).taskContent;
  const pastDueAt = Date.now() - 2 * DAY_MS;
  const { occurrenceId } = await assignTestTask(context, testTeam, {
    ...getContent('trackIntervals'),
    dueAt: pastDueAt,
  });
  const upcomingTask = await assignTestTask(context, testTeam, {
    ...getContent('legsAndCore'),
    dueAt: Date.now() + DAY_MS,
  });
  const run = await saveTestRun(context, {
    teamId,
    userId: playerId,
    assignmentId: getAssignmentId(occurrenceId, playerId),
    startedAt: pastDueAt - HOUR_MS,
    paceSecPerKm: 240,
    note: 'Windy',
  });
  await markTestTeamMissed(context, teamId);
  const post = {
    id: 'post',
    teamId,
    authorId: playerId,
    runId: null,
    assignmentId: null,
    achievement: { type: 'streak', streakLength: 5 },
    text: '',
    createdAt: pastDueAt,
  };
  await getTeamCollection(context, teamId, 'posts').doc(post.id).set(post);
  const { code } = await invokeCallable(context, otherTeam.coach.userId, 'getInvite', {
    teamId: otherTeam.teamId,
    role: 'player',
  });
  return {
    usersByRole: { coach, player: players[0], signedOut: null },
    params: {
      code,
      playerId,
      occurrenceId,
      runId: run.id,
      taskId: upcomingTask.taskId,
      assignmentId: getAssignmentId(upcomingTask.occurrenceId, playerId),
    },
  };
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)} ${failureSummary}`,
      ),
    );
}

for (const role of ['signedOut', 'coach', 'player']) {
  test(`axe finds no serious or critical violation on any route of ${role}, in either theme`, async ({
    openApp,
  }) => {
    test.slow();
    const { usersByRole, params } = await arrangeRoutes();
    const page = await openApp(usersByRole[role]);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const { pattern } of APP_ROUTES.filter((route) => route.role === role)) {
      await page.goto(buildRoutePath(pattern, params));
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expect(page).toHaveURL(buildRoutePath(pattern, params));
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        expect.soft(await listViolations(page), `${pattern}, ${colorScheme}`).toEqual([]);
      }
    }
  });
}

async function tabToControl(control: Locator): Promise<void> {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(control: Locator, key = 'Enter'): Promise<void> {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

test('a task is assigned, completed and acknowledged by keyboard alone', async ({ openApp }) => {
  const { coach, players } = await createTestTeam(createDevContext());
  const [coachPage, playerPage] = await Promise.all([openApp(coach), openApp(players[0])]);

  await activateControl(coachPage.getByRole('button', { name: 'New task', exact: true }).last());
  await tabToControl(getTitleField(coachPage));
  await coachPage.keyboard.press('ControlOrMeta+A');
  await coachPage.keyboard.type('Core work');
  await activateControl(getSaveButton(coachPage));

  await activateControl(getTaskButton(playerPage, 'Upcoming', 'Core work'));
  await activateControl(playerPage.getByRole('radio', { name: 'Effort 6' }), 'Space');
  await activateControl(playerPage.getByRole('button', { name: 'Mark done' }));

  await activateControl(coachPage.getByRole('button', { name: /^Core work/ }));
  await expectResultRow(coachPage, 'Mia Kern', ['Done', 'Effort 6']);
  await activateControl(coachPage.getByRole('button', { name: /^Mia Kern, Done/ }));
  await activateControl(coachPage.getByRole('button', { name: 'Acknowledge', exact: true }));
  await expect(getVisibleText(playerPage, /Seen by Jana/)).toBeVisible();
});
