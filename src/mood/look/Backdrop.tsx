import { use } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import grainTile from '@/assets/paper/grain.png';
import { castsOf, glowsOf } from '../light';
import { rulingOf } from '../ruling';
import type { Mood } from '../types';
import { Air } from './Air';
import { CastLight } from './CastLight';
import {
  AirMovesContext,
  BlendContext,
  StageContext,
  useLookContext,
} from './contexts';
import { PerMood } from './PerMood';
import { backgroundStyle, fadingLayerStyle } from './platformStyle';
import { Surface } from './Surface';
import { useLookOptions, useMood } from './useMood';

interface Props {
  width: number;
  height: number;
  isStill: boolean;
}

/** The page under everything: paper, light, ruling, air and grain. */
export function Backdrop(props: Props) {
  const { paperTexture } = useLookOptions();
  const canFade = useLookContext(StageContext).layers.length > 1;
  const layerStyle = canFade && fadingLayerStyle;

  return (
    <Surface testID="paper" fill="paper" aria-hidden style={styles.backdrop}>
      <PerMood style={StyleSheet.absoluteFill} layerStyle={layerStyle}>
        {mood => <Room mood={mood} {...props} />}
      </PerMood>
      {paperTexture && <Grain style={layerStyle} />}
    </Surface>
  );
}

function Room({ mood, width, height, isStill }: Props & { mood: Mood }) {
  const { paperTexture } = useLookOptions();
  const isCurrent = useMood() === mood;
  const motion = use(AirMovesContext) ? 'running' : 'paused';
  const { patterns = [], marks } = paperTexture ? rulingOf(mood) : {};
  const glows = glowsOf(mood).map(image => ({ image }));

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        backgroundStyle([...patterns, ...glows]),
      ]}
    >
      {castsOf(mood).map((cast, index) => (
        <CastLight key={index} cast={cast} />
      ))}
      {marks && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 800"
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Path d={marks.path} fill={marks.colour} />
        </Svg>
      )}
      <Air
        kind={mood.air}
        motion={isCurrent && !isStill ? motion : undefined}
        width={width}
        height={height}
      />
    </View>
  );
}

function Grain({ style }: { style: StyleProp<ViewStyle> }) {
  const blend = useLookContext(BlendContext);
  const strength = useAnimatedStyle(() => ({ opacity: blend.get().grain }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, strength]}>
      <Image source={grainTile} resizeMode="repeat" style={styles.grain} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  grain: { width: '100%', height: '100%' },
});
