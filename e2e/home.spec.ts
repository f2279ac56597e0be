import { cosy } from '@/mood/records/cosy';
import { spooky } from '@/mood/records/spooky';
import {
  button,
  changeMood,
  comeToRest,
  filmCards,
  openApp,
  tab,
  TABS,
} from './support/app';
import { expect, test } from './support/fixtures';
import { opaque, paperOnShow } from './support/moodColours';
import { titleAt } from './standIn/titles';

test('acceptance check 1: Fresh install', async ({ page }) => {
  await openApp(page);
  await expect(tab(page, 'Magazine')).toHaveAttribute('aria-selected', 'true');
  await expect(tab(page, 'Trending')).toHaveAttribute('aria-selected', 'true');
  await expect(filmCards(page).first()).toContainText(
    titleAt('trending', 0).name,
  );
  await expect(page.getByText(/^Sample films/)).toHaveCount(0);

  await tab(page, 'Notebook').click();
  await expect(page.getByText(cosy.voice.emptyFilms)).toBeInViewport();
  await expect(page.getByText(cosy.voice.emptyPosters)).toBeInViewport();
});

test('acceptance check 2: Layout switch', async ({ launch }) => {
  const before = await launch();
  await openApp(before);
  await tab(before, 'Ticket').click();
  await expect(filmCards(before).first()).toContainText('Admit one');

  const page = await launch();
  await openApp(page);
  await expect(filmCards(page).first()).toContainText('Admit one');
});

test.describe('on the sample', () => {
  test.use({ build: 'sample' });

  test('acceptance check 3: Mood change', async ({ page }) => {
    await openApp(page);
    await changeMood(page, 'Spooky');

    for (const name of TABS) {
      await tab(page, name).click();
      await expect(
        page.getByRole('heading', {
          level: 1,
          name: name === 'Home' ? spooky.voice.greeting : name,
        }),
      ).toHaveCSS('color', opaque(spooky.ink));
      await expect(paperOnShow(page)).toHaveCSS(
        'background-color',
        opaque(spooky.background),
      );
    }

    await tab(page, 'Home').click();
    await tab(page, 'Mood').click();
    await expect(
      page.getByRole('heading', { name: spooky.voice.heading }),
    ).toBeVisible();
    await comeToRest(page);
    const names = await filmCards(page).evaluateAll(cards =>
      cards.map(card => card.ariaLabel!),
    );
    expect(names.length).toBeGreaterThanOrEqual(4);
    for (const name of names) {
      await button(page, name).click();
      await expect(
        page
          .getByText(/Horror|Thriller/)
          .filter({ visible: true })
          .first(),
      ).toBeVisible();
      await button(page, 'Back').click();
    }
  });

  test('says that the films are samples, and asks nobody for them', async ({
    page,
    standIn,
  }) => {
    await openApp(page);
    await filmCards(page).first().waitFor();
    await expect(page.getByText(/^Sample films/)).toBeVisible();
    expect(standIn.requests).toEqual([]);
  });

  test('tickets follow one another closely after a switch from Magazine', async ({
    page,
  }) => {
    await openApp(page);
    await filmCards(page).first().waitFor();
    await tab(page, 'Ticket').click();
    await comeToRest(page);
    const tops = await filmCards(page).evaluateAll(cards =>
      cards.map(card => card.getBoundingClientRect().top).sort((a, b) => a - b),
    );
    expect(tops[3]! - tops[0]!).toBeLessThan(420);
  });
});

for (const [label, list] of [
  ['Now playing', 'nowPlaying'],
  ['Popular', 'popular'],
  ['Upcoming', 'upcoming'],
] as const) {
  test(`the ${label} chip shows its list`, async ({ page }) => {
    await openApp(page);
    await tab(page, label).click();
    await expect(filmCards(page).first()).toContainText(titleAt(list, 0).name);
  });
}

test('the other screens arrive by themselves after a failed download', async ({
  page,
}) => {
  await page.route(/deferredParts/, route => route.abort(), { times: 1 });
  await openApp(page);
  await tab(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
