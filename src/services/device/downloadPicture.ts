import axios from 'axios';

/** An original can be several megabytes, and the signal poor. */
const TIMEOUT_MS = 60_000;

export async function downloadPicture(uri: string, signal?: AbortSignal) {
  const { data, headers } = await axios.get<ArrayBuffer>(uri, {
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    signal,
  });
  // A Wi-Fi login page answers 200 too.
  const isPage = String(headers['content-type']).startsWith('text/');
  if (isPage || data.byteLength === 0) {
    throw new Error('The answer was not a picture.');
  }
  return new Uint8Array(data);
}
