const MAX_FRAMES = 8;

/** A line of a stack, as Hermes and Chromium (`at name (…)`) or the other browsers (`name@…`) write it. */
const FRAME =
  /^(?:\s+at ([\w$.]+) |\s+at |([\w$.]*)@).*?([\w.-]+)(?:[?&][^:]*)?:(\d+:\d+)\)?$/;

/**
 * What kind of error it was, and where in the code. The message is left out
 * whole, since it can quote a note, a search or a request's headers.
 */
export function describeCrash(error: unknown) {
  if (!(error instanceof Error)) return { kind: typeof error, frames: [] };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    kind: /^[A-Z]\w*Error$/.test(error.name) ? error.name : 'Error',
    frames: lines.flatMap(describeFrame).slice(0, MAX_FRAMES),
  };
}

function describeFrame(line: string) {
  const match = FRAME.exec(line);
  if (!match) return [];
  const [, name, otherName, file, position] = match;
  return `${name || otherName || 'anonymous'} (${file}:${position})`;
}
