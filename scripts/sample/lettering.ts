import { readFileSync } from 'node:fs';
import type { SkCanvas } from '@shopify/react-native-skia/lib/commonjs/headless';
import sum from 'lodash/sum';
import type { Skia } from '../drawing/skia';

const SERIF = 'dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';

/** Sizes are shares of the poster's width. Tracking and leading are shares of the size. */
const STYLES = {
  serif: {
    file: SERIF,
    size: 0.135,
    tracking: 0,
    leading: 0.98,
    capitals: false,
  },
  italic: {
    file: 'dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf',
    size: 0.14,
    tracking: 0,
    leading: 0.98,
    capitals: false,
  },
  spaced: {
    file: SERIF,
    size: 0.125,
    tracking: 0.2,
    leading: 1.1,
    capitals: true,
  },
  script: {
    file: 'caveat/700Bold/Caveat_700Bold.ttf',
    size: 0.19,
    tracking: 0,
    leading: 0.8,
    capitals: false,
  },
  marker: {
    file: 'permanent-marker/400Regular/PermanentMarker_400Regular.ttf',
    size: 0.15,
    tracking: 0.02,
    leading: 0.95,
    capitals: true,
  },
  plain: {
    file: 'patrick-hand/400Regular/PatrickHand_400Regular.ttf',
    size: 0.14,
    tracking: 0.14,
    leading: 0.92,
    capitals: true,
  },
};

export type Lettering = keyof typeof STYLES;

/** The room for a title, in shares of the poster's width. */
const ROOM = { width: 0.82, height: 0.2, middle: 1.355 };
const CAPITAL_HEIGHT = 0.68;

/** Letters a title across the foot of a poster `width` pixels wide, as large as fits. */
export function letter(
  skia: Skia,
  canvas: SkCanvas,
  width: number,
  title: { lines: string[]; lettering: Lettering; ink: string },
) {
  const { file, size, tracking, leading, capitals } = STYLES[title.lettering];
  const bytes = readFileSync(require.resolve(`@expo-google-fonts/${file}`));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(bytes),
  );
  if (!typeface) throw new Error(`${file} is not a font.`);

  // Measured large, since Skia rounds advances to whole pixels.
  const em = 1000;
  const font = skia.Font(typeface, em);
  const lines = title.lines.map(line => {
    const glyphs = font.getGlyphIDs(capitals ? line.toUpperCase() : line);
    const steps = font.getGlyphWidths(glyphs).map(step => step + tracking * em);
    return { glyphs, steps, length: sum(steps) - tracking * em };
  });
  const longest = Math.max(...lines.map(line => line.length)) / em;
  const fitted = Math.min(
    size,
    ROOM.width / longest,
    ROOM.height / (lines.length * leading),
  );

  const brush = skia.Paint();
  brush.setColor(skia.Color(title.ink));
  canvas.save();
  canvas.translate(width / 2, width * ROOM.middle);
  canvas.scale((width * fitted) / em, (width * fitted) / em);
  lines.forEach(({ glyphs, steps, length }, index) => {
    const baseline =
      (index - (lines.length - 1) / 2) * leading + CAPITAL_HEIGHT / 2;
    const places = steps.map((_, glyph) =>
      skia.Point(sum(steps.slice(0, glyph)), 0),
    );
    canvas.drawGlyphs(glyphs, places, -length / 2, baseline * em, font, brush);
  });
  canvas.restore();
}
