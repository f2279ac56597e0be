import { useQueryClient } from '@tanstack/react-query';

const NOTEBOOK = 'notebook';

/** The notebook is on the device, so only our own changes age it. */
export const notebookQuery = (...key: string[]) => ({
  queryKey: [NOTEBOOK, ...key],
  staleTime: Infinity,
});

/** Runs a change to the notebook, and resolves once every list on show has it. */
export function useNotebookChange<Args extends unknown[], Result>(
  change: (...args: Args) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return async (...args: Args) => {
    const result = await change(...args);
    const queries = { queryKey: [NOTEBOOK] };
    // A first read that is still under way would otherwise pass for fresh.
    await queryClient.cancelQueries(queries);
    await queryClient.invalidateQueries(queries);
    return result;
  };
}
