import type { PNG } from 'pngjs';
import { MOODS } from '@/mood/moods';
import { button, changeMood, comeToRest, openApp, tab } from './support/app';
import {
  addText,
  exportPoster,
  leaveToTabs,
  lookAtCanvas,
  makeWholePoster,
  posterCards,
  radio,
  reopenPoster,
  savePoster,
  startPoster,
  touchDrag,
} from './support/editor';
import { expect, test } from './support/fixtures';

const SCREENS = [
  { width: 320, height: 568 },
  { width: 1280, height: 900 },
  { width: 390, height: 844 },
];

/** The mean of each colour channel over a grid of 24×36 squares. */
function squaresOf({ width, height, data }: PNG) {
  const sums = new Array<number>(24 * 36 * 3).fill(0);
  const counts = [...sums];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const column = Math.floor((((pixel % width) + 0.5) * 24) / width);
    const row = Math.floor(((Math.floor(pixel / width) + 0.5) * 36) / height);
    for (let channel = 0; channel < 3; channel++) {
      sums[(row * 24 + column) * 3 + channel]! += data[pixel * 4 + channel]!;
      counts[(row * 24 + column) * 3 + channel]! += 1;
    }
  }
  return sums.map((sum, at) => sum / counts[at]!);
}

function widestGap(one: PNG, other: PNG) {
  const theirs = squaresOf(other);
  return Math.max(
    ...squaresOf(one).map((mean, at) => Math.abs(mean - theirs[at]!)),
  );
}

test.use({ build: 'sample' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startPoster(page);
});

test.describe('on a sharp screen', () => {
  test.use({ deviceScaleFactor: 2, viewport: { width: 384, height: 900 } });

  test('the export is the editor’s picture, at 1080×1620 with no transparent pixel', async ({
    page,
  }) => {
    await makeWholePoster(page);
    await addText(page, 'Café 🍿');
    await tab(page, 'Draw').click();
    await radio(page, 'Eraser').click();
    await touchDrag(page, [
      [
        [180, 60],
        [180, 300],
      ],
    ]);
    const seen = await lookAtCanvas(page);

    const { name, png } = await exportPoster(page);
    expect(name).toBe('Spirited-Away-poster.png');
    expect([png.width, png.height]).toEqual([1080, 1620]);
    expect(png.data.findIndex((value, at) => at % 4 === 3 && value < 255)).toBe(
      -1,
    );
    expect(widestGap(seen, png)).toBeLessThan(8);
  });
});

test('emoji and other scripts are drawn, each as itself', async ({ page }) => {
  const pictures = new Set<string>();
  for (const text of ['', '🍿', '🎬', 'Я', 'Ж', 'ش', 'ك']) {
    await addText(page, `a${text}`);
    await tab(page, 'Draw').click();
    pictures.add((await lookAtCanvas(page)).data.toString('base64'));
    await button(page, 'Undo').click();
  }
  expect(pictures.size).toBe(7);
});

test('the export is the same in every mood, and at every screen size', async ({
  page,
}) => {
  await makeWholePoster(page);
  await savePoster(page);
  const { file } = await exportPoster(page);
  await leaveToTabs(page);

  for (const [index, mood] of MOODS.entries()) {
    await page.setViewportSize(SCREENS[index % SCREENS.length]!);
    await tab(page, 'Home').click();
    await changeMood(page, mood.name);
    await reopenPoster(page);
    expect((await exportPoster(page)).file.equals(file), mood.name).toBe(true);
    await button(page, 'Back').click();
  }
});

test('the export is the same after 20 rounds of reopening and saving', async ({
  page,
}) => {
  test.slow();
  await makeWholePoster(page);
  await savePoster(page);
  const { file } = await exportPoster(page);
  await leaveToTabs(page);

  for (let round = 0; round < 20; round++) {
    await reopenPoster(page);
    await savePoster(page);
    await button(page, 'Back').click();
  }
  await expect(posterCards(page)).toHaveCount(1);
  await reopenPoster(page);
  expect((await exportPoster(page)).file.equals(file)).toBe(true);
});

test('the canvas comes back after the graphics card has dropped it', async ({
  page,
}) => {
  await addText(page, 'Friday night');
  const before = await lookAtCanvas(page);

  await page
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas
        .getContext('webgl2')!
        .getExtension('WEBGL_lose_context')!
        .loseContext(),
    );

  await comeToRest(page);
  expect(widestGap(await lookAtCanvas(page), before)).toBeLessThan(1);
});
