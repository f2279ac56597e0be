import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Cast } from '../types';

/** Light with an outline, laid over its parent. Phones have no gradient that fans out. */
export function CastLight({ cast }: { cast: Cast }) {
  const id = useId();
  const { colour, strength, at, reach, outlines } = cast;
  const share = 1 - (1 - strength) ** (1 / outlines.length);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient
          id={id}
          cx={at[0]}
          cy={at[1]}
          r={reach}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colour} stopOpacity={share} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {outlines.map(outline => (
        <Path key={outline} d={outline} fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}
