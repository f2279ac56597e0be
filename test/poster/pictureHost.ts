import { pictureBytes } from '@/services/device/pictureBytes';
import { pngOf } from './drawing';

export const SMALL = pngOf(16, 9, () => [200, 0, 0, 255]);
export const ORIGINAL = pngOf(64, 36, () => [0, 0, 200, 255]);

type Answer = 'at once' | 'never' | 'offline' | 'not a picture' | Promise<void>;

/** Answers for `pictureBytes`, which the test file must mock. */
export function hostPictures({
  small = 'at once',
  original = small,
}: { small?: Answer; original?: Answer } = {}) {
  jest.mocked(pictureBytes).mockClear();
  jest.mocked(pictureBytes).mockImplementation(async (uri, signal) => {
    const isOriginal = uri.includes('/original/');
    const answer = isOriginal ? original : small;
    if (answer === 'offline') throw new Error('Network Error');
    if (answer === 'not a picture') return Uint8Array.of(1, 2, 3);
    if (answer === 'never') {
      await new Promise((_, reject) =>
        signal?.addEventListener('abort', reject),
      );
    }
    await answer;
    return isOriginal ? ORIGINAL : SMALL;
  });
}
