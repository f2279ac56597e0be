import { colord } from 'colord';
import memoize from 'lodash/memoize';
import type { Mood } from './types';

export const withAlpha = (colour: string, alpha: number) =>
  colord(colour).alpha(alpha).toRgbString();

function mix(base: string, other: string, share: number) {
  const from = colord(base).toRgb();
  const to = colord(other).toRgb();
  const channel = (name: 'r' | 'g' | 'b') =>
    from[name] + (to[name] - from[name]) * share;
  return colord({
    r: channel('r'),
    g: channel('g'),
    b: channel('b'),
  }).toRgbString();
}

/** Shades whatever paper is under it, so it wears every mood without joining the fade. */
export const BLANK_PICTURE = withAlpha('#808080', 0.16);

export const isDark = (mood: Mood) => colord(mood.background).isDark();

/** Every colour of the interface, derived from a mood's record. */
export const paletteOf = memoize((mood: Mood) => {
  const { background, ink, accent, lamps, lightOverlay, shadow } = mood;
  const dark = isDark(mood);
  const card = dark
    ? colord(mix(background, ink, 0.05))
        .lighten(0.045)
        .toRgbString()
    : mix(background, '#FFFFFF', 0.7);
  const darkest = dark ? '#000000' : mix(ink, accent, 0.25);

  return {
    clear: withAlpha(card, 0),
    paper: withAlpha(background, 1),
    card,
    /** Translucent card, over the tab bar's blur. */
    veil: withAlpha(card, 0.92),
    ink: withAlpha(ink, 1),
    softInk: mix(ink, background, 0.15),
    accent: withAlpha(accent, 1),
    /** The accent, deepened for text on bare paper, where light and ruling cost contrast. */
    accentInk: mix(accent, ink, 0.36),
    onAccent: dark ? withAlpha(background, 1) : card,
    accentTint: mix(card, accent, 0.14),
    rule: withAlpha(ink, 0.2),
    /** The edge of a control, which must stand out at 3:1. */
    outline: mix(ink, background, 0.38),
    skeleton: mix(card, ink, 0.1),
    danger: mix(dark ? '#FF9C94' : '#AD0A12', ink, 0.3),
    focus: mix(accent, ink, 0.3),
    scrim: withAlpha(darkest, 0.55),
    /** The picker's backdrop: thin, so that the change shows through it. */
    thinScrim: withAlpha(darkest, 0.08),
    shade: withAlpha(darkest, shadow.opacity),
    wash: withAlpha(lamps[0].colour, lightOverlay * (dark ? 0.07 : 0.16)),
  };
});

export type Palette = ReturnType<typeof paletteOf>;
export type Role = keyof Palette;
