import { NewerDatabaseError } from '@/services/device/database';

/** A refusal whose message is written for the user. */
export class NotebookError extends Error {
  override name = 'NotebookError';
}

/** Each cause, as SQLite, Android, iOS and browsers word it. */
const CAUSES: [wording: RegExp, explanation: string][] = [
  [
    /disk is full|ENOSPC|no space|out of space|enough space|quota/i,
    'This device is out of space. Free some, then try again.',
  ],
  [
    /not a database|malformed/i,
    'The notebook’s file is damaged, and has been left as it is. Restore a backup, or start again with “Delete all my data” in Settings.',
  ],
  [
    /not secure|Invalid VFS state|AccessHandle|getDirectory|ReferenceError.*caches/i,
    'The browser is keeping the app from its storage. Reload the page, on localhost or over HTTPS.',
  ],
];

/** What to tell the user, when the device's storage is to blame. */
export const knownCause = (error: unknown) =>
  CAUSES.find(([wording]) => wording.test(String(error)))?.[1];

/** The cause of a failure to read or change the notebook, and what to do next. */
export function explainFailure(error: unknown) {
  if (error instanceof NotebookError) return error.message;
  if (error instanceof NewerDatabaseError) {
    return 'This notebook was made by a newer version of the app, and has been left as it is. Update the app to open it.';
  }
  return (
    knownCause(error) ??
    'The storage on this device did not answer. Nothing was changed, so try again.'
  );
}
