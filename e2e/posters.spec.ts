import type { Page } from '@playwright/test';
import { SPECIAL } from './standIn/titles';
import { button, openApp, tab } from './support/app';
import {
  addSticker,
  addText,
  colourAt,
  exportPoster,
  leaveToTabs,
  lookAtCanvas,
  makeWholePoster,
  mouseDrag,
  notice,
  posterCanvas,
  posterCards,
  radio,
  reopenPoster,
  savePoster,
  startPoster,
} from './support/editor';
import { expect, test } from './support/fixtures';

const thumbnailWidth = (page: Page) =>
  expect.poll(() =>
    posterCards(page)
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth),
  );

for (const build of ['sample', 'tmdb'] as const) {
  test.describe(`on the ${build} catalogue`, () => {
    test.use({ build });

    test('a film becomes a poster, which is in the notebook after a relaunch', async ({
      launch,
    }) => {
      const page = await launch();
      await openApp(page);
      await startPoster(page);
      await addSticker(page, 'Popcorn');
      await savePoster(page);

      const relaunched = await launch();
      await openApp(relaunched);
      await tab(relaunched, 'Notebook').click();
      await thumbnailWidth(relaunched).toBe(360);
    });
  });
}

test('acceptance check 8: Poster creation', async ({ page }) => {
  await openApp(page);
  await startPoster(page);
  await makeWholePoster(page);
  await savePoster(page);
  await leaveToTabs(page);
  await tab(page, 'Notebook').click();
  await thumbnailWidth(page).toBe(360);
});

test('acceptance check 9: Sticker set', async ({ page }) => {
  await openApp(page);
  await startPoster(page);
  await tab(page, 'Stickers').click();
  const stickers = button(page, / sticker$/);
  await expect(stickers).toHaveCount(16);
  for (const sticker of await stickers.all())
    await expect(sticker).toBeInViewport();
});

test('acceptance check 10: Offline editing', async ({ launch }) => {
  const online = await launch();
  await openApp(online);
  await startPoster(online);
  await makeWholePoster(online);
  const { file } = await exportPoster(online);
  await savePoster(online);

  // Skia has not run in this browser when the network goes, the app's own server included.
  const page = await launch();
  await openApp(page);
  await tab(page, 'Notebook').click();
  await posterCards(page).waitFor();
  await page.context().setOffline(true);
  await reopenPoster(page);
  expect((await exportPoster(page)).file.equals(file)).toBe(true);

  await mouseDrag(page, [180, 90], [180, 480]);
  await expect(button(page, 'Delete “Friday night”')).toBeVisible();
  await addSticker(page, 'Trophy');
  await savePoster(page);
  await button(page, 'Back').click();
  await expect(posterCards(page)).toHaveCount(1);
});

test('a double tap on Save makes one poster', async ({ page }) => {
  await openApp(page);
  await startPoster(page);
  await button(page, 'Save').dblclick();
  await notice(page, 'Saved').waitFor();
  await leaveToTabs(page);
  await tab(page, 'Notebook').click();
  await expect(posterCards(page)).toHaveCount(1);
});

test('a failed save says so, and keeps the work for another try', async ({
  page,
}) => {
  await openApp(page);
  await startPoster(page);
  await addSticker(page, 'Popcorn');
  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = () => {
      Object.assign(FileSystemFileHandle.prototype, { createWritable });
      return Promise.reject(new DOMException('', 'QuotaExceededError'));
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByText('This device is out of space')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(notice(page, 'Saved')).toBeVisible();
  await expect(button(page, 'Delete Popcorn')).toBeVisible();
});

test('saving does not wait for an original that never comes', async ({
  page,
  standIn,
}) => {
  standIn.behave({
    fault: 'silence',
    faultWhen: url => url.pathname.includes('/original/'),
  });
  await openApp(page);
  await startPoster(page);
  await savePoster(page);
  const exported = exportPoster(page);
  await expect(
    page.getByRole('progressbar', { name: /full-size picture/ }),
  ).toBeVisible();
  expect((await exported).png.width).toBe(1080);
  await expect(notice(page, 'less sharp')).toBeVisible();
});

test('a picture that will not load leaves the poster as it was', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await startPoster(page);
  standIn.behave({
    fault: 404,
    faultWhen: url => url.pathname.includes('/w1280/'),
  });
  await radio(page, 'Backdrop 2').click();
  await expect(notice(page, 'That picture did not load')).toBeVisible();
  await expect(radio(page, 'Backdrop 1')).toBeChecked();
});

test('a film with no pictures gets plain paper', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Search').click();
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .fill(SPECIAL.sparse.name);
  await button(page, /^Sparse/)
    .last()
    .click();
  await button(page, 'Make a poster').click();
  await expect(page.getByText('This film has no pictures')).toBeVisible();
  expect(colourAt(await lookAtCanvas(page), [180, 270])).toEqual([
    247, 240, 223,
  ]);
  await savePoster(page);
});

test('the editor says when its tools will not load, and Retry loads them', async ({
  page,
}) => {
  await page.route('**/canvaskit*.wasm', route => route.abort(), { times: 1 });
  await openApp(page);
  const opening = startPoster(page);
  await expect(page.getByText('The drawing tools did not load')).toBeVisible();
  await button(page, 'Retry').click();
  await opening;
});

test('leaving with unsaved changes asks first, by Back and by closing the tab', async ({
  page,
}) => {
  await openApp(page);
  await startPoster(page);
  await addText(page, 'Keep me');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(posterCanvas(page)).toHaveCount(0);
});
