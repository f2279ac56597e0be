import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import tw from 'twrnc';
import { CrashBoundary } from '@/components/CrashBoundary';
import { LoadingLine } from '@/components/LoadingLine';
import { Backdrop } from '@/mood/look/Backdrop';
import { MoodScope } from '@/mood/look/MoodScope';
import { offShowStyle } from '@/mood/look/platformStyle';
import { useOffShowMood } from '@/mood/look/useMood';

interface Props {
  hasStillAir?: boolean;
  children: ReactNode;
}

/** What every screen stands on: its own opaque page, which sits out a fade while it is not on show. */
export function Screen({ hasStillAir = false, children }: Props) {
  const isOnShow = useIsFocused();
  const offShowMood = useOffShowMood();
  const { width, height } = useWindowDimensions();

  return (
    <MoodScope heldIn={isOnShow ? undefined : offShowMood}>
      <View style={[tw`flex-1`, !isOnShow && offShowStyle]}>
        <Backdrop
          width={width}
          height={height}
          isStill={hasStillAir || !isOnShow}
        />
        <CrashBoundary>
          <Suspense fallback={<LoadingLine />}>{children}</Suspense>
        </CrashBoundary>
      </View>
    </MoodScope>
  );
}
