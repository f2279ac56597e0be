import type { Page } from '@playwright/test';
import { button, openApp, tab } from './support/app';
import {
  addSticker,
  addText,
  colourAt,
  countRenders,
  lookAtCanvas,
  mouseDrag,
  placeOf,
  posterCanvas,
  radio,
  slider,
  startPoster,
  touchDrag,
  type Spot,
} from './support/editor';
import { expect, test } from './support/fixtures';

const CENTRE: Spot = [180, 270];
const RED = [229, 56, 59];

const selection = (page: Page) => placeOf(page, page.getByTestId('selection'));
const seenAt = (page: Page, spot: Spot) =>
  expect.poll(async () => colourAt(await lookAtCanvas(page), spot));

const expectSelectionAt = (page: Page, spot: Spot) =>
  expect
    .poll(async () => (await selection(page)).spot)
    .toEqual(spot.map(length => expect.closeTo(length, -0.5)));

/** The frame's own width in points, and its angle. */
const frameOf = (page: Page) =>
  expect.poll(() =>
    page.getByTestId('selection').evaluate((frame: HTMLElement) => {
      const { a, b } = new DOMMatrix(getComputedStyle(frame).transform);
      const zoom = frame.parentElement!.clientWidth / 360;
      return {
        width: Math.round(frame.offsetWidth / zoom / 10) * 10,
        angle: Math.round((Math.atan2(b, a) * 180) / Math.PI),
      };
    }),
  );

const tap = (page: Page, spot: Spot) => touchDrag(page, [[spot, spot]], 0);

test.use({ build: 'sample' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startPoster(page);
});

for (const [input, drag] of Object.entries({
  'a finger': (page: Page, from: Spot, to: Spot) =>
    touchDrag(page, [[from, to]]),
  'a mouse': mouseDrag,
})) {
  test(`${input} drags a sticker in one undo step, and never off the edge`, async ({
    page,
  }) => {
    await addSticker(page, 'Popcorn');
    await drag(page, CENTRE, [100, 400]);
    await expectSelectionAt(page, [100, 400]);
    await drag(page, [110, 390], [-10, 580]);
    await expectSelectionAt(page, [0, 540]);
    await drag(page, [10, 530], [110, 130]);
    await expectSelectionAt(page, [100, 140]);
    for (let step = 0; step < 3; step++) await button(page, 'Undo').click();
    await expectSelectionAt(page, CENTRE);
    await button(page, 'Redo').click();
    await expectSelectionAt(page, [100, 400]);
  });

  test(`${input} resizes and turns a sticker by its handle`, async ({
    page,
  }) => {
    await addSticker(page, 'Popcorn');
    const {
      spot: [x, y],
    } = await placeOf(page, page.getByTestId('handle'));
    await drag(page, [x, y], [180 - (y - 270) * 2, 270 + (x - 180) * 2]);
    await frameOf(page).toEqual({ width: 210, angle: 90 });
    await expectSelectionAt(page, CENTRE);
    await button(page, 'Undo').click();
    await frameOf(page).toEqual({ width: 110, angle: 0 });
  });

  test(`${input} draws lines and dots, and erases only those`, async ({
    page,
  }) => {
    const before = await lookAtCanvas(page);
    await tab(page, 'Draw').click();
    await radio(page, 'Red').click();
    await drag(page, [40, 100], [320, 100]);
    await drag(page, [60, 200], [60, 200]);
    await seenAt(page, [180, 100]).toEqual(RED);
    await seenAt(page, [60, 200]).toEqual(RED);
    await radio(page, 'Eraser').click();
    await drag(page, [180, 60], [180, 140]);
    await seenAt(page, [180, 100]).toEqual(colourAt(before, [180, 100]));
    await seenAt(page, [100, 100]).toEqual(RED);
  });

  test(`${input} slides a backdrop to choose its crop`, async ({ page }) => {
    await drag(page, [300, 270], [120, 270]);
    await expect(slider(page, 'Crop')).toHaveAttribute('aria-valuenow', '80');
  });
}

