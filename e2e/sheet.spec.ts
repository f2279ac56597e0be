import type { Locator } from '@playwright/test';
import { button, openApp, tab } from './support/app';
import { expect, test } from './support/fixtures';
import { fillNotebook } from './support/notebook';

/** From before a sheet is measured until it is well on its way up. */
const FRAMES = [0, 1, 2, 3, 4, 6];

test.use({ build: 'sample' });

/** Opens a sheet, and answers it some frames later: with Escape, or by clicking the control of that name. */
const answerQuickly = (opener: Locator, answer: string, frames: number) =>
  opener.evaluate(
    async (element: HTMLElement, { answer, frames }) => {
      const nextFrame = () => new Promise(requestAnimationFrame);
      const find = () =>
        document.querySelector<HTMLElement>(`[aria-label="${answer}"]`);
      const isKey = answer === 'Escape';

      element.click();
      while (!(isKey ? element.closest('[inert]') : find())) await nextFrame();
      for (let frame = 0; frame < frames; frame++) await nextFrame();
      if (isKey) dispatchEvent(new KeyboardEvent('keydown', { key: answer }));
      else find()!.click();
    },
    { answer, frames },
  );

for (const reduceMotion of [false, true]) {
  test.describe(`a sheet that is still opening, with ${reduceMotion ? 'reduced' : 'full'} motion`, () => {
    test.beforeEach(({ page }) => openApp(page, { reduceMotion }));

    for (const answer of ['Escape', 'Close', 'Show Cosy films']) {
      test(`gives the page back after "${answer}"`, async ({ page }) => {
        for (const frames of FRAMES) {
          await answerQuickly(button(page, /^Change mood/), answer, frames);
          await tab(page, 'Home').click();
          await expect(page.getByRole('dialog')).toHaveCount(0);
        }
      });
    }

    test('runs a choice', async ({ page }) => {
      await fillNotebook(page, { films: 0, posters: 1 });
      await tab(page, 'Notebook').click();

      for (const frames of FRAMES) {
        await answerQuickly(button(page, /^Menu for/), 'Rename', frames);
        await expect(page.getByRole('textbox')).toHaveValue('My Alien');
        await button(page, 'Cancel').click();
      }
    });
  });
}

test('a tap calls off a sheet whose code has not arrived', async ({ page }) => {
  await page.route(/deferredParts/, route => route.abort());
  await openApp(page);
  await button(page, /^Change mood/).click();
  await page.mouse.click(200, 400);
  await tab(page, 'Popular').click();
  await expect(tab(page, 'Popular')).toHaveAttribute('aria-selected', 'true');
});
