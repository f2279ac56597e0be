import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  canConfirm?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  canConfirm = true,
  onConfirm,
  ...dialog
}: Props) {
  return (
    <Dialog
      {...dialog}
      actions={[
        <Button
          key="cancel"
          kind="plain"
          label={cancelLabel}
          onPress={dialog.onDismiss}
        />,
        <Button
          key="confirm"
          kind={isDestructive ? 'danger' : 'solid'}
          label={confirmLabel}
          disabled={!canConfirm}
          onPress={onConfirm}
        />,
      ]}
    />
  );
}
