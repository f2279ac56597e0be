import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';
import { wipeEverything } from '@/store/wipe';
import { foldCase } from '@/utils/text';

const WORD = 'DELETE';

export function WipeDialog({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState('');

  return (
    <ConfirmDialog
      title="Delete all my data?"
      message="Your saved films, notes, posters, searches and settings will be removed from this device. This cannot be undone."
      confirmLabel="Delete"
      isDestructive
      canConfirm={foldCase(typed) === foldCase(WORD)}
      onConfirm={wipeEverything}
      onDismiss={onClose}
    >
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
