import type { Page } from '@playwright/test';
import { noise } from '@/mood/scatter';
import { STAND_IN_HOSTS } from './standIn';
import { button, comeToRest, filmCards, openApp, tab } from './support/app';
import { setOffline } from './support/discovery';
import { addSticker, posterCanvas, savePoster } from './support/editor';
import { expect, test } from './support/fixtures';

const SEED = Number(process.env.WALK_SEED ?? 1895);
const STEPS = 500;
const WORDS = [
  'al',
  '  GARDEN ',
  'Amélie 🎬',
  '千と千尋',
  '<b>&"%_\\',
  'zzqx',
  'x'.repeat(300),
  '',
];
/** The walk never asks for a loss, so anything missing at its end was lost. */
const DESTROYS = /^(Remove|Delete)$/;

/** The middles of the controls that a finger could press now. */
const reachableControls = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[role=button], [role=tab], [role=radio], [role=switch], [role=slider], [role=menuitem], input, textarea',
      ),
    ].flatMap(control => {
      const box = control.getBoundingClientRect();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      const name = control.ariaLabel ?? control.textContent;
      const unsaves =
        name === 'Save to notebook' && control.ariaChecked === 'true';
      return control.contains(document.elementFromPoint(x, y)) && !unsaves
        ? [{ x, y, name, isField: control.matches('input, textarea') }]
        : [];
    }),
  );

async function countSaved(page: Page) {
  await page.reload();
  await tab(page, 'Notebook').click();
  await comeToRest(page);
  const count = async (heading: string, showAll: RegExp) => {
    const isLong = await button(page, showAll).isVisible();
    if (isLong) await button(page, showAll).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await comeToRest(page);
    const posters = await button(page, /, poster$/).count();
    const all = await button(page, /^Menu for/).count();
    if (isLong) await button(page, 'Back').click();
    return heading === 'My posters' ? posters : all - posters;
  };
  return {
    films: await count('Saved films', /all .*films/i),
    posters: await count('My posters', /all .*posters/i),
  };
}

test(`a random walk of ${STEPS} steps crashes nothing, loses nothing and calls nobody else`, async ({
  page,
  context,
  standIn,
  baseURL,
}) => {
  test.setTimeout(900_000);
  const hosts = new Set<string>();
  context.on('request', request => hosts.add(new URL(request.url()).host));
  page.on('dialog', dialog => dialog.accept());
  page.on('popup', popup => popup.close());
  let rolls = 0;
  const roll = () => noise(SEED * 100_000 + rolls++);
  const oneOf = <Item>(items: Item[]) =>
    items[Math.floor(roll() * items.length)];

  await openApp(page);
  await filmCards(page).first().click();
  await page.getByRole('switch', { name: 'Save to notebook' }).click();
  await button(page, 'Make a poster').click();
  await addSticker(page, 'Popcorn');
  await savePoster(page);

  let saved = { films: 1, posters: 1 };
  let isOffline = false;
  for (let step = 1; step <= STEPS; step++) {
    const chance = roll();
    if (chance < 0.05) {
      await setOffline(page, standIn, (isOffline = !isOffline));
    } else if (chance < 0.13) {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, (roll() - 0.35) * 1500);
    } else if (chance < 0.2 && (await posterCanvas(page).isVisible())) {
      await page.mouse.move(40 + roll() * 310, 120 + roll() * 450);
      await page.mouse.down();
      await page.mouse.move(roll() * 390, roll() * 844, { steps: 4 });
      await page.mouse.up();
    } else {
      const controls = (await reachableControls(page)).filter(
        ({ name }) => !DESTROYS.test(name),
      );
      // Long rows of choices would otherwise hold the walk on one screen.
      const waysOn = controls.filter(({ name }) =>
        /^(Back|Save|Make a poster|Watch trailer|Home|Search|Notebook|Settings)/.test(
          name,
        ),
      );
      const control = oneOf(
        roll() < 0.25 && waysOn.length > 0 ? waysOn : controls,
      );
      if (control) await page.touchscreen.tap(control.x, control.y);
      if (control?.isField) await page.keyboard.insertText(oneOf(WORDS)!);
    }
    await page.waitForTimeout(120);
    await expect(
      page.getByText('This page could not be shown'),
      `step ${step}`,
    ).toHaveCount(0);

    if (step % 100 === 0) {
      await setOffline(page, standIn, (isOffline = false));
      const now = await countSaved(page);
      expect(now.films).toBeGreaterThanOrEqual(saved.films);
      expect(now.posters).toBeGreaterThanOrEqual(saved.posters);
      saved = now;
    }
  }

  const allowed = ['', new URL(baseURL!).host, ...STAND_IN_HOSTS];
  expect([...hosts].filter(host => !allowed.includes(host))).toEqual([]);
});
