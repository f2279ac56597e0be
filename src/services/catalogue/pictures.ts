import { Asset } from 'expo-asset';
import { samplePicture } from './sample/pictures';

export type PictureKind = 'poster' | 'backdrop';

const PICTURE_HOST = 'https://image.tmdb.org/t/p';

const WIDTHS: Record<PictureKind, number[]> = {
  poster: [92, 154, 185, 342, 500, 780],
  backdrop: [300, 780, 1280],
};

/** Stretching this far cannot be seen, and often halves the download. */
const MAX_STRETCH = 1.1;

/** The address of the smallest copy that fills `pixelWidth`. Only `Infinity` gives the original. */
export function pictureUri(
  path: string,
  kind: PictureKind,
  pixelWidth: number,
) {
  const bundled = path.startsWith('sample/') ? samplePicture(path) : undefined;
  if (bundled !== undefined) return Asset.fromModule(bundled).uri;
  if (pixelWidth === Infinity) return `${PICTURE_HOST}/original${path}`;

  const width =
    WIDTHS[kind].find(each => each * MAX_STRETCH >= pixelWidth) ??
    Math.max(...WIDTHS[kind]);
  return `${PICTURE_HOST}/w${width}${path}`;
}
