import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { useNotebookUpkeep } from '@/hooks/useNotebookUpkeep';
import { useSystemBars } from '@/hooks/useSystemBars';
import { useLookOptions } from '@/mood/look/useMood';
import { inertProps } from '@/services/device/keyboardAccess';
import { keepScreensBeneath, linking } from '@/services/device/navigation';
import { useOverlays } from '@/store/overlays';
import type { StackRoutes } from '@/types/routes';
import { deferred } from './deferred';
import { OverlaysWhenNeeded } from './OverlaysWhenNeeded';
import { Screen } from './Screen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const About = deferred('About');
const ContentChoice = deferred('ContentChoice');
const Detail = deferred('Detail');
const Editor = deferred('Editor');
const Scrapbook = deferred('Scrapbook');
const Trailer = deferred('Trailer');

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
  useNotebookUpkeep();

  return (
    <NavigationContainer
      theme={CLEAR_THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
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
        ...keepScreensBeneath,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Group screenLayout={({ children }) => <Screen>{children}</Screen>}>
        <Stack.Screen name="Detail" component={Detail} />
        <Stack.Screen name="Scrapbook" component={Scrapbook} />
        <Stack.Screen name="ContentChoice" component={ContentChoice} />
        <Stack.Screen name="About" component={About} />
      </Stack.Group>
      <Stack.Screen
        name="Trailer"
        component={Trailer}
        layout={({ children }) => <Screen hasStillAir>{children}</Screen>}
        // Turning the screen back during a transition can leave it stuck.
        options={{ gestureEnabled: false, animation: 'none' }}
      />
      <Stack.Screen
        name="Editor"
        component={Editor}
        layout={({ children }) => <Screen hasStillAir>{children}</Screen>}
        // Swiping back starts anywhere on the screen, and would fight drawing.
        options={{ gestureEnabled: false }}
      />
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
