import type { DrawingKit } from '@/poster/drawing/kit';
import { renderThumbnail } from '@/poster/drawing/renderPoster';
import { blankDesign } from '@/poster/edits';
import { filmPictures } from '@/poster/filmPictures';
import type { Design, Poster } from '@/poster/types';
import { loadDrawingKit } from '@/services/device/drawingKit';
import { readFile } from '@/services/device/files';
import type { FilmRef, MovieSummary } from '@/types/film';
import { newId } from '@/utils/newId';
import { createBasePictures, type BasePictures } from './basePictures';
import { knownCause, NotebookError } from './failures';
import { keepOriginal, loadPoster, savePoster } from './posters';

/** One spell of work on one poster: all that the editor needs besides the edits. */
export interface Sitting {
  id: string;
  name: string;
  film: FilmRef | MovieSummary;
  start: Design;
  /** True when the poster should have a picture, and opens on paper for want of it. */
  lacksPicture: boolean;
  kit: DrawingKit;
  pictures: BasePictures;
}

const loadKit = () =>
  loadDrawingKit().catch((cause: unknown) => {
    throw new NotebookError(
      knownCause(cause) ??
        'The drawing tools did not load. Check the connection, then try again.',
      { cause },
    );
  });

export async function startPoster(film: MovieSummary): Promise<Sitting> {
  const kit = await loadKit();
  const pictures = createBasePictures();
  const [first = null] = filmPictures(film);
  const lacksPicture = !!first && !(await pictures.fetchSmall(first));
  const start = blankDesign(lacksPicture ? null : first);
  const { title: name } = film;
  return { id: newId(), name, film, start, lacksPicture, kit, pictures };
}

export async function reopenPoster(id: string): Promise<Sitting> {
  const [poster, kit] = await Promise.all([loadPoster(id), loadKit()]);
  const { name, mediaType, tmdbId, picture, crop, filter, layers } = poster;
  const pictures = createBasePictures();
  await restorePicture(poster, pictures);
  // A stored copy that is gone or damaged is fetched again, and replaced once its original comes.
  if (!pictures.copyOf(picture)?.isOriginal)
    void storeOriginal(poster, pictures);
  const lacksPicture = !!picture && !(await pictures.fetchSmall(picture));
  const start = { picture, crop, filter, layers };
  const film = { mediaType, tmdbId };
  return { id, name, film, start, lacksPicture, kit, pictures };
}

async function restorePicture(poster: Poster, pictures: BasePictures) {
  const { picture, baseImagePath, hasOriginal: isOriginal } = poster;
  if (!picture || !baseImagePath) return;
  await readFile(baseImagePath)
    .then(bytes => pictures.keep(picture, { bytes, isOriginal }))
    .catch(() => undefined);
}

/** Saves with the copy at hand. The original takes its place whenever it arrives. */
export async function saveSitting(sitting: Sitting, design: Design) {
  const { id, name, film, kit, pictures } = sitting;
  const { mediaType, tmdbId } = film;
  const image = pictures.imageOf(design.picture);
  const poster = await savePoster(
    { id, name, mediaType, tmdbId, ...design },
    {
      thumbnail: renderThumbnail(design, image, kit),
      base: pictures.copyOf(design.picture),
    },
  );
  if (!poster.hasOriginal) void storeOriginal(poster, pictures);
  return poster;
}

/** If this fails, the stored copy stays and the next sitting tries again. */
async function storeOriginal(poster: Poster, pictures: BasePictures) {
  const { picture } = poster;
  if (!picture) return;
  await pictures.fetchOriginal(picture);
  const copy = pictures.copyOf(picture);
  if (!copy?.isOriginal) return;
  await keepOriginal(poster, copy.bytes).catch(() => undefined);
}
