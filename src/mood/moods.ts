import { cosy } from './records/cosy';
import { dreamy } from './records/dreamy';
import { melancholy } from './records/melancholy';
import { romantic } from './records/romantic';
import { spooky } from './records/spooky';
import { thrilled } from './records/thrilled';
import type { Mood } from './types';

export const MOODS: readonly Mood[] = [
  cosy,
  thrilled,
  melancholy,
  romantic,
  spooky,
  dreamy,
];

export const DEFAULT_MOOD = cosy;

export const findMood = (id: string) =>
  MOODS.find(mood => mood.id === id) ?? DEFAULT_MOOD;
