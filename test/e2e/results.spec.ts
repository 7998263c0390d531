import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { getAssignmentId } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { assignTestTask, completeTestAssignment } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection } from '@functions/documents';
import { JOBS } from '@functions/handlers';

import { expect, getVisibleText, test } from './fixtures';
import { arrangeIntervalSeries, LONG_NOTE } from './resultsScenario';

const getGroup = (scope: Page | Locator, name: string) => scope.getByRole('group', { name, exact: true });
const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Compares the first names of the rows, from top to bottom. */
async function expectRowOrder(page: Page, expectedOrder: string): Promise<void> {
  const readOrder = () =>
    page.getByRole('group', { name: /^[A-Z][a-z]+ [A-Z][a-z]+$/ }).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.ariaLabel?.split(' ')[0])
        .join(' '),
    );
  await expect.poll(readOrder).toBe(expectedOrder);
}

async function expandRow(page: Page, name: string): Promise<Locator> {
  const row = getGroup(page, name);
  await getButton(row, new RegExp(`^${name},`)).click();
  return row;
}

/** A phone's width, and tall enough to render every row. */
const TALL_PHONE = { viewport: { width: 390, height: 1600 } };

test('the first screen shows the due time, the ratio, the medians and who needs attention', async ({
  openApp,
}) => {
  const { coach, lastPath } = await arrangeIntervalSeries(createDevContext());
  const page = await openApp(coach, lastPath);

  for (const locator of [
    getVisibleText(page, /^Due .*, 20:00 · 3\sof\s3$/),
    getVisibleText(page, '5/6'),
    getVisibleText(page, 'last time 3/7'),
    getGroup(page, 'median pace: 3:50'),
    getGroup(page, 'median effort: 7'),
    getVisibleText(page, 'Nora and Ella need attention'),
    getVisibleText(page, 'Nora: 3 missed in a row'),
    ...['Mia Kern', 'Ada Obi', 'Ines Roa', 'Ella Berg', 'Zoe Hart'].map((name) => getGroup(page, name)),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
  await expect(
    page.getByRole('img', { name: 'Chart of Pace: 5 players, from 3:28/km to 10:05/km · Median 3:50' }),
  ).toBeVisible();

  await page.getByRole('checkbox', { name: '1 late' }).click();
  await expectRowOrder(page, 'Ada');
  await getButton(page, /need attention/).click();
  await expectRowOrder(page, 'Ella Nora');
  const row = await expandRow(page, 'Ella Berg');
  await expect(row).toContainText('Stopped after 2 of 4 · Effort 10, team median 7');
  await expect(row).toContainText(LONG_NOTE);
  await expect(getGroup(row, 'Run')).toHaveText(
    /4 × 400\sm · rest 60\ss\s*800\sm in 3:20\s*2 intervals · Recorded/,
  );

  await getButton(page, 'Previous date').click();
  await expect(getVisibleText(page, '3/7')).toBeVisible();
  await page.reload();
  await expect(getGroup(page, 'median pace: 3:45')).toBeVisible();
  await getButton(page, 'Next date').click();
  await expect(getVisibleText(page, '5/6')).toBeVisible();
});

test('every column sorts both ways, with unknown values last', async ({ openApp }) => {
  const { coach, lastPath } = await arrangeIntervalSeries(createDevContext());
  const page = await openApp(coach, lastPath, TALL_PHONE);
  const expectedOrders = {
    Player: ['Ada Ella Ines Mia Nora Tia Zoe', 'Zoe Tia Nora Mia Ines Ella Ada'],
    Status: ['Ella Ines Mia Zoe Ada Nora Tia', 'Tia Nora Ada Ella Ines Mia Zoe'],
    Completed: ['Ines Mia Zoe Ella Ada Nora Tia', 'Ada Ella Zoe Mia Ines Nora Tia'],
    Effort: ['Zoe Ada Ines Mia Ella Nora Tia', 'Ella Ines Mia Ada Zoe Nora Tia'],
    Distance: ['Ella Ines Mia Zoe Ada Nora Tia', 'Ines Mia Zoe Ada Ella Nora Tia'],
    'Of plan': ['Ella Ines Mia Zoe Ada Nora Tia', 'Ines Mia Zoe Ada Ella Nora Tia'],
    Pace: ['Mia Ada Ines Ella Zoe Nora Tia', 'Zoe Ella Ines Ada Mia Nora Tia'],
    'On last time': ['Mia Ada Ines Ella Zoe Nora Tia', 'Ella Ines Ada Mia Zoe Nora Tia'],
  } as const;

  await expect(
    getButton(page, /^Mia Kern, Done, \w+ 16:00, Effort 7, Distance 1.6 km, Pace 3:28.km, 7 s faster$/),
  ).toBeVisible();
  await expect(getGroup(page, 'Ada Obi')).toHaveText(/Late\s*\w+ 21:00\s*6\s*1\.60\s*3:40\s*5\ss faster/);
  await expect(getGroup(page, 'Zoe Hart')).toHaveText(/10:05\s*Self-reported/);
  await expectRowOrder(page, expectedOrders.Pace[0]);
  await getButton(page, 'Sort by Pace, ascending').click();
  await expectRowOrder(page, expectedOrders.Pace[1]);

  for (const [column, [ascendingOrder, descendingOrder]] of Object.entries(expectedOrders)) {
    for (const [direction, expectedOrder] of Object.entries({
      Ascending: ascendingOrder,
      Descending: descendingOrder,
    })) {
      await getButton(page, 'Sort').click();
      await page.getByRole('radio', { name: column, exact: true }).click();
      await page.getByRole('radio', { name: direction }).click();
      await getButton(page, 'Done').click();
      await expectRowOrder(page, expectedOrder);
    }
  }

  await page.setViewportSize({ width: 1280, height: 1200 });
  await getButton(page, 'Sort by Completed').click();
  await expectRowOrder(page, expectedOrders.Completed[0]);
  await getButton(page, 'Sort by Interval 1').click();
  await expectRowOrder(page, 'Mia Ines Ada Ella Zoe Nora Tia');
});

test('Intervals shows who faded, and a cell of All dates opens its result', async ({ openApp }) => {
  const { coach, lastPath, occurrenceIds } = await arrangeIntervalSeries(createDevContext());
  const page = await openApp(coach, lastPath, TALL_PHONE);

  await page.getByRole('radio', { name: 'Intervals' }).click();
  await expect(getGroup(page, 'Mia Kern')).toHaveText(/1:22\s*1:23\s*1:23\s*1:24\s*\+2%\s*Held/);
  await getButton(page, 'Sort by Fade').click();
  await expectRowOrder(page, 'Ines Ella Mia Ada');
  await getButton(page, 'Full screen').click();
  const dialog = page.getByRole('dialog');
  await expect(getGroup(dialog, 'Ines Roa')).toHaveText(/1:24\s*1:29\s*1:35\s*1:40\s*\+19%\s*Faded/);
  await expect(getGroup(dialog, 'Ella Berg')).toHaveText(/1:37\s*1:43\s*–\s*–\s*\+6%\s*Stopped/);
  await getButton(dialog, 'Close').click();

  await page.getByRole('radio', { name: 'All dates' }).click();
  await expect(getGroup(page, 'Mia Kern')).toHaveText(/3:40 → 3:28\s*100%\s*3 of 3/);
  await expect(getGroup(page, 'Tia Moss')).toHaveText(/0%\s*0 of 2/);
  await getButton(page, 'Sort by Rate').click();
  await expectRowOrder(page, 'Nora Tia Zoe Ada Ella Ines Mia');
  await getButton(page, /^Ada Obi, .*: Done$/).click();
  await expect(page).toHaveURL(new RegExp(`/results/${occurrenceIds[0]}`));
  await expect(getGroup(getGroup(page, 'Ada Obi'), 'Pace (per km): 3:45')).toBeVisible();
});

test('a coach replies, acknowledges, excuses and marks done in place', async ({ openApp }) => {
  const context = createDevContext();
  const { teamId, coach, lastPath, occurrenceIds, getPlayerId } = await arrangeIntervalSeries(context);
  const page = await openApp(coach, lastPath, TALL_PHONE);

  const missedRow = await expandRow(page, 'Nora Lind');
  await getButton(missedRow, 'Excuse').click();
  await expect(getVisibleText(page, '5/5')).toBeVisible();
  await getButton(missedRow, 'Remove excuse').click();
  await expect(getVisibleText(page, '5/6')).toBeVisible();
  await getButton(missedRow, 'Mark done').click();
  await getButton(page, 'On time').click();
  await expect(getButton(missedRow, /^Nora Lind, Done/)).toBeVisible();
  await expect(getVisibleText(page, '6/6')).toBeVisible();
  await expect(missedRow).toContainText('Entered by staff');
  await getButton(missedRow, 'Mark not done').click();
  await expect(getButton(missedRow, 'Nora Lind, Missed')).toBeVisible();

  const notedRow = await expandRow(page, 'Ella Berg');
  await expect(notedRow).toContainText(LONG_NOTE);
  await page.context().setOffline(true);
  await getButton(notedRow, 'Reply').click();
  const replyField = page.getByRole('textbox', { name: 'Your reply' });
  await replyField.fill('x'.repeat(501));
  await expect(getVisibleText(page, 'Use up to 500 characters.')).toBeVisible();
  await replyField.fill('Good call. Rest it until Friday.');
  await getButton(page, 'Close').click();
  await getButton(notedRow, 'Reply').click();
  await getButton(page, 'Send reply').click();
  await expect(notedRow).toContainText(/Reply from Jana · Waiting to upload\s*Good call/);
  await expect(getVisibleText(page, 'Nora needs attention')).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, 'More actions for 4 × 400 m').click();
  await getButton(page.getByRole('dialog'), 'Acknowledge all').click();
  await getButton(page.getByRole('dialog', { name: 'Acknowledge 5 results?' }), 'Acknowledge').click();
  await expect(getVisibleText(page, 'Nobody needs attention')).toBeVisible();
  await expect.poll(async () => (await getTeamCollection(context, teamId, 'reviews').get()).size).toBe(6);

  const playerId = getPlayerId('Ella');
  const playerPage = await openApp(
    { userId: playerId },
    `/assignments/${getAssignmentId(occurrenceIds[2]!, playerId)}`,
  );
  await expect(getVisibleText(playerPage, /Good call. Rest it until Friday./)).toBeVisible();
});

test('a new result appears live and preserves the scroll position', async ({ openApp }) => {
  const context = createDevContext();
  const names = Array.from({ length: 40 }, (_, index) => `Player ${index + 1}`);
  const testTeam = await createTestTeam(context, { players: names });
  const { occurrenceId } = await assignTestTask(context, testTeam, { dueAt: context.currentTimeMs + DAY_MS });
  const completeAssignment = (playerIndex: number, effort: number) =>
    completeTestAssignment(
      context,
      testTeam.teamId,
      getAssignmentId(occurrenceId, testTeam.players[playerIndex]!.userId),
      { effort },
    );
  const page = await openApp(
    testTeam.coach,
    `/results/${occurrenceId}?playerId=${testTeam.players[24]!.userId}`,
  );
  const row = getGroup(page, 'Player 25');
  await expect(getButton(row, 'Excuse')).toBeInViewport();
  await expect(getGroup(page, 'Player 1')).toHaveCount(0);
  // The list scrolls to the linked row in several steps.
  await expect.poll(async () => (await row.boundingBox())?.y).toBeLessThan(250);
  await row.scrollIntoViewIfNeeded();
  const initialBox = await row.boundingBox();

  await completeAssignment(9, 4);
  await completeAssignment(22, 8);
  await expect(getGroup(page, 'median effort: 6')).toBeAttached();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);

  await page.getByRole('textbox', { name: 'Search players' }).fill('23');
  await expect(getButton(page, /^Player \d+,/)).toHaveCount(1);
  await expect(getButton(page, /^Player \d+,/)).toHaveAccessibleName(/^Player 23, Done, .*Effort 8/);
});

