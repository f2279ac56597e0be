import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { PLAIN_PAPER } from '../colours';
import { cropRect } from '../crop';
import { colourMatrix } from '../filters';
import { CANVAS } from '../limits';
import type { Design } from '../types';
import { scoped } from './scoped';

export const WHOLE_CANVAS = { x: 0, y: 0, ...CANVAS };

export const sizeOf = (image: SkImage) => ({
  width: image.width(),
  height: image.height(),
});

/** Paper lies under the picture too, so that a see-through one leaves no hole. */
export function drawBase(
  canvas: SkCanvas,
  { crop, filter }: Pick<Design, 'crop' | 'filter'>,
  base: SkImage | null,
) {
  scoped(own => {
    const matrix = colourMatrix(filter);
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    if (matrix) paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(matrix)));
    paint.setColor(Skia.Color(PLAIN_PAPER));
    canvas.drawPaint(paint);
    if (!base) return;
    canvas.drawImageRectOptions(
      base,
      cropRect(sizeOf(base), crop),
      WHOLE_CANVAS,
      FilterMode.Linear,
      MipmapMode.Nearest,
      paint,
    );
  });
}
