import {
  Skia,
  SkiaPictureView,
  type ISkiaViewApi,
  type SkCanvas,
  type SkSurface,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { DrawingKit } from '@/poster/drawing/kit';
import { heightAt } from '@/poster/drawing/renderPoster';
import { scoped } from '@/poster/drawing/scoped';
import { CANVAS } from '@/poster/limits';

declare const SkiaViewApi: ISkiaViewApi;

/** Where the editor's picture is shown, with no part for React in a redraw. */
export interface Screen {
  /** A surface with as many pixels as the screen. */
  makeSheetSurface(): SkSurface;
  /** Replaces the picture with what `draw` draws in canvas points. */
  show(draw: (canvas: SkCanvas) => void): void;
  /** Calls back if the graphics card drops the picture, after which only a new screen can draw. */
  onLost(listener: () => void): void;
  close(): void;
}

export { SkiaPictureView as ScreenView };

export function openScreen(
  view: SkiaPictureView,
  width: number,
  kit: DrawingKit,
): Screen {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width);
  const zoom = width / CANVAS.width;
  return {
    makeSheetSurface: () => kit.makeSurface(pixels, heightAt(pixels)),
    show: draw =>
      scoped(own => {
        const recorder = own(Skia.PictureRecorder());
        const canvas = recorder.beginRecording();
        canvas.scale(zoom, zoom);
        draw(canvas);
        const picture = own(recorder.finishRecordingAsPicture());
        SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
      }),
    // The view keeps its picture in ordinary memory, and lets go of it when it unmounts.
    onLost() {},
    close() {},
  };
}
