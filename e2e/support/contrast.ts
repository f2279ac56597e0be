import type { Page, PageScreenshotOptions } from '@playwright/test';
import { colord } from 'colord';
import { PNG } from 'pngjs';

export const TEXT_CONTRAST = 4.5;
export const BODY_CONTRAST = 7;

const LINEAR = Array.from({ length: 256 }, (_, byte) => {
  const share = byte / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
});

const luminance = (r = 0, g = 0, b = 0) =>
  0.2126 * LINEAR[r]! + 0.7152 * LINEAR[g]! + 0.0722 * LINEAR[b]!;

export const pixelsOf = async (
  page: Page,
  style: string,
  clip?: PageScreenshotOptions['clip'],
) => PNG.sync.read(await page.screenshot({ style, clip }));

/** The lowest contrast between a colour and the pixels that `counts` picks, and where it is. */
export function worstContrast(
  colour: string,
  { data, width }: PNG,
  counts = (_offset: number) => true,
) {
  const { r, g, b } = colord(colour).toRgb();
  const ink = luminance(r, g, b) + 0.05;
  let worst = { ratio: Infinity, x: 0, y: 0 };
  for (let offset = 0; offset < data.length; offset += 4) {
    if (!counts(offset)) continue;
    const behind =
      luminance(data[offset], data[offset + 1], data[offset + 2]) + 0.05;
    const ratio = Math.max(ink / behind, behind / ink);
    if (ratio < worst.ratio)
      worst = {
        ratio,
        x: (offset / 4) % width,
        y: Math.floor(offset / 4 / width),
      };
  }
  return worst;
}

/** Sorts the page's text by colour, and body text apart. Marks each element with its kind's index. */
const markTextKinds = (page: Page) =>
  page.evaluate(() => {
    const kinds: string[] = [];
    for (const element of document.querySelectorAll<HTMLElement>(
      'body *:not(svg *, noscript, script)',
    )) {
      const hasText =
        [...element.childNodes].some(
          node => node instanceof Text && node.data.trim(),
        ) || Boolean((element as HTMLInputElement).value);
      if (
        !hasText ||
        !element.checkVisibility({
          visibilityProperty: true,
          opacityProperty: true,
        })
      )
        continue;
      const { color, fontSize, fontFamily } = getComputedStyle(element);
      const isBody =
        fontSize === '16px' &&
        fontFamily.includes('apple-system') &&
        !element.closest('[role=menuitem]');
      const kind = JSON.stringify({ colour: color, isBody });
      if (!kinds.includes(kind)) kinds.push(kind);
      element.dataset.text = String(kinds.indexOf(kind));
    }
    return kinds.map(
      kind => JSON.parse(kind) as { colour: string; isBody: boolean },
    );
  });

/** Stops the air this share of the way through its loop. */
export const holdAir = (page: Page, phase: number) =>
  page.evaluate(phase => {
    for (const air of document.getAnimations()) {
      air.pause();
      air.currentTime = Number(air.effect?.getTiming().duration) * phase;
    }
  }, phase);

const NO_TEXT =
  '*, ::placeholder { -webkit-text-fill-color: transparent !important; -webkit-text-stroke-width: 0; }';

/**
 * Measures all text against the pixels really behind it. One screenshot hides
 * the text; others paint one kind of it magenta, to find the pixels it covers.
 */
export async function findFaintText(page: Page) {
  await holdAir(page, 0);
  const kinds = await markTextKinds(page);
  const behind = await pixelsOf(page, NO_TEXT);

  const faults: string[] = [];
  let measured = 0;
  for (const [index, { colour, isBody }] of kinds.entries()) {
    const { data } = await pixelsOf(
      page,
      `${NO_TEXT} [data-text="${index}"] { -webkit-text-fill-color: #f0f !important; -webkit-text-stroke: 0.6px #f0f; }`,
    );
    const isText = (offset: number) =>
      data[offset]! > 247 && data[offset + 1]! < 8 && data[offset + 2]! > 247;
    const { ratio, x, y } = worstContrast(colour, behind, isText);
    if (ratio < Infinity) measured++;
    if (ratio < (isBody ? BODY_CONTRAST : TEXT_CONTRAST))
      faults.push(`${colour} is ${ratio.toFixed(2)}:1 at ${x},${y}`);
  }
  return measured > 0 ? faults : ['No text was found'];
}
