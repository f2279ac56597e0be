import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { HapticKind } from '@/mood/types';

type Beat = [afterMs: number, strength: ImpactFeedbackStyle];

const { Soft, Light, Medium, Heavy, Rigid } = ImpactFeedbackStyle;

const HAPTICS: Record<HapticKind | 'place' | 'save', Beat[]> = {
  soft: [[0, Soft]],
  heavy: [[0, Heavy]],
  light: [
    [0, Light],
    [260, Light],
  ],
  heartbeat: [
    [0, Medium],
    [140, Soft],
  ],
  shiver: [
    [0, Rigid],
    [50, Rigid],
    [100, Rigid],
  ],
  flutter: [
    [0, Soft],
    [90, Soft],
    [180, Light],
  ],
  place: [[0, Light]],
  save: [
    [0, Light],
    [90, Medium],
  ],
};

export function playHaptic(kind: keyof typeof HAPTICS) {
  for (const [afterMs, strength] of HAPTICS[kind]) {
    setTimeout(() => void impactAsync(strength), afterMs);
  }
}
