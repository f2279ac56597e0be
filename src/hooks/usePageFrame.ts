import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

export const MAX_PAGE_WIDTH = 560;
export const PAGE_MARGIN = 18;

/** Where a page's content may go: a centred column, clear of the system's bars and ours. */
export function usePageFrame() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);

  const side =
    Math.max((frame.width - MAX_PAGE_WIDTH) / 2, insets.left, insets.right) +
    PAGE_MARGIN;
  return {
    width: frame.width - side * 2,
    side,
    top: insets.top,
    bottom: tabBarHeight ?? insets.bottom,
  };
}
