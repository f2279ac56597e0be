import type { Page } from '@playwright/test';
import { titleAt } from './standIn/titles';
import { button, comeToRest, filmCards, openApp, tab } from './support/app';
import { scrollTo, setOffline } from './support/discovery';
import {
  addSticker,
  posterCanvas,
  savePoster,
  startPoster,
} from './support/editor';
import { expect, test } from './support/fixtures';
import {
  chooseFromMenu,
  fillNotebook,
  nameAt,
  posterCard,
  saveToggle,
  storedText,
} from './support/notebook';

const TITLE = titleAt('trending', 0).name;

const ownCopy = (page: Page) => page.locator('img[src^="blob:"]:visible');
const expectOwnCopy = (page: Page) =>
  expect(ownCopy(page).last()).not.toHaveJSProperty('naturalWidth', 0);

test('a saved film keeps its note and picture offline, after "Clear cache" and a relaunch', async ({
  launch,
  baseURL,
  standIn,
}) => {
  let page = await launch();
  await page.goto(baseURL!);
  await filmCards(page).first().click();
  await saveToggle(page).click();
  await button(page, 'Add a note').click();
  await page.getByRole('textbox').fill('  <b>With Sam</b> 🍿 ');
  await button(page, 'Save').click();
  await button(page, /^Edit note/).waitFor();
  await expectOwnCopy(page);
  await button(page, 'Back').click();
  standIn.behave({ fault: 'drop' });
  await tab(page, 'Settings').click();
  await button(page, 'Clear cache').click();
  await page.getByText('Cache cleared').waitFor();

  page = await launch();
  await page.goto(baseURL!);
  await tab(page, 'Notebook').click();
  await expectOwnCopy(page);
  await button(page, `${TITLE}. <b>With Sam</b> 🍿`).click();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(saveToggle(page)).toBeChecked();
  await expect(button(page, 'Edit note: <b>With Sam</b> 🍿')).toBeVisible();
  await expectOwnCopy(page);
});

test('a film saved offline gets its picture when the network returns', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await filmCards(page).first().click();
  await page.getByRole('heading', { name: 'Cast' }).waitFor();
  await setOffline(page, standIn, true);
  await saveToggle(page).click();
  await expect(saveToggle(page)).toBeChecked();
  await setOffline(page, standIn, false);
  await expectOwnCopy(page);
});

test('a poster is duplicated by a long press, renamed, and outlives its source', async ({
  page,
}) => {
  await openApp(page);
  await startPoster(page);
  await addSticker(page, 'Popcorn');
  await savePoster(page);
  await page.reload();
  await tab(page, 'Notebook').click();

  await posterCard(page, TITLE).click({ delay: 1200 });
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();
  await button(page, 'Duplicate').click();
  await chooseFromMenu(page, `${TITLE} (2)`, 'Rename');
  await page.getByRole('textbox').fill('For Dad');
  await page.keyboard.press('Enter');
  await chooseFromMenu(page, TITLE, 'Delete');
  await button(page, 'Delete').click();

  await expect(button(page, /, poster$/)).toHaveText(['For Dad']);
  await expectOwnCopy(page);
  await posterCard(page, 'For Dad').click();
  await expect(posterCanvas(page)).toBeVisible();
});

test.describe('with a ready-made notebook', () => {
  test.use({ build: 'sample' });
  test.beforeEach(({ page }) => openApp(page));

  test('the oldest of 100 films can be reached and removed', async ({
    page,
  }) => {
    await fillNotebook(page, { films: 100, posters: 1 });
    await tab(page, 'Notebook').click();
    await expect(posterCard(page, `My ${nameAt(0)}`)).toBeVisible();
    await button(page, 'Show all saved films').click();
    await scrollTo(page, button(page, `Menu for ${nameAt(0)}`));
    await chooseFromMenu(page, nameAt(0), 'Remove');
    await button(page, 'Remove').click();
    await expect(button(page, `Menu for ${nameAt(0)}`)).toHaveCount(0);
    await expect(button(page, `Menu for ${nameAt(1)}`)).toBeInViewport();
  });

  test('a damaged poster says so, and hides no other', async ({ page }) => {
    await fillNotebook(page, {
      films: 0,
      posters: 2,
      sql: "UPDATE posters SET design = '{' WHERE position = 1",
    });
    await tab(page, 'Notebook').click();
    await posterCard(page, `My ${nameAt(0)}`).click();
    await expect(page.getByText('This poster is damaged')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /, poster$/)).toHaveCount(2);
  });

  test('one from a newer version is explained, and kept', async ({ page }) => {
    await fillNotebook(page, {
      films: 1,
      posters: 0,
      sql: 'PRAGMA user_version = 99',
    });
    await tab(page, 'Notebook').click();
    await expect(page.getByRole('alert')).toContainText('a newer version');
    expect(await storedText(page)).toContain(nameAt(0));
  });
});

test('a second tab waits for the first, then opens its notebook', async ({
  page,
  context,
}) => {
  await openApp(page);
  await fillNotebook(page, { films: 1, posters: 0 });
  await comeToRest(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');
  await expect(second.getByRole('tab')).toHaveCount(0);
  await comeToRest(second);

  await tab(page, 'Ticket').click();
  await page.close();
  await expect(tab(second, 'Ticket')).toHaveAttribute('aria-selected', 'true');
  await tab(second, 'Notebook').click();
  await expect(button(second, nameAt(0))).toBeVisible();
});
