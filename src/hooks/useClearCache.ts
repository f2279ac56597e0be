import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { clearCatalogueCache } from '@/services/catalogue/cache/database';
import { CATALOGUE } from './catalogue/queryClient';

/** Gives a function that forgets every cached list, detail and picture. The notebook is elsewhere. */
export function useClearCache() {
  const client = useQueryClient();

  return async () => {
    const queries = { queryKey: [CATALOGUE] };
    await client.cancelQueries(queries);
    await Promise.all([
      clearCatalogueCache(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
    // Not awaited: screens on show load again, which may take as long as the network likes.
    void client.resetQueries(queries);
  };
}
