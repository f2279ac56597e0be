import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { addLayer, changeLayer } from '@/poster/edits';
import { newText } from '@/poster/layers';
import { MAX_TEXT_LENGTH } from '@/poster/limits';
import { tidyPosterText } from '@/poster/posterText';
import type { TextLayer } from '@/poster/types';
import { warnBeforeClosing } from '@/services/device/closeWarning';
import {
  editPoster,
  presentDesign,
  takeInHand,
  useOpenPoster,
} from '@/store/openPoster';
import { newId } from '@/utils/newId';
import { countCharacters } from '@/utils/text';
import { removeSelected } from './commands';

interface Props {
  /** The selected text, or none to add a new one. */
  layer?: TextLayer;
  onClose: () => void;
}

function addText(text: string) {
  const state = useOpenPoster.getState();
  const layer = newText(
    newId(),
    text,
    state.textStyle,
    presentDesign(state).layers,
  );
  editPoster(addLayer(layer));
  takeInHand(layer.id);
}

/** A stray tap outside keeps what was typed. Only Cancel throws it away. */
export function TextDialog({ layer, onClose }: Props) {
  const [typed, setTyped] = useState(layer?.text ?? '');
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const text = tidyPosterText(typed);
  const excess = countCharacters(text) - MAX_TEXT_LENGTH;
  const isChanged = text !== (layer?.text ?? '');

  useEffect(() => (isChanged ? warnBeforeClosing() : undefined), [isChanged]);
  usePreventRemove(isChanged, finish);

  function finish() {
    if (excess > 0) return;
    if (layer && text) editPoster(changeLayer(layer.id, { text }));
    else if (layer) removeSelected();
    else if (text) addText(text);
    onClose();
  }

  return (
    <Dialog
      title={layer ? 'Edit text' : 'Add text'}
      onDismiss={finish}
      actions={[
        <Button key="cancel" kind="plain" label="Cancel" onPress={onClose} />,
        <Button
          key="done"
          kind="solid"
          label="Done"
          disabled={excess > 0}
          onPress={finish}
        />,
      ]}
    >
      <TextField
        label="Words on the poster"
        autoFocus
        multiline
        textAlignVertical="top"
        value={typed}
        // A browser would put the caret before the words.
        selection={
          hasHadFocus ? undefined : { start: typed.length, end: typed.length }
        }
        onFocus={() => setHasHadFocus(true)}
        onChangeText={setTyped}
        error={
          excess > 0
            ? `One text holds ${MAX_TEXT_LENGTH} characters. This is ${excess} over.`
            : undefined
        }
        style={tw`h-24`}
      />
    </Dialog>
  );
}
