import { notifyManager, type QueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryClient } from '@/hooks/catalogue/queryClient';
import { CatalogueProvider } from '@/hooks/CatalogueProvider';
import type { Catalogue } from '@/services/catalogue/types';

// Its usual zero-length timer would take a millisecond of the fake clock.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

export const HOUR = 60 * 60 * 1000;

/** Moves Jest's fake clock on, and lets all that was waiting for it finish. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each round lets one more page through React's effects.
  for (let round = 0; round < 5; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Time spent with the app closed. */
export const skip = (ms: number) => jest.setSystemTime(Date.now() + ms);

/** One launch of the app: nothing in memory, and the database as the last launch left it. */
export async function launch<Result, Props = undefined>(
  catalogue: Catalogue,
  useHook: (props: Props) => Result,
  {
    initialProps,
    client = createQueryClient(),
  }: { initialProps?: Props; client?: QueryClient } = {},
) {
  const view = renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => (
      <CatalogueProvider catalogue={catalogue} client={client}>
        {children}
      </CatalogueProvider>
    ),
  });
  await pass();
  return view;
}

/** An answer that takes its time. */
export const after = <T,>(ms: number, answer: T) =>
  new Promise<T>(resolve => setTimeout(resolve, ms, answer));
