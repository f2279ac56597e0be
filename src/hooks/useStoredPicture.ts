import { skipToken, useQuery } from '@tanstack/react-query';
import { fileUri } from '@/services/device/files';

/** The address of a picture in the notebook: undefined while it is looked up, null if there is none. */
export function useStoredPicture(name: string | null) {
  const { data, isError } = useQuery({
    queryKey: ['storedPicture', name],
    queryFn: name === null ? skipToken : () => fileUri(name),
    staleTime: Infinity,
  });
  return name === null || isError ? null : data;
}
