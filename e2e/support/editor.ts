import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { CANVAS } from '@/poster/limits';
import { button, filmCards, tab } from './app';

/** A place on the poster, in its 360×540 points. */
export type Spot = [x: number, y: number];

export const posterCanvas = (page: Page) => page.getByLabel('Poster canvas');
export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
export const slider = (page: Page, name: string) =>
  page.getByRole('slider', { name });
export const notice = (page: Page, text: string | RegExp) =>
  page.getByRole('status').filter({ hasText: text });

/** From Home, starts a poster of the first film. */
export async function startPoster(page: Page) {
  await filmCards(page).first().click();
  await button(page, 'Make a poster').click();
  await posterCanvas(page).waitFor();
}

export async function addSticker(page: Page, name: string) {
  await tab(page, 'Stickers').click();
  await button(page, `${name} sticker`).click();
}

export async function addText(page: Page, text: string) {
  await tab(page, 'Text').click();
  await button(page, 'Add text').click();
  await page.getByRole('textbox').fill(text);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function savePoster(page: Page) {
  const earlier = await page.getByRole('status').elementHandles();
  await button(page, 'Save').click();
  for (const old of earlier) await old.waitForElementState('hidden');
  await expect(notice(page, 'Saved to My posters')).toBeVisible();
}

export async function exportPoster(page: Page) {
  await button(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByRole('menuitem', { name: 'Download' }).click(),
  ]);
  const file = await readFile(await download.path());
  return { name: download.suggestedFilename(), file, png: PNG.sync.read(file) };
}

async function toScreen(page: Page) {
  const box = (await posterCanvas(page).boundingBox())!;
  const zoom = box.width / CANVAS.width;
  return ([x, y]: Spot) => ({ x: box.x + x * zoom, y: box.y + y * zoom });
}

/** Where the middle of something on show lies on the poster, and its width there. */
export async function placeOf(page: Page, thing: Locator) {
  const canvas = (await posterCanvas(page).boundingBox())!;
  const box = (await thing.boundingBox())!;
  const zoom = canvas.width / CANVAS.width;
  const spot: Spot = [
    (box.x + box.width / 2 - canvas.x) / zoom,
    (box.y + box.height / 2 - canvas.y) / zoom,
  ];
  return { spot, width: box.width / zoom };
}

export async function mouseDrag(page: Page, from: Spot, to: Spot, steps = 6) {
  const onScreen = await toScreen(page);
  const [start, end] = [onScreen(from), onScreen(to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps });
  await page.mouse.up();
}

/** Real touches: each finger goes down in turn, and all slide together. */
export async function touchDrag(
  page: Page,
  fingers: [from: Spot, to: Spot][],
  steps = 6,
) {
  const onScreen = await toScreen(page);
  const session = await page.context().newCDPSession(page);
  const at = (part: number) =>
    fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      ...onScreen([x + (toX - x) * part, y + (toY - y) * part]),
    }));
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: ReturnType<typeof at>,
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  for (let count = 1; count <= fingers.length; count++) {
    await touch('touchStart', at(0).slice(0, count));
  }
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', at(step / steps));
  }
  await touch('touchEnd', []);
  await session.detach();
}

/** The canvas as it is on the screen. */
export const lookAtCanvas = async (page: Page) =>
  PNG.sync.read(await posterCanvas(page).screenshot());

export function colourAt({ width, data }: PNG, [x, y]: Spot) {
  const zoom = width / CANVAS.width;
  const start = (Math.floor(y * zoom) * width + Math.floor(x * zoom)) * 4;
  return [...data.subarray(start, start + 3)];
}

/** From the next page load on, counts React's commits while an action runs. */
export async function countRenders(page: Page) {
  await page.addInitScript(`
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };`);
  return async (act: () => Promise<unknown>) => {
    await page.evaluate('window.commits = 0');
    await act();
    return page.evaluate<number>('window.commits');
  };
}

/** From the editor of a new poster, whose way back is through the film's page. */
export async function leaveToTabs(page: Page) {
  await button(page, 'Back').click();
  await button(page, 'Make a poster').waitFor();
  await button(page, 'Back').click();
}

export const posterCards = (page: Page) =>
  page.getByRole('button', { name: /, poster$/ });

export async function reopenPoster(page: Page) {
  await tab(page, 'Notebook').click();
  await posterCards(page).first().click();
  await posterCanvas(page).waitFor();
}

/** Uses every tool, as the acceptance check for poster creation does. */
export async function makeWholePoster(page: Page) {
  await radio(page, 'Backdrop 2').click();
  await expect(radio(page, 'Backdrop 2')).toBeChecked();
  await tab(page, 'Filters').click();
  await radio(page, 'Thrilled').click();
  await addText(page, 'Friday night');
  await tab(page, 'Draw').click();
  await radio(page, 'Yellow').click();
  await touchDrag(page, [
    [
      [70, 128],
      [290, 122],
    ],
  ]);
  for (const name of ['Clapperboard', 'Popcorn', 'Tickets'])
    await addSticker(page, name);
}
