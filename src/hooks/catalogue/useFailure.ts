import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { CatalogueError } from '@/services/catalogue/types';

export const OFFLINE = new CatalogueError('offline');
const UNEXPECTED = new CatalogueError('server');

const watchOnline = (onChange: () => void) => onlineManager.subscribe(onChange);
const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(watchOnline, isOnline);

/** Why a query has nothing new, or null while it is trying again. */
export function useFailure(query: {
  error: Error | null;
  isFetching: boolean;
}) {
  const online = useIsOnline();
  if (!query.error || query.isFetching) return null;
  if (!online) return OFFLINE;
  return query.error instanceof CatalogueError ? query.error : UNEXPECTED;
}
