import type { Page } from '@playwright/test';
import { colord } from 'colord';
import { paletteOf, type Role } from '@/mood/palette';
import { cosy } from '@/mood/records/cosy';
import { dreamy } from '@/mood/records/dreamy';
import { spooky } from '@/mood/records/spooky';
import type { Settings } from '@/store/settings';
import {
  changeMood,
  comeToRest,
  filmCards,
  openApp,
  openMoodPicker,
  pickMood,
  tab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { opaque, paperOnShow } from './support/moodColours';

const FRAME_MS = 16;

test.use({ build: 'sample' });

/** Opens the picker, then stops the clock so that the test steps through the frames. */
async function openWithStoppedClock(page: Page, settings?: Partial<Settings>) {
  await page.clock.install();
  await openApp(page, settings);
  await filmCards(page).first().waitFor();
  await openMoodPicker(page);
  await comeToRest(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

const tap = (page: Page, name: string) =>
  page.getByRole('radio', { name }).dispatchEvent('click');

const paperColour = (page: Page) =>
  paperOnShow(page).evaluate(paper => paper.style.backgroundColor);

/** How far each part of Home has come from Cosy to Spooky, from 0 to 1. */
async function progressOfParts(page: Page) {
  const { colours, opacities } = await page.evaluate(() => {
    const find = (selector: string, within: ParentNode = document) =>
      within.querySelector<HTMLElement>(selector)!;
    const cover = find('[aria-label^="Spirited Away"]');
    const layerOf = (element: Element) =>
      Number(element.closest<HTMLElement>('[style*=opacity]')!.style.opacity);
    return {
      colours: {
        paper: find('[data-testid=paper]').style.backgroundColor,
        card: cover.parentElement!.style.backgroundColor,
        ink: [...cover.querySelectorAll<HTMLElement>('[dir]')].find(
          text => text.textContent === 'Spirited Away',
        )!.style.color,
        veil: find('[aria-label=Pages]').parentElement!.style.backgroundColor,
      },
      opacities: [
        layerOf(find('[data-testid=paper] [stop-color="#5FD12B"]')),
        layerOf(find('img[src*=gauze]', cover.parentElement!)),
        layerOf(
          [...document.querySelectorAll('h1')].find(
            words => words.textContent === 'Did you hear that?',
          )!,
        ),
      ],
    };
  });
  const red = (colour: string) => colord(colour).toRgb().r;
  const shares = Object.entries(colours).map(([role, colour]) => {
    const [from, to] = [cosy, spooky].map(mood =>
      red(paletteOf(mood)[role as Role]),
    );
    return (red(colour) - from!) / (to! - from!);
  });
  return [...shares, ...opacities];
}

test('paper, light, cards, ink, tape, words and tab bar move together, for 250 ms', async ({
  page,
}) => {
  await openWithStoppedClock(page);
  await tap(page, 'Spooky');

  const frames: number[] = [];
  for (
    let elapsed = FRAME_MS;
    elapsed < 250 + FRAME_MS * 2;
    elapsed += FRAME_MS
  ) {
    await page.clock.runFor(FRAME_MS);
    const parts = await progressOfParts(page);
    expect(Math.max(...parts) - Math.min(...parts)).toBeLessThan(0.02);
    frames.push(parts[0]!);
  }

  expect(frames).toEqual([...frames].sort((a, b) => a - b));
  expect(frames[0]).toBeGreaterThan(0);
  expect(frames.filter(share => share < 1).length).toBeGreaterThanOrEqual(14);
  expect(frames.at(-1)).toBe(1);
});

test('about 100 parts at most take part', async ({ page }) => {
  await openWithStoppedClock(page);
  const changed = await page.evaluateHandle(() => {
    const parts = new Set<Node>();
    new MutationObserver(changes =>
      changes.forEach(({ target }) => parts.add(target)),
    ).observe(document.body, {
      subtree: true,
      attributeFilter: ['style', 'fill'],
    });
    return parts;
  });
  await tap(page, 'Spooky');
  await page.clock.runFor(200);

  const count = await changed.evaluate(parts => parts.size);
  expect(count).toBeGreaterThan(20);
  expect(count).toBeLessThanOrEqual(100);
});

test('a pick in mid-fade carries on from the colours on screen, and the last one wins', async ({
  page,
}) => {
  await openWithStoppedClock(page);
  await tap(page, 'Spooky');
  await page.clock.runFor(120);
  const before = colord(await paperColour(page)).brightness();

  await tap(page, 'Dreamy');
  await page.clock.runFor(FRAME_MS);
  expect(
    Math.abs(colord(await paperColour(page)).brightness() - before),
  ).toBeLessThan(0.1);

  await page.clock.runFor(300);
  expect(await paperColour(page)).toBe(opaque(dreamy.background));
});

test("the change is instant with the app's reduce motion", async ({ page }) => {
  await openWithStoppedClock(page, { reduceMotion: true });
  await tap(page, 'Spooky');
  await page.clock.runFor(FRAME_MS);
  expect(await paperColour(page)).toBe(opaque(spooky.background));
});

test("the change follows the system's reduce motion, live", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWithStoppedClock(page);
  await tap(page, 'Spooky');
  await page.clock.runFor(FRAME_MS);
  expect(await paperColour(page)).toBe(opaque(spooky.background));

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect
    .poll(() =>
      page.evaluate(() =>
        document.getAnimations().some(air => air.playState === 'running'),
      ),
    )
    .toBe(true);
  await tap(page, 'Cosy');
  await page.clock.runFor(FRAME_MS * 2);
  expect([cosy, spooky].map(mood => opaque(mood.background))).not.toContain(
    await paperColour(page),
  );
});

test('nothing remounts: scroll position, typed text and focus stay', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Search').click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('alien');
  await tab(page, 'Home').click();
  await filmCards(page).first().hover();
  await page.mouse.wheel(0, 12);
  await comeToRest(page);
  const card = (await filmCards(page).first().elementHandle())!;
  const place = await card.boundingBox();

  await openMoodPicker(page);
  await pickMood(page, 'Thrilled');

  await expect(page.getByRole('radio', { name: 'Thrilled' })).toBeFocused();
  expect(await card.boundingBox()).toEqual(place);
  await page.keyboard.press('Escape');
  await tab(page, 'Search').click();
  await expect(
    page.getByRole('textbox').or(page.getByRole('searchbox')),
  ).toHaveValue('alien');
});

test('the first frame after a relaunch is in the saved mood', async ({
  launch,
}) => {
  const before = await launch();
  await openApp(before);
  await changeMood(before, 'Spooky');

  const page = await launch();
  await page.addInitScript(() => {
    const seen = new Set<string>();
    Object.assign(window, { seen });
    requestAnimationFrame(function look() {
      const page =
        document.querySelector('[data-testid=paper]') ??
        document.documentElement;
      seen.add(getComputedStyle(page).backgroundColor);
      requestAnimationFrame(look);
    });
  });
  await openApp(page);
  await comeToRest(page);

  expect(await page.evaluate('[...seen]')).toEqual([opaque(spooky.background)]);
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute(
    'content',
    spooky.background,
  );
});
