export interface SampleTitle {
  /** Negative, so it never meets TMDB's. Stored in notebooks, so it never changes. */
  tmdbId: number;
  /** Names the title's pictures, whose paths notebooks also store. */
  slug: string;
  title: string;
  year: number;
  runtime: number | null;
  /** Our own figure, not TMDB's. */
  rating: number;
  genreIds: number[];
  tagline: string;
  overview: string;
  /** Each actor's part, in billing order. */
  cast: Record<string, string>;
  trailerKey?: string;
}
