import { INK, line, marked, patch, piece, rod, shine, turn } from './dieCut';
import { around, box, heart, mirrored, oval, sparkle, star } from './paths';

export const trophy = [
  patch(box(16, 22, 68, 20, 8), INK.white),
  ...rod(mirrored('M30 23 L15 23 Q14 45 36 48'), INK.amber, 3),
  piece('M45 56 L55 56 Q54 68 62 73 L38 73 Q46 68 45 56Z', INK.amber),
  ...marked(
    'M27 15 L73 15 C73 44 66 59 50 59 C34 59 27 44 27 15Z',
    INK.gold,
    patch('M65 15 L73 15 C73 44 66 59 50 59 C61 54 65 40 65 15Z', INK.amber),
  ),
  piece(box(24, 11, 52, 7, 3), INK.gold),
  piece(star(50, 36, 11), INK.cream),
  shine('M33.5 25 Q34 36 37 43'),
  piece(box(30, 72, 40, 17, 3), INK.violet),
  patch(box(40, 78, 20, 5.5, 1.5), INK.cream),
];

export const starAward = [
  piece('M45 52 L55 52 L58 75 L42 75Z', INK.amber),
  ...marked(
    star(50, 39, 30, { waist: 0.52 }),
    INK.gold,
    patch(
      'M50 39 L50 9 L59.2 26.4Z M50 39 L78.5 29.7 L64.8 43.8Z M50 39 L67.6 63.3 L50 54.6Z M50 39 L32.4 63.3 L35.2 43.8Z M50 39 L21.5 29.7 L40.8 26.4Z',
      INK.amber,
    ),
  ),
  piece('M35 73 L65 73 L69 84 L31 84Z', INK.teal),
  piece(box(26, 83, 48, 7, 2.5), INK.slate),
  line('M44 78.5 L56 78.5', INK.cream),
  piece(sparkle(19, 55, 9), INK.pink),
  piece(sparkle(76, 17, 8), INK.sky),
];

export const rosette = [
  piece('M32 56 L50 62 L40 90 L34 80 L22 83Z', INK.sky),
  piece('M68 56 L50 62 L60 90 L66 80 L78 83Z', INK.violet),
  piece(star(50, 40, 31, { tips: 16, waist: 0.85 }), INK.red),
  piece(oval(50, 40, 20), INK.cream),
  ...around(50, 40, 23.6, 16).map(([x, y]) => patch(oval(x, y, 0.9), INK.pink)),
  piece(
    'M43 35 L49 28 L54 28 L54 47 L58 47 L58 52 L43 52 L43 47 L47.5 47 L47.5 37 L45.5 38.5Z',
    INK.gold,
  ),
];

const TRAGEDY = 'M44 32 Q66 39 88 32 C91 62 80 82 66 82 C52 82 41 62 44 32Z';
const COMEDY = 'M12 20 Q35 27 58 20 C61 51 50 72 35 72 C20 72 9 51 12 20Z';

export const masks = [
  ...turn(
    14,
    [
      piece(TRAGEDY, INK.violet),
      patch(
        'M58 52 Q59 45 66 46 Q65 53 58 52Z M82 52 Q81 45 74 46 Q75 53 82 52Z',
        INK.outline,
      ),
      piece('M58 71 C59 59 75 59 76 71 Q67 67 58 71Z', INK.cream),
      patch('M80 55 Q84 61 80 62 Q76 61 80 55Z', INK.sky),
    ],
    [66, 56],
  ),
  ...turn(
    -12,
    [
      piece(COMEDY, INK.gold),
      line('M21 39 Q25 32 30 39 M40 39 Q45 32 49 39', INK.outline, 3),
      patch(`${oval(21, 45, 3)} ${oval(49, 45, 3)}`, INK.pink),
      piece('M24 50 Q35 54 46 50 C44 67 26 67 24 50Z', INK.red),
    ],
    [35, 46],
  ),
];

export const favourite = turn(-8, [
  piece(heart(50, 53, 40), INK.pink),
  line(heart(50, 52, 33), INK.red, 1.6),
  piece(
    'M42 39 Q42 36 45 37.5 L64 49 Q66 50.5 64 52 L45 63.5 Q42 65 42 62Z',
    INK.red,
  ),
  shine('M23 39 Q24 31 31 30'),
]);
