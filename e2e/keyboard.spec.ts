import type { Locator, Page } from '@playwright/test';
import { button, filmCards, openApp, tab } from './support/app';
import { searchField } from './support/discovery';
import { notice, posterCards } from './support/editor';
import { expect, test } from './support/fixtures';

const MOST_TAB_STOPS = 80;

test.use({ build: 'sample' });

/** Reaches a control with Tab alone, checking that focus never lands out of sight, and presses Enter. */
async function activate(page: Page, control: Locator) {
  await control.waitFor();
  for (let stop = 0; stop < MOST_TAB_STOPS; stop++) {
    if (await control.evaluate(element => element === document.activeElement))
      return page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() =>
        document.activeElement?.checkVisibility({ visibilityProperty: true }),
      ),
    ).toBe(true);
  }
  throw new Error(`Tab never reached ${control}`);
}

test('a film can be found, saved, made into a poster and renamed by keyboard alone', async ({
  page,
}) => {
  await openApp(page);
  await activate(page, button(page, 'Find a film or series'));
  await expect(searchField(page)).toBeFocused();
  await page.keyboard.type('dune');
  await activate(page, filmCards(page).first());
  await activate(page, page.getByRole('switch', { name: 'Save to notebook' }));
  await activate(page, button(page, 'Make a poster'));
  await activate(page, tab(page, 'Stickers'));
  await activate(page, button(page, 'Popcorn sticker'));
  await activate(page, button(page, 'Save'));
  await expect(notice(page, 'Saved to My posters')).toBeVisible();
  await activate(page, button(page, 'Back'));
  await button(page, 'Make a poster').waitFor();
  await activate(page, button(page, 'Back'));

  await activate(page, tab(page, 'Notebook'));
  await activate(page, button(page, 'Menu for Dune').nth(1));
  await activate(page, page.getByRole('menuitem', { name: 'Rename' }));
  await page.getByRole('textbox').waitFor();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('Sand');
  await page.keyboard.press('Enter');
  await expect(posterCards(page)).toHaveAccessibleName('Sand, poster');
});
