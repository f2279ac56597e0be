import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import type { Catalogue } from '@/services/catalogue/types';
import { createQueryClient } from './catalogue/queryClient';
import { useCacheUpkeep } from './catalogue/useCacheUpkeep';
import { useDeviceSignals } from './catalogue/useDeviceSignals';
import { CatalogueContext } from './useCatalogue';

export function CatalogueProvider({
  catalogue,
  children,
}: PropsWithChildren<{ catalogue: Catalogue }>) {
  const [client] = useState(createQueryClient);
  useDeviceSignals();
  useCacheUpkeep();

  return (
    <QueryClientProvider client={client}>
      <CatalogueContext value={catalogue}>{children}</CatalogueContext>
    </QueryClientProvider>
  );
}
