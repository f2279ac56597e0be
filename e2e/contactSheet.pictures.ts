import { readFileSync } from 'node:fs';
import { MOODS } from '@/mood/moods';
import { pictureOf, SCENES } from './scenes';
import type { Scene } from './scenes/types';
import { test } from './support/fixtures';

const row = (scene: Scene) =>
  MOODS.map(
    mood =>
      `<figure><img src="data:image/png;base64,${readFileSync(pictureOf(scene, mood), 'base64')}"><figcaption>${scene.name} · ${mood.name}</figcaption></figure>`,
  ).join('');

const sheet = (scenes: Scene[]) => `
  <style>
    body { margin: 12px; background: #6f6d67; color: white; font: 14px sans-serif; }
    section { display: grid; grid-template-columns: repeat(${MOODS.length}, 1fr); gap: 12px; }
    figure { margin: 0 0 12px; text-align: center; }
    img { width: 100%; border-radius: 18px; }
  </style>
  ${scenes.map(scene => `<section>${row(scene)}</section>`).join('')}`;

test('contact sheet', async ({ page }) => {
  await page.setViewportSize({ width: 1800, height: 600 });
  await page.setContent(sheet(SCENES));
  await page.screenshot({ path: 'build/contact-sheet.png', fullPage: true });
});
