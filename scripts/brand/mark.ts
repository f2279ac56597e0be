import {
  dieCut,
  INK,
  marked,
  patch,
  piece,
  rod,
  turn,
} from '@/poster/stickers/dieCut';
import { box, oval } from '@/poster/stickers/paths';
import { at, disc, fill, slab, stroke, type Mark } from '../drawing/marks';

const clapStick = (top: number, lean: number) =>
  marked(
    box(23, top, 56, 10, 2),
    INK.cream,
    ...[31, 47, 63].map(x =>
      patch(
        `M${x + lean} ${top} L${x + lean + 8.5} ${top} L${x - lean + 8.5} ${top + 10} L${x - lean} ${top + 10}Z`,
        INK.slate,
      ),
    ),
  );

/** A spiral notebook that is also a clapperboard. */
const notebook = turn(-5, [
  patch('M25 32 L76 18 L78 34Z', INK.white),
  piece('M60 80 L70 80 L70 94 L65 90.5 L60 94Z', INK.red),
  piece(box(25, 40, 54, 46, 4), INK.cream),
  ...marked(
    box(23, 36, 56, 45, 4),
    INK.teal,
    patch(box(23, 38, 10, 43, 2), '#168F85'),
  ),
  piece(
    'M47 52 Q47 48.5 50 50.2 L66 59.4 Q68.6 61 66 62.6 L50 71.8 Q47 73.5 47 70Z',
    INK.cream,
  ),
  ...[50, 61, 72].flatMap(y => rod(`M18 ${y} L28 ${y}`, INK.silver, 2.2)),
  ...clapStick(32, 2.5),
  ...turn(-15, clapStick(22, -2.5), [24, 32]),
  piece(oval(27, 32, 3.6), INK.gold),
]);

/** The mark as a sticker, centred on the origin. */
export const MARK: Mark = at(
  -50,
  -50,
  dieCut(notebook).map(shape => [
    shape.fill ? fill(shape.path, shape.fill) : [],
    shape.stroke ? stroke(shape.path, shape.stroke, shape.strokeWidth) : [],
  ]),
);

export const ICON_GROUND: Mark = [
  slab(-50, -50, 100, 100, INK.gold),
  disc(0, 0, 44, '#FFD466'),
];
