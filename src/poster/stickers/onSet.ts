import { INK, line, marked, patch, piece, rod, shine, turn } from './dieCut';
import { around, box, oval, star } from './paths';

const clapStripes = (top: number, lean: number) =>
  marked(
    box(16, top, 68, 12, 2),
    INK.cream,
    ...[24, 44, 64].map(x =>
      patch(
        `M${x + lean} ${top} L${x + lean + 11} ${top} L${x - lean + 11} ${top + 12} L${x - lean} ${top + 12}Z`,
        INK.red,
      ),
    ),
  );

export const clapperboard = turn(-4, [
  patch('M18 42 L80 26 L82 44Z', INK.white),
  piece(box(16, 50, 68, 37, 5), INK.slate),
  line('M24 63 L52 63 M24 71 L52 71 M24 79 L42 79', INK.cream),
  patch(star(68, 71, 10), INK.gold),
  ...clapStripes(42, 3),
  ...turn(-17, clapStripes(30, -3), [18, 42]),
  piece(oval(21, 42, 4.5), INK.gold),
]);

export const filmReel = [
  piece('M44 66 C62 72 74 62 89 66 L89 84 C74 80 62 90 44 84Z', INK.amber),
  ...[70, 77, 84].map(x => patch(box(x - 2, 71, 4, 6, 1), INK.cream)),
  piece(oval(45, 47, 36), INK.teal),
  ...around(45, 47, 20, 5).map(([x, y]) => piece(oval(x, y, 8.5), INK.cream)),
  piece(oval(45, 47, 5), INK.gold),
  shine('M17 31 Q22 22 31 18'),
];

const spool = (cx: number, cy: number, radius: number, colour: string) => [
  piece(oval(cx, cy, radius), colour),
  ...around(cx, cy, radius * 0.55, 5).map(([x, y]) =>
    patch(oval(x, y, radius * 0.2), INK.outline),
  ),
];

export const camera = turn(-6, [
  ...rod('M42 72 L30 87 M42 72 L54 87', INK.wood, 2.5),
  ...spool(26, 29, 13, INK.pink),
  ...spool(54, 26, 16, INK.gold),
  ...marked(
    'M68 52 L89 42 L89 72 L68 63Z',
    INK.sky,
    patch('M83 45 L89 42 L89 72 L83 69Z', INK.cream),
  ),
  piece(box(14, 41, 56, 33, 6), INK.violet),
  piece(box(22, 50, 22, 15, 3), INK.cream),
  line('M28 55.5 L38 55.5 M28 60 L34 60', INK.outline, 1.8),
  piece(oval(57, 57, 5.5), INK.red),
]);

export const directorsChair = [
  patch('M28 30 L72 30 L66 72 L70 86 L30 86 L34 72Z', INK.white),
  ...rod('M72 62 L28 87', INK.wood, 3.5),
  ...rod('M28 62 L72 87', INK.wood, 3.5),
  ...rod('M26 13 L26 58 M74 13 L74 58', INK.wood, 3.5),
  piece('M22 17 Q50 20 78 17 L78 39 Q50 42 22 39Z', INK.red),
  patch(star(50, 30, 8), INK.cream),
  line('M30 30 L37 30 M63 30 L70 30', INK.cream),
  ...rod('M16 48 L29 48 M71 48 L84 48', INK.wood, 3),
  piece('M20 56 Q50 60 80 56 L80 65 Q50 70 20 65Z', INK.red),
];

export const megaphone = turn(-14, [
  piece('M28 58 L42 58 L46 79 Q46 82 43 82 L37 82 Q34 82 33 79Z', INK.slate),
  piece(box(11, 40, 14, 20, 5), INK.gold),
  ...marked(
    'M22 39 Q46 36 66 21 L66 79 Q46 64 22 61Z',
    INK.red,
    patch('M38 35.6 L48 31.8 L48 68.2 L38 64.4Z', INK.cream),
  ),
  piece(oval(66, 50, 9, 29), INK.cream),
  piece(oval(66, 50, 3.5, 9), INK.wine),
  ...rod('M81 36 L86 33 M83 50 L89 50 M81 64 L86 67', INK.gold, 1.8),
]);

export const spotlight = [
  ...turn(
    -20,
    [
      patch('M56 35 L86 24 Q93 48 86 72 L56 61Z', INK.lemon),
      line('M70 38 L82 33 M73 48 L86 48 M70 58 L82 63', INK.amber),
      piece(
        'M50 32 L57 20 L66 24 L58 34Z M50 64 L57 76 L66 72 L58 62Z',
        INK.slate,
      ),
      piece('M54 30 L24 33 Q12 35 12 48 Q12 61 24 63 L54 66Z', INK.teal),
      line('M20 43 L20 53 M26 41 L26 55', INK.outline, 2),
      piece(oval(55, 48, 11, 18), INK.cream),
      piece(oval(56, 48, 6.5, 12.5), INK.gold),
    ],
    [38, 50],
  ),
  ...rod('M35 53 L35 76 L23 87 M35 76 L47 87', INK.silver, 2.5),
  piece(oval(35, 51, 4.5), INK.red),
];
