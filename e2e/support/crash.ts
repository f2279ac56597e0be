import type { Page } from '@playwright/test';
import { button, tab } from './app';

/** Makes Settings' Region page throw `message`, by breaking a built-in that it draws with. */
export async function crashRegionPage(page: Page, message: string) {
  await tab(page, 'Settings').click();
  await button(page, /^Region/).waitFor();
  const mend = await page.evaluateHandle(text => {
    const { normalize } = String.prototype;
    const { error } = console;
    Reflect.set(String.prototype, 'normalize', () => {
      throw new RangeError(text);
    });
    // React reports the crash, and this one is meant.
    console.error = () => undefined;
    return () => {
      Reflect.set(String.prototype, 'normalize', normalize);
      console.error = error;
    };
  }, message);
  await button(page, /^Region/).click();
  await page.getByText('This page could not be shown').waitFor();
  await mend.evaluate(run => run());
}
