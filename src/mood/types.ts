import type { GenreRule } from '@/types/film';

export type PaperKind =
  'ruled' | 'grid' | 'wideRuled' | 'dotted' | 'scratched' | 'plain';
export type TapeKind =
  'gingham' | 'hazard' | 'masking' | 'polka' | 'gauze' | 'iridescent';
export type AirKind = 'dust' | 'beams' | 'rain' | 'petals' | 'fog' | 'stars';
export type DoodleKind =
  'teacup' | 'bolt' | 'umbrella' | 'hearts' | 'ghost' | 'moon';
export type HapticKind =
  'soft' | 'heavy' | 'light' | 'heartbeat' | 'shiver' | 'flutter';
/** The poster filters that a mood can offer first. They are defined in poster/. */
export type MoodFilter =
  'cosy' | 'thrilled' | 'melancholy' | 'romantic' | 'spooky' | 'dreamy';

/** Positions are percentages of the page; `strength` is scaled by `lightOverlay`. */
export type Lamp = { colour: string; strength: number } & (
  | { shape: 'glow'; at: [x: number, y: number]; reach: [x: number, y: number] }
  /** A straight shaft, crossing the page at `angle` between two distances along it. */
  | {
      shape: 'shaft';
      angle: number;
      from: number;
      to: number;
      softness: number;
    }
  /** Darkens everything outside an oval. */
  | { shape: 'vignette'; at: [x: number, y: number] }
);

export interface Shadow {
  x: number;
  y: number;
  blur: number;
  opacity: number;
}

export interface Voice {
  greeting: string;
  /** The Mood layout's heading, and the line beneath it. */
  heading: string;
  subheading: string;
  loading: string;
  emptyList: string;
  emptySearch: string;
  emptyFilms: string;
  emptyPosters: string;
}

export interface Mood extends GenreRule {
  id: string;
  name: string;
  background: string;
  ink: string;
  accent: string;
  /** Strength of the light, from 0 to 1. */
  lightOverlay: number;
  /** Strength of the paper's grain, from 0 to 1. */
  grain: number;
  /** The first lamp is the main one: film pictures catch its colour. */
  lamps: readonly [Lamp, ...Lamp[]];
  shadow: Shadow;
  paper: PaperKind;
  tape: TapeKind;
  air: AirKind;
  doodle: DoodleKind;
  haptic: HapticKind;
  filter: MoodFilter;
  voice: Voice;
}
