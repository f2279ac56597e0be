import { SPECIAL } from '../standIn/titles';
import { button, filmCards } from '../support/app';
import { openTitle, searchFor, setOffline } from '../support/discovery';
import type { Scene } from './types';

export const discoveryScenes: Scene[] = [
  {
    name: 'Search, recent queries',
    reach: async page => {
      for (const words of ['the', 'alien']) {
        await searchFor(page, words);
        await filmCards(page).first().waitFor();
        await button(page, 'Clear search').click();
      }
    },
  },
  {
    name: 'Search, results',
    reach: async page => {
      await searchFor(page, 'the');
      await filmCards(page).first().waitFor();
    },
  },
  {
    name: 'Search, no matches',
    reach: async page => {
      await searchFor(page, 'zzqx');
      await page.getByText('no matches').waitFor();
    },
  },
  {
    name: 'Detail',
    reach: async page => {
      await filmCards(page).first().click();
      await page.getByRole('heading', { name: 'Cast' }).waitFor();
    },
  },
  {
    name: 'Detail, reviews',
    build: 'tmdb',
    reach: async page => {
      await openTitle(page, SPECIAL.noTrailer);
      await page
        .getByRole('article')
        .first()
        .evaluate(review => review.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'Trailer, not embeddable',
    build: 'tmdb',
    reach: async page => {
      await openTitle(page, SPECIAL.unembeddable);
      await button(page, 'Watch trailer').click();
      await button(page, 'Open YouTube').waitFor();
    },
  },
  {
    name: 'Home, failing with cached films',
    build: 'tmdb',
    reach: async (page, standIn) => {
      await filmCards(page).first().waitFor();
      standIn.behave({ fault: 503 });
      await button(page, 'Refresh').click();
      await page.getByText('TMDB had a fault').first().waitFor();
    },
  },
  {
    name: 'Home, offline with nothing cached',
    build: 'tmdb',
    prepare: standIn => standIn.behave({ fault: 'drop' }),
    reach: async (page, standIn) => {
      await button(page, 'Retry').waitFor();
      await setOffline(page, standIn, true);
      await page.getByText('Connect to fill your notebook').waitFor();
    },
  },
];
