import type { TrailerLinks } from '@/types/film';

export const NO_TRAILER: TrailerLinks = {
  trailerUrl: null,
  trailerExternalUrl: null,
};

export const youTubeTrailer = (key: string): TrailerLinks => ({
  trailerUrl: `https://www.youtube-nocookie.com/embed/${encodeURIComponent(key)}`,
  trailerExternalUrl: `https://www.youtube.com/watch?v=${encodeURIComponent(key)}`,
});

export const vimeoTrailer = (key: string): TrailerLinks => ({
  trailerUrl: null,
  trailerExternalUrl: `https://vimeo.com/${encodeURIComponent(key)}`,
});

export const youTubeSearch = (words: string): TrailerLinks => ({
  trailerUrl: null,
  trailerExternalUrl: `https://www.youtube.com/results?search_query=${encodeURIComponent(words)}`,
});
