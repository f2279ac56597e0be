import { noise } from './scatter';

const MIN_TILT = 0.5;
const MAX_TILT = 1.9;

/** Degrees by which a card leans. It follows from the id, so it never jumps. */
export function tiltOf(id: string) {
  const seed = [...id].reduce(
    (hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0),
    7,
  );
  const side = noise(seed + 1) < 0.5 ? -1 : 1;
  return side * (MIN_TILT + noise(seed) * (MAX_TILT - MIN_TILT));
}
