import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Role } from '../palette';
import { BlendContext, useLookContext } from './contexts';

export interface SurfaceProps extends ViewProps {
  fill?: Role;
  /** Colours the border, whose width comes from `style`. */
  edge?: Role;
  /** How far it stands off the page: 1 casts the mood's full shadow. */
  lift?: number;
}

/** A view whose colours and shadow follow the fade. */
export function Surface({
  fill = 'clear',
  edge,
  lift = 0,
  style,
  ...props
}: SurfaceProps) {
  const blend = useLookContext(BlendContext);
  const look = useAnimatedStyle(() => {
    const { colours, shadow } = blend.get();
    const worn: ViewStyle = { backgroundColor: colours[fill] };
    if (edge) worn.borderColor = colours[edge];
    if (lift) {
      const [x, y, blur] = [
        shadow.offsetX,
        shadow.offsetY,
        shadow.blurRadius,
      ].map(length => (length * lift).toFixed(1));
      worn.boxShadow = `${x}px ${y}px ${blur}px ${colours.shade}`;
    }
    return worn;
  });

  return <Animated.View {...props} style={[style, look]} />;
}
