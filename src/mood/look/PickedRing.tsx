import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { paletteOf } from '../palette';
import type { Mood } from '../types';
import { usePresence } from './PerMood';

/** Rings its parent as far as `mood` is on screen. */
export function PickedRing({ mood }: { mood: Mood }) {
  const presence = usePresence(mood);
  return (
    <Animated.View
      style={[styles.ring, { borderColor: paletteOf(mood).accent }, presence]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2.5,
    borderRadius: 16,
    pointerEvents: 'none',
  },
});
