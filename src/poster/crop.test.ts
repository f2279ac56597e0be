import { cropRect, slidCrop } from './crop';

const backdrop = { width: 3840, height: 2160 };

test('a backdrop is cropped along its width, and a tall picture along its height', () => {
  expect(cropRect(backdrop, 1)).toEqual({
    x: 2400,
    y: 0,
    width: 1440,
    height: 2160,
  });
  expect(cropRect({ width: 360, height: 740 }, 0.5)).toMatchObject({
    x: 0,
    y: 100,
  });
});

test('the picture keeps pace with the finger', () => {
  const crop = slidCrop(backdrop, 0.5, { x: 90, y: 0 });
  const pixelsSlid = cropRect(backdrop, 0.5).x - cropRect(backdrop, crop).x;
  expect(pixelsSlid).toBeCloseTo(90 * (1440 / 360));
});

test('a picture that already fits does not slide', () => {
  expect(slidCrop({ width: 500, height: 750 }, 0.5, { x: 90, y: 90 })).toBe(
    0.5,
  );
});
