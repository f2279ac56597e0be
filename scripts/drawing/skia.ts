import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

/** The app's own Skia, running in Node. */
export async function loadSkia() {
  await LoadSkiaWeb();
  return getSkiaExports().Skia;
}

export type Skia = Awaited<ReturnType<typeof loadSkia>>;
