// The bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AccountScreen } from '../screens/main/account/AccountScreen';
import { CrossingsScreen } from '../screens/main/crossings/CrossingsScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Crossings" component={CrossingsScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
