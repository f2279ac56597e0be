import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurTargetView } from 'expo-blur';
import { createRef } from 'react';
import type { View } from 'react-native';
import tw from 'twrnc';
import { Home } from '@/pages/Home';
import type { TabRoutes } from '@/types/routes';
import { deferred } from './deferred';
import { Screen } from './Screen';
import { TabBar, type TabEntry } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: TabEntry[] = (
  [
    { name: 'Home', icon: 'home', component: Home },
    { name: 'Search', icon: 'search', component: deferred('Search') },
    { name: 'Notebook', icon: 'book', component: deferred('Notebook') },
    { name: 'Settings', icon: 'options', component: deferred('Settings') },
  ] as const
).map(tab => ({ ...tab, blurTarget: createRef<View>() }));

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={TABS} />}
    >
      {TABS.map(({ name, component, blurTarget }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => (
            <BlurTargetView ref={blurTarget} style={tw`flex-1`}>
              <Screen>{children}</Screen>
            </BlurTargetView>
          )}
        />
      ))}
    </Tab.Navigator>
  );
}
