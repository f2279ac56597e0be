import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { exportFolder } from './files';

export type Destination = 'photos' | 'share' | 'download';

export const DESTINATIONS: Destination[] = ['photos', 'share'];

/** Asks only for the photo library, and only to write to it. */
export async function askToExport(destination: Destination) {
  if (destination !== 'photos') return true;
  const { granted } = await requestPermissionsAsync(true, []);
  return granted;
}

export async function exportPng(
  destination: Destination,
  fileName: string,
  png: Uint8Array,
) {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.write(png);
  if (destination === 'photos') await Asset.create(file.uri);
  else await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
