import type { Mark } from '../drawing/marks';
import type { Lettering } from './lettering';

/** One title's two drawings. Each is a backdrop, and one is also cut down to the poster. */
export interface Artwork {
  /**
   * A place, with x from -160 to 160 and y from 0 to 180. A poster keeps x from
   * -60 to 60, and letters its title below y = 148.
   */
  scene: Mark;
  /** An object on a patterned ground, within about 50 of the origin. */
  emblem: Mark;
  poster: {
    from: 'scene' | 'emblem';
    lettering: Lettering;
    ink: string;
    /** The title's lines, where it needs more than one. */
    lines?: string[];
  };
}
