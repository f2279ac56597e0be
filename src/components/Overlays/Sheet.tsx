import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { PAGE_MARGIN, usePageFrame } from '@/hooks/usePageFrame';
import { useSheet } from '@/hooks/useSheet';
import { Surface } from '@/mood/look/Surface';
import { useLookOptions } from '@/mood/look/useMood';
import { holdFocus } from '@/services/device/keyboardAccess';

const SLIDE_MS = 240;

interface Props {
  label: string;
  scrim: 'scrim' | 'thinScrim';
  onClosed: () => void;
  children: (close: () => void) => ReactNode;
}

/** Mounted only while open: a closed sheet's backdrop swallows touches on some Android phones. */
export function Sheet({ label, scrim, onClosed, children }: Props) {
  const { ref, animatedIndex, close } = useSheet();
  const insets = useSafeAreaInsets();
  const { side } = usePageFrame();
  const { reduceMotion } = useLookOptions();

  return (
    <BottomSheetModalProvider>
      <BottomSheetModal
        ref={ref}
        animatedIndex={animatedIndex}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + 24}
        animationConfigs={{ duration: SLIDE_MS }}
        overrideReduceMotion={
          reduceMotion ? ReduceMotion.Always : ReduceMotion.Never
        }
        backdropComponent={props => (
          <Scrim {...props} fill={scrim} close={close} />
        )}
        backgroundComponent={Background}
        handleComponent={Handle}
        onDismiss={onClosed}
        style={{ marginHorizontal: side - PAGE_MARGIN }}
      >
        <BottomSheetScrollView>
          <Content label={label} bottom={insets.bottom} close={close}>
            {children}
          </Content>
        </BottomSheetScrollView>
      </BottomSheetModal>
    </BottomSheetModalProvider>
  );
}

function Content({
  label,
  bottom,
  close,
  children,
}: Pick<Props, 'label' | 'children'> & { bottom: number; close: () => void }) {
  const view = useRef<View>(null);

  useEffect(() => (view.current ? holdFocus(view.current) : undefined), []);

  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={close}
      style={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom + 16 }}
    >
      {children(close)}
    </View>
  );
}

function Scrim({
  animatedIndex,
  fill,
  close,
}: BottomSheetBackdropProps & { fill: Props['scrim']; close: () => void }) {
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={close}
        style={tw`flex-1`}
      >
        <Surface fill={fill} style={tw`flex-1`} />
      </Pressable>
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <Surface
      fill="card"
      edge="rule"
      style={[style, tw`rounded-t-3xl border border-b-0`]}
    />
  );
}

function Handle() {
  return (
    <Surface
      fill="outline"
      style={tw`mb-1 mt-2.5 h-1 w-10 self-center rounded-full`}
    />
  );
}
