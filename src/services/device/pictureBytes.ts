import { readBundledPicture } from './bundledPicture';
import { downloadPicture } from './downloadPicture';

/** A picture's file as it is, from a web address or the app's own bundle. */
export const pictureBytes = (
  uri: string,
  signal?: AbortSignal,
): Promise<Uint8Array> =>
  /^https?:/.test(uri) ? downloadPicture(uri, signal) : readBundledPicture(uri);
