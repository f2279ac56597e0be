import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The phone's storage: a real folder, new for each test file. */
export const DISK = mkdtempSync(join(tmpdir(), 'phone-'));

export type Fault = 'full disk' | 'app killed';

let plan: { fault: Fault; stepsLeft: number } | undefined;

/** Lets `steps` changes to the disk through, then fails the next. */
export function failAfter(steps: number, fault: Fault) {
  plan = { fault, stepsLeft: steps };
}

/** Ends the planned fault, and tells whether it struck. */
export function mendDisk() {
  const struck = plan !== undefined && plan.stepsLeft < 0;
  plan = undefined;
  return struck;
}

/** The stand-ins call this before each change. A killed app makes no further one. */
export function beforeChange() {
  if (!plan) return;
  plan.stepsLeft -= 1;
  if (plan.fault === 'app killed' && plan.stepsLeft < 0) {
    throw new Error('The app was killed');
  }
  if (plan.stepsLeft === -1) throw new Error('database or disk is full');
}
