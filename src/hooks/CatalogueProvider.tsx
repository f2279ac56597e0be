import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import type { Catalogue } from '@/services/catalogue/types';
import { useCacheUpkeep } from './catalogue/useCacheUpkeep';
import { useDeviceSignals } from './catalogue/useDeviceSignals';
import { CatalogueContext } from './useCatalogue';

export function CatalogueProvider({
  catalogue,
  client,
  children,
}: PropsWithChildren<{ catalogue: Catalogue; client: QueryClient }>) {
  useDeviceSignals();
  useCacheUpkeep();

  return (
    <QueryClientProvider client={client}>
      <CatalogueContext value={catalogue}>{children}</CatalogueContext>
    </QueryClientProvider>
  );
}
