import { expect, type Locator, type Page } from '@playwright/test';
import type { StandIn } from '../standIn';
import { button, tab } from './app';

export const searchField = (page: Page) => page.getByRole('searchbox');

/** A card whose name is this title, with or without facts after it. */
export const filmCard = (page: Page, title: string) =>
  button(page, new RegExp(`^${title}(,|$)`));

export async function searchFor(page: Page, text: string) {
  await tab(page, 'Search').click();
  await searchField(page).fill(text);
}

export async function openTitle(page: Page, { name }: { name: string }) {
  await searchFor(page, name.toLowerCase());
  await filmCard(page, name).click();
  await page.getByRole('heading', { name: 'Reviews' }).waitFor();
}

export const player = (page: Page) => page.frameLocator('[title="Trailer"]');

/** The browser's own offline mode would also cut off the app's files, which a phone has on board. */
export async function setOffline(
  page: Page,
  standIn: StandIn,
  isOffline: boolean,
) {
  standIn.behave({ fault: isOffline ? 'drop' : null });
  await page.evaluate(value => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, !isOffline);
}

/** Turns the wheel over the middle of the page until `target` is on screen. */
export async function scrollTo(page: Page, target: Locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    if ((await target.count()) === 0) await page.mouse.wheel(0, 500);
    expect(await target.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50], timeout: 60_000 });
  await target.scrollIntoViewIfNeeded();
}
