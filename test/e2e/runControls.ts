import type { Page } from '@playwright/test';

import type { SimulatorSettings } from '@dev/fakes/runFakes';

import { expect } from './fixtures';

export function updateSimulator(page: Page, settings: Partial<SimulatorSettings>): Promise<void> {
  return page.evaluate((changes) => globalThis.runSimulator.updateSettings(changes), settings);
}

/** Delivers one fix per simulated second. The runner covers about 4 m per second and stands in rests. */
export function advanceRun(page: Page, durationSec: number): Promise<void> {
  return page.evaluate((seconds) => globalThis.runSimulator.advanceTime(seconds), durationSec);
}

/** Presses Start in the recorder. From then on only `advanceRun` moves the run's clock. */
export async function startRecording(page: Page): Promise<void> {
  await updateSimulator(page, { timeScale: 0 });
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Ends on the summary of the unsaved run. */
export async function finishRecording(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByRole('button', { name: 'Finish run' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
}
