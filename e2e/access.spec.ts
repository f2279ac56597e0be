import { AxeBuilder } from '@axe-core/playwright';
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

    test('clips nothing at 320 px wide', async ({
      page,
      standIn,
    }, testInfo) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await showScene(scene, page, standIn);
      await page.screenshot({ path: testInfo.outputPath('narrow.png') });
      expect(await findClippedText(page)).toEqual([]);
    });

    test('clips nothing with text at 200%', async ({
      page,
      standIn,
    }, testInfo) => {
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.enable');
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await showScene(scene, page, standIn);
      await page.screenshot({ path: testInfo.outputPath('large-text.png') });
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      expect(await findClippedText(page)).toEqual([]);
    });
  });
}

test('a window made wide shows a centred page', async ({ page }) => {
  await openApp(page);
  await filmCards(page).first().waitFor();
  await page.setViewportSize({ width: 1280, height: 800 });
  await comeToRest(page);

  const cover = (await filmCards(page).first().locator('img').boundingBox())!;
  expect(cover.width).toBeGreaterThan(480);
  expect(cover.width).toBeLessThan(560);
  expect(Math.abs(cover.x + cover.width / 2 - 640)).toBeLessThan(10);
});
