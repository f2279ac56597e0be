// Draws the app's mark at the sizes that the stores, the launchers and a browser ask for.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { ICON_GROUND, MARK } from './brand/mark';
import { at, type Mark } from './drawing/marks';
import { makeSurface, paint } from './drawing/paint';
import { loadSkia } from './drawing/skia';

const BRAND = join(__dirname, '../src/assets/brand');
const RGB = 2;
const RGBA = 6;

/** `share` is how much of the picture the mark's 100×100 box takes. */
const PICTURES: { name: string; size: number; share: number; ground?: Mark }[] =
  [
    { name: 'icon', size: 1024, share: 0.86, ground: ICON_GROUND },
    // Android's masks are sure to keep only a circle of 66 in 108.
    { name: 'adaptive-icon', size: 1024, share: 0.55 },
    { name: 'splash', size: 512, share: 0.95 },
    { name: 'favicon', size: 96, share: 0.95 },
  ];

async function drawBrand() {
  const skia = await loadSkia();
  for (const { name, size, share, ground } of PICTURES) {
    const surface = makeSurface(skia, size, size);
    paint(
      skia,
      surface.getCanvas(),
      at(size / 2, size / 2, [ground ?? [], at(0, 0, MARK, share)], size / 100),
    );
    const picture = PNG.sync.read(
      Buffer.from(surface.makeImageSnapshot().encodeToBytes()),
    );
    // The App Store refuses an icon that has an alpha channel, even an opaque one.
    writeFileSync(
      join(BRAND, `${name}.png`),
      PNG.sync.write(picture, {
        colorType: ground ? RGB : RGBA,
        deflateStrategy: 0,
        filterType: 0,
      }),
    );
  }
}

drawBrand();
