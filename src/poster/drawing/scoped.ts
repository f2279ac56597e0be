interface Disposable {
  dispose(): void;
}

export type Own = <Item extends Disposable>(item: Item | null) => Item;

/**
 * Runs `work`, then frees each Skia object that it passed to `own`. In a
 * browser nothing else would, since they live outside the JavaScript heap.
 */
export function scoped<Result>(work: (own: Own) => Result) {
  const owned: Disposable[] = [];
  try {
    return work(item => {
      if (!item) throw new Error('Skia could not make an object.');
      owned.push(item);
      return item;
    });
  } finally {
    for (const item of owned.reverse()) item.dispose();
  }
}
