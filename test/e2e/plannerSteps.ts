import type { Locator, Page } from '@playwright/test';

import { addDays, getLocalDate, getTimeMs, getWeekStart, type LocalDate, moment } from '@/logic/time';

import { expect } from './fixtures';

// Steps on the staff's Tasks tab, in English, for a team in Berlin.

const TIME_ZONE = 'Europe/Berlin';

export function getDateFromToday(dayOffset: number): LocalDate {
  return addDays(getLocalDate(Date.now(), TIME_ZONE), dayOffset);
}

/** Offset 0 is next Monday, so every such date is upcoming on whichever weekday the test runs. */
export function getDateFromNextMonday(dayOffset: number): LocalDate {
  return addDays(getWeekStart(getDateFromToday(7)), dayOffset);
}

export function getEveningMs(localDate: LocalDate): number {
  return getTimeMs(localDate, '18:00', TIME_ZONE);
}

export function getTaskCards(scope: Page | Locator, title?: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${title ?? '.+'}, .+ completed$`) });
}

export function getDay(page: Page, localDate: LocalDate): Locator {
  return page.getByRole('group', {
    name: moment(localDate).locale('en').format('dddd, D MMMM'),
    exact: true,
  });
}

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Opens the Week view and moves it on by `weekCount` weeks. */
export async function advanceWeeks(page: Page, weekCount: number): Promise<void> {
  await page.getByRole('radio', { name: 'Week' }).click();
  for (let index = 0; index < weekCount; index++) await pressButton(page, 'Next week');
}

/** `scope` must hold exactly one "more" button for `title`. */
export async function selectMenuAction(scope: Page | Locator, title: string, action: string): Promise<void> {
  const menuButton = scope.getByRole('button', { name: `More actions for ${title}`, exact: true });
  await menuButton.click();
  await pressButton(menuButton.page().getByRole('dialog'), action);
}

/** Expects exactly these cards, in order, each given by its title and its ratio. */
export async function expectCards(
  scope: Page | Locator,
  ...cards: [title: string, ratio: string][]
): Promise<void> {
  await expect(getTaskCards(scope)).toHaveText(
    cards.map(([title, ratio]) => new RegExp(`${title}(.*\\D)?${ratio}$`)),
  );
}
