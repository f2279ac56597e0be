import { MAX_UNDO_STEPS } from './limits';

export interface History<State> {
  past: State[];
  present: State;
  future: State[];
}

export const startHistory = <State>(present: State): History<State> => ({
  past: [],
  present,
  future: [],
});

/** An edit that changed nothing is no step, and leaves redo as it was. */
export function record<State>(history: History<State>, next: State) {
  if (next === history.present) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: next, future: [] };
}

export function undo<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return {
    past: past.slice(0, -1),
    present: previous,
    future: [present, ...future],
  };
}

export function redo<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...history.past, history.present], present: next, future };
}
