import type { Page } from '@playwright/test';
import { MOODS } from '@/mood/moods';
import { button, comeToRest, filmCards, openApp, tab } from './support/app';
import { pixelsOf } from './support/contrast';
import { expect, test } from './support/fixtures';
import { paperOnShow } from './support/moodColours';

test.use({ build: 'sample' });

const movingSheets = (page: Page) =>
  page.evaluate(
    () =>
      document.getAnimations().filter(air => air.playState === 'running')
        .length,
  );

const expectAir = (page: Page, sheets: number) =>
  expect.poll(() => movingSheets(page)).toBe(sheets);

for (const mood of MOODS) {
  test(`${mood.name} air moves as two sheets`, async ({ page }) => {
    await openApp(page, { moodId: mood.id });
    await expectAir(page, 2);
  });
}

test('the air rests after 30 seconds without a touch, and stirs at the next', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page);
  await expectAir(page, 2);
  await page.clock.fastForward(31_000);
  await expectAir(page, 0);
  await tab(page, 'Popular').tap();
  await expectAir(page, 2);
});

test('the air rests in the background', async ({ page }) => {
  await openApp(page);
  await expectAir(page, 2);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectAir(page, 0);
});

test('the air rests behind the editor and the trailer', async ({ page }) => {
  await openApp(page);
  await button(page, /^Men in Black/).click();
  for (const action of ['Make a poster', 'Watch trailer']) {
    await expectAir(page, 2);
    await button(page, action).click();
    await expectAir(page, 0);
    await button(page, 'Back').click();
  }
});

test('Reduce motion stills the air', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await expectAir(page, 2);
  await page.getByRole('switch', { name: 'Reduce motion' }).click();
  await expectAir(page, 0);
});

test('Paper texture off removes ruling and grain, and keeps the light', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  const texture = page.getByRole('switch', { name: 'Paper texture' });
  await expect(texture).toBeChecked();
  expect(await paperOnShow(page).innerHTML()).toMatch(/linear-gradient.*grain/);

  await texture.click();
  const paper = await paperOnShow(page).innerHTML();
  expect(paper).not.toMatch(/linear-gradient|grain/);
  expect(paper).toContain('radial-gradient');
});

test('the chosen handwriting is used everywhere, and kept', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Permanent Marker' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'font-family',
    'PermanentMarker-Regular',
  );
  await page.reload();
  await expect(page.getByRole('heading', { name: /^Kettle on/ })).toHaveCSS(
    'font-family',
    'PermanentMarker-Regular',
  );
});

test("the system's dark mode changes nothing", async ({ page }) => {
  await openApp(page, { reduceMotion: true });
  await filmCards(page).first().waitFor();
  await comeToRest(page);
  const light = await pixelsOf(page, '');
  await page.emulateMedia({ colorScheme: 'dark' });
  await comeToRest(page);
  expect((await pixelsOf(page, '')).data.equals(light.data)).toBe(true);
});
