import range from 'lodash/range';
import { tiltOf } from './tilt';

it('leans neighbouring ids both ways, a little, and always the same', () => {
  const tilts = () => range(100).map(id => tiltOf(`movie:${id}`));
  expect(tilts()).toEqual(tilts());
  expect(tilts().filter(tilt => tilt < 0).length).toBeGreaterThan(35);
  expect(tilts().filter(tilt => tilt > 0).length).toBeGreaterThan(35);
  expect(Math.max(...tilts().map(Math.abs))).toBeLessThan(2);
});
