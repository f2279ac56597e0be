import memoize from 'lodash/memoize';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { css, type CSSStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AIR_TILE, AIRS, type AirSheet, type Drift } from '../air';
import type { AirKind } from '../types';
import { backgroundStyle } from './platformStyle';

const sheetsOf = memoize((kind: AirKind) => AIRS[kind]());

interface Props {
  kind: AirKind;
  moves: boolean;
  /** The size of the page that it fills. */
  width: number;
  height: number;
}

/** Two sheets slide as wholes, which costs far less than moving each particle. */
export function Air({ kind, moves, width, height }: Props) {
  const scale = Math.max(width / AIR_TILE.width, height / AIR_TILE.height);

  return sheetsOf(kind).map((sheet, index) => (
    <Animated.View
      key={index}
      style={[
        frameOf(sheet, scale),
        DRIFTS[sheet.drift],
        {
          animationDuration: sheet.seconds * 1000,
          animationIterationCount: 'infinite',
          animationPlayState: moves ? 'running' : 'paused',
        },
      ]}
    >
      {'path' in sheet && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 ${-AIR_TILE.height} ${AIR_TILE.width} ${AIR_TILE.height * 2}`}
        >
          <Path d={sheet.path} fill={sheet.colour} />
        </Svg>
      )}
    </Animated.View>
  ));
}

const frameOf = (sheet: AirSheet, scale: number) =>
  'path' in sheet
    ? [
        styles.particles,
        { width: AIR_TILE.width * scale, height: AIR_TILE.height * 2 * scale },
      ]
    : [styles.haze, backgroundStyle(sheet.gradients.map(image => ({ image })))];

const slide = (from: object, to: object) => css.keyframes({ from, to });
const loop = { animationTimingFunction: 'linear' } as const;
const toAndFro = {
  animationTimingFunction: 'ease-in-out',
  animationDirection: 'alternate',
} as const;
const top = { transform: [{ translateY: '0%' }] };
const oneTileUp = { transform: [{ translateY: '-50%' }] };

const DRIFTS: Record<Drift, CSSStyle<ViewStyle>> = {
  fall: { ...loop, animationName: slide(oneTileUp, top) },
  rise: { ...loop, animationName: slide(top, oneTileUp) },
  sway: {
    ...toAndFro,
    animationName: slide(
      { transform: [{ translateX: '-14%' }] },
      { transform: [{ translateX: '14%' }] },
    ),
  },
  sweep: {
    ...toAndFro,
    transformOrigin: '80% 0%',
    animationName: slide(
      { transform: [{ rotate: '0deg' }] },
      { transform: [{ rotate: '12deg' }] },
    ),
  },
  twinkle: {
    ...toAndFro,
    animationName: slide({ opacity: 1 }, { opacity: 0.2 }),
  },
};

const styles = StyleSheet.create({
  particles: { position: 'absolute', top: 0, left: 0 },
  haze: {
    position: 'absolute',
    top: '-10%',
    bottom: '-10%',
    left: '-35%',
    right: '-35%',
  },
});
