import type { Page } from '@playwright/test';
import { titleAt } from './standIn/titles';
import { button, comeToRest, filmCards, openApp } from './support/app';
import { filmCard, scrollTo, setOffline } from './support/discovery';
import { expect, test } from './support/fixtures';

const HOUR = 60 * 60 * 1000;

const trending = (page: Page, place: number) =>
  filmCard(page, titleAt('trending', place).name);

/** The same notebook, opened once its lists have expired. */
async function reopenLater(page: Page) {
  await page.clock.setSystemTime(Date.now() + 7 * HOUR);
  await page.reload();
}

test("Home's first screen takes two requests, and none after a relaunch", async ({
  launch,
  standIn,
}) => {
  for (let visit = 0; visit < 2; visit++) {
    const page = await launch();
    await openApp(page);
    await page.getByText('The end of the line').waitFor();
    await comeToRest(page);
    expect(standIn.apiRequests()).toHaveLength(2);
  }
});

test('a list pages to a clean end, and Back returns to the same place', async ({
  page,
  standIn,
}) => {
  standIn.behave({ length: 50 });
  await openApp(page);
  await scrollTo(page, trending(page, 31));
  await comeToRest(page);
  const before = await trending(page, 31).boundingBox();
  await trending(page, 31).click();
  await button(page, 'Back').click();
  await comeToRest(page);
  expect(await trending(page, 31).boundingBox()).toEqual(before);

  await scrollTo(page, page.getByText('The end', { exact: true }));
  await expect(trending(page, 49)).toBeVisible();
  const pages = standIn.apiRequests().map(url => url.searchParams.get('page'));
  expect(pages.filter(Boolean)).toEqual(['1', '2', '3']);
});

test('Refresh brings the new list', async ({ page, standIn }) => {
  await openApp(page);
  await trending(page, 0).waitFor();
  standIn.behave({ shift: 100 });
  await button(page, 'Refresh').click();
  await expect(trending(page, 100)).toBeVisible();
  await expect(trending(page, 0)).toHaveCount(0);
});

test('a stale list shows at once, and holds still under a reader', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await trending(page, 0).waitFor();
  const answer = standIn.holdAnswers();
  standIn.behave({ shift: 100 });
  await reopenLater(page);
  await scrollTo(page, trending(page, 9));
  await comeToRest(page);
  const before = await trending(page, 9).boundingBox();

  const answered = page.waitForResponse(/trending/);
  answer();
  await answered;
  await comeToRest(page);
  expect(await trending(page, 9).boundingBox()).toEqual(before);
  await scrollTo(page, trending(page, 100));
});

test('offline, cached films show under a note that goes when the network returns', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await trending(page, 0).waitFor();
  standIn.behave({ fault: 'drop', shift: 100 });
  await reopenLater(page);
  await expect(page.getByRole('alert').first()).toContainText(
    'TMDB cannot be reached',
  );
  await setOffline(page, standIn, true);
  await expect(page.getByRole('alert').first()).toContainText(
    'You are offline',
  );
  await expect(trending(page, 0)).toBeVisible();

  await setOffline(page, standIn, false);
  await expect(trending(page, 100)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const [fault, words, tries] of [
  [401, 'Service unavailable', 1],
  [404, 'Not found on TMDB', 1],
  [429, 'TMDB is busy', 3],
  [503, 'TMDB had a fault', 1],
  ['silence', 'TMDB took too long to answer', 1],
  ['signInPage', 'This network wants you to sign in', 1],
] as const) {
  test(`${fault} is named on the page, and Retry recovers`, async ({
    page,
    standIn,
  }) => {
    standIn.behave({ fault });
    await openApp(page);
    await expect(page.getByRole('alert')).toContainText(words);
    await expect(filmCards(page)).toHaveCount(0);
    expect(standIn.apiRequests()).toHaveLength(tries);

    standIn.behave({ fault: null });
    await button(page, 'Retry').click();
    await expect(trending(page, 0)).toBeVisible();
  });
}
