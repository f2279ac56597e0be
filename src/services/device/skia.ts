import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { DrawingKit } from '@/poster/drawing/kit';
import { letterParagraph } from '@/poster/drawing/lettering';
import { loadHandFonts } from '@/poster/drawing/handFonts';

async function readAsset(module: number) {
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

export async function startSkia(): Promise<DrawingKit> {
  const { provider } = await loadHandFonts(readAsset);
  return {
    letter: layer => letterParagraph(layer, provider),
    makeSurface(width, height) {
      const surface = Skia.Surface.Make(width, height);
      if (!surface) throw new Error('There is no memory for the picture.');
      return surface;
    },
  };
}
