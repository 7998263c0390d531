import type { Page } from '@playwright/test';

import { expect } from './fixtures';

type SectionName = 'Due today' | 'Upcoming' | 'Overdue' | 'Done';

export function getTaskButton(page: Page, sectionName: SectionName, title: string) {
  return page.getByRole('group', { name: sectionName, exact: true }).getByRole('button', { name: title });
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Starts in Task Detail or at the end of a guided session, and ends on Tasks. */
export async function markDone(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Mark done');
  await expect(getTaskButton(page, 'Done', title)).toBeVisible();
}

/** In Task Results, waits until the name of the player's row has each of `expectedParts`, such as "Effort 6". */
export async function expectResultRow(
  page: Page,
  playerName: string,
  expectedParts: string[],
): Promise<void> {
  const row = page
    .getByRole('group', { name: playerName, exact: true })
    .getByRole('button', { name: `${playerName},` });
  await expect
    .poll(async () => (await row.getAttribute('aria-label'))?.replace(/\s/g, ' ').split(', '))
    .toEqual(expect.arrayContaining(expectedParts));
}
