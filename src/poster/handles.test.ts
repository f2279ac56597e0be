import { aSticker } from '@test/poster/designs';
import { handleCorners, handleSpot } from './handles';

const frame = { width: 100, height: 100 };

test('the handle is bottom right and the bin top left, where both fit', () => {
  expect(handleCorners(aSticker(), frame)).toEqual({
    pull: { x: 1, y: 1 },
    bin: { x: -1, y: -1 },
  });
});

test('in a corner of the canvas, the handle moves to the side that shows', () => {
  expect(handleCorners(aSticker({ x: 360, y: 540 }), frame).pull).toEqual({
    x: -1,
    y: -1,
  });
});

test('the handle of a layer larger than the canvas stays in reach', () => {
  const huge = { width: 900, height: 900 };
  expect(handleSpot(aSticker(), huge, { x: 1, y: 1 }, 22)).toEqual({
    x: 338,
    y: 518,
  });
});
