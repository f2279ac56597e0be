import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { StageContext, useLookContext } from './contexts';
import { MoodScope } from './MoodScope';

/** The picker covers at least this much of the foot of the screen. */
const UNDER_PICKER = 400;

/**
 * Keeps its content out of the fade while it is scrolled away or under the
 * picker, so the fade costs the same however much a page holds.
 */
export function FadesInView({ children, ...props }: ViewProps) {
  const { mood, layers } = useLookContext(StageContext);
  const window = useWindowDimensions();
  const view = useRef<View>(null);
  const [wasInView, setWasInView] = useState(false);
  const canFade = layers.length > 1;

  useEffect(() => {
    if (!canFade) return;
    view.current?.measureInWindow((_x, y, _width, height) =>
      setWasInView(y < window.height - UNDER_PICKER && y + height > 0),
    );
  });

  return (
    <View ref={view} collapsable={false} {...props}>
      <MoodScope heldIn={canFade && wasInView ? undefined : mood}>
        {children}
      </MoodScope>
    </View>
  );
}
