import type { Page } from '@playwright/test';

import type { TaskKind } from '@/logic/model/taskContent';
import { type LocalDate, moment } from '@/logic/time';

import { expect } from './fixtures';

// Steps in the Task Editor, in English. A new task is due tomorrow at 18:00 until a step changes that.

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
type WeekdayName = (typeof WEEKDAY_NAMES)[number];

export function getTitleField(page: Page) {
  return page.getByRole('textbox', { name: 'Title' });
}

export function getSaveButton(page: Page) {
  return page.getByRole('button', {
    name: /^(Assign to \d|Assign task|Plan |Save (changes|this date|\d+ upcoming))/,
  });
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: /^Done/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Starts on the staff's Tasks tab. */
export async function openNewTask(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New task', exact: true }).last().click();
  await expect(getTitleField(page)).toBeVisible();
}

export async function selectKind(page: Page, kind: TaskKind): Promise<void> {
  await page.getByRole('combobox', { name: 'Kind' }).selectOption(kind);
}

export async function applyTemplate(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Templates', exact: true }).click();
  await page.getByRole('textbox', { name: 'Search templates' }).fill(title);
  await page.getByRole('dialog').getByRole('button').filter({ hasText: title }).first().click();
  await expect(getTitleField(page)).toHaveValue(title);
}

export async function addLibraryExercises(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Add exercises' }).click();
  for (const name of names) {
    await page.getByRole('textbox', { name: 'Search exercises' }).fill(name);
    await expect(page.getByRole('button', { name: `Add “${name}”` })).toBeVisible();
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await closeSheet(page);
}

/** `textsByLabel` fills the exercise's fields, such as `{ Reps: '8', Weight: '42,5' }`. */
export async function addCustomExercise(
  page: Page,
  name: string,
  textsByLabel: Record<string, string> = {},
): Promise<void> {
  await page.getByRole('button', { name: 'Add exercises' }).click();
  await page.getByRole('textbox', { name: 'Search exercises' }).fill(name);
  await page.getByRole('button', { name: `Add “${name}”` }).click();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue(name);
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('dialog').getByRole('textbox', { name: label, exact: true }).fill(text);
  }
  await closeSheet(page);
}

/** `localDate` must not be in a month before that of the field's current date. */
export async function selectDate(
  page: Page,
  label: 'Due date' | 'Start date' | 'End date',
  localDate: LocalDate,
): Promise<void> {
  const date = moment(localDate).locale('en');
  const calendar = page.getByRole('dialog', { name: label });
  await page.getByRole('button', { name: `${label}:` }).click();
  const visibleMonth = moment(
    await calendar.getByText(/^[A-Z][a-z]+ \d{4}$/).textContent(),
    'MMMM YYYY',
    'en',
  );
  for (let monthCount = date.diff(visibleMonth, 'months'); monthCount > 0; monthCount--) {
    await calendar.getByRole('button', { name: 'Next month' }).click();
  }
  await calendar.getByRole('button', { name: date.format('dddd, D MMMM') }).click();
}

export async function selectDueTime(page: Page, timeText: string): Promise<void> {
  await page.getByRole('button', { name: 'Due time:' }).click();
  await page.getByRole('textbox', { name: 'Another time' }).fill(timeText);
  await page.keyboard.press('Enter');
}

export async function repeatWeekly(
  page: Page,
  weekdays: WeekdayName[],
  weekCount: 2 | 4 | 6 | 8,
): Promise<void> {
  await page.getByRole('switch', { name: 'Repeat weekly' }).check();
  for (const name of WEEKDAY_NAMES)
    await page.getByRole('checkbox', { name }).setChecked(weekdays.includes(name));
  await page.getByRole('radio', { name: `${weekCount} weeks` }).click();
}

export async function selectGroups(page: Page, names: string[]): Promise<void> {
  await page.getByRole('radio', { name: 'Groups' }).click();
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).check();
}

/** For a task that has no players selected yet. */
export async function selectPlayers(page: Page, names: string[]): Promise<void> {
  await page.getByRole('radio', { name: 'Players' }).click();
  for (const name of names) {
    await page.getByRole('textbox', { name: 'Search players' }).fill(name);
    await expect(page.getByRole('dialog').getByRole('checkbox').filter({ hasNotText: name })).toHaveCount(0);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await closeSheet(page);
}

/** Presses the button that assigns or saves, and waits until the editor has closed. */
export async function submitTask(page: Page): Promise<void> {
  await getSaveButton(page).click();
  await expect(getTitleField(page)).toHaveCount(0);
}
