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

/** Percentages of the page's width and height. */
export type Place = [x: number, y: number];

interface Light {
  colour: string;
  /** Its opacity where it is brightest. A lamp's is scaled by `lightOverlay`. */
  strength: number;
  at: Place;
}

/** Light with edges, such as a beam or a window's panes, which fades out `reach` away from `at`. */
export interface Cast extends Light {
  /** SVG paths on a 100×100 page, laid on top of each other. */
  outlines: string[];
  reach: number;
}

export type Lamp =
  | (Light & { shape: 'glow'; reach: Place })
  | (Cast & { shape: 'cast' })
  /** Darkens everything outside an oval. */
  | (Light & { shape: 'vignette' });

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
