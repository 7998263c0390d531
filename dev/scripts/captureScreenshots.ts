import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { getOccurrenceId } from '@/logic/paths';
import { addDays, getLocalDate } from '@/logic/time';

import { createStorageState, DEVICE_OPTIONS } from '../browserDevice';
import { getLaunchOptions } from './chromium';
import { ROOT_DIRECTORY, runProcess, runScript } from './processes';
import { runWithoutTriggers, startBackend } from './startBackend';
import { seedDatabase } from '../seed/seedDatabase';
import { createDevContext } from '../server/devContext';
import { startStaticServer } from '../server/staticServer';
import { PORTS } from '../settings';

const APP_URL = `http://localhost:${PORTS.exportedApp}`;
const SETTLE_MS = 3000;
const LAST_WEEK_DATE = addDays(getLocalDate(Date.now(), DEVICE_OPTIONS.timezoneId), -7);

interface Screenshot {
  fileName: string;
  userId: string;
  routePath: string;
  preparePage?(page: Page): Promise<void>;
}

const SCREENSHOTS: Screenshot[] = [
  { fileName: 'coach-tasks.png', userId: 'coach', routePath: '/' },
  {
    fileName: 'task-results.png',
    userId: 'coach',
    routePath: `/results/${getOccurrenceId('trackIntervals', LAST_WEEK_DATE)}`,
  },
  { fileName: 'player-tasks.png', userId: 'player', routePath: '/' },
  {
    fileName: 'run-recorder.png',
    userId: 'player',
    routePath: '/',
    async preparePage(page) {
      await page.getByRole('button', { name: 'Start run' }).click();
      await page.evaluate('runSimulator.updateSettings({ timeScale: 0 })');
      await page.getByRole('button', { name: 'Start', exact: true }).click();
      await page.getByRole('button', { name: 'Pause' }).waitFor();
      await page.evaluate('runSimulator.advanceTime(390)');
    },
  },
];

async function captureScreenshot(
  browser: Browser,
  { fileName, userId, routePath, preparePage }: Screenshot,
): Promise<void> {
  const page = await browser.newPage({
    ...DEVICE_OPTIONS,
    deviceScaleFactor: 2,
    storageState: createStorageState(APP_URL, userId),
  });
  await page.goto(APP_URL + routePath);
  await page.getByRole('heading').first().waitFor();
  await preparePage?.(page);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'docs/images', fileName) });
  await page.close();
}

// Regenerates the README's pictures from the seeded team.
runScript(async () => {
  await Promise.all([runProcess('npm', ['run', 'export', '-w', 'dev'], { stdio: 'ignore' }), startBackend()]);
  await runWithoutTriggers(() => seedDatabase(createDevContext(), DEVICE_OPTIONS.timezoneId));
  await startStaticServer(path.join(ROOT_DIRECTORY, 'dev/dist'), PORTS.exportedApp);
  const browser = await chromium.launch(getLaunchOptions());
  for (const screenshot of SCREENSHOTS) await captureScreenshot(browser, screenshot);
  await browser.close();
});
