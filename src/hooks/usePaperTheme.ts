import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { useLookOptions, useMood } from '@/mood/look/useMood';
import { isDark, paletteOf } from '@/mood/palette';

/** Paper's theme, from the mood. Each of Paper's parts is given it, so that Paper loads only when one shows. */
export function usePaperTheme(): MD3Theme {
  const mood = useMood();
  const { reduceMotion } = useLookOptions();
  const base = isDark(mood) ? MD3DarkTheme : MD3LightTheme;
  const {
    paper,
    card,
    ink,
    softInk,
    accent,
    onAccent,
    outline,
    rule,
    danger,
    scrim,
    shade,
  } = paletteOf(mood);

  return {
    ...base,
    roundness: 2,
    animation: { scale: reduceMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      background: paper,
      surface: card,
      onSurface: ink,
      onSurfaceVariant: softInk,
      inverseSurface: ink,
      inverseOnSurface: paper,
      inversePrimary: paper,
      outline,
      outlineVariant: rule,
      error: danger,
      backdrop: scrim,
      shadow: shade,
      elevation: {
        level0: card,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
