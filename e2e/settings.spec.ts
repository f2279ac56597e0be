import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { cosy } from '@/mood/records/cosy';
import { titleAt } from './standIn/titles';
import { button, filmCards, openApp, tab } from './support/app';
import { crashRegionPage } from './support/crash';
import { searchField, searchFor } from './support/discovery';
import { expect, test } from './support/fixtures';
import { fillNotebook, storedText } from './support/notebook';

test.use({ locale: 'de-AT' });

const USERS_DATA =
  /second time with Mum|pictures\/|rosebud|spooky|unfinishedWipe/;

async function expectFreshApp(page: Page) {
  await expect(tab(page, 'Magazine')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^Change mood.*Cosy/)).toBeVisible();
  await tab(page, 'Notebook').click();
  await expect(page.getByText(cosy.voice.emptyFilms)).toBeVisible();
  await expect(page.getByText(cosy.voice.emptyPosters)).toBeVisible();
  expect(await storedText(page)).not.toMatch(USERS_DATA);
}

test('acceptance check 12: Wipe', async ({ page, standIn }) => {
  await openApp(page, { moodId: 'spooky', homeLayout: 'ticket' });
  await fillNotebook(page, { films: 2, posters: 2 });
  await filmCards(page).first().waitFor();
  await searchFor(page, 'rosebud');
  await page.keyboard.press('Enter');
  const cachedTitle = titleAt('trending', 0).name;
  for (const trace of ['with Mum', 'pictures/', 'spooky', cachedTitle]) {
    expect(await storedText(page)).toContain(trace);
  }

  standIn.behave({ fault: 'drop' });
  await tab(page, 'Settings').click();
  await button(page, 'Delete all my data').click();
  await expect(button(page, 'Delete')).toBeDisabled();
  await page.getByRole('textbox').fill('DELETE');
  await button(page, 'Delete').click();

  await expect(page.getByText('All your data has been deleted')).toBeVisible();
  await expectFreshApp(page);
  expect(await storedText(page)).not.toContain(cachedTitle);
  await tab(page, 'Search').click();
  await expect(searchField(page)).toHaveValue('');
});

test('a wipe that was cut short is finished before any screen shows', async ({
  page,
}) => {
  await openApp(page, { moodId: 'spooky', handFont: 'marker' });
  await fillNotebook(page, { films: 2, posters: 2 });
  await tab(page, 'Home').waitFor();
  await page.evaluate(() => localStorage.setItem('unfinishedWipe', 'true'));
  await page.reload();
  await expectFreshApp(page);
});

test("region and language start from the device's, and change the answers at once", async ({
  page,
  standIn,
}) => {
  const lastAsked = () =>
    standIn.apiRequests().findLast(url => url.pathname.endsWith('/now_playing'))
      ?.search;
  await openApp(page);
  await page.getByLabel('Now playing').click();
  await expect.poll(lastAsked).toMatch(/^(?=.*region=AT)(?=.*language=de-DE)/);

  await tab(page, 'Settings').click();
  await button(page, 'Region: Austria').click();
  await page.getByRole('textbox').fill(' JAPAN');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await button(page, /^Language: German/).click();
  await page.getByRole('radio', { name: /^Basque/ }).click();
  await expect(button(page, 'Region: Japan')).toBeVisible();
  await expect.poll(lastAsked).toMatch(/^(?=.*region=JP)(?=.*language=eu-ES)/);
});

test("the default layout is Home's own switcher", async ({ page }) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Ticket' }).click();
  await tab(page, 'Home').click();
  await expect(tab(page, 'Ticket')).toHaveAttribute('aria-selected', 'true');
});

test('a crashed page has a way back, and a log that About hands over', async ({
  page,
}) => {
  await openApp(page);
  await crashRegionPage(page, 'rosebud');

  await button(page, 'Back').click();
  await button(page, 'About').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share crash log').click(),
  ]);
  const log = await readFile(await download.path(), 'utf8');
  expect(log).toMatch(/RangeError on ContentChoice.*\.js:\d+:\d+/s);
  expect(log).not.toContain('rosebud');
});
