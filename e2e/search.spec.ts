import { SPECIAL, titleAt } from './standIn/titles';
import { button, filmCards, openApp, tab } from './support/app';
import {
  filmCard,
  scrollTo,
  searchField,
  searchFor,
} from './support/discovery';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 4: Search', async ({ page, standIn }) => {
  await tab(page, 'Search').click();
  await searchField(page).pressSequentially('al');
  await expect(filmCard(page, SPECIAL.unembeddable.name)).toBeVisible();
  await expect(page.getByText(/^Person/)).toHaveCount(0);

  await searchField(page).fill('zzqx & #?');
  await expect(page.getByText('no matches')).toBeVisible();
  const asked = standIn.requests.map(url => url.searchParams.get('query'));
  expect([...new Set(asked)].filter(Boolean)).toEqual(['al', 'zzqx & #?']);
});

test('acceptance check 5: Offline search', async ({ page, context }) => {
  await tab(page, 'Search').click();
  await searchField(page).waitFor();
  await context.setOffline(true);
  await searchField(page).fill('namesake');
  await expect(page.getByRole('alert')).toContainText('offline');

  await context.setOffline(false);
  await expect(filmCards(page)).toHaveCount(2);
});

test('a failed search says so, and Retry runs it again', async ({
  page,
  standIn,
}) => {
  standIn.behave({ fault: 401 });
  await searchFor(page, 'namesake');
  await expect(page.getByRole('alert')).toContainText(
    /error – retry.*Service unavailable/,
  );

  standIn.behave({ fault: null });
  await button(page, 'Retry').click();
  await expect(filmCards(page)).toHaveCount(2);
});

test('results go on as the page scrolls', async ({ page }) => {
  await searchFor(page, ' of ');
  await scrollTo(page, filmCard(page, titleAt('trending', 70).name));
  await expect(filmCard(page, titleAt('trending', 70).name)).toBeInViewport();
});

test('recent queries outlive a relaunch, search again, and can be cleared', async ({
  page,
}) => {
  for (const text of ['NAMESAKE', 'sparse']) {
    await searchFor(page, text);
    await filmCard(page, '(Namesake the Film|Sparse)').waitFor();
    await button(page, 'Clear search').click();
    await button(page, text).waitFor();
  }
  await page.reload();
  await tab(page, 'Search').click();
  const chips = page
    .getByRole('group', { name: 'Recent searches' })
    .getByRole('button');
  await expect(chips).toHaveText(['sparse', 'NAMESAKE']);

  await chips.last().click();
  await expect(filmCards(page)).toHaveCount(2);
  await button(page, 'Clear search').click();
  await button(page, 'Clear recent searches').click();
  await expect(chips).toHaveCount(0);
});
