import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { use, type ComponentType, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTabs, type IconTab } from '@/components/IconTabs';
import { offShowStyle } from '@/mood/look/platformStyle';
import type { TabRoutes } from '@/types/routes';

export interface TabEntry extends IconTab<keyof TabRoutes> {
  component: ComponentType;
  /** Android blurs only a view that it is pointed to. */
  blurTarget: RefObject<View | null>;
}

export function TabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: TabEntry[] }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isOnShow = useIsFocused();
  const current = tabs[state.index];

  const open = (name: keyof TabRoutes) => {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View
      style={[styles.bar, !isOnShow && offShowStyle]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BlurView
        key={current?.name}
        intensity={40}
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={current?.blurTarget}
        style={StyleSheet.absoluteFill}
      />
      <IconTabs
        label="Pages"
        tabs={tabs}
        current={current?.name}
        onChange={open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
