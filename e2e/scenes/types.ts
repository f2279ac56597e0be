import type { Page } from '@playwright/test';
import type { StandIn } from '../standIn';
import type { Build } from '../support/fixtures';

/** A screen or state. Each is drawn on the contact sheet, and held to the mood and access proofs. */
export interface Scene {
  name: string;
  /** `sample` unless the scene needs the stand-in. */
  build?: Build;
  /** Runs before the app opens. */
  prepare?: (standIn: StandIn) => unknown;
  /** Goes from Home to the scene, and waits until it shows. */
  reach: (page: Page, standIn: StandIn) => Promise<unknown>;
}
