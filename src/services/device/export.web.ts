import { download } from './download.web';
import type { Destination } from './export';

export const DESTINATIONS: Destination[] = ['download'];

export const askToExport = async () => true;

export async function exportPng(
  _destination: Destination,
  fileName: string,
  png: Uint8Array,
) {
  download(fileName, new Blob([new Uint8Array(png)], { type: 'image/png' }));
}
