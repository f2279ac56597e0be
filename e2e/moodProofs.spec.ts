import { MOODS } from '@/mood/moods';
import { paletteOf } from '@/mood/palette';
import { SCENES, showScene } from './scenes';
import {
  changeMood,
  comeToRest,
  openApp,
  tab,
  visitEveryTab,
} from './support/app';
import {
  BODY_CONTRAST,
  findFaintText,
  holdAir,
  pixelsOf,
  TEXT_CONTRAST,
  worstContrast,
} from './support/contrast';
import { expect, test } from './support/fixtures';
import { findOtherMoods } from './support/moodColours';

const ONLY_PAPER =
  'body { visibility: hidden } [data-testid=paper] { visibility: visible }';
const TEXT_COLUMN = { x: 18, y: 0, width: 354, height: 844 };

for (const scene of SCENES) {
  test.describe(scene.name, () => {
    test.use({ build: scene.build ?? 'sample' });

    for (const mood of MOODS) {
      test(`is readable in ${mood.name}, and wears no other mood`, async ({
        page,
        standIn,
      }) => {
        await showScene(scene, page, standIn, { moodId: mood.id });
        expect(await findOtherMoods(page, mood, MOODS)).toEqual([]);
        expect(await findFaintText(page)).toEqual([]);
      });
    }
  });
}

test.describe(() => {
  test.use({ build: 'sample' });

  for (const mood of MOODS) {
    test(`text is readable wherever it scrolls to on ${mood.name} paper`, async ({
      page,
    }) => {
      await openApp(page, { moodId: mood.id });
      await comeToRest(page);
      const { ink, softInk, accentInk, danger } = paletteOf(mood);

      for (const phase of [0, 0.23, 0.47, 0.71, 0.95]) {
        await holdAir(page, phase);
        const paper = await pixelsOf(page, ONLY_PAPER, TEXT_COLUMN);
        for (const [role, colour] of Object.entries({
          ink,
          softInk,
          accentInk,
          danger,
        })) {
          const { ratio, x, y } = worstContrast(colour, paper);
          expect
            .soft(ratio, `${role} at ${x},${y}`)
            .toBeGreaterThanOrEqual(
              role === 'ink' ? BODY_CONTRAST : TEXT_CONTRAST,
            );
        }
      }
    });
  }

  // Each test goes there and back, so together they cover all ordered pairs.
  for (const [index, first] of MOODS.slice(0, -1).entries()) {
    test(`nothing keeps its colour between ${first.name} and the moods after it`, async ({
      page,
    }) => {
      await openApp(page, {
        moodId: first.id,
        homeLayout: index % 2 ? 'ticket' : 'magazine',
      });
      await visitEveryTab(page);

      for (const second of MOODS.slice(index + 1)) {
        await tab(page, 'Home').click();
        await changeMood(page, second.name);
        await expect
          .poll(() => findOtherMoods(page, second, [first]))
          .toEqual([]);

        await tab(page, 'Settings').click();
        await changeMood(page, first.name);
        await expect
          .poll(() => findOtherMoods(page, first, [second]))
          .toEqual([]);
      }
    });
  }
});
