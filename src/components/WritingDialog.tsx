import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import tw from 'twrnc';
import { useDialogChange } from '@/hooks/useDialogChange';
import { countCharacters } from '@/utils/text';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  initial: string;
  limit: number;
  isRequired?: boolean;
  multiline?: boolean;
  save: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one piece of text in the notebook. What was typed is never dropped unasked. */
export function WritingDialog({
  title,
  label,
  initial,
  limit,
  isRequired,
  multiline,
  save,
  onClose,
}: Props) {
  const [text, setText] = useState(initial);
  const [isLeaving, setLeaving] = useState(false);
  const { confirm, failure } = useDialogChange(() => save(text), onClose);
  const isChanged = text.trim() !== initial;
  // A browser's Back passes a dialog by.
  usePreventRemove(isChanged, () => setLeaving(true));

  const length = countCharacters(text.trim());
  const error =
    length > limit
      ? `${length} characters. Shorten it to ${limit}.`
      : isRequired && length === 0
        ? `Type a ${label.toLowerCase()}.`
        : undefined;

  // Both states are one dialog, as iOS cannot swap two modals in one frame.
  return isLeaving ? (
    <ConfirmDialog
      title="Discard what you wrote?"
      cancelLabel="Keep writing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={onClose}
      onDismiss={() => setLeaving(false)}
    />
  ) : (
    <ConfirmDialog
      title={title}
      confirmLabel="Save"
      canConfirm={!error}
      onConfirm={confirm}
      onDismiss={() => (isChanged ? setLeaving(true) : onClose())}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        hint={`${length} of ${limit} characters`}
        error={error ?? failure}
        onSubmitEditing={error || multiline ? undefined : confirm}
        autoFocus
        selectTextOnFocus={!multiline}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        style={multiline && tw`min-h-28`}
      />
    </ConfirmDialog>
  );
}
