import { MOODS } from '@/mood/moods';
import {
  button,
  comeToRest,
  filmCards,
  moodPicker,
  openApp,
  openMoodPicker,
  pickMood,
  tab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { opaque } from './support/moodColours';

test.use({ build: 'sample' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await filmCards(page).first().waitFor();
});

test('each miniature keeps its own paper and tape, and shows a film', async ({
  page,
}) => {
  await openMoodPicker(page);
  await pickMood(page, 'Spooky');

  for (const mood of MOODS) {
    const option = page.getByRole('radio', { name: mood.name });
    await expect(option.getByTestId('paper')).toHaveCSS(
      'background-color',
      opaque(mood.background),
    );
    await expect(option.locator(`img[src*=${mood.tape}]`)).toHaveCount(1);
    await expect(option.locator('img[src*=poster]')).toHaveCount(1);
  }
});

test('works as a radio group by keyboard, and hands focus back', async ({
  page,
}) => {
  await button(page, /^Change mood/).press('Enter');
  await expect(page.getByRole('radio', { name: 'Cosy' })).toBeFocused();

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Dreamy',
  );
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Spooky',
  );

  await page.keyboard.press('Escape');
  await expect(button(page, 'Change mood, now Spooky')).toBeFocused();
});

test('closes by its backdrop', async ({ page }) => {
  await openMoodPicker(page);
  await page.touchscreen.tap(195, 120);
  await expect(moodPicker(page)).toBeHidden();
});

test('closes by a swipe', async ({ page }) => {
  await openMoodPicker(page);
  await comeToRest(page);
  const { y } = (await moodPicker(page).boundingBox())!;
  await page.mouse.move(195, y - 6);
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 12 });
  await page.mouse.up();
  await expect(moodPicker(page)).toBeHidden();
});

test("opens from Settings too, and its button shows the mood's films", async ({
  page,
}) => {
  await tab(page, 'Settings').click();
  await openMoodPicker(page);
  await pickMood(page, 'Romantic');
  await button(page, 'Show Romantic films').click();

  await expect(tab(page, 'Mood')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^Casablanca/)).toBeVisible();
});
