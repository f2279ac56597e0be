import type { View } from 'react-native';

/** Phones give every role its keys by themselves. */
export const enableRoleKeys = () => undefined;

/** A phone's screen reader moves into a modal view, and back out, by itself. */
export const holdFocus = (_container: View) => undefined;

export const inertProps = (isInert: boolean) => ({ 'aria-hidden': isInert });
