import {
  Skia,
  TextAlign,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { HAND_FONTS } from '@/constants/fonts';
import { CANVAS } from '../limits';
import type { TextLayer } from '../types';
import type { Letter, Lettering } from './kit';

export const WRAP_WIDTH = CANVAS.width - 32;
export const LINE_HEIGHT = 1.15;

/** More than a full poster holds, so a redraw lays nothing out again. */
const KEPT_LETTERINGS = 80;

/** A phone takes what the hand font lacks from its own fonts. */
export function letterParagraph(
  { text, font, color, size }: TextLayer,
  fonts: SkTypefaceFontProvider,
): Lettering {
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: TextAlign.Center, replaceTabCharacters: true },
    fonts,
  );
  const paragraph = builder
    .pushStyle({
      fontFamilies: [HAND_FONTS[font].family],
      fontSize: size,
      color: Skia.Color(color),
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    })
    .addText(text)
    .build();
  // Whatever its type says, a phone's builder has no `dispose`.
  builder.dispose?.();
  paragraph.layout(WRAP_WIDTH);
  const height = paragraph.getHeight();
  return {
    width: paragraph.getLongestLine(),
    height,
    draw: canvas => paragraph.paint(canvas, -WRAP_WIDTH / 2, -height / 2),
    dispose: () => paragraph.dispose(),
  };
}

/** Keeps the letterings used last, and frees the rest. */
export function rememberLetterings(letter: Letter): Letter {
  const kept = new Map<string, Lettering>();
  return layer => {
    const key = [layer.font, layer.size, layer.color, layer.text].join();
    const lettering = kept.get(key) ?? letter(layer);
    kept.delete(key);
    kept.set(key, lettering);
    for (const [oldKey, oldest] of kept) {
      if (kept.size <= KEPT_LETTERINGS) break;
      oldest.dispose();
      kept.delete(oldKey);
    }
    return lettering;
  };
}
