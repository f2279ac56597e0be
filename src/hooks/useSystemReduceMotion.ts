import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The system's setting, live. Reanimated reads it only once, at start. */
export function useSystemReduceMotion() {
  const [isOn, setIsOn] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsOn,
    );
    return () => subscription.remove();
  }, []);

  return isOn;
}
