import { filmCards, openMoodPicker, tab } from '../support/app';
import type { Scene } from './types';

const layout = (name: string): Scene => ({
  name: `Home, ${name}`,
  reach: async page => {
    await tab(page, name).click();
    await filmCards(page).first().waitFor();
  },
});

export const homeScenes: Scene[] = [
  layout('Magazine'),
  layout('Ticket'),
  layout('Mood'),
  {
    name: 'Mood picker',
    reach: async page => {
      await filmCards(page).first().waitFor();
      await openMoodPicker(page);
    },
  },
];
