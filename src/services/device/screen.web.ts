import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { View } from 'react-native';
import { heightAt } from '@/poster/drawing/renderPoster';
import { CANVAS } from '@/poster/limits';
import type { Screen } from './screen';

export const ScreenView = View;

/** A tap can put a button or a dialog under the finger, which its click would then press. */
function preventClick(event: TouchEvent) {
  if (event.cancelable) event.preventDefault();
}

/**
 * Skia's own view is no use here. It labels sRGB pixels as Display P3, so its
 * colours are not the export's, and it keeps every WebGL context that it makes.
 */
export function openScreen(view: HTMLElement, width: number): Screen {
  const element = document.createElement('canvas');
  element.width = Math.round(width * devicePixelRatio);
  element.height = heightAt(element.width);
  element.style.cssText = 'width: 100%; height: 100%';
  element.addEventListener('touchstart', preventClick, { passive: false });
  view.append(element);

  const handle = CanvasKit.GetWebGLContext(element);
  const context = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  const { width: pixelWidth, height: pixelHeight } = element;
  const { SRGB } = CanvasKit.ColorSpace;
  const surface = context
    ? CanvasKit.MakeOnScreenGLSurface(context, pixelWidth, pixelHeight, SRGB)
    : CanvasKit.MakeSWCanvasSurface(element);
  if (!surface) throw new Error('This browser cannot draw the poster.');
  const screen = new JsiSkSurface(CanvasKit, surface);
  const canvas = screen.getCanvas();
  canvas.scale(pixelWidth / CANVAS.width, pixelHeight / CANVAS.height);
  const open = new AbortController();

  return {
    makeSheetSurface: () =>
      new JsiSkSurface(CanvasKit, surface.makeSurface(surface.imageInfo())),
    show(draw) {
      draw(canvas);
      screen.flush();
    },
    onLost: listener =>
      element.addEventListener('webglcontextlost', listener, {
        signal: open.signal,
      }),
    close() {
      open.abort();
      screen.dispose();
      if (context) {
        context.releaseResourcesAndAbandonContext();
        context.delete();
        CanvasKit.deleteContext(handle);
        const gl = element.getContext('webgl2');
        gl?.getExtension('WEBGL_lose_context')?.loseContext();
      }
      element.remove();
    },
  };
}
