import AxeBuilder from '@axe-core/playwright';
import { SCENES, showScene } from './scenes';
import { comeToRest, filmCards, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { findClippedText, findSmallTargets } from './support/layoutFaults';

for (const scene of SCENES) {
  test.describe(scene.name, () => {
    test.use({ build: scene.build ?? 'sample' });

    test('has thumb-sized targets, and nothing that axe finds serious', async ({
      page,
      standIn,
    }) => {
      await showScene(scene, page, standIn);
      expect(await findSmallTargets(page)).toEqual([]);

      // The mood proofs measure contrast on real pixels, which axe cannot do over a gradient.
      const { violations } = await new AxeBuilder({ page })
        .exclude('iframe')
        .disableRules('color-contrast')
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      ).toEqual([]);
    });

    test('clips nothing at 320 px wide, or with text at 200%', async ({
      page,
      standIn,
    }, testInfo) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await showScene(scene, page, standIn);
      await page.screenshot({ path: testInfo.outputPath('narrow.png') });
      expect(await findClippedText(page)).toEqual([]);

      await page.setViewportSize({ width: 390, height: 844 });
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      await comeToRest(page);
      await page.screenshot({ path: testInfo.outputPath('large-text.png') });
      expect(await findClippedText(page)).toEqual([]);
    });
  });
}

test('a wide window shows a centred page', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page);
  const cover = (await filmCards(page).first().boundingBox())!;
  expect(cover.width).toBeLessThan(560);
  expect(Math.abs(cover.x + cover.width / 2 - 640)).toBeLessThan(10);
});
