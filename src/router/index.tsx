import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { useHasBeenIdle } from '@/hooks/useHasBeenIdle';
import { useSystemBars } from '@/hooks/useSystemBars';
import { useLookOptions } from '@/mood/look/useMood';
import { inertProps } from '@/services/device/keyboardAccess';
import { useOverlays } from '@/store/overlays';
import type { StackRoutes } from '@/types/routes';
import { deferred } from './deferred';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const Overlays = deferred('Overlays');

/** Navigators paint nothing, so only the mood's paper ever shows. */
const CLEAR_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: 'transparent',
    card: 'transparent',
  },
};

export function Router() {
  return (
    <NavigationContainer theme={CLEAR_THEME} documentTitle={{ enabled: false }}>
      <UnderSheet>
        <Screens />
      </UnderSheet>
      <OverlaysWhenNeeded />
    </NavigationContainer>
  );
}

function Screens() {
  const statusBar = useSystemBars();
  const { reduceMotion } = useLookOptions();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        ...statusBar,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
    </Stack.Navigator>
  );
}

function UnderSheet({ children }: { children: ReactNode }) {
  const isCovered = useOverlays(({ sheet }) => sheet !== null);

  return (
    <View collapsable={false} style={tw`flex-1`} {...inertProps(isCovered)}>
      {children}
    </View>
  );
}

/** Mounting them when idle also fetches the other screens ahead of the first tap. */
function OverlaysWhenNeeded() {
  const isWanted = useOverlays(({ sheet, notice }) => Boolean(sheet ?? notice));
  const hasBeenIdle = useHasBeenIdle();

  return <Suspense>{(isWanted || hasBeenIdle) && <Overlays />}</Suspense>;
}
