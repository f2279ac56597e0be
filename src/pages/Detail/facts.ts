import type { MovieSummary } from '@/types/film';
import { formatRating } from '@/utils/filmLabel';

const joinKnown = (parts: unknown[], separator: string) =>
  parts.filter(Boolean).join(separator);

// No-break spaces, so that a line only ever wraps between two facts.
function formatRuntime(minutes: number) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return joinKnown(
    [hours && `${hours}\u00A0h`, rest && `${rest}\u00A0min`],
    '\u00A0',
  );
}

/** "1999 · 2 h 16 min · ★ 8.2", less whatever is not known. */
export const factsLine = (
  { year, mediaType, rating }: MovieSummary,
  runtime?: number | null,
) =>
  joinKnown(
    [
      year,
      mediaType === 'tv' ? 'Series' : runtime && formatRuntime(runtime),
      rating && `★\u00A0${formatRating(rating)}`,
    ],
    ' · ',
  );
