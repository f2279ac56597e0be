import type { GestureTouchEvent } from 'react-native-gesture-handler';
import type { Point, TextLayer } from '@/poster/types';
import type { Sitting } from '@/services/notebook/sitting';
import { endPreview, pickTool, useOpenPoster } from '@/store/openPoster';
import { checkRoom } from '../checkRoom';
import { placeGrip, strokeGrip, type Grip } from './grips';

/** Turns touches and the mouse on the canvas into grips. */
export function followFingers(
  sitting: Sitting,
  zoom: number,
  onWrite: (layer: TextLayer) => void,
) {
  const fingers = new Map<number, Point>();
  let grip: Grip | undefined;

  function gripAt(start: Point) {
    endPreview();
    const { tool, brush } = useOpenPoster.getState();
    if (tool === 'Draw') {
      return brush.isErasing || checkRoom('stroke') ? strokeGrip() : undefined;
    }
    return placeGrip(start, sitting, (layer, wasSelected) => {
      if (layer.type !== 'text') return;
      pickTool('Text');
      if (wasSelected) onWrite(layer);
    });
  }

  function track({ changedTouches }: GestureTouchEvent) {
    for (const { id, x, y } of changedTouches) {
      const point = { x: x / zoom, y: y / zoom };
      if (fingers.size === 0) grip = gripAt(point);
      fingers.set(id, point);
    }
    grip?.follow(fingers);
  }

  function finish() {
    grip?.release();
    grip = undefined;
    fingers.clear();
  }

  function lift({ changedTouches }: GestureTouchEvent) {
    for (const { id } of changedTouches) fingers.delete(id);
    if (fingers.size === 0) finish();
    else grip?.follow(fingers);
  }

  return {
    land: track,
    slide: (event: GestureTouchEvent) => fingers.size > 0 && track(event),
    lift,
    finish,
  };
}
