import type { Destination } from './export';

/** Long enough for the browser to have read the file. */
const KEEP_MS = 30_000;

export const DESTINATIONS: Destination[] = ['download'];

export const askToExport = async () => true;

export async function exportPng(
  _destination: Destination,
  fileName: string,
  png: Uint8Array,
) {
  const file = new Blob([new Uint8Array(png)], { type: 'image/png' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
