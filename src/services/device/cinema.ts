import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { setStatusBarHidden } from 'expo-status-bar';
import { Platform } from 'react-native';

function setCinema(isOn: boolean) {
  void lockAsync(
    isOn ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
  );
  // An iPhone hides its status bar in landscape by itself.
  if (Platform.OS === 'android') setStatusBarHidden(isOn);
}

/** Turns to landscape and hides the status bar. Gives the function that undoes both. */
export function enterCinema() {
  setCinema(true);
  return () => setCinema(false);
}
