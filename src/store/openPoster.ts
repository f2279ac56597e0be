import isEqual from 'lodash/isEqual';
import { create } from 'zustand';
import { blankDesign, choosePicture, type Edit } from '@/poster/edits';
import {
  record,
  redo,
  startHistory,
  undo,
  type History,
} from '@/poster/history';
import { isMovable, type TextStyle } from '@/poster/layers';
import type { Design, FilmPicture } from '@/poster/types';

export type Tool = 'Slideshow' | 'Filters' | 'Text' | 'Draw' | 'Stickers';

/** What the next text and the next stroke will be made with. */
interface Pens {
  textStyle: TextStyle;
  brush: { color: string; width: number; isErasing: boolean };
}

interface OpenPoster extends Pens {
  history: History<Design>;
  /** The design that leaving would go back to. */
  saved: Design;
  /** What a gesture or a preview shows before it is a step. No component reads it. */
  draft: Design | null;
  /** Set while the slideshow plays, with the picture that it is showing. */
  autoPlay: { picture: FilmPicture | null } | null;
  /** The selected layer, or the stroke being drawn. */
  inHandId: string | null;
  tool: Tool;
}

const NO_PREVIEW = { draft: null, autoPlay: null };

const opened = (design: Design, pens: Pens): OpenPoster => ({
  history: startHistory(design),
  saved: design,
  ...NO_PREVIEW,
  inHandId: null,
  tool: 'Slideshow',
  ...pens,
});

export const pensOf = (color: string, font: TextStyle['font']): Pens => ({
  textStyle: { font, color, size: 44 },
  brush: { color, width: 8, isErasing: false },
});

export const useOpenPoster = create(() =>
  opened(blankDesign(null), pensOf('', 'caveat')),
);

const { setState } = useOpenPoster;

export const openPoster = (design: Design, pens: Pens) =>
  setState(opened(design, pens));

const travel = (move: (history: History<Design>) => History<Design>) =>
  setState(({ history }) => ({ history: move(history), ...NO_PREVIEW }));

/** Makes one undo step. */
export const editPoster = (edit: Edit) =>
  travel(history => record(history, edit(history.present)));

export const undoEdit = () => travel(undo);
export const redoEdit = () => travel(redo);

export const previewEdit = (edit: Edit) =>
  setState(({ history }) => ({ draft: edit(history.present) }));

export const endPreview = () => setState(NO_PREVIEW);

export function showSlide(picture: FilmPicture | null) {
  setState({ autoPlay: { picture } });
  if (picture) previewEdit(choosePicture(picture));
}

export const takeInHand = (inHandId: string | null) => setState({ inHandId });

export const pickTool = (tool: Tool) =>
  setState(({ inHandId }) => ({
    tool,
    ...NO_PREVIEW,
    inHandId: tool === 'Text' || tool === 'Stickers' ? inHandId : null,
  }));

export const setBrush = (change: Partial<Pens['brush']>) =>
  setState(({ brush }) => ({ brush: { ...brush, ...change } }));

export const setTextStyle = (change: Partial<TextStyle>) =>
  setState(({ textStyle }) => ({ textStyle: { ...textStyle, ...change } }));

export const markSaved = (saved: Design) => setState({ saved });

export const presentDesign = (state: OpenPoster) => state.history.present;

export const shownDesign = (state: OpenPoster) =>
  state.draft ?? state.history.present;

export const hasUnsavedChanges = ({ history, saved }: OpenPoster) =>
  !isEqual(history.present, saved);

const inHandOf = (design: Design, id: string | null) =>
  design.layers.filter(isMovable).find(layer => layer.id === id);

export const selectedLayer = (state: OpenPoster) =>
  inHandOf(presentDesign(state), state.inHandId);

/** The selected layer as it is this instant, in the middle of a gesture. */
export const movingLayer = (state: OpenPoster) =>
  inHandOf(shownDesign(state), state.inHandId);
