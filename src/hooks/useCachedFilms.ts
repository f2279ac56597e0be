import { skipToken, useQuery } from '@tanstack/react-query';
import { listName } from '@/services/catalogue/cache/lists';
import { loadFitting } from '@/services/catalogue/load';
import type { GenreRule, MovieSummary } from '@/types/film';
import { CATALOGUE } from './catalogue/queryClient';
import { useLocale } from './catalogue/useLocale';
import { useCatalogue } from './useCatalogue';

const NONE: MovieSummary[] = [];

/** Films already on the device that fit a rule, read afresh on each mount. It never makes a request. */
export function useCachedFilms(rule: GenreRule | undefined, limit: number) {
  const catalogue = useCatalogue();
  const locale = useLocale();
  const { data } = useQuery({
    queryKey: [CATALOGUE, 'fitting', locale, rule && listName(rule), limit],
    queryFn: rule
      ? () => loadFitting(catalogue, rule, locale, limit)
      : skipToken,
  });
  return data ?? NONE;
}
