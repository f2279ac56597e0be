import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sumBy from 'lodash/sumBy';
import { TITLES } from './lists';
import { samplePicture } from './pictures';
import { toDetail } from './records';

const ASSETS = join(__dirname, '../../../assets');
const SIZE_LIMIT = 2_000_000;

const paths = TITLES.map(toDetail).flatMap(title => [
  ...title.posterPaths,
  ...title.backdropPaths,
]);
const files = paths.map(path => readFileSync(join(ASSETS, path)));

describe("the sample's pictures", () => {
  it('are bundled: a poster and two backdrops for each title', () => {
    expect(paths).toHaveLength(TITLES.length * 3);
    expect(paths.filter(path => !samplePicture(path))).toEqual([]);
  });

  it('are each their own', () => {
    expect(new Set(files.map(file => file.toString('base64'))).size).toBe(
      paths.length,
    );
  });

  it('come to under 2 MB, with no strays beside them', () => {
    const onDisk = readdirSync(join(ASSETS, 'sample')).filter(name =>
      name.endsWith('.webp'),
    );
    expect(onDisk).toHaveLength(paths.length);
    expect(sumBy(files, 'length')).toBeLessThan(SIZE_LIMIT);
  });

  it('have nothing for a path from elsewhere', () => {
    expect(samplePicture('/abc.jpg')).toBeUndefined();
  });
});
