import Svg, { Circle, Path } from 'react-native-svg';
import { DOODLES } from '../doodles';
import { isDark, paletteOf, withAlpha } from '../palette';
import type { Mood } from '../types';
import { PerMood } from './PerMood';

function drawDoodle(mood: Mood) {
  const { body, lines } = DOODLES[mood.doodle];
  const { card, paper, accent, ink } = paletteOf(mood);
  // A sticker is pale on dark paper too.
  const [disc, pen, tint] = isDark(mood)
    ? [ink, paper, accent]
    : [card, ink, withAlpha(accent, 0.3)];

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-8 -8 64 64">
      <Circle cx={24} cy={24} r={31} fill={disc} />
      <Circle
        cx={24}
        cy={24}
        r={27.5}
        fill="none"
        stroke={withAlpha(pen, 0.45)}
        strokeDasharray="3 3.2"
      />
      <Path d={body} fill={tint} />
      <Path
        d={body + lines}
        fill="none"
        stroke={pen}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The mood's own small sticker. */
export function Doodle({ size = 52 }: { size?: number }) {
  return (
    <PerMood
      style={{ width: size, height: size, transform: [{ rotate: '-8deg' }] }}
    >
      {drawDoodle}
    </PerMood>
  );
}
