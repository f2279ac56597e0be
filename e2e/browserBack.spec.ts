import { button, comeToRest, filmCards, openApp, tab } from './support/app';
import { addSticker, posterCanvas, startPoster } from './support/editor';
import { expect, test } from './support/fixtures';
import { saveToggle } from './support/notebook';

test.use({ build: 'sample' });
test.beforeEach(({ page }) => openApp(page));

test('steps back through the screens, and forward again', async ({
  page,
  baseURL,
}) => {
  await tab(page, 'Settings').click();
  await button(page, /^About/).click();
  const about = page.getByRole('heading', { name: 'About' });
  await about.waitFor();
  expect(page.url()).toBe(`${baseURL}/`);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goForward();
  await button(page, 'Back').click();
  await comeToRest(page);
  await page.goBack();
  await expect(filmCards(page).first()).toBeVisible();
});

test('asks before it leaves an unsaved poster', async ({ page }) => {
  await startPoster(page);
  await addSticker(page, 'Popcorn');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Undo')).toBeEnabled();
  await page.goBack();
  await button(page, 'Discard changes').click();
  await expect(posterCanvas(page)).toHaveCount(0);
  await comeToRest(page);
  await page.goBack();
  await expect(filmCards(page).first()).toBeVisible();
});

test('keeps the words being typed for a poster', async ({ page }) => {
  await startPoster(page);
  await tab(page, 'Text').click();
  await button(page, 'Add text').click();
  await page.getByRole('textbox').fill('Friday night');

  await page.goBack();
  await expect(button(page, /^Delete .*Friday night/)).toBeVisible();
});

test('asks before it drops a note', async ({ page }) => {
  await filmCards(page).first().click();
  await saveToggle(page).click();
  await button(page, 'Add a note').click();
  await page.getByRole('textbox').fill('With Sam');

  await page.goBack();
  await button(page, 'Keep writing').click();
  await expect(page.getByRole('textbox')).toHaveValue('With Sam');
});
