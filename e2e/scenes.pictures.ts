import { MOODS } from '@/mood/moods';
import { pictureOf, SCENES, showScene } from './scenes';
import { test } from './support/fixtures';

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
