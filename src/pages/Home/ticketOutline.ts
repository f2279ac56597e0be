const TOOTH = 3.5;
const TOOTH_PITCH = 11;
const NOTCH = 8;
const HOLE = 1.4;
const HOLE_PITCH = 7;

/** A half-round bite out of an edge that is being drawn clockwise. */
const bite = (radius: number, dx: number, dy: number) =>
  `a${radius} ${radius} 0 0 0 ${dx} ${dy}`;

function perforatedEdge(height: number, direction: 1 | -1) {
  const teeth = Math.floor(height / TOOTH_PITCH);
  const land = ((height / teeth - TOOTH * 2) / 2) * direction;
  return `v${land}${bite(TOOTH, 0, TOOTH * 2 * direction)}v${land}`.repeat(
    teeth,
  );
}

function tearLine(x: number, height: number) {
  const holes = Math.floor((height - NOTCH * 2) / HOLE_PITCH) - 1;
  const first = (height - (holes - 1) * HOLE_PITCH) / 2;
  const hole = bite(HOLE, HOLE * 2, 0) + bite(HOLE, -HOLE * 2, 0);
  return Array.from(
    { length: holes },
    (_, index) => `M${x - HOLE} ${first + index * HOLE_PITCH}${hole}`,
  ).join('');
}

/** An SVG path for a ticket: perforated ends, and a notched line of holes at `stubX`. */
export const ticketOutline = (width: number, height: number, stubX: number) =>
  [
    `M0 0H${stubX - NOTCH}${bite(NOTCH, NOTCH * 2, 0)}H${width}`,
    perforatedEdge(height, 1),
    `H${stubX + NOTCH}${bite(NOTCH, -NOTCH * 2, 0)}H0`,
    perforatedEdge(height, -1),
    'z',
    tearLine(stubX, height),
  ].join('');
