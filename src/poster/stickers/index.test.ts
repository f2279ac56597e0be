import { STICKERS } from '.';

describe('the sticker set', () => {
  it('keeps the 16 ids that saved posters refer to', () => {
    expect(STICKERS.map(sticker => sticker.id).sort()).toEqual([
      '3d-glasses',
      'camera',
      'cinema-seat',
      'clapperboard',
      'directors-chair',
      'film-reel',
      'heart',
      'masks',
      'megaphone',
      'popcorn',
      'rosette',
      'soda',
      'spotlight',
      'star-award',
      'tickets',
      'trophy',
    ]);
  });

  it('gives each sticker a name of its own', () => {
    expect(new Set(STICKERS.map(sticker => sticker.name)).size).toBe(16);
  });

  // Turning and mirroring read a path as x, y pairs, which other commands would break.
  it.each(STICKERS)('draws $name from absolute points only', ({ shapes }) => {
    for (const { path } of shapes) {
      expect(path).toMatch(/^(?:[MLQC ]+-?[\d.]+ -?[\d.]+Z?)+$/);
    }
  });

  it.each(STICKERS)(
    'keeps $name and its border inside the box',
    ({ shapes }) => {
      const overhangs = shapes.flatMap(({ path, strokeWidth = 0 }) =>
        // The last pair of each command lies on the line. The others only pull at it.
        [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)(?= ?[MLQCZ]|$)/g)]
          .flatMap(([, x, y]) => [Number(x), Number(y)])
          .filter(at => Math.abs(at - 50) + strokeWidth / 2 > 50),
      );
      expect(overhangs).toEqual([]);
    },
  );
});
