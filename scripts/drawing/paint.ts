import {
  ClipOp,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
} from '@shopify/react-native-skia/lib/commonjs/headless';
import type { Group, Mark, Shape } from './marks';
import type { Skia } from './skia';

function parse(skia: Skia, data: string) {
  const path = skia.Path.MakeFromSVGString(data);
  if (!path) throw new Error(`This is not SVG path data: ${data}`);
  return path;
}

function paintShape(skia: Skia, canvas: SkCanvas, { path, ink, width }: Shape) {
  const brush = skia.Paint();
  if (typeof ink === 'string') {
    brush.setColor(skia.Color(ink));
  } else {
    brush.setShader(
      skia.Shader.MakeLinearGradient(
        skia.Point(0, ink.top),
        skia.Point(0, ink.foot),
        ink.colours.map(colour => skia.Color(colour)),
        null,
        TileMode.Clamp,
      ),
    );
  }
  if (width) {
    brush.setStyle(PaintStyle.Stroke);
    brush.setStrokeWidth(width);
    brush.setStrokeCap(StrokeCap.Round);
    brush.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(parse(skia, path), brush);
}

function paintGroup(
  skia: Skia,
  canvas: SkCanvas,
  { marks, place, clip, opacity }: Group,
) {
  if (opacity) {
    const veil = skia.Paint();
    veil.setAlphaf(opacity);
    canvas.saveLayer(veil);
  } else {
    canvas.save();
  }
  if (place) {
    canvas.translate(place.x, place.y);
    canvas.rotate(place.turn, 0, 0);
    canvas.scale(place.scaleX, place.scaleY);
  }
  if (clip) canvas.clipPath(parse(skia, clip), ClipOp.Intersect, true);
  paint(skia, canvas, marks);
  canvas.restore();
}

export function paint(skia: Skia, canvas: SkCanvas, mark: Mark) {
  if (Array.isArray(mark)) mark.forEach(each => paint(skia, canvas, each));
  else if ('path' in mark) paintShape(skia, canvas, mark);
  else paintGroup(skia, canvas, mark);
}

export function makeSurface(skia: Skia, width: number, height: number) {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} picture.`);
  return surface;
}
