// The bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DeferredContent } from '../components';
import { useNotificationTaps } from '../hooks/alerts/useNotificationTaps';
import { useDraftRoutes } from '../hooks/community/useDraftStorage';
import { AccountScreen } from '../screens/main/account/AccountScreen';
import { CrossingsScreen } from '../screens/main/crossings/CrossingsScreen';
import { SchengenHomeScreen } from '../screens/main/schengen/SchengenHomeScreen';
import { GuideNavigator } from './GuideNavigator';
import { Preloader } from './Preloader';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useDraftRoutes();
  useNotificationTaps();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
      layout={({ children, navigation }) => (
        <>
          {children}
          <Preloader preloadTab={navigation.preload} />
        </>
      )}
    >
      <Tabs.Screen name="Crossings" component={CrossingsScreen} />
      <Tabs.Group
        screenLayout={({ children }) => (
          <DeferredContent>{children}</DeferredContent>
        )}
      >
        <Tabs.Screen name="Schengen" component={SchengenHomeScreen} />
        <Tabs.Screen name="Guide" component={GuideNavigator} />
        <Tabs.Screen name="Account" component={AccountScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
