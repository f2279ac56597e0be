import { QueryClient } from '@tanstack/react-query';
import { CatalogueError } from '@/services/catalogue/types';

/** Every key of catalogue data starts with this. */
export const CATALOGUE = 'catalogue';

const RATE_LIMIT_WAITS_MS = [2000, 4000];

export function createQueryClient() {
  // Queries read the device too, so they must not pause while it is offline.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  client.setQueryDefaults([CATALOGUE], {
    refetchOnReconnect: true,
    retry: (failures, error) =>
      error instanceof CatalogueError &&
      error.kind === 'rateLimited' &&
      failures < RATE_LIMIT_WAITS_MS.length,
    retryDelay: failures => RATE_LIMIT_WAITS_MS[failures] ?? 0,
  });
  return client;
}

/** A `staleTime` that counts from the request, not from when the cache handed the answer over. */
export const lifeLeft = (
  fetchedAt: string | undefined,
  lifetime: number,
  receivedAt: number,
) => (fetchedAt ? Date.parse(fetchedAt) + lifetime - receivedAt : 0);
