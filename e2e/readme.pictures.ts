import type { Page } from '@playwright/test';
import { MOODS } from '@/mood/moods';
import {
  button,
  changeMood,
  comeToRest,
  filmCards,
  openApp,
  openMoodPicker,
  tab,
  closeSheet,
} from './support/app';
import {
  leaveToTabs,
  makeWholePoster,
  posterCanvas,
  savePoster,
} from './support/editor';
import { test } from './support/fixtures';

test.use({
  build: 'sample',
  deviceScaleFactor: 2,
  viewport: { width: 390, height: 800 },
});

async function shoot(page: Page) {
  await page.mouse.move(0, 0);
  await comeToRest(page);
  return (
    await page.screenshot({ style: '[role=status] { display: none }' })
  ).toString('base64');
}

async function mount(page: Page, shots: string[], name: string) {
  await page.goto('about:blank');
  await page.setViewportSize({ width: 1000, height: 100 });
  await page.setContent(`
    <style>
      body { display: flex; align-items: start; gap: 8px; margin: 8px; background: #2b2622; }
      img { flex: 1; min-width: 0; border-radius: 12px; }
    </style>
    ${shots.map(shot => `<img src="data:image/png;base64,${shot}">`).join('')}`);
  await page.screenshot({
    path: `docs/pictures/${name}.jpg`,
    fullPage: true,
    quality: 84,
  });
}

test('the six moods', async ({ page }) => {
  await openApp(page);
  const shots = [];
  for (const { name } of MOODS) {
    await changeMood(page, name);
    await tab(page, 'Mood').tap();
    shots.push(await shoot(page));
  }
  await mount(page, shots, 'moods');
});

test('the screens', async ({ page }) => {
  await openApp(page);
  await filmCards(page).first().waitFor();
  const shots = [await shoot(page)];

  await tab(page, 'Ticket').tap();
  await changeMood(page, 'Thrilled');
  await tab(page, 'Ticket').tap();
  shots.push(await shoot(page));

  await openMoodPicker(page);
  await page.getByRole('radio', { name: 'Dreamy' }).tap();
  shots.push(await shoot(page));
  await closeSheet(page);

  await filmCards(page).first().tap();
  await page.getByRole('switch', { name: 'Save to notebook' }).tap();
  shots.push(await shoot(page));

  await button(page, 'Make a poster').tap();
  await posterCanvas(page).waitFor();
  await makeWholePoster(page);
  shots.push(await shoot(page));

  await savePoster(page);
  await leaveToTabs(page);
  await tab(page, 'Notebook').tap();
  shots.push(await shoot(page));
  await mount(page, shots, 'screens');
});
