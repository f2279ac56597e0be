import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: 'build/playwright',
  globalSetup: './e2e/support/chromium.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'pictures', testDir: 'e2e', testMatch: '*.pictures.ts' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 900_000,
    },
  ],
});
