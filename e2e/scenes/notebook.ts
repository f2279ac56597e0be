import type { Page } from '@playwright/test';
import { button, filmCards, tab } from '../support/app';
import {
  chooseFromMenu,
  fillNotebook,
  nameAt,
  saveToggle,
} from '../support/notebook';
import { crashRegionPage } from '../support/crash';
import type { Scene } from './types';

async function openFullNotebook(page: Page, films: number) {
  await fillNotebook(page, { films, posters: 2 });
  await tab(page, 'Notebook').click();
}

async function openFromSettings(page: Page, name: string | RegExp) {
  await tab(page, 'Settings').click();
  await button(page, name).click();
}

export const notebookScenes: Scene[] = [
  {
    name: 'Notebook, empty',
    reach: async page => {
      await tab(page, 'Notebook').click();
      await page.getByRole('heading', { name: 'My posters' }).waitFor();
    },
  },
  {
    name: 'Notebook',
    reach: async page => {
      await openFullNotebook(page, 2);
      await button(page, `Menu for My ${nameAt(0)}`).waitFor();
    },
  },
  {
    name: 'Notebook, a menu',
    reach: async page => {
      await openFullNotebook(page, 0);
      await button(page, `Menu for My ${nameAt(0)}`).click();
      await page.getByRole('menuitem', { name: 'Delete' }).waitFor();
    },
  },
  {
    name: 'Notebook, a note',
    reach: async page => {
      await openFullNotebook(page, 12);
      await button(page, 'Show all saved films').click();
      await chooseFromMenu(page, nameAt(11), 'Edit note');
      await page.getByRole('textbox').waitFor();
    },
  },
  {
    name: 'Detail, saved',
    reach: async page => {
      await filmCards(page).first().click();
      await saveToggle(page).click();
      await button(page, 'Add a note').waitFor();
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await page.getByRole('heading', { name: 'Cast' }).waitFor();
    },
  },
  {
    name: 'Settings',
    reach: async page => {
      await tab(page, 'Settings').click();
      await page.getByRole('radio', { name: 'Caveat' }).waitFor();
    },
  },
  {
    name: 'Settings, further down',
    reach: async page => {
      await tab(page, 'Settings').click();
      await button(page, 'About').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Settings, region',
    reach: async page => {
      await openFromSettings(page, /^Region/);
      await page.getByRole('radio', { name: 'Albania' }).waitFor();
    },
  },
  {
    name: 'Settings, delete all my data',
    reach: async page => {
      await openFromSettings(page, 'Delete all my data');
      await page.getByRole('textbox').fill('DELETE');
    },
  },
  {
    name: 'Open in another tab',
    reach: async page => {
      const home = page.url();
      await page.goto('/metadata.json');
      const first = await page.context().newPage();
      await first.goto(home);
      await tab(first, 'Home').waitFor();
      await page.goto(home);
      await page.bringToFront();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'A crashed page', reach: page => crashRegionPage(page, 'Torn') },
  {
    name: 'About',
    reach: async page => {
      await openFromSettings(page, 'About');
      await page.getByText('No crashes so far').waitFor();
    },
  },
];
