import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { RunPlan } from '@/logic/model/taskContent';
import { getAssignmentId, getUserPath } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { saveTestRun } from '@dev/seed/runBuilder';
import { assignTestTask } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection, readDocument, readDocuments } from '@functions/documents';
import { FOUR_BY_400_PLAN, METERS_PER_DEGREE } from '@test/support/runFixes';

import { expect, getVisibleText, test } from './fixtures';
import { advanceRun, finishRecording, startRecording, updateSimulator } from './runControls';

async function arrangeRunTask(runPlan: RunPlan = FOUR_BY_400_PLAN) {
  const context = createDevContext();
  const testTeam = await createTestTeam(context, { players: ['Mia Kern'] });
  const { teamId, coach } = testTeam;
  const player = testTeam.players[0]!;
  const { occurrenceId } = await assignTestTask(context, testTeam, {
    dueAt: Date.now() + DAY_MS,
    title: 'Track session',
    kind: 'run',
    runPlan,
  });
  const assignmentId = getAssignmentId(occurrenceId, player.userId);
  return {
    context,
    teamId,
    coach,
    player,
    assignmentId,
    readAssignment: () => readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId)),
    readRuns: () => readDocuments(context.firestore.collection('runs').where('userId', '==', player.userId)),
  };
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Moves one finger for each `[startOffset, endOffset]`, horizontally from the centre of `target`. */
async function moveFingers(page: Page, target: Locator, fingers: [number, number][]): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startOffset, endOffset], id) => ({
        id,
        x: x + width / 2 + startOffset + ((endOffset - startOffset) * step) / stepCount,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function readChartWindow(page: Page) {
  const text = await page.getByRole('status', { name: 'Visible time range' }).innerText();
  const [startSec = 0, endSec = 0] = [...text.matchAll(/(\d+):(\d+)/g)].map(
    ([, minutes, seconds]) => Number(minutes) * 60 + Number(seconds),
  );
  return { startSec, spanSec: endSec - startSec };
}

test('acceptance 5: an interval run announces four work and four rest intervals and shows them with steps', async ({
  openApp,
}) => {
  const { context, coach, player, readAssignment } = await arrangeRunTask();
  const page = await openApp(player);
  await getButton(page, 'Start run').click();
  await startRecording(page);
  await expect(page.getByRole('timer')).toHaveText(/400\s*metres to go/);
  await advanceRun(page, 700);
  expect(await page.evaluate(() => globalThis.getSpokenTexts())).toEqual([
    ...[1, 2, 3, 4].flatMap((number) => [`Interval ${number} of 4, run 400 metres`, 'Rest 60 seconds']),
    'All intervals done',
  ]);

  await finishRecording(page);
  const intervalRows = page
    .getByRole('table', { name: 'Intervals' })
    .getByRole('row', { name: /^\d 400 m 1:\d\d \d:\d\d \d{3}$/ });
  await expect(intervalRows).toHaveCount(4);
  await page.getByRole('radio', { name: 'Effort 7' }).click();
  await page.getByRole('textbox', { name: 'Note for your coach' }).fill('Knee hurt');
  await getButton(page, 'Save').click();
  await expect.poll(readAssignment).toMatchObject({ status: 'done', effort: 7, metrics: { planRatio: 1 } });

  const coachPage = await openApp(coach, `/runs/${(await readAssignment())!.runId}`);
  await expect(coachPage.getByRole('heading', { name: 'Mia Kern' })).toBeVisible();
  await expect(getVisibleText(coachPage, /the first and last 200 m are not shown/)).toBeVisible();

  await test.step('a correction of the report reaches the summary', async () => {
    await expect(getVisibleText(coachPage, 'Knee hurt')).toBeVisible();
    await page.getByRole('button', { name: /Track session/ }).click();
    await getButton(page, 'Correct').click();
    await page.getByRole('radio', { name: 'Effort 3' }).click();
    await page.getByRole('textbox', { name: 'Note for your coach' }).clear();
    await getButton(page, 'Save').click();
    await expect(getVisibleText(coachPage, 'Effort 3 of 10')).toBeVisible();
    await expect(coachPage.getByText('Knee hurt')).toHaveCount(0);
  });

  await getButton(coachPage, 'Interval history').click();
  await expect(coachPage.getByRole('dialog').getByRole('group', { name: /^Interval \d$/ })).toHaveCount(4);

  await context.firestore.doc(getUserPath(player.userId)).update({ routesVisibleToStaff: false });
  await coachPage.reload();
  await expect(getVisibleText(coachPage, 'This player keeps their routes private.')).toBeVisible();
});

test('acceptance 6: the chart of a saved run opens full screen and a pinch zooms its time axis', async ({
  openApp,
}) => {
  const { context, teamId, player, assignmentId, readAssignment, readRuns } = await arrangeRunTask();
  const run = await saveTestRun(context, {
    teamId,
    userId: player.userId,
    assignmentId,
    startedAt: Date.now() - HOUR_MS,
    paceSecPerKm: 240,
  });
  const page = await openApp(player, `/runs/${run.id}`, { hasTouch: true });
  await getButton(page, 'Open the speed chart full screen').tap();
  const plot = page.getByRole('dialog', { name: 'Speed' }).getByRole('img', { name: /^Speed/ });
  const readSpanSec = async () => (await readChartWindow(page)).spanSec;
  const fullSpanSec = await readSpanSec();

  await moveFingers(page, plot, [
    [-25, -130],
    [25, 130],
  ]);
  await expect.poll(readSpanSec).toBeLessThan(fullSpanSec / 2);
  const { startSec } = await readChartWindow(page);
  await moveFingers(page, plot, [[100, -100]]);
  await expect.poll(async () => (await readChartWindow(page)).startSec).toBeGreaterThan(startSec + 30);
  await getButton(page, 'Show the whole run').click();
  await expect.poll(readSpanSec).toBe(fullSpanSec);
  await plot.hover();
  await page.mouse.wheel(0, -400);
  await expect.poll(readSpanSec).toBeLessThan(fullSpanSec);
  await getButton(page, 'Close').click();

  await test.step('the run is exported as GPX and deleted, and its task stays done', async () => {
    await getButton(page, 'More actions for Track session').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Export as GPX').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      `<time>${new Date(run.startedAt).toISOString()}</time>`,
    );

    await getButton(page, 'More actions for Track session').click();
    await getButton(page, 'Delete run').click();
    await page
      .getByRole('dialog', { name: 'Delete this run?' })
      .getByRole('button', { name: 'Delete run' })
      .click();
    await expect.poll(readRuns).toEqual([]);
    await expect
      .poll(readAssignment)
      .toMatchObject({ status: 'done', runId: null, completedAt: run.endedAt });
    expect(await readDocuments(context.firestore.collection(`runs/${run.id}/details`))).toEqual([]);
  });
});

test('acceptance 7: a run recorded offline uploads once and completes its assignment', async ({
  openApp,
}) => {
  const { player, assignmentId, readAssignment, readRuns } = await arrangeRunTask({
    targetMeters: 300,
    intervals: [],
    repeats: 1,
  });
  const page = await openApp(player);
  await getButton(page, 'Start run').click();
  await expect(getButton(page, 'Start')).toBeEnabled();
  await page.context().setOffline(true);

  await startRecording(page);
  await advanceRun(page, 90);
  await finishRecording(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'View').click();
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();
  await expect(getButton(page, 'Open the route full screen')).toBeVisible();
  expect(await readRuns()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(readAssignment).toMatchObject({ status: 'done' });
  expect(await readRuns()).toMatchObject([
    { id: (await readAssignment())!.runId, assignmentId, movingSec: 90 },
  ]);
  await expect(getVisibleText(page, /waiting to upload/i)).toHaveCount(0);
  await expect(getButton(page, 'Open the route full screen')).toBeVisible();
});

test('acceptance 8: with location denied, Start run shows the settings banner and Mark done remains', async ({
  openApp,
}) => {
  const { player, assignmentId, readAssignment } = await arrangeRunTask();
  const page = await openApp(player, `/assignments/${assignmentId}`);
  await updateSimulator(page, { locationAccess: 'denied' });
  await getButton(page, 'Start run').click();
  await expect(page.getByRole('alert')).toContainText('Homestretch can’t use your location');
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await getButton(page, 'Mark done').click();
  await expect.poll(readAssignment).toMatchObject({ status: 'done', runId: null });
});

test('a run survives a reload while it is active and while it is unsaved, and can be discarded', async ({
  openApp,
}) => {
  const { player, assignmentId, readRuns } = await arrangeRunTask();
  const page = await openApp(player, `/runs/record?assignmentId=${assignmentId}`);
  await startRecording(page);
  await advanceRun(page, 30);

  await page.goto('/');
  await page.getByRole('button', { name: /^Paused · 0:30/ }).click();
  await updateSimulator(page, { timeScale: 0 });
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await advanceRun(page, 20);
  await finishRecording(page);

  await page.goto('/');
  await page.getByRole('button', { name: /isn’t saved yet/ }).click();
  await expect(page.getByRole('group', { name: 'moving: 0:50' })).toBeVisible();
  await expect(getVisibleText(page, 'Too short for this task')).toBeVisible();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard run').click();
  await expect(getButton(page, 'Start run')).toBeVisible();
  expect(await readRuns()).toEqual([]);
});

test('the browser adapter records from the Geolocation API and states its limits', async ({ openApp }) => {
  const { player } = await arrangeRunTask();
  const geolocation = { latitude: 48, longitude: 11, accuracy: 5 };
  const page = await openApp(player, '/', { geolocation, permissions: ['geolocation'] });
  await updateSimulator(page, { source: 'device' });
  await getButton(page, 'Record a free run').click();
  await expect(getVisibleText(page, /only while this page is visible/)).toBeVisible();
  await expect(getVisibleText(page, 'Steps can’t be counted on this device.')).toBeVisible();
  await startRecording(page);

  // Each attempt moves 2 m, which stays under the speed limit of 12 m/s.
  await expect(async () => {
    geolocation.latitude += 2 / METERS_PER_DEGREE;
    await page.context().setGeolocation(geolocation);
    expect(await page.getByRole('group', { name: 'Kilometres: 0.01' }).count()).toBe(1);
  }).toPass({ intervals: [400] });
});