test('a date and a series export as CSV and PDF', async ({ openApp }) => {
  const context = createDevContext();
  const { teamId, coach, lastPath, lastDate, getPlayerId } = await arrangeIntervalSeries(context);
  const memberships = getTeamCollection(context, teamId, 'memberships');
  await memberships.doc(getPlayerId('Mia')).update({ displayName: '=1+1' });
  await memberships.doc(getPlayerId('Ada')).update({ displayName: '<b>', active: false });
  const page = await openApp(coach, lastPath);
  await expect(getGroup(page, '<b>')).toContainText('Former player');

  async function downloadCsvLines(...optionNames: string[]): Promise<string[]> {
    await getButton(page, 'Export').click();
    for (const name of optionNames) await page.getByRole('dialog').getByRole('radio', { name }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'CSV').click()]);
    return (await readFile(await download.path(), 'utf8')).split('\r\n');
  }

  const dateLines = await downloadCsvLines();
  expect(dateLines).toHaveLength(8);
  expect(dateLines.slice(0, 2)).toEqual([
    '\uFEFFPlayer,Due,Status,Completed,Pace (per km),Distance (km),Of plan,Effort,Source,Note',
    `"'=1+1",${lastDate} 20:00,Done,${lastDate} 16:00,00:03:28,1.6,100%,7,Recorded,`,
  ]);
  const seriesLines = await downloadCsvLines('All dates', 'German');
  expect(seriesLines).toHaveLength(22);
  expect(seriesLines).toContain(
    `Ella Berg;${lastDate} 20:00;Done;${lastDate} 19:00;00:04:10;0,8;50%;10;Recorded;${LONG_NOTE}`,
  );

  // The print frame removes itself after printing, so its source is recorded as it is added.
  const printedDocuments = await page.evaluateHandle(() => {
    const sources: string[] = [];
    new MutationObserver((records) => {
      for (const node of records.flatMap((record) => [...record.addedNodes]))
        if (node instanceof HTMLIFrameElement) sources.push(node.srcdoc);
    }).observe(document.body, { childList: true });
    return sources;
  });
  await getButton(page, 'Export').click();
  await getButton(page, 'PDF').click();
  await expect.poll(() => printedDocuments.jsonValue()).toHaveLength(1);
  const printPage = await page.context().newPage();
  await printPage.setContent((await printedDocuments.jsonValue())[0]!);
  await expect(printPage.getByRole('row').nth(2).getByRole('cell')).toHaveText([
    '<b> (former player)',
    'Late',
    /21:00$/,
    '3:40',
    '1.60',
    '100%',
    '6',
    '5 s faster',
    'Recorded',
  ]);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('the attention card leads to each alert and disappears once all are settled', async ({ openApp }) => {
  const { coach } = await arrangeIntervalSeries(createDevContext());
  const page = await openApp(coach);

  await getButton(
    page,
    /^3 players need attention\s*Nora Lind: 3 missed in a row\s*Others: 1 missed · 1 short of the plan/,
  ).click();
  await getButton(page, /Stopped after 2 of 4/).click();
  await expect(getButton(getGroup(page, 'Ella Berg'), 'Reply')).toBeInViewport();
  await getButton(page, 'Back').click();
  await getButton(page, 'Acknowledge 4 × 400 m of Ella Berg').click();
  await expect(getVisibleText(page, 'Ella Berg')).toHaveCount(0);
  await getButton(page, 'Acknowledge all').click();
  await getButton(page.getByRole('dialog', { name: 'Acknowledge 2 results?' }), 'Acknowledge').click();
  await getButton(page, 'Go to Tasks').click();
  await expect(getButton(page, 'New task')).toBeVisible();
  await expect(getButton(page, /needs? attention/)).toHaveCount(0);
});

