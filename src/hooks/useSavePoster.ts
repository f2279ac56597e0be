import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Design } from '@/poster/types';
import { playHaptic } from '@/services/device/haptics';
import { explainFailure } from '@/services/notebook/failures';
import { saveSitting, type Sitting } from '@/services/notebook/sitting';
import {
  endPreview,
  markSaved,
  presentDesign,
  useOpenPoster,
} from '@/store/openPoster';
import { notify } from '@/store/overlays';
import { useNotebookChange } from './useNotebook';

export function useSavePoster(sitting: Sitting) {
  const navigation = useNavigation();
  const write = useNotebookChange(saveSitting);
  const beingSaved = useRef<Design>(null);
  const [name, setName] = useState(sitting.name);
  const [failure, setFailure] = useState<string | null>(null);

  async function save() {
    const design = presentDesign(useOpenPoster.getState());
    if (beingSaved.current === design) return;
    beingSaved.current = design;
    endPreview();
    setFailure(null);
    try {
      const poster = await write(sitting, design);
      // By now the store may hold another poster.
      if (navigation.isFocused()) markSaved(design);
      setName(poster.name);
      playHaptic('save');
      notify(`Saved to My posters as “${poster.name}”`);
    } catch (error) {
      setFailure(explainFailure(error));
    }
    beingSaved.current = null;
  }

  return { save, name, failure, forgetFailure: () => setFailure(null) };
}
