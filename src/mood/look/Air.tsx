import memoize from 'lodash/memoize';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { css, type CSSStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AIR_TILE, AIRS, PIVOT, type AirSheet, type Drift } from '../air';
import type { AirKind } from '../types';
import { CastLight } from './CastLight';
import { backgroundStyle } from './platformStyle';

const sheetsOf = memoize((kind: AirKind) => AIRS[kind]());

interface Props {
  kind: AirKind;
  /** Without it the sheets are only drawn, which is cheaper than pausing them. */
  motion?: 'running' | 'paused';
  /** The size of the page that it fills. */
  width: number;
  height: number;
}

/** Two sheets slide as wholes, which costs far less than moving each particle. */
export function Air({ kind, motion, width, height }: Props) {
  const scale = Math.max(width / AIR_TILE.width, height / AIR_TILE.height);

  return sheetsOf(kind).map((sheet, index) => (
    <Animated.View
      key={index}
      style={[
        frameOf(sheet, scale),
        motion && {
          ...DRIFTS[sheet.drift],
          animationDuration: sheet.seconds * 1000,
          animationIterationCount: 'infinite',
          animationPlayState: motion,
        },
      ]}
    >
      {'beam' in sheet && <CastLight cast={sheet.beam} />}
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
    : [
        styles.haze,
        'gradients' in sheet &&
          backgroundStyle(sheet.gradients.map(image => ({ image }))),
      ];

type Pose = Pick<ViewStyle, 'opacity' | 'transform'>;

const loop = (from: `${number}%`, to: `${number}%`): CSSStyle<ViewStyle> => ({
  animationTimingFunction: 'linear',
  animationName: css.keyframes({
    from: { transform: [{ translateY: from }] },
    to: { transform: [{ translateY: to }] },
  }),
});

const toAndFro = (rest: Pose, furthest: Pose): CSSStyle<ViewStyle> => ({
  animationTimingFunction: 'ease-in-out',
  animationDirection: 'alternate',
  animationName: css.keyframes({ from: rest, to: furthest }),
});

/** Each starts as the still sheet looks, so nothing jumps when it begins to move. */
const DRIFTS: Record<Drift, CSSStyle<ViewStyle>> = {
  fall: loop('-50%', '0%'),
  rise: loop('0%', '-50%'),
  sway: toAndFro(
    { transform: [{ translateX: '0%' }] },
    { transform: [{ translateX: '20%' }] },
  ),
  sweep: toAndFro(
    { transform: [{ rotate: '0deg' }] },
    { transform: [{ rotate: '12deg' }] },
  ),
  twinkle: toAndFro({ opacity: 1 }, { opacity: 0.35 }),
};

const styles = StyleSheet.create({
  particles: { position: 'absolute', top: 0, left: 0 },
  haze: {
    position: 'absolute',
    top: '-10%',
    bottom: '-10%',
    left: '-35%',
    right: '-35%',
    transformOrigin: `${PIVOT[0]}% ${PIVOT[1]}%`,
  },
});
