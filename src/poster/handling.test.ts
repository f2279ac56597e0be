import { aSticker, aStroke, aText } from '@test/poster/designs';
import { layerAt, pinched, pulled } from './handling';

const at = (x: number, y: number) => ({ x, y });
const wide = () => ({ width: 200, height: 20 });

test('a touch takes the top layer, and never a stroke', () => {
  const layers = [aSticker(), aSticker(), aStroke('#111111', 40, [180, 270])];
  expect(layerAt(layers, at(180, 270), wide, 0)).toBe(layers[1]);
});

test('a turned layer is touched where it is seen', () => {
  const layers = [aSticker({ rotation: 45 })];
  expect(layerAt(layers, at(240, 330), wide, 0)).toBeDefined();
  expect(layerAt(layers, at(240, 210), wide, 0)).toBeUndefined();
});

test('a thin layer is as easy to touch as a fingertip is wide', () => {
  expect(layerAt([aSticker()], at(180, 290), wide, 44)).toBeDefined();
});

test('two fingers move, scale and turn a sticker at once', () => {
  const change = pinched(
    aSticker(),
    [at(0, 0), at(40, 0)],
    [at(30, -20), at(30, 60)],
  );
  expect(change).toMatchObject({ x: 190, y: 290, scale: 2 });
  expect((change.rotation! + 360) % 360).toBeCloseTo(90);
});

test('the handle resizes text about its centre, and settles upright', () => {
  const text = aText('Hello', { x: 100, y: 100, size: 30 });
  const change = pulled(text, at(150, 100), at(200, 102));
  expect(change).toMatchObject({ x: 100, y: 100, rotation: 0 });
  expect(change.size).toBeCloseTo(60, 1);
});
