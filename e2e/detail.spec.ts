import { SPECIAL, titleAt } from './standIn/titles';
import { button, comeToRest, openApp } from './support/app';
import { filmCard, openTitle, setOffline } from './support/discovery';
import { expect, test } from './support/fixtures';

const FILM = titleAt('trending', 1);

test('acceptance check 6: Detail', async ({ page }) => {
  await openApp(page);
  await filmCard(page, FILM.name).click();
  await expect(page.getByText(`aboard ${FILM.name} asks`)).toBeVisible();
  await expect(page.getByText(/1\sh\s52\smin/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(10);

  const review = page.getByRole('article').first();
  await expect(review).toContainText('@reader1 · 8/10');
  await expect(review).not.toContainText('the very last word');
  await review.getByRole('button', { name: 'Read more' }).click();
  await expect(review).toContainText('And that is the very last word.');
  await expect(review).not.toContainText(/[*_#<>[\]]|&amp;/);
});

test('every page of reviews can be reached, in English where there are no others', async ({
  page,
}) => {
  await openApp(page, { language: 'de-DE' });
  await filmCard(page, `${FILM.name} \\(de\\)`).click();
  for (const count of [20, 40]) {
    await expect(page.getByRole('article')).toHaveCount(count);
    await button(page, 'More reviews').click();
  }
  await expect(page.getByRole('article')).toHaveCount(45);
  await expect(button(page, 'More reviews')).toHaveCount(0);
});

test('it opens with what the card knew, and catches up when the network returns', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await filmCard(page, FILM.name).waitFor();
  await setOffline(page, standIn, true);
  await filmCard(page, FILM.name).click();
  await expect(page.getByRole('heading', { name: FILM.name })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(page.getByText('No reviews yet')).toHaveCount(0);

  await setOffline(page, standIn, false);
  await expect(page.getByRole('listitem')).toHaveCount(10);
});

test("its poster is the card's copy, with no second download", async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await filmCard(page, FILM.name).click();
  await page.getByRole('heading', { name: 'Cast' }).waitFor();
  await comeToRest(page);
  const sizes = standIn.requests
    .map(url => url.pathname)
    .filter(path => path.includes(`${FILM.id}poster`));
  expect(new Set(sizes).size).toBe(1);
});

test('film 605 and series 605 stay two titles', async ({ page }) => {
  await openApp(page);
  await openTitle(page, SPECIAL.film605);
  await button(page, 'Back').click();
  await openTitle(page, SPECIAL.series605);
  await expect(
    page.getByRole('heading', { name: SPECIAL.series605.name }),
  ).toBeVisible();
  await expect(page.getByText(/· Series ·/)).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Passenger 1');
});

test('what is not known is left out', async ({ page }) => {
  await openApp(page);
  await openTitle(page, SPECIAL.sparse);
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expect(
    page.getByText(/\b(0|NaN|null|undefined|Cast)\b/).filter({ visible: true }),
  ).toHaveCount(0);
});
