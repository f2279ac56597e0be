import type { SkImage } from '@shopify/react-native-skia';
import { decodePicture } from '@/poster/drawing/renderPoster';
import type { FilmPicture } from '@/poster/types';
import { pictureUri } from '@/services/catalogue/pictures';
import { pictureBytes } from '@/services/device/pictureBytes';

const SMALL_WIDTH = { backdrop: 1280, poster: 500 };
const SMALL_TIMEOUT_MS = 8000;

interface PictureCopy {
  bytes: Uint8Array;
  isOriginal: boolean;
}

export type BasePictures = ReturnType<typeof createBasePictures>;

const originalUri = ({ path, kind }: FilmPicture) =>
  pictureUri(path, kind, Infinity);

/** The files of the pictures tried in one sitting, so that undo needs no network. */
export function createBasePictures() {
  const copies = new Map<string, PictureCopy>();
  const listeners = new Set<() => void>();
  let decoded: { copy: PictureCopy; image: SkImage | null } | undefined;
  let download:
    { path: string; stop: AbortController; done: Promise<void> } | undefined;

  const copyOf = (picture: FilmPicture | null) =>
    picture ? copies.get(picture.path) : undefined;

  function keep(picture: FilmPicture, copy: PictureCopy) {
    const image = decodePicture(copy.bytes);
    if (!image) throw new Error('The file is not a picture.');
    image.dispose();
    if (copyOf(picture)?.isOriginal) return;
    copies.set(picture.path, copy);
    for (const listener of listeners) listener();
  }

  /** Tells whether there is now a copy to edit on. */
  async function fetchSmall(picture: FilmPicture) {
    if (copyOf(picture)) return true;
    const { path, kind } = picture;
    const uri = pictureUri(path, kind, SMALL_WIDTH[kind]);
    const isOriginal = uri === originalUri(picture);
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), SMALL_TIMEOUT_MS);
    await pictureBytes(uri, stop.signal)
      .then(bytes => keep(picture, { bytes, isOriginal }))
      .catch(() => undefined);
    clearTimeout(timer);
    return copyOf(picture) !== undefined;
  }

  /** Never fails, since the small copy will do. Only the last one asked for goes on downloading. */
  async function fetchOriginal(picture: FilmPicture) {
    if (copyOf(picture)?.isOriginal) return;
    if (download?.path !== picture.path) {
      download?.stop.abort();
      const stop = new AbortController();
      const done = pictureBytes(originalUri(picture), stop.signal)
        .then(bytes => keep(picture, { bytes, isOriginal: true }))
        .catch(() => {
          if (download?.stop === stop) download = undefined;
        });
      download = { path: picture.path, stop, done };
    }
    await download.done;
  }

  function release() {
    decoded?.image?.dispose();
    decoded = undefined;
  }

  /** Use it at once: one picture is held decoded, and the next call may free it. */
  function imageOf(picture: FilmPicture | null) {
    const copy = copyOf(picture);
    if (!copy) return null;
    if (decoded?.copy !== copy) {
      release();
      decoded = { copy, image: decodePicture(copy.bytes) };
    }
    return decoded.image;
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    copyOf,
    imageOf,
    keep,
    fetchSmall,
    fetchOriginal,
    subscribe,
    release,
  };
}
