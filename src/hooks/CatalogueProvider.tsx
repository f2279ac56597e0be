import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { purgeCatalogueCache } from '@/services/catalogue/cache/database';
import type { Catalogue } from '@/services/catalogue/types';
import { createQueryClient } from './catalogue/queryClient';
import { useDeviceSignals } from './catalogue/useDeviceSignals';
import { CatalogueContext } from './useCatalogue';

/** Tidying waits until the first screen has had the device to itself. */
const TIDY_AFTER_MS = 5000;

export function CatalogueProvider({
  catalogue,
  children,
}: PropsWithChildren<{ catalogue: Catalogue }>) {
  const [client] = useState(createQueryClient);
  useDeviceSignals();

  useEffect(() => {
    const timer = setTimeout(purgeCatalogueCache, TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <QueryClientProvider client={client}>
      <CatalogueContext value={catalogue}>{children}</CatalogueContext>
    </QueryClientProvider>
  );
}
