import type { Page } from '@playwright/test';
import { button, tab } from '../support/app';
import { addSticker, addText, radio, startPoster } from '../support/editor';
import type { Scene } from './types';

const inEditor = (
  name: string,
  act: (page: Page) => Promise<unknown>,
): Scene => ({
  name: `Editor, ${name}`,
  reach: async page => {
    await startPoster(page);
    await act(page);
  },
});

export const editorScenes: Scene[] = [
  inEditor('Slideshow', page => radio(page, 'Backdrop 2').waitFor()),
  inEditor('Filters', async page => {
    await tab(page, 'Filters').click();
    await page.getByRole('radio').nth(1).click();
  }),
  inEditor('Text', page => addText(page, 'Friday night')),
  inEditor('Draw', page => tab(page, 'Draw').click()),
  inEditor('Stickers', page => addSticker(page, 'Popcorn')),
  inEditor('adding text', async page => {
    await tab(page, 'Text').click();
    await button(page, 'Add text').click();
    await page.getByRole('textbox').fill('Friday night');
  }),
  inEditor('Export', async page => {
    await button(page, 'Export').click();
    await page.getByRole('menuitem').waitFor();
  }),
  inEditor('leaving', async page => {
    await addSticker(page, 'Popcorn');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').waitFor();
  }),
];
