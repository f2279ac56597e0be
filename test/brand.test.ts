import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';

const read = (name: string) =>
  PNG.sync.read(
    readFileSync(join(__dirname, `../src/assets/brand/${name}.png`)),
  );

describe('the app icons', () => {
  it('give the App Store 1024 pixels with no alpha channel', () => {
    expect(read('icon')).toMatchObject({
      width: 1024,
      height: 1024,
      alpha: false,
    });
  });

  it("fill Android's safe circle without leaving it", () => {
    const { width, data } = read('adaptive-icon');
    const { floor, hypot, max } = Math;
    let reach = 0;
    for (let pixel = 0; pixel < width * width; pixel++) {
      if (data[pixel * 4 + 3] === 0) continue;
      reach = max(
        reach,
        hypot((pixel % width) - width / 2, floor(pixel / width) - width / 2),
      );
    }
    const diameter = ((reach * 2) / width) * 108;
    expect(diameter).toBeGreaterThan(60);
    expect(diameter).toBeLessThanOrEqual(66);
  });
});