test('two fingers scale and turn a sticker, from 0.3× to 3×', async ({
  page,
}) => {
  await addSticker(page, 'Popcorn');
  await touchDrag(page, [
    [
      [160, 270],
      [180, 230],
    ],
    [
      [200, 270],
      [180, 310],
    ],
  ]);
  await frameOf(page).toEqual({ width: 210, angle: 90 });
  await touchDrag(page, [
    [
      [170, 270],
      [20, 270],
    ],
    [
      [190, 270],
      [340, 270],
    ],
  ]);
  await frameOf(page).toEqual({ width: 310, angle: 90 });
  await button(page, 'Undo').click();
  await frameOf(page).toEqual({ width: 210, angle: 90 });
  // These land beside the sticker, as they must on a small one.
  await touchDrag(page, [
    [
      [20, 270],
      [178, 270],
    ],
    [
      [340, 270],
      [182, 270],
    ],
  ]);
  await frameOf(page).toEqual({ width: 70, angle: 90 });
});

test('a tap that selects a sticker does not press the bin that appears under it', async ({
  page,
}) => {
  await addSticker(page, 'Popcorn');
  await tap(page, [30, 500]);
  await expect(page.getByTestId('selection')).toHaveCount(0);
  await tap(page, [134, 224]);
  await button(page, 'Delete Popcorn').click();
});

test('the keyboard selects, moves, turns, deletes and undoes', async ({
  page,
}) => {
  await addSticker(page, 'Popcorn');
  await addSticker(page, 'Trophy');
  await posterCanvas(page).press('n');
  await expect(button(page, 'Delete Popcorn')).toBeVisible();
  for (const key of ['ArrowLeft', 'ArrowDown', ']', '+'])
    await page.keyboard.press(key);
  await expectSelectionAt(page, [170, 280]);
  await frameOf(page).toEqual({ width: 120, angle: 15 });
  await page.keyboard.press('Delete');
  await expect(page.getByTestId('selection')).toHaveCount(0);
  await page.keyboard.press('Control+z');
  await posterCanvas(page).press('n');
  await expectSelectionAt(page, [170, 280]);
});

test('a slider is one undo step, and works by keyboard', async ({ page }) => {
  await tab(page, 'Filters').click();
  await expect(page.getByRole('radio').nth(1)).toHaveAccessibleName('Cosy');
  await radio(page, 'Noir').click();
  const intensity = slider(page, 'Intensity');
  const { x, y, width, height } = (await intensity.boundingBox())!;
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(intensity).toHaveAttribute('aria-valuenow', '0');
  await button(page, 'Undo').click();
  await intensity.press('ArrowLeft');
  await expect(intensity).toHaveAttribute('aria-valuenow', '95');
});

test('text is dragged, tapped to edit, and deleted', async ({ page }) => {
  await addText(page, 'Friday');
  await touchDrag(page, [
    [
      [180, 90],
      [180, 40],
    ],
  ]);
  await expectSelectionAt(page, [180, 40]);
  await tap(page, [180, 40]);
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type(' night');
  await button(page, 'Done').click();
  await button(page, 'Delete “Friday night”').click();
  await expect(page.getByTestId('selection')).toHaveCount(0);
});

test('a move renders no component', async ({ page }) => {
  const rendersOf = await countRenders(page);
  await page.reload();
  await startPoster(page);
  await addSticker(page, 'Popcorn');
  expect(
    await rendersOf(() => mouseDrag(page, CENTRE, [90, 90], 40)),
  ).toBeLessThan(6);
  await tab(page, 'Draw').click();
  const drawing = await rendersOf(() => mouseDrag(page, CENTRE, [90, 400], 40));
  expect(drawing).toBeLessThan(6);
  expect(await rendersOf(() => tab(page, 'Text').click())).toBeGreaterThan(0);
});

test('auto-play previews in turn, and changes nothing until a picture is chosen', async ({
  page,
}) => {
  const spot: Spot = [180, 200];
  const first = colourAt(await lookAtCanvas(page), spot);
  await button(page, 'Auto-play').click();
  await seenAt(page, spot).not.toEqual(first);
  await button(page, 'Stop').click();
  await seenAt(page, spot).toEqual(first);
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Auto-play').click();
  await button(page, 'Use this picture').click();
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect(button(page, 'Auto-play')).toBeVisible();
});
