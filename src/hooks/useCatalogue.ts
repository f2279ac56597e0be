import { createContext, use } from 'react';
import type { Catalogue } from '@/services/catalogue/types';

export const CatalogueContext = createContext<Catalogue | null>(null);

export function useCatalogue() {
  const catalogue = use(CatalogueContext);
  if (!catalogue) throw new Error('useCatalogue needs a CatalogueProvider.');
  return catalogue;
}
