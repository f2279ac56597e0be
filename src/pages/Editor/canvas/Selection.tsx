import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import tw from 'twrnc';
import { MIN_TARGET, Touchable } from '@/components/Touchable';
import { Icon, type IconName } from '@/mood/look/Icon';
import { Surface } from '@/mood/look/Surface';
import type { DrawingKit } from '@/poster/drawing/kit';
import { nameOfLayer } from '@/poster/nameOfLayer';
import type { MovableLayer } from '@/poster/types';
import { movingLayer, selectedLayer, useOpenPoster } from '@/store/openPoster';
import { removeSelected } from '../commands';
import { handleGesture } from './gestures';
import { outlineOf } from './outline';

interface Props {
  kit: DrawingKit;
  zoom: number;
}

function centredOn({ x, y }: { x: number; y: number }) {
  'worklet';
  return {
    transform: [
      { translateX: x - MIN_TARGET / 2 },
      { translateY: y - MIN_TARGET / 2 },
    ],
  };
}

export function Selection(props: Props) {
  const layer = useOpenPoster(selectedLayer);
  return layer && <Frame key={layer.id} layer={layer} {...props} />;
}

/** Views over the canvas, so that the mood's colours never reach the poster's pixels. */
function Frame({ layer, kit, zoom }: Props & { layer: MovableLayer }) {
  const outline = useSharedValue(outlineOf(layer, layer, kit, zoom));
  const pull = useMemo(
    () => handleGesture(layer, kit, zoom),
    [layer, kit, zoom],
  );

  useEffect(() => {
    const follow = () => {
      const moving = movingLayer(useOpenPoster.getState());
      if (moving?.id === layer.id)
        outline.set(outlineOf(moving, layer, kit, zoom));
    };
    follow();
    return useOpenPoster.subscribe(follow);
  }, [layer, kit, zoom, outline]);

  const box = useAnimatedStyle(() => {
    const { x, y, width, height, rotation } = outline.get();
    return {
      width,
      height,
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - height / 2 },
        { rotate: `${rotation}deg` },
      ],
    };
  });
  const atBin = useAnimatedStyle(() => centredOn(outline.get().bin));
  const atPull = useAnimatedStyle(() => centredOn(outline.get().pull));

  return (
    <>
      <View style={styles.clip}>
        <Animated.View testID="selection" style={[styles.corner, box]}>
          <Surface edge="card" style={styles.line} />
          <Surface edge="ink" style={[styles.line, tw`border-dashed`]} />
        </Animated.View>
      </View>
      <Animated.View style={[styles.corner, atBin]}>
        <Touchable
          aria-label={`Delete ${nameOfLayer(layer)}`}
          onPress={removeSelected}
          style={styles.handle}
        >
          <Knob icon="trash-outline" />
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={pull}>
        <Animated.View
          testID="handle"
          style={[styles.corner, styles.handle, atPull]}
        >
          <Knob icon="resize" />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function Knob({ icon }: { icon: IconName }) {
  return (
    <Surface
      fill="card"
      edge="outline"
      style={tw`h-7.5 w-7.5 items-center justify-center rounded-full border`}
    >
      <Icon name={icon} size={16} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', left: 0, top: 0 },
  line: { position: 'absolute', inset: 0, borderWidth: 1.5 },
  handle: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
