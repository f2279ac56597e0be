import { openDatabaseAsync } from 'expo-sqlite';
import { notebook } from '@/services/notebook/database';
import type { PosterDraft, PosterPictures } from '@/services/notebook/posters';
import { newId } from '@/utils/newId';

export const bytesOf = (text: string) => new Uint8Array(Buffer.from(text));

export const aDraft = (change: Partial<PosterDraft> = {}): PosterDraft => ({
  id: newId(),
  mediaType: 'movie',
  tmdbId: 348,
  name: 'Alien',
  picture: { path: '/nostromo.jpg', kind: 'backdrop' },
  crop: 0.5,
  filter: { preset: 'noir', intensity: 80 },
  layers: [
    {
      id: 'a',
      type: 'sticker',
      stickerId: 'popcorn',
      z: 1,
      x: 90,
      y: 120,
      scale: 1.5,
      rotation: 12,
    },
  ],
  ...change,
});

/** Storage never decodes a picture, so words make the files easy to tell apart. */
export const somePictures = (
  base = 'original',
  thumbnail = 'thumbnail',
): PosterPictures => ({
  thumbnail: bytesOf(thumbnail),
  base: { bytes: bytesOf(base), isOriginal: base.includes('original') },
});

/** Puts a notebook file on the disk, as an earlier or later version of the app left it. */
export async function placeNotebook(sql: string) {
  await notebook.erase();
  const file = await openDatabaseAsync('notebook.db');
  await file.execAsync(sql);
  await file.closeAsync();
}
