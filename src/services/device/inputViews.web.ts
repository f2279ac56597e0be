// A browser needs neither library at its root, and starts sooner without them.
export { Fragment as KeyboardProvider } from 'react';
export {
  KeyboardAvoidingView,
  View as GestureHandlerRootView,
} from 'react-native';
