import { button, filmCards, tab } from './support/app';
import { expect, test } from './support/fixtures';

/** Neither localhost nor HTTPS, so the browser withholds its storage. */
const SITE = 'http://notebook.test';
const ADVICE = 'on localhost or over HTTPS';

test.use({ build: 'sample' });

test.describe('served over plain HTTP', () => {
  test.beforeEach(async ({ context, page }) => {
    await context.route(`${SITE}/**`, route => {
      const { pathname } = new URL(route.request().url());
      const file = pathname === '/' ? '/index.html' : decodeURI(pathname);
      return route.fulfill({ path: `build/sample${file}` });
    });
    await page.goto(SITE);
  });

  test('the notebook says what it needs', async ({ page }) => {
    await tab(page, 'Notebook').click();
    await expect(page.getByText(ADVICE).first()).toBeVisible();
  });

  test('the editor says what it needs', async ({ page }) => {
    await filmCards(page).first().click();
    await button(page, 'Make a poster').click();
    await expect(button(page, 'Make a poster')).toBeHidden();
    await expect(
      page.getByText(ADVICE).filter({ visible: true }),
    ).toBeVisible();
  });
});
