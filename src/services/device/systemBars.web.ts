import { isDark, paletteOf } from '@/mood/palette';
import type { Mood } from '@/mood/types';

export const statusBarOptions = () => ({});

/** public/index.html uses these variables, and restores them before the app loads. */
export function paintSystemBars(mood: Mood) {
  const { paper, accent, onAccent, rule, focus } = paletteOf(mood);
  const style = [
    `color-scheme: only ${isDark(mood) ? 'dark' : 'light'}`,
    `--paper: ${paper}`,
    `--accent: ${accent}`,
    `--on-accent: ${onAccent}`,
    `--rule: ${rule}`,
    `--focus: ${focus}`,
  ].join('; ');

  document.documentElement.style.cssText = style;
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', mood.background);
  localStorage.setItem('page-style', style);
}
