import { useDialogChange } from '@/hooks/useDialogChange';
import { Ink } from '@/mood/look/Ink';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  change: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before one change to the notebook. If the change fails, it stays open and says why. */
export function ChangeDialog({ change, onClose, ...dialog }: Props) {
  const { confirm, failure } = useDialogChange(change, onClose);

  return (
    <ConfirmDialog {...dialog} onConfirm={confirm} onDismiss={onClose}>
      {failure && (
        <Ink role="alert" variant="label" tone="danger">
          {failure}
        </Ink>
      )}
    </ConfirmDialog>
  );
}
