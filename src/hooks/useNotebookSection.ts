import { useInfiniteQuery } from '@tanstack/react-query';
import { explainFailure } from '@/services/notebook/failures';
import { listPosters, type PosterEntry } from '@/services/notebook/posters';
import { listSavedFilms, type SavedFilm } from '@/services/notebook/savedFilms';
import type { NotebookSection } from '@/types/routes';
import { notebookQuery } from './useNotebook';

export type Entry = SavedFilm | PosterEntry;

const PAGE_SIZE = 40;
const LISTS = { films: listSavedFilms, posters: listPosters };

/** Reads a page at a time, so a full notebook opens as fast as a new one. */
export function useNotebookSection(section: NotebookSection) {
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    ...notebookQuery(section),
    queryFn: ({ pageParam }): Promise<Entry[]> =>
      LISTS[section](pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  });

  return {
    entries: data?.pages.flat(),
    failure: error && explainFailure(error),
    retry: () => void refetch(),
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
