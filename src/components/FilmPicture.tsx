import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { pictureUri, type PictureKind } from '@/services/catalogue/pictures';
import { Picture } from './Picture';

export const HEIGHT_PER_WIDTH = { poster: 3 / 2, backdrop: 9 / 16 };

interface Props {
  path: string | null;
  /** The notebook's own copy, which is shown in its place. */
  copy?: string | null;
  kind: PictureKind;
  width: number;
  height?: number;
  /** Fetches the copy for this width instead, when that one is already cached. */
  fetchWidth?: number;
  children?: ReactNode;
}

/** A catalogue picture, fetched at the size shown. */
export function FilmPicture({
  path,
  copy,
  kind,
  width,
  height = Math.round(width * HEIGHT_PER_WIDTH[kind]),
  fetchWidth = width,
  children,
}: Props) {
  const uri =
    path &&
    pictureUri(path, kind, PixelRatio.getPixelSizeForLayoutSize(fetchWidth));

  return (
    <Picture uri={copy ?? uri} width={width} height={height}>
      {children}
    </Picture>
  );
}
