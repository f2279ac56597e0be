// Draws the sample catalogue's pictures: all of them, or those of the slugs given.
import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { TITLES } from '@/services/catalogue/sample/lists';
import {
  backdropPaths,
  posterPath,
} from '@/services/catalogue/sample/picturePaths';
import { loadSkia } from './drawing/skia';
import { printArtwork } from './sample/print';
import type { Artwork } from './sample/types';

const ASSETS = join(__dirname, '../src/assets');

/** Metro bundles only the files that a module requires by name. */
function writeIndex() {
  const entries = TITLES.flatMap(({ slug }) => [
    posterPath(slug),
    ...backdropPaths(slug),
  ]).map(path => `  '${path}': require('./${basename(path)}'),`);
  const source = [
    '// Written by `npm run draw:sample`.',
    '// prettier-ignore',
    'export const SAMPLE_PICTURES: Partial<Record<string, number>> = {',
    ...entries,
    '};\n',
  ];
  writeFileSync(join(ASSETS, 'sample/index.ts'), source.join('\n'));
}

async function drawSample(slugs: string[]) {
  const skia = await loadSkia();
  for (const slug of slugs) {
    const title = TITLES.find(each => each.slug === slug)?.title;
    if (!title) throw new Error(`No sample title has the slug "${slug}".`);
    const { artwork }: { artwork: Artwork } = await import(
      `./sample/art/${slug}`
    );
    const { poster, scene, emblem } = printArtwork(skia, title, artwork);
    const [scenePath, emblemPath] = backdropPaths(slug);
    writeFileSync(join(ASSETS, posterPath(slug)), poster);
    writeFileSync(join(ASSETS, scenePath), scene);
    writeFileSync(join(ASSETS, emblemPath), emblem);
  }
  writeIndex();
}

const chosen = process.argv.slice(2);
drawSample(chosen.length > 0 ? chosen : TITLES.map(({ slug }) => slug));
