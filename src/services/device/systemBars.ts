import { NavigationBar } from 'expo-navigation-bar';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';
import { isDark } from '@/mood/palette';
import type { Mood } from '@/mood/types';

const inkOf = (mood: Mood) => (isDark(mood) ? 'light' : 'dark');

/**
 * iOS takes its status bar from the navigator's options and Android from
 * expo-status-bar. Using both on one platform makes iOS throw.
 */
export const statusBarOptions = (mood: Mood) =>
  Platform.OS === 'ios' ? ({ statusBarStyle: inkOf(mood) } as const) : {};

export function paintSystemBars(mood: Mood) {
  void setBackgroundColorAsync(mood.background);
  if (Platform.OS === 'android') {
    setStatusBarStyle(inkOf(mood));
    NavigationBar.setStyle(inkOf(mood));
  }
}
