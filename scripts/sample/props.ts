import { oval } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fill,
  slab,
  stroke,
  type Mark,
} from '../drawing/marks';
import { glow } from './skies';

// Each prop stands on the origin. People are 20 tall.

export const man = (ink: string): Mark => [
  fill(oval(0, -18.3, 1.35, 1.65), ink),
  both(
    fill(
      'M-.1 -17 H.7 V-16.3 L2.3 -15.6 Q2.8 -15.3 2.9 -14.4 L3.3 -8.6 L2.5 -8.2 L2 -12.4 V-8 L1.6 -.7 L2.2 0 H.6 L.1 -8 H-.1Z',
      ink,
    ),
  ),
];

/** A man with his arms flung out, to dance or to fall. */
export const flungMan = (ink: string): Mark => [
  fill(oval(0, -18.3, 1.35, 1.65), ink),
  fill(
    'M-.7 -17 H.7 V-16.2 L2.2 -15.4 L1.7 -8.4 H-1.7 L-2.2 -15.4 L-.7 -16.2Z',
    ink,
  ),
  stroke('M-1.8 -15 L-5 -15.6 L-7.6 -18 M1.8 -15 L4.8 -16 L7 -19', ink, 1),
  stroke('M-.9 -9 L-1.2 -.7 M.9 -9 L3.2 -5 L2.2 -1.4', ink, 1.5),
];

export const woman = (ink: string, dress = ink): Mark => [
  fill(oval(0, -17.3, 1.35, 1.6), ink),
  disc(1.3, -18, 0.9, ink),
  both(stroke('M0 -16 V-15 L1.8 -14.4 L2.9 -9.6', ink, 0.8)),
  both(stroke('M.9 -6 L.7 -.4', ink, 0.9)),
  fill(
    'M-1.8 -14.8 Q0 -15.4 1.8 -14.8 L1.1 -11.4 Q3 -9 3.8 -4.8 Q0 -3.6 -3.8 -4.8 Q-3 -9 -1.1 -11.4Z',
    dress,
  ),
];

export const couple = (ink: string, dress = ink): Mark => [
  at(-3.1, 0, man(ink)),
  at(3.1, 0, woman(ink, dress)),
];

export const hat = (ink: string): Mark =>
  fill('M-2.6 -18.8 L-1.5 -19.5 L-1.2 -21 H1.2 L1.5 -19.5 L2.6 -18.8Z', ink);

export const bird = (ink: string) =>
  fill('M0 1.4 Q-3 -2 -8 -1.4 Q-3 -4.6 0 -1 Q3 -5.4 8 -3 Q3 -2.6 0 1.4Z', ink);

export const streetLamp = (ink: string, light: string): Mark => [
  glow(0, -46, 20, light),
  fill('M-2.6 0 L-1.6 -8 H-.8 V-41 H.8 V-8 H1.6 L2.6 0Z', ink),
  fill('M-2.4 -41 L-4 -50 H4 L2.4 -41Z', light),
  fill('M-5 -50 L0 -54.5 L5 -50Z', ink),
  slab(-3, -41.6, 6, 1.4, ink),
];

export const palm = (ink: string): Mark => [
  stroke('M0 0 Q1 -28 6 -52', ink, 1.6),
  at(
    6,
    -52,
    both(
      [-45, -5, 35].map(turn =>
        at(0, 0, fill('M0 0 Q9 -7 17 3 Q8 -1.5 0 0Z', ink), 1, turn),
      ),
    ),
  ),
];

export const umbrella = (ink: string, handle: string): Mark => [
  stroke('M0 -35 V-3 a3 3 0 0 1 -6 0', handle, 1.2),
  fill(
    'M-20 -17 A20 16 0 0 1 20 -17 q-5 -4 -10 0 q-5 -4 -10 0 q-5 -4 -10 0 q-5 -4 -10 0Z',
    ink,
  ),
  fill(
    'M0 -33 Q-10 -28 -10 -17 q5 -4 10 0Z M0 -33 A20 16 0 0 1 20 -17 q-5 -4 -10 0 Q10 -28 0 -33Z',
    '#00000022',
  ),
];

export const leaf = (ink: string) =>
  fill('M0 0 Q-7 -10 0 -20 Q7 -10 0 0Z', ink);

export const fish = (ink: string) =>
  fill('M6 0 Q1 -5 -4 -.6 L-7 -3 V3 L-4 .6 Q1 5 6 0Z', ink);

export const eiffelTower = (ink: string) =>
  both(
    fill(
      'M-.1 -80 H.6 L1.8 -68 Q3 -45 7 -31 H9 V-28 H8 L12 -17 H14.5 V-14 H13.5 L21 0 H12 Q9 -11 -.1 -11 V-17 H6 L3.4 -28 H-.1Z',
      ink,
    ),
  );

export const steam = (ink: string) =>
  [-10, 0, 10].map(x =>
    stroke(`M${x} ${x ? 0 : -3} q-5 -6 0 -12 t0 -12`, ink, 1.8),
  );
