// The bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useStayListQuery } from '../hooks/schengen/useStays';
import { AccountScreen } from '../screens/main/account/AccountScreen';
import { CrossingsScreen } from '../screens/main/crossings/CrossingsScreen';
import { SchengenHomeScreen } from '../screens/main/schengen/SchengenHomeScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useStayListQuery();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Crossings" component={CrossingsScreen} />
      <Tabs.Screen name="Schengen" component={SchengenHomeScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
