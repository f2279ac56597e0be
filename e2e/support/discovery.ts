import type { Page } from '@playwright/test';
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
