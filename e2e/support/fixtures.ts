import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { createStandIn, type StandIn } from '../standIn';
import { chromiumPath } from './chromium';
import { serveFolder, serveOutsideWorld } from './servers';

export type Build = 'sample' | 'tmdb';

interface TestFixtures {
  /** Which build the test drives. `tmdb` talks to the stand-in. */
  build: Build;
  standIn: StandIn;
  /** Console errors and uncaught exceptions. A test fails if any are left here. */
  errors: string[];
  /** Ends the browser that it last started, and starts a new one on the same profile. */
  launch: () => Promise<Page>;
}

interface WorkerFixtures {
  outsideWorld: { standIn: StandIn; browserArgs: string[] };
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', event => errors.push(String(event.error().stack)));
  context.on('console', message => {
    // The browser logs each failed request itself, and tests fail requests on purpose.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  build: ['tmdb', { option: true }],

  outsideWorld: [
    async ({}, provide) => {
      const world = { standIn: createStandIn(), browserArgs: [] as string[] };
      const server = await serveOutsideWorld((request, response) =>
        world.standIn.handle(request, response),
      );
      world.browserArgs = server.browserArgs;
      await provide(world);
      server.close();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ outsideWorld }, provide) =>
      provide({
        executablePath: chromiumPath(),
        // With no graphics card, emulating one for every frame is far slower than plain software.
        args: [...outsideWorld.browserArgs, '--disable-gpu-compositing'],
      }),
    { scope: 'worker' },
  ],

  baseURL: async ({ build }, provide) => {
    const site = await serveFolder(`build/${build}`);
    await provide(site.url);
    site.close();
  },

  standIn: [
    async ({ outsideWorld }, provide) => {
      outsideWorld.standIn = createStandIn();
      await provide(outsideWorld.standIn);
    },
    { auto: true },
  ],

  errors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  context: async ({ context, errors }, provide) => {
    collectErrors(context, errors);
    await provide(context);
  },

  launch: async ({ playwright, launchOptions, errors }, provide, testInfo) => {
    let context: BrowserContext | undefined;
    await provide(async () => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        launchOptions,
      );
      collectErrors(context, errors);
      return context.pages()[0]!;
    });
    await context?.close();
  },
});

export { expect };
