import type { TrailerLinks } from '@/types/film';

export const EMBED_ORIGIN = 'https://www.youtube-nocookie.com';

const embedPage = (key: string) =>
  `${EMBED_ORIGIN}/embed/${encodeURIComponent(key)}`;

export const NO_TRAILER: TrailerLinks = {
  trailerUrl: null,
  spareTrailerUrls: [],
  trailerExternalUrl: null,
};

export const youTubeTrailer = (
  key: string,
  spareKeys: string[] = [],
): TrailerLinks => ({
  trailerUrl: embedPage(key),
  spareTrailerUrls: spareKeys.map(embedPage),
  trailerExternalUrl: `https://www.youtube.com/watch?v=${encodeURIComponent(key)}`,
});

export const vimeoTrailer = (key: string): TrailerLinks => ({
  ...NO_TRAILER,
  trailerExternalUrl: `https://vimeo.com/${encodeURIComponent(key)}`,
});

export const youTubeSearch = (words: string): TrailerLinks => ({
  ...NO_TRAILER,
  trailerExternalUrl: `https://www.youtube.com/results?search_query=${encodeURIComponent(words)}`,
});
