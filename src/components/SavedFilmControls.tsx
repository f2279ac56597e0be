import { useState } from 'react';
import tw from 'twrnc';
import { useNotebookChange } from '@/hooks/useNotebook';
import { useSavedFilm } from '@/hooks/useSavedFilms';
import { Card } from '@/mood/look/Card';
import { Icon } from '@/mood/look/Icon';
import { Ink } from '@/mood/look/Ink';
import { playHaptic } from '@/services/device/haptics';
import { explainFailure } from '@/services/notebook/failures';
import {
  copyMissingPictures,
  removeSavedFilm,
  saveFilm,
  type SavedFilm,
} from '@/services/notebook/savedFilms';
import { notify } from '@/store/overlays';
import type { FilmRef, MovieSummary } from '@/types/film';
import { Button } from './Button';
import { NoteDialog, RemoveFilmDialog } from './SavedFilmDialogs';
import { Touchable } from './Touchable';

export function SaveToNotebookButton({ film }: { film: MovieSummary }) {
  const saved = useSavedFilm(film);
  const save = useNotebookChange(saveFilm);
  const remove = useNotebookChange(removeSavedFilm);
  const copyPictures = useNotebookChange(copyMissingPictures);
  const [leaving, setLeaving] = useState<SavedFilm | null>(null);

  async function toggle() {
    if (saved?.note) return setLeaving(saved);
    if (saved)
      return remove(film).then(() => notify('Removed from your notebook'));
    await save(film);
    playHaptic('save');
    notify('Saved to your notebook');
    await copyPictures();
  }

  return (
    <>
      <Button
        role="switch"
        aria-checked={Boolean(saved)}
        label="Save to notebook"
        icon={saved ? 'checkmark-circle' : 'bookmark-outline'}
        kind={saved ? 'solid' : 'outline'}
        onPress={() => toggle().catch(error => notify(explainFailure(error)))}
        style={tw`grow`}
      />
      {leaving && (
        <RemoveFilmDialog film={leaving} onClose={() => setLeaving(null)} />
      )}
    </>
  );
}

/** Shows nothing until the film is saved. */
export function SavedFilmNote({ film }: { film: FilmRef }) {
  const saved = useSavedFilm(film);
  const [isWriting, setWriting] = useState(false);
  if (!saved) return null;

  return (
    <>
      <Card tilt={-0.8} tape={['top']} style={tw`mt-6`}>
        <Touchable
          aria-label={saved.note ? `Edit note: ${saved.note}` : 'Add a note'}
          onPress={() => setWriting(true)}
          style={tw`flex-row items-center gap-3 px-4 pb-3 pt-4`}
        >
          <Ink
            variant="hand"
            tone={saved.note ? 'ink' : 'accent'}
            style={tw`flex-1`}
          >
            {saved.note || 'Add a note'}
          </Ink>
          <Icon name="pencil" size={18} tone="accent" />
        </Touchable>
      </Card>
      {isWriting && (
        <NoteDialog film={saved} onClose={() => setWriting(false)} />
      )}
    </>
  );
}
