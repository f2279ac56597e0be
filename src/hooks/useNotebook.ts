import { useQueryClient } from '@tanstack/react-query';

/** The notebook is on the device: it needs no network, and only our own changes age it. */
export const notebookQuery = (...key: unknown[]) =>
  ({
    queryKey: ['notebook', ...key],
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  }) as const;

/** Runs a change to the notebook, and resolves once every list on show has it. */
export function useNotebookChange<Args extends unknown[], Result>(
  change: (...args: Args) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return async (...args: Args) => {
    const result = await change(...args);
    await queryClient.invalidateQueries({ queryKey: ['notebook'] });
    return result;
  };
}
