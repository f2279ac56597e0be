import {
  MAX_NOTE_LENGTH,
  removeSavedFilm,
  writeNote,
  type SavedFilm,
} from '@/services/notebook/savedFilms';
import { ChangeDialog } from './ChangeDialog';
import { WritingDialog } from './WritingDialog';

interface Props {
  film: SavedFilm;
  onClose: () => void;
}

export function NoteDialog({ film, onClose }: Props) {
  return (
    <WritingDialog
      title={film.title}
      label="Note"
      initial={film.note}
      limit={MAX_NOTE_LENGTH}
      multiline
      save={text => writeNote(film, text)}
      onClose={onClose}
    />
  );
}

export function RemoveFilmDialog({ film, onClose }: Props) {
  return (
    <ChangeDialog
      title="Remove this film?"
      message={`“${film.title}” will leave your notebook${film.note ? ', and your note will go with it' : ''}.`}
      confirmLabel="Remove"
      isDestructive
      change={() => removeSavedFilm(film)}
      onClose={onClose}
    />
  );
}
