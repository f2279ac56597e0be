/** A number in [0, 1) that looks random but always follows from its seed. */
export function noise(seed: number) {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 13), 0x85ebca6b) >>> 0) / 2 ** 32;
}

export interface Speck {
  /** Each in [0, 1). */
  x: number;
  y: number;
  size: number;
  turn: number;
}

/** Specks spread evenly down a sheet, so that they never clump. */
export const scatter = (count: number, seed: number): Speck[] =>
  Array.from({ length: count }, (_, index) => {
    const roll = (die: number) => noise(seed * 1000 + index * 4 + die);
    return {
      x: (index * 0.618 + noise(seed) + roll(0) * 0.2) % 1,
      y: (index + roll(1)) / count,
      size: roll(2),
      turn: roll(3),
    };
  });
