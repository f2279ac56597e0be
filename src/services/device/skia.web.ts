import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { loadHandFonts } from '@/poster/drawing/handFonts';
import type { DrawingKit } from '@/poster/drawing/kit';
import { letterParagraph } from '@/poster/drawing/lettering';
import type { TextLayer } from '@/poster/types';
import { addBrowserFont, letterInBrowser } from './browserLettering.web';

/** Kept after its first download, so a saved poster opens with no network. */
async function readAsset(module: number) {
  const { uri } = Asset.fromModule(module);
  const cache = await caches.open('poster-editor');
  const kept = await cache.match(uri);
  if (kept) return new Uint8Array(await kept.arrayBuffer());
  const answer = await fetch(uri);
  const isPage = answer.headers.get('content-type')?.includes('text/html');
  if (!answer.ok || isPage) throw new Error(`${uri} did not download.`);
  const bytes = new Uint8Array(await answer.arrayBuffer());
  // With no room for a copy, the editor still opens while there is a network.
  await cache.put(uri, new Response(bytes)).catch(() => undefined);
  return bytes;
}

/** Skia's own `Surface.Make` is unpremultiplied here, which blends 20 times slower. */
function makeSurface(width: number, height: number) {
  const seed = CanvasKit.MakeSurface(1, 1);
  if (!seed) throw new Error('There is no memory for the picture.');
  const alphaType = CanvasKit.AlphaType.Premul;
  const info = { ...seed.imageInfo(), width, height, alphaType };
  const surface = seed.makeSurface(info);
  seed.dispose();
  return new JsiSkSurface(CanvasKit, surface);
}

/**
 * Skia's module reads CanvasKit as it first runs. Metro runs a module at its
 * first use, so nothing may use Skia before this has resolved.
 */
export async function startSkia(): Promise<DrawingKit> {
  const type = 'application/wasm';
  const wasm = new Blob([await readAsset(canvasKitWasm)], { type });
  const address = URL.createObjectURL(wasm);
  await LoadSkiaWeb({ locateFile: () => address });
  URL.revokeObjectURL(address);
  const { provider, faces } = await loadHandFonts(readAsset);
  const isInFont = ({ font, text }: TextLayer) =>
    faces.some(
      ({ id, typeface }) =>
        id === font &&
        !typeface.getGlyphIDs(text.replaceAll('\n', '')).includes(0),
    );
  await Promise.all(faces.map(({ id, bytes }) => addBrowserFont(id, bytes)));
  return {
    letter: layer =>
      isInFont(layer)
        ? letterParagraph(layer, provider)
        : letterInBrowser(layer),
    makeSurface,
  };
}
