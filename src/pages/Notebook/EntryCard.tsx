import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { FilmPicture, HEIGHT_PER_WIDTH } from '@/components/FilmPicture';
import { IconButton } from '@/components/IconButton';
import { useCellWidth, useGridColumns } from '@/components/PageList';
import { Picture } from '@/components/Picture';
import { ScrapCard } from '@/components/ScrapCard';
import type { Entry } from '@/hooks/useNotebookSection';
import { useOpenFilm } from '@/hooks/useOpenFilm';
import { useStoredPicture } from '@/hooks/useStoredPicture';
import type { PosterEntry } from '@/services/notebook/posters';
import { toSummary, type SavedFilm } from '@/services/notebook/savedFilms';
import { offerChoices, type Choice } from '@/store/overlays';
import { filmKey } from '@/utils/filmKey';
import type { Task } from './TaskDialog';

interface Props<Shown> {
  entry: Shown;
  onTask: (task: Task) => void;
}

export const entryKey = (entry: Entry) =>
  'id' in entry ? entry.id : filmKey(entry);

export function EntryCard({ entry, onTask }: Props<Entry>) {
  return 'id' in entry ? (
    <PosterCard entry={entry} onTask={onTask} />
  ) : (
    <FilmCard entry={entry} onTask={onTask} />
  );
}

function FilmCard({ entry: film, onTask }: Props<SavedFilm>) {
  const open = useOpenFilm(toSummary(film));
  const copy = useStoredPicture(film.posterCopy);

  return (
    <CardWithMenu
      id={filmKey(film)}
      title={film.title}
      note={film.note}
      aria-label={film.note ? `${film.title}. ${film.note}` : film.title}
      onPress={open}
      picture={width =>
        copy === null ? (
          <FilmPicture path={film.posterPath} kind="poster" width={width} />
        ) : (
          <StoredPicture uri={copy} width={width} />
        )
      }
      choices={[
        {
          label: film.note ? 'Edit note' : 'Add a note',
          onChoose: () => onTask({ kind: 'note', film }),
        },
        {
          label: 'Remove',
          isDestructive: true,
          onChoose: () => onTask({ kind: 'remove', film }),
        },
      ]}
    />
  );
}

function PosterCard({ entry: poster, onTask }: Props<PosterEntry>) {
  const navigation = useNavigation();
  const thumbnail = useStoredPicture(poster.thumbnailUri);

  return (
    <CardWithMenu
      id={poster.id}
      title={poster.name}
      aria-label={`${poster.name}, poster`}
      onPress={() => navigation.navigate('Editor', { posterId: poster.id })}
      picture={width => <StoredPicture uri={thumbnail} width={width} isUnlit />}
      choices={[
        { label: 'Rename', onChoose: () => onTask({ kind: 'rename', poster }) },
        {
          label: 'Duplicate',
          onChoose: () => onTask({ kind: 'duplicate', poster }),
        },
        {
          label: 'Delete',
          isDestructive: true,
          onChoose: () => onTask({ kind: 'delete', poster }),
        },
      ]}
    />
  );
}

function CardWithMenu({
  choices,
  ...card
}: Omit<ComponentProps<typeof ScrapCard>, 'width'> & { choices: Choice[] }) {
  const width = useCellWidth(useGridColumns());
  const openMenu = () => offerChoices({ title: card.title, choices });

  return (
    <ScrapCard
      {...card}
      width={width}
      onLongPress={openMenu}
      corner={
        <IconButton
          label={`Menu for ${card.title}`}
          icon="ellipsis-horizontal"
          isRaised
          onPress={openMenu}
        />
      }
    />
  );
}

function StoredPicture({
  uri,
  width,
  isUnlit,
}: {
  uri: string | null | undefined;
  width: number;
  isUnlit?: boolean;
}) {
  const size = { width, height: Math.round(width * HEIGHT_PER_WIDTH.poster) };
  return uri === undefined ? (
    <View style={size} />
  ) : (
    <Picture uri={uri} {...size} isUnlit={isUnlit} />
  );
}
