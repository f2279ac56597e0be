import type { DrawingKit } from '@/poster/drawing/kit';
import { rememberLetterings } from '@/poster/drawing/lettering';
import { startSkia } from './skia';

let loading: Promise<DrawingKit> | undefined;

/** Starts Skia once, when the editor first opens. A failed start can be tried again. */
export function loadDrawingKit() {
  loading ??= startSkia().then(
    kit => ({ ...kit, letter: rememberLetterings(kit.letter) }),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
