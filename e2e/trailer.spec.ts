import { writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { playerPage, playerUrl } from '@/pages/Trailer/playerPage';
import { EMBED_ORIGIN } from '@/services/catalogue/trailerLinks';
import type { Settings } from '@/store/settings';
import { SPECIAL, type Title } from './standIn/titles';
import { button, openApp } from './support/app';
import { openTitle, player } from './support/discovery';
import { expect, test } from './support/fixtures';
import { serveFolder } from './support/servers';

async function watch(page: Page, title: Title, settings?: Partial<Settings>) {
  await openApp(page, settings);
  await openTitle(page, title);
  await button(page, 'Watch trailer').click();
}

test('acceptance check 7: Trailer', async ({ page }) => {
  await watch(page, SPECIAL.film605);
  await expect(player(page).getByRole('status')).toHaveText('Playing');
  await player(page).getByRole('button', { name: 'Pause' }).click();
  await expect(player(page).getByRole('status')).toHaveText('Paused');

  await button(page, 'Back').click();
  await expect(page.locator('iframe')).toHaveCount(0);
  await button(page, 'Back').click();
  await openTitle(page, SPECIAL.noTrailer);
  await expect(page.getByText('No trailer available')).toBeVisible();
});

test('with autoplay off it waits for Play', async ({ page }) => {
  await watch(page, SPECIAL.film605, { autoplayTrailer: false });
  await expect(player(page).getByRole('status')).toHaveText('Paused');
});

test('a refused trailer gives way to the next', async ({ page }) => {
  await watch(page, SPECIAL.secondTrailer);
  await expect(page.locator('iframe')).toHaveAttribute('src', /embed\/second/);
  await expect(player(page).getByRole('status')).toHaveText('Playing');
});

test('with none left, it offers the video site', async ({ page }) => {
  await watch(page, SPECIAL.unembeddable);
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open YouTube').click();
  await expect(await opened).toHaveURL(
    'https://www.youtube.com/watch?v=refused',
  );
});

for (const [key, events] of [
  ['movie605', ['ready']],
  ['refused', ['ready', 'failed']],
] as const) {
  test(`the phone's own page reports ${events.join(', then ')}`, async ({
    page,
  }, testInfo) => {
    const site = await serveFolder(testInfo.outputPath());
    const url = playerUrl(`${EMBED_ORIGIN}/embed/${key}`, true, site.url);
    writeFileSync(testInfo.outputPath('index.html'), playerPage(url));
    const heard: string[] = [];
    await page.exposeFunction('postToApp', (event: string) =>
      heard.push(event),
    );
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: event => postToApp(event) }',
    );
    await page.goto(site.url);
    await expect.poll(() => heard).toEqual(events);
    site.close();
  });
}
