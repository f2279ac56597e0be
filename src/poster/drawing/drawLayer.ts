import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import memoize from 'lodash/memoize';
import type { Size } from '../geometry';
import { STICKERS } from '../stickers';
import { curvesOf } from '../strokes';
import type { Layer, MovableLayer, StrokeLayer } from '../types';
import type { DrawingKit } from './kit';
import { scoped, type Own } from './scoped';

/** A sticker's art fills a box this many points wide at a scale of 1. */
const STICKER_BOX = 100;

export function measureLayer(layer: MovableLayer, kit: DrawingKit): Size {
  const { width, height } =
    layer.type === 'text'
      ? kit.letter(layer)
      : { width: STICKER_BOX, height: STICKER_BOX };
  return { width: width * layer.scale, height: height * layer.scale };
}

export function drawLayer(canvas: SkCanvas, layer: Layer, kit: DrawingKit) {
  if (layer.type === 'stroke') return drawStroke(canvas, layer);
  canvas.save();
  canvas.translate(layer.x, layer.y);
  canvas.rotate(layer.rotation, 0, 0);
  canvas.scale(layer.scale, layer.scale);
  if (layer.type === 'text') kit.letter(layer).draw(canvas);
  else drawSticker(canvas, layer.stickerId);
  canvas.restore();
}

function roundPen(own: Own) {
  const pen = own(Skia.Paint());
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  return pen;
}

/** A stroke of one point has no length, which round caps turn into a dot. */
function drawStroke(canvas: SkCanvas, stroke: StrokeLayer) {
  scoped(own => {
    const pen = roundPen(own);
    pen.setStrokeWidth(stroke.width);
    if (stroke.color) pen.setColor(Skia.Color(stroke.color));
    else pen.setBlendMode(BlendMode.DstOut);

    const [x = 0, y = 0] = stroke.points;
    const line = own(Skia.PathBuilder.Make()).moveTo(x, y);
    for (const { control, to } of curvesOf(stroke)) {
      line.quadTo(control.x, control.y, to.x, to.y);
    }
    canvas.drawPath(own(line.build()), pen);
  });
}

/** Parsed once and kept: the sixteen stickers never change. */
const outlineOf = memoize((path: string) => Skia.Path.MakeFromSVGString(path));

function drawSticker(canvas: SkCanvas, stickerId: string) {
  const sticker = STICKERS.find(({ id }) => id === stickerId);
  canvas.translate(-STICKER_BOX / 2, -STICKER_BOX / 2);
  scoped(own => {
    const brush = own(Skia.Paint());
    const pen = roundPen(own);
    for (const { path, fill, stroke, strokeWidth } of sticker?.shapes ?? []) {
      const outline = outlineOf(path);
      if (!outline) continue;
      if (fill) {
        brush.setColor(Skia.Color(fill));
        canvas.drawPath(outline, brush);
      }
      if (stroke) {
        pen.setColor(Skia.Color(stroke));
        pen.setStrokeWidth(strokeWidth ?? 1);
        canvas.drawPath(outline, pen);
      }
    }
  });
}
