import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export const MIN_TARGET = 44;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** What every control stands on: a thumb-sized target that shows when it is pressed. */
export function Touchable({
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.4 },
});
