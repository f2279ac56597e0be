import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { HandFontId } from '@/constants/fonts';
import type { Lettering } from '@/poster/drawing/kit';
import { LINE_HEIGHT, WRAP_WIDTH } from '@/poster/drawing/lettering';
import { CANVAS, EXPORT_WIDTH } from '@/poster/limits';
import type { TextLayer } from '@/poster/types';
import { wrapLines } from '@/poster/wrapLines';

/** The tallest picture that every graphics card can hold. */
const MAX_PIXELS = 4096;

const familyOf = (font: HandFontId) => `poster-${font}`;

export async function addBrowserFont(font: HandFontId, bytes: Uint8Array) {
  const face = new FontFace(familyOf(font), new Uint8Array(bytes));
  document.fonts.add(await face.load());
}

/**
 * Skia cannot reach a browser's fonts. Text with emoji or a script that the
 * hand font lacks is therefore lettered by the browser, as sharp as the export.
 */
export function letterInBrowser(layer: TextLayer): Lettering {
  const { text, font, color, size } = layer;
  const sheet = document.createElement('canvas');
  const pen = sheet.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('There is no memory for the text.');
  const cssFont = `${size}px ${familyOf(font)}, sans-serif`;
  pen.font = cssFont;
  const widthOf = (line: string) => pen.measureText(line).width;
  const lines = wrapLines(text, line => widthOf(line) <= WRAP_WIDTH);
  const width = Math.max(...lines.map(widthOf));
  const lineHeight = size * LINE_HEIGHT;
  const height = lines.length * lineHeight;
  const { fontBoundingBoxAscent, fontBoundingBoxDescent } = pen.measureText('');
  const baseline = (fontBoundingBoxAscent - fontBoundingBoxDescent) / 2;

  // Handwriting and stacked accents overhang their line.
  const box = { width: width + size, height: height + size };
  const zoom = Math.min(EXPORT_WIDTH / CANVAS.width, MAX_PIXELS / box.height);
  sheet.width = Math.ceil(box.width * zoom);
  sheet.height = Math.ceil(box.height * zoom);
  pen.setTransform(zoom, 0, 0, zoom, sheet.width / 2, sheet.height / 2);
  Object.assign(pen, { font: cssFont, fillStyle: color, textAlign: 'center' });
  lines.forEach((line, row) => {
    const middle = (row + 0.5) * lineHeight - height / 2;
    // The isolate lets each line take its direction from its first letter.
    pen.fillText(`\u2068${line}\u2069`, 0, middle + baseline);
  });

  const image = Skia.Image.MakeImageFromNativeBuffer(sheet);
  const pixels = { x: 0, y: 0, width: sheet.width, height: sheet.height };
  const place = {
    x: -pixels.width / zoom / 2,
    y: -pixels.height / zoom / 2,
    width: pixels.width / zoom,
    height: pixels.height / zoom,
  };
  return {
    width,
    height,
    draw: canvas =>
      canvas.drawImageRectOptions(
        image,
        pixels,
        place,
        FilterMode.Linear,
        MipmapMode.Linear,
      ),
    dispose: () => image.dispose(),
  };
}
