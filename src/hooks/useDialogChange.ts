import { useRef, useState } from 'react';
import { explainFailure } from '@/services/notebook/failures';
import { useNotebookChange } from './useNotebook';

/** The change to the notebook that a dialog asks about: made once, however often it is confirmed. */
export function useDialogChange(
  change: () => Promise<unknown>,
  onDone: () => void,
) {
  const apply = useNotebookChange(change);
  const isApplying = useRef(false);
  const [failure, setFailure] = useState<string>();

  const confirm = () => {
    if (isApplying.current) return;
    isApplying.current = true;
    apply().then(onDone, (error: unknown) => {
      isApplying.current = false;
      setFailure(explainFailure(error));
    });
  };

  return { confirm, failure };
}
