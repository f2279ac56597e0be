import { existsSync, readFileSync } from 'node:fs';
import kebabCase from 'lodash/kebabCase';
import { MOODS } from '@/mood/moods';
import type { Mood } from '@/mood/types';
import { SCENES, showScene } from './scenes';
import type { Scene } from './scenes/types';
import { test } from './support/fixtures';

const pictureOf = (scene: Scene, mood: Mood) =>
  `build/scenes/${kebabCase(scene.name)}-${mood.id}.png`;

const row = (scene: Scene) =>
  MOODS.filter(mood => existsSync(pictureOf(scene, mood)))
    .map(
      mood =>
        `<figure><img src="data:image/png;base64,${readFileSync(pictureOf(scene, mood), 'base64')}"><figcaption>${scene.name} · ${mood.name}</figcaption></figure>`,
    )
    .join('');

const sheet = (scenes: Scene[]) => `
  <style>
    body { margin: 12px; background: #6f6d67; color: white; font: 14px sans-serif; }
    section { display: grid; grid-template-columns: repeat(${MOODS.length}, 1fr); gap: 12px; }
    figure { margin: 0 0 12px; text-align: center; }
    img { width: 100%; border-radius: 18px; }
  </style>
  ${scenes.map(scene => `<section>${row(scene)}</section>`).join('')}`;

// The sheet comes last, so these run in order.
test.describe.configure({ mode: 'default' });

for (const scene of SCENES) {
  test.describe(scene.name, () => {
    test.use({ build: scene.build ?? 'sample' });

    for (const mood of MOODS) {
      test(mood.name, async ({ page, standIn }) => {
        await showScene(scene, page, standIn, { moodId: mood.id });
        await page.screenshot({ path: pictureOf(scene, mood) });
      });
    }
  });
}

test('contact sheet', async ({ page }) => {
  await page.setViewportSize({ width: 1800, height: 600 });
  await page.setContent(sheet(SCENES));
  await page.screenshot({ path: 'build/contact-sheet.png', fullPage: true });
});
