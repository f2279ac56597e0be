import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Role } from '../palette';
import { BlendContext, useLookContext } from './contexts';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A shape of any outline, laid over its parent, whose colour follows the fade. */
export function Cutout({ path, fill }: { path: string; fill: Role }) {
  const blend = useLookContext(BlendContext);
  // Through `color`, because react-native-svg ignores an animated `fill` in a browser.
  const look = useAnimatedProps(() => ({ color: blend.get().colours[fill] }));

  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.cutout}>
      <AnimatedPath
        d={path}
        fill="currentColor"
        fillRule="evenodd"
        animatedProps={look}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  cutout: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
