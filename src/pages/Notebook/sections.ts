export const SECTIONS = {
  films: {
    title: 'Saved films',
    prompt: 'emptyFilms',
    showAll: 'Show all saved films',
  },
  posters: {
    title: 'My posters',
    prompt: 'emptyPosters',
    showAll: 'Show all my posters',
  },
} as const;
