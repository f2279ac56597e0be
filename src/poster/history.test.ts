import { anyEdit, fullDesign } from '@test/poster/designs';
import * as fc from 'fast-check';
import { loadPoster, savePoster } from '@/services/notebook/posters';
import { blankDesign, type Edit } from './edits';
import { record, redo, startHistory, undo, type History } from './history';
import { isBrushStroke, isMovable } from './layers';
import type { Design } from './types';

jest.setTimeout(60_000);

const SEEDS = Array.from({ length: 50 }, (_, seed) => seed);
const FULL = fullDesign();

const editsOf = (seed: number) => fc.sample(anyEdit, { seed, numRuns: 100 });
const startOf = (seed: number) => (seed % 10 ? blankDesign(null) : FULL);
const apply = (history: History<Design>, edit: Edit) =>
  record(history, edit(history.present));

test('a new edit ends redo, but an edit that changes nothing does not', () => {
  const undone = undo(record(startHistory('a'), 'b'));
  expect(redo(record(undone, 'a')).present).toBe('b');
  expect(redo(record(undone, 'c')).present).toBe('c');
});

test('undo reaches back 50 steps and no further', () => {
  let history = startHistory('step 0');
  for (let step = 1; step <= 60; step++)
    history = record(history, `step ${step}`);
  for (let step = 0; step < 60; step++) history = undo(history);
  expect(history.present).toBe('step 10');
});

test('undoing everything restores the start, and redoing it the end', () => {
  for (const seed of SEEDS) {
    const edits = editsOf(seed);
    let start = startOf(seed);
    for (const half of [edits.slice(0, 50), edits.slice(50)]) {
      const before = JSON.stringify(start);
      const end = half.reduce(apply, startHistory(start));
      const undone = half.reduce(undo<Design>, end);
      expect(JSON.stringify(undone.present)).toBe(before);
      expect(half.reduce(redo<Design>, undone).present).toBe(end.present);
      start = end.present;
    }
  }
});

test('the limits hold after every edit, and what is saved loads back equal', async () => {
  for (const seed of SEEDS) {
    let design = startOf(seed);
    for (const edit of editsOf(seed)) {
      design = edit(design);
      const movable = design.layers.filter(isMovable);
      expect(movable.length).toBeLessThanOrEqual(60);
      expect(design.layers.filter(isBrushStroke).length).toBeLessThanOrEqual(
        200,
      );
      expect(
        movable.filter(({ x, y }) => x < 0 || x > 360 || y < 0 || y > 540),
      ).toEqual([]);
    }
    const id = `poster-${seed}`;
    await savePoster(
      { id, name: id, mediaType: 'movie', tmdbId: 1, ...design },
      { thumbnail: Uint8Array.of(1) },
    );
    const { picture, crop, filter, layers } = await loadPoster(id);
    expect({ picture, crop, filter, layers }).toEqual(design);
  }
});
