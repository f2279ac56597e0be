const HOUR_MS = 60 * 60 * 1000;

export const LIST_LIFETIME_MS = 6 * HOUR_MS;
export const DETAIL_LIFETIME_MS = 24 * HOUR_MS;
/** TMDB's terms allow nothing to be kept for more than six months. */
const KEEP_MS = 180 * 24 * HOUR_MS;

/** A date in the future means that the clock was put back, and proves nothing. */
export function isFresh(fetchedAt: string, lifetime: number) {
  const age = Date.now() - Date.parse(fetchedAt);
  return age >= 0 && age < lifetime;
}

export const oldestKept = () => new Date(Date.now() - KEEP_MS).toISOString();
