import range from 'lodash/range';
import {
  fill,
  slab,
  stroke,
  at,
  type Mark,
  type Shape,
} from '../drawing/marks';
import { dice, every } from '../drawing/repeats';

// Each land stands on height `y` and fills the picture from there down.

export const ground = (y: number, ink: Shape['ink']) =>
  slab(-160, y, 320, 200, ink);

export function hills(y: number, height: number, ink: Shape['ink'], seed = 1) {
  const crest = range(-160, 161, 2).map(x => {
    const rise =
      Math.sin(x / 41 + seed * 2.1) * 0.35 +
      Math.sin(x / 19 + seed * 5.3) * 0.15;
    return `${x} ${y - height * (0.5 + rise)}`;
  });
  return fill(`M-160 280 L${crest.join(' ')} V280Z`, ink);
}

export function peaks(y: number, height: number, ink: Shape['ink'], seed = 1) {
  const roll = dice(seed);
  const ridge = range(-190, 191, 19).map(
    (x, index) =>
      `${x + roll() * 12} ${y - height * (index % 2 ? 0.55 + roll() * 0.45 : roll() * 0.4)}`,
  );
  return fill(`M-190 280 L${ridge.join(' ')} V280Z`, ink);
}

export function skyline(
  y: number,
  height: number,
  ink: string,
  seed = 1,
  lit?: string,
): Mark {
  const roll = dice(seed);
  return [
    every(13, -169, 160, x => {
      const top = y - height * (0.3 + roll() * 0.7);
      return [
        slab(x, top, 13.3, y - top + 1, ink),
        roll() > 0.6 ? slab(x + 3.5, top - 3, 6, 4, ink) : [],
        lit
          ? range(top + 4, y - 3, 6).map(floor =>
              roll() > 0.55
                ? slab(
                    x + 2.5 + Math.round(roll() * 2) * 3,
                    floor,
                    1.8,
                    2.6,
                    lit,
                  )
                : [],
            )
          : [],
      ];
    }),
    ground(y, ink),
  ];
}

export function rooftops(y: number, ink: string, lit: string, seed = 1): Mark {
  const roll = dice(seed);
  return [
    every(22, -172, 160, x => {
      const eaves = y - 4 - roll() * 11;
      return [
        fill(`M${x} ${y + 1} V${eaves} l4 -7 h14 l4.3 7 V${y + 1}Z`, ink),
        slab(x + 5 + roll() * 9, eaves - 11, 2.6, 5, ink),
        slab(x + 5 + roll() * 9, eaves - 2, 3, 4.5, lit, 1),
      ];
    }),
    ground(y, ink),
  ];
}

export function pines(y: number, height: number, ink: string, seed = 1): Mark {
  const roll = dice(seed);
  const pine = fill(
    'M0 -10 L1.5 -6.5 H.8 L2.4 -3.2 H1.4 L3.3 .5 H-3.3 L-1.4 -3.2 H-2.4 L-.8 -6.5 H-1.5Z',
    ink,
  );
  return [
    every(height * 0.42, -160, 165, x =>
      at(x + roll() * 4, y, pine, (height / 10) * (0.55 + roll() * 0.45)),
    ),
    ground(y - 1, ink),
  ];
}

export function waves(y: number, length: number, ink: string, shift = 0) {
  const crests = ` q${length / 2} ${length / 3} ${length} 0`.repeat(
    Math.ceil(400 / length),
  );
  return fill(`M${shift - 200} ${y}${crests} V280 H-200Z`, ink);
}

/** A light's broken path across water. */
export function glints(
  x: number,
  top: number,
  foot: number,
  width: number,
  ink: string,
) {
  const roll = dice(width);
  return every(3.6, top, foot, y => {
    const length =
      width * (0.45 + roll() * 0.55) * (1 - (0.75 * (y - top)) / (foot - top));
    return stroke(
      `M${x - length / 2 + (roll() - 0.5) * 7} ${y} h${length}`,
      ink,
      1.1,
    );
  });
}
