// Stand-ins for the parts that need a phone's layout pass before they draw anything.
import type { ReactNode, Ref } from 'react';
import { setUpTests, type SharedValue } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width: number, height: number) => () => ({
    x: 0,
    y: 0,
    width,
    height,
  });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(320, 640),
    measureFirstChildLayout: box(320, 0),
    measureItemLayout: box(160, 200),
  };
});

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } =
    jest.requireActual<typeof import('react')>('react');

  function BottomSheetModal(props: {
    ref: Ref<unknown>;
    animatedIndex: SharedValue<number>;
    onDismiss: () => void;
    children: ReactNode;
  }) {
    useImperativeHandle(props.ref, () => ({
      present: () => props.animatedIndex.set(0),
      dismiss: props.onDismiss,
    }));
    return props.children;
  }

  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal,
  };
});

// Jest cannot run import(), and has no download to save.
jest.mock('@/router/deferred', () => ({
  deferred: (name: string) =>
    jest.requireActual('@/router/deferredParts')[name],
}));