test('acceptance 4: the job marks an assignment missed 25 hours after its due time', async ({ openApp }) => {
  const context = createDevContext();
  const testTeam = await createTestTeam(context);
  const { teamId, coach, players } = testTeam;
  const dueAt = context.currentTimeMs - 25 * HOUR_MS;
  const { occurrenceId } = await assignTestTask(context, testTeam, { dueAt });
  const recentTask = await assignTestTask(context, testTeam, {
    title: 'Foam rolling',
    dueAt: dueAt + 2 * HOUR_MS,
  });
  await completeTestAssignment(
    context,
    teamId,
    getAssignmentId(occurrenceId, players[0]!.userId),
    {},
    dueAt - HOUR_MS,
  );
  await completeTestAssignment(
    context,
    teamId,
    getAssignmentId(occurrenceId, players[1]!.userId),
    {},
    dueAt + HOUR_MS,
  );
  const page = await openApp(coach, `/results/${occurrenceId}`);
  await expect(getVisibleText(page, '2/3')).toBeVisible();

  await JOBS.markMissedAssignments!.runJob(createDevContext());

  await expect(getButton(page, 'Lea Voss, Missed')).toBeVisible();
  await expect(getButton(page, /^Mia Kern, Done/)).toBeVisible();
  await expect(getButton(page, /^Ada Obi, Late/)).toBeVisible();
  await expect(getVisibleText(page, '2/3')).toBeVisible();
  await page.goto(`/results/${recentTask.occurrenceId}`);
  await expect(getVisibleText(page, '0/3')).toBeVisible();
  await expect(getGroup(page, 'Lea Voss')).toHaveText(/Open.*Overdue/);
});

test('a player reaches no result of a teammate by route', async ({ openApp }) => {
  const { lastPath, occurrenceIds, getPlayerId } = await arrangeIntervalSeries(createDevContext());
  const teammateId = getPlayerId('Ella');
  const page = await openApp(
    { userId: getPlayerId('Mia') },
    `/assignments/${getAssignmentId(occurrenceIds[2]!, teammateId)}`,
  );
  await expect(page.getByRole('heading', { name: 'Off the track' })).toBeVisible();

  for (const path of [`${lastPath}?playerId=${teammateId}`, '/alerts', `/players/${teammateId}`]) {
    await page.goto(path);
    await expect(page.getByRole('tab', { name: 'Tasks', selected: true })).toBeVisible();
    await expect(page.getByText(/Ella|Calf felt tight/)).toHaveCount(0);
  }
});
