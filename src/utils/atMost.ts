/** Waits for `work` to end, well or badly, but no longer than `ms`. */
export const atMost = (ms: number, work: Promise<unknown>) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resolve, ms);
    void Promise.allSettled([work]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
