// Paths use only absolute M, L, Q, C and Z, so their numbers always come in
// x, y pairs and any path can be moved by mapping those pairs.

type Point = readonly [x: number, y: number];

const PAIR = /(-?[\d.]+)[ ,](-?[\d.]+)/g;
/** How far along its tangent a Bézier's handle lies to trace a quarter circle. */
const HANDLE = 0.5523;

const pair = (x: number, y: number) => `${+x.toFixed(2)} ${+y.toFixed(2)}`;

export const mapPoints = (
  path: string,
  move: (x: number, y: number) => Point,
) => path.replace(PAIR, (_, x, y) => pair(...move(Number(x), Number(y))));

export function box(x: number, y: number, w: number, h: number, radius = 0) {
  const [right, foot] = [x + w, y + h];
  return `M${x + radius} ${y} L${right - radius} ${y} Q${right} ${y} ${right} ${y + radius} L${right} ${foot - radius} Q${right} ${foot} ${right - radius} ${foot} L${x + radius} ${foot} Q${x} ${foot} ${x} ${foot - radius} L${x} ${y + radius} Q${x} ${y} ${x + radius} ${y}Z`;
}

export const oval = (cx: number, cy: number, rx: number, ry = rx) =>
  mapPoints(
    `M1 0 C1 ${HANDLE} ${HANDLE} 1 0 1 C-${HANDLE} 1 -1 ${HANDLE} -1 0 C-1 -${HANDLE} -${HANDLE} -1 0 -1 C${HANDLE} -1 1 -${HANDLE} 1 0Z`,
    (x, y) => [cx + x * rx, cy + y * ry],
  );

/** `count` points evenly around a circle, the first at the top. */
export const around = (cx: number, cy: number, radius: number, count: number) =>
  Array.from({ length: count }, (_, index): Point => {
    const angle = (index / count) * 2 * Math.PI;
    return [cx + radius * Math.sin(angle), cy - radius * Math.cos(angle)];
  });

export function star(
  cx: number,
  cy: number,
  radius: number,
  { tips = 5, waist = 0.48 } = {},
) {
  const corners = around(0, 0, radius, tips * 2).map(([x, y], index) => {
    const reach = index % 2 ? waist : 1;
    return pair(cx + x * reach, cy + y * reach);
  });
  return `M${corners.join(' L')}Z`;
}

export const sparkle = (cx: number, cy: number, radius: number) =>
  star(cx, cy, radius, { tips: 4, waist: 0.36 });

export const heart = (cx: number, cy: number, radius: number) =>
  mapPoints(
    'M0 0.9 C-0.5 0.5 -1 0.15 -1 -0.35 C-1 -0.95 -0.25 -1.1 0 -0.5 C0.25 -1.1 1 -0.95 1 -0.35 C1 0.15 0.5 0.5 0 0.9Z',
    (x, y) => [cx + x * radius, cy + y * radius],
  );

/** The path and its reflection in the box's upright centre line. */
export const mirrored = (path: string) =>
  `${path} ${mapPoints(path, (x, y) => [100 - x, y])}`;
