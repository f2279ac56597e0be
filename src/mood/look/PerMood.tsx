import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Mood } from '../types';
import { BlendContext, StageContext, useLookContext } from './contexts';

interface Props {
  style?: StyleProp<ViewStyle>;
  layerStyle?: StyleProp<ViewStyle>;
  children: (mood: Mood) => ReactNode;
}

/** Cross-fades what cannot be mixed like a colour: patterns, pictures and words. */
export function PerMood({ style, layerStyle, children }: Props) {
  const { mood: current, layers } = useLookContext(StageContext);

  return (
    <View style={[styles.untouchable, style]}>
      {layers.map(mood => (
        <Layer
          key={mood.id}
          mood={mood}
          isCurrent={mood === current}
          style={layerStyle}
          draw={children}
        />
      ))}
    </View>
  );
}

/** Shows a view as far as its mood is on screen. */
export function usePresence({ id }: Mood) {
  const blend = useLookContext(BlendContext);
  return useAnimatedStyle(() => ({ opacity: blend.get().weights[id] ?? 0 }));
}

interface LayerProps {
  mood: Mood;
  isCurrent: boolean;
  style: StyleProp<ViewStyle>;
  draw: Props['children'];
}

function Layer({ mood, isCurrent, style, draw }: LayerProps) {
  const presence = usePresence(mood);

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        isCurrent ? styles.current : StyleSheet.absoluteFill,
        style,
        presence,
      ]}
    >
      {draw(mood)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  current: { flexGrow: 1 },
});
