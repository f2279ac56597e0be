import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { textScaleOf } from '@/mood/look/platformStyle';

export const MAX_PAGE_WIDTH = 560;
export const PAGE_MARGIN = 18;
const LARGE_TEXT_SCALE = 1.4;

/** Where a page's content may go: a centred column, clear of the system's bars and ours. */
export function usePageFrame() {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);

  const side =
    Math.max((frame.width - MAX_PAGE_WIDTH) / 2, insets.left, insets.right) +
    PAGE_MARGIN;
  const textScale = textScaleOf(frame);
  return {
    textScale,
    width: frame.width - side * 2,
    side,
    top: insets.top,
    /** Text is then too wide for narrow columns, whose words would break. */
    hasLargeText: textScale >= LARGE_TEXT_SCALE,
    bottom: tabBarHeight ?? insets.bottom,
  };
}
