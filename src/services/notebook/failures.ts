import { NewerDatabaseError } from '@/services/device/database';

/** A refusal whose message is written for the user. */
export class NotebookError extends Error {
  override name = 'NotebookError';
}

/** How SQLite, Android, iOS and browsers each say it. */
const OUT_OF_SPACE =
  /disk is full|ENOSPC|no space|out of space|enough space|quota/i;

/** The cause of a failure to read or change the notebook, and what to do next. */
export function explainFailure(error: unknown) {
  if (error instanceof NotebookError) return error.message;
  if (error instanceof NewerDatabaseError) {
    return 'This notebook was made by a newer version of the app, and has been left as it is. Update the app to open it.';
  }
  if (OUT_OF_SPACE.test(String(error))) {
    return 'This device is out of space. Free some, then try again.';
  }
  return 'The storage on this device did not answer. Nothing was changed, so try again.';
}
