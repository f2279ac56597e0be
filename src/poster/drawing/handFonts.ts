import { Skia } from '@shopify/react-native-skia';
import { HAND_FONT_IDS, HAND_FONTS } from '@/constants/fonts';

/** Skia cannot see the interface's fonts, so it is given the same files. */
export async function loadHandFonts(
  read: (file: number) => Promise<Uint8Array>,
) {
  const files = await Promise.all(
    HAND_FONT_IDS.map(async id => ({
      id,
      bytes: await read(HAND_FONTS[id].file),
    })),
  );
  const provider = Skia.TypefaceFontProvider.Make();
  const faces = files.map(({ id, bytes }) => {
    const data = Skia.Data.fromBytes(bytes);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`${HAND_FONTS[id].name} is not a font.`);
    provider.registerFont(typeface, HAND_FONTS[id].family);
    return { id, bytes, typeface };
  });
  return { provider, faces };
}
