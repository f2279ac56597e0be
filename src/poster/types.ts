import type { HandFontId } from '@/constants/fonts';
import type { MoodFilter } from '@/mood/types';
import type { FilmRef } from '@/types/film';

export interface Point {
  x: number;
  y: number;
}

/** Where a layer's centre is on the canvas. Rotation is in degrees, clockwise. */
export interface Placement extends Point {
  scale: number;
  rotation: number;
}

interface BaseLayer extends Placement {
  id: string;
  /** Rises with each layer added. A poster keeps its layers in this order. */
  z: number;
}

export interface TextLayer extends BaseLayer {
  type: 'text';
  text: string;
  font: HandFontId;
  color: string;
  size: number;
}

export interface StickerLayer extends BaseLayer {
  type: 'sticker';
  stickerId: string;
}

/** A stroke never moves, so its placement is the canvas's own. */
export interface StrokeLayer extends BaseLayer {
  type: 'stroke';
  /** x, y, x, y and so on. A single pair is a dot. */
  points: number[];
  width: number;
  /** An eraser's stroke has none. */
  color: string | null;
}

export type MovableLayer = TextLayer | StickerLayer;
export type Layer = MovableLayer | StrokeLayer;

export type FilterId = MoodFilter | 'noir' | 'sepia';

export interface Filter {
  preset: FilterId | 'none';
  intensity: number;
}

/** One of a film's pictures, as the catalogue names it. */
export interface FilmPicture {
  path: string;
  kind: 'backdrop' | 'poster';
}

/** All that decides how a poster looks, and all that undo restores. */
export interface Design {
  /** Plain paper has none. */
  picture: FilmPicture | null;
  /** Which 2:3 part of the picture shows, from 0 (its start) to 1 (its end). */
  crop: number;
  filter: Filter;
  layers: Layer[];
}

export interface Poster extends Design, FilmRef {
  id: string;
  name: string;
  /** The stored copy of `picture`, by its name in the pictures folder. */
  baseImagePath: string | null;
  /** False while the stored copy is a small one that the original should replace. */
  hasOriginal: boolean;
  /** The stored thumbnail, by its name in the pictures folder. */
  thumbnailUri: string;
  createdAt: string;
  updatedAt: string;
}
