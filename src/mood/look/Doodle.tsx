import Svg, { Circle, Path } from 'react-native-svg';
import { DOODLES } from '../doodles';
import { paletteOf, withAlpha } from '../palette';
import type { Mood } from '../types';
import { PerMood } from './PerMood';

function drawDoodle(mood: Mood) {
  const { body, lines } = DOODLES[mood.doodle];
  const { card, accent, ink } = paletteOf(mood);

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-8 -8 64 64">
      <Circle cx={24} cy={24} r={31} fill={card} />
      <Circle
        cx={24}
        cy={24}
        r={27.5}
        fill="none"
        stroke={withAlpha(accent, 0.55)}
        strokeDasharray="3 3.2"
      />
      <Path d={body} fill={withAlpha(accent, 0.3)} />
      <Path
        d={body + lines}
        fill="none"
        stroke={ink}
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
