import type { Review } from '@/types/film';
import type { SampleTitle } from './types';

const WRITTEN_AT = '2026-01-01T12:00:00.000Z';

const REVIEWS: Record<string, Pick<Review, 'rating' | 'content'>[]> = {
  'spirited-away': [
    {
      rating: 10,
      content: [
        'Everyone remembers the bathhouse: the steam, the soot, the guests squeezing into the lift. What stays with me is **the train**. Late on, just when another film would start its chase, this one buys a ticket, sits down and looks out of the window at a flooded plain.',
        'Nothing happens for several minutes. Shadows get off at small stations, and the light goes. A child who began the day whining in the back of a car is now quietly on her way to apologise for somebody else, and we are given the time to notice.',
        'It helps that nobody here is only a villain. The witch dotes on her baby, the monster is lonely, and the foulest customer of the night turns out to be a river that people have filled with rubbish. The girl defeats none of them. She is polite, she works hard, and she *remembers their names*.',
        'See it on the largest screen that you can find, and eat first.',
      ].join('\n\n'),
    },
    {
      rating: 9,
      content:
        'Frightening at seven, funny at twelve, and oddly moving once you have had a first job.',
    },
    { rating: null, content: 'I have not trusted an unattended buffet since.' },
  ],
  dune: [
    {
      rating: 8,
      content:
        'Half a story, told at twice the size. The sound alone leaves sand in your shoes.',
    },
    {
      rating: 7,
      content: 'Grave, handsome and in no hurry. Have the second part ready.',
    },
  ],
  'grand-budapest': [
    {
      rating: 9,
      content:
        'Built like a pastry, with something bitter in the middle that you taste only afterwards.',
    },
  ],
  'men-in-black': [
    {
      rating: 8,
      content:
        'Saves the world in an hour and a half, and treats it as paperwork. More films should.',
    },
  ],
  jaws: [
    {
      rating: 9,
      content:
        'The best scene is three men comparing scars. The shark has the sense to wait outside.',
    },
  ],
  amelie: [
    {
      rating: 8,
      content:
        'Sweet enough to crack with a spoon. You will want to be nicer to your neighbours for a week.',
    },
  ],
  interstellar: [
    {
      rating: 9,
      content:
        'All that physics, and the moment that undoes you is a man catching up on his messages.',
    },
  ],
  alien: [
    {
      rating: 10,
      content:
        'A haunted house that nobody can leave, and one sensible person whom nobody listens to.',
    },
  ],
  totoro: [
    {
      rating: null,
      content:
        'No villain and hardly a plot. Keep it for the day when you need it.',
    },
  ],
  'social-network': [
    { rating: 8, content: 'People talking in rooms, cut like a car chase.' },
  ],
  shawshank: [
    {
      rating: 9,
      content: 'It earns its ending the slow way, as its hero does.',
    },
  ],
  'before-sunrise': [
    {
      rating: 9,
      content:
        'Watch the listening booth, where each looks only while the other looks away.',
    },
  ],
};

export const reviewsOf = ({ slug, tmdbId }: SampleTitle): Review[] =>
  (REVIEWS[slug] ?? []).map((review, index) => ({
    ...review,
    id: `${slug}-${index + 1}`,
    tmdbId,
    author: `sample_review_${index + 1}`,
    createdAt: WRITTEN_AT,
  }));
