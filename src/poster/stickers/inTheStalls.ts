import { INK, line, marked, patch, piece, rod, shine, turn } from './dieCut';
import { box, heart, mirrored, oval, star } from './paths';

const kernel = (x: number, y: number, colour: string) =>
  piece(
    `M${x - 6} ${y + 4} C${x - 14} ${y + 1} ${x - 11} ${y - 8} ${x - 5} ${y - 6} C${x - 4} ${y - 13} ${x + 6} ${y - 13} ${x + 6} ${y - 5} C${x + 14} ${y - 5} ${x + 13} ${y + 5} ${x + 6} ${y + 5} C${x + 4} ${y + 11} ${x - 5} ${y + 11} ${x - 6} ${y + 4}Z`,
    colour,
  );

export const popcorn = turn(5, [
  kernel(50, 21, INK.cream),
  kernel(35, 28, INK.gold),
  kernel(65, 28, INK.cream),
  kernel(28, 40, INK.cream),
  kernel(72, 40, INK.gold),
  kernel(57, 38, INK.cream),
  kernel(43, 38, INK.cream),
  ...marked(
    'M23 45 Q50 50 77 45 L69 89 L31 89Z',
    INK.white,
    patch(mirrored('M23 45 L34 46.6 L39 89 L31 89Z'), INK.red),
    patch('M44.5 47.4 L55.5 47.4 L54 89 L46 89Z', INK.red),
  ),
  piece(oval(50, 67, 11), INK.gold),
  patch(star(50, 67.5, 7), INK.wine),
]);

const ticket = (top: number, colour: string) => [
  piece(
    `M13 ${top} L87 ${top} L87 ${top + 12} C79 ${top + 12} 79 ${top + 24} 87 ${top + 24} L87 ${top + 36} L13 ${top + 36} L13 ${top + 24} C21 ${top + 24} 21 ${top + 12} 13 ${top + 12}Z`,
    colour,
  ),
  ...[5, 12.5, 20, 27.5].map(down =>
    line(`M69 ${top + down} L69 ${top + down + 3.5}`, INK.outline, 1.8),
  ),
];

export const tickets = [
  ...turn(-16, [
    ...ticket(21, INK.gold),
    line('M27 29 L59 29 M27 36 L48 36', INK.wine),
  ]),
  ...turn(8, [
    ...ticket(43, INK.red),
    line(box(25, 49, 38, 24, 3), INK.cream, 1.8),
    patch(star(44, 61.5, 8.5), INK.cream),
    patch(oval(31, 61, 1.6), INK.cream),
    patch(oval(57, 61, 1.6), INK.cream),
  ]),
];

export const glasses = turn(-10, [
  patch('M14 44 L28 27 L72 27 L86 44Z', INK.white),
  piece(
    mirrored('M10 43 L25 25 Q29 22 33 25 L38 31 L33 35 L29 31 L21 43Z'),
    INK.silver,
  ),
  piece(
    'M13 41 L87 41 Q91 41 91 45 L91 68 Q91 73 86 73 L60 73 C56 73 56 62 50 62 C44 62 44 73 40 73 L14 73 Q9 73 9 68 L9 45 Q9 41 13 41Z',
    INK.cream,
  ),
  piece(box(15, 47, 26, 20, 4), INK.red),
  piece(box(59, 47, 26, 20, 4), INK.sky),
  shine('M21 59 L28 52 M28 61 L32 57 M65 59 L72 52 M72 61 L76 57'),
]);

export const soda = turn(-8, [
  ...rod('M52 34 L55 17 L70 13', INK.gold, 3.5),
  ...marked(
    'M28 38 L72 38 L66 86 Q66 89 62 89 L38 89 Q34 89 34 86Z',
    INK.sky,
    patch(
      'M30 54 Q40 48 50 54 Q60 60 70 54 L67.6 73 Q58 79 50 73 Q42 67 32.4 73Z',
      INK.white,
    ),
  ),
  piece(heart(50, 64, 8.5), INK.red),
  piece('M31 34 L33 28 L67 28 L69 34Z', INK.cream),
  piece(box(24, 33, 52, 8, 3.5), INK.red),
  patch(
    `${oval(41, 81, 1.8)} ${oval(58, 83, 1.4)} ${oval(62, 48, 1.8)}`,
    INK.white,
  ),
]);

export const cinemaSeat = [
  patch(box(24, 70, 52, 16), INK.white),
  ...rod(mirrored('M20 70 L20 86 M15 87 L26 87'), INK.slate, 3),
  piece('M26 66 L26 28 Q26 11 50 11 Q74 11 74 28 L74 66Z', INK.red),
  line('M38 36 L38 56 M50 36 L50 56 M62 36 L62 56', INK.wine),
  piece(star(50, 24.5, 7.5), INK.gold),
  shine('M32 28 Q32 21 38 18'),
  piece(box(24, 61, 52, 17, 6), INK.red),
  shine('M33 67 L46 67'),
  piece(mirrored(box(15, 52, 11, 26, 3)), INK.wine),
  piece(mirrored(box(11, 46, 18, 9, 4)), INK.gold),
];
