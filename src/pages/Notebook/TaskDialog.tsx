import { ChangeDialog } from '@/components/ChangeDialog';
import { NoteDialog, RemoveFilmDialog } from '@/components/SavedFilmDialogs';
import { WritingDialog } from '@/components/WritingDialog';
import { MAX_NAME_LENGTH } from '@/services/notebook/posterName';
import {
  deletePoster,
  duplicatePoster,
  renamePoster,
  type PosterEntry,
} from '@/services/notebook/posters';
import type { SavedFilm } from '@/services/notebook/savedFilms';
import { notify } from '@/store/overlays';

export type Task =
  | { kind: 'note' | 'remove'; film: SavedFilm }
  | { kind: 'rename' | 'duplicate' | 'delete'; poster: PosterEntry };

/** What a card's menu leads to. The page holds it, since a list recycles its cards. */
export function TaskDialog({
  task,
  onClose,
}: {
  task: Task;
  onClose: () => void;
}) {
  switch (task.kind) {
    case 'note':
      return <NoteDialog film={task.film} onClose={onClose} />;
    case 'remove':
      return <RemoveFilmDialog film={task.film} onClose={onClose} />;
    case 'rename':
      return (
        <WritingDialog
          title="Rename poster"
          label="Name"
          initial={task.poster.name}
          limit={MAX_NAME_LENGTH}
          isRequired
          save={async wanted =>
            notify(`Renamed to “${await renamePoster(task.poster.id, wanted)}”`)
          }
          onClose={onClose}
        />
      );
    case 'duplicate':
      return (
        <ChangeDialog
          title="Duplicate this poster?"
          message={`A copy of “${task.poster.name}” will go to the start of My posters.`}
          confirmLabel="Duplicate"
          change={async () =>
            notify(`Added “${(await duplicatePoster(task.poster.id)).name}”`)
          }
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ChangeDialog
          title="Delete this poster?"
          message={`“${task.poster.name}” will be gone for good.`}
          confirmLabel="Delete"
          isDestructive
          change={() => deletePoster(task.poster.id)}
          onClose={onClose}
        />
      );
  }
}
