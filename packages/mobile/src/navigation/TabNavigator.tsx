// The bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useNotificationTaps } from '../hooks/alerts/useNotificationTaps';
import { useGuideDownloads } from '../hooks/guide/useGuide';
import { useStayListQuery } from '../hooks/schengen/useStays';
import { useApiQuery } from '../hooks/useApiQuery';
import { AccountScreen } from '../screens/main/account/AccountScreen';
import { CrossingsScreen } from '../screens/main/crossings/CrossingsScreen';
import { SchengenHomeScreen } from '../screens/main/schengen/SchengenHomeScreen';
import { GuideNavigator } from './GuideNavigator';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  // Cached at launch, for screens that may first be opened offline.
  useGuideDownloads();
  useStayListQuery();
  useApiQuery('getEntitlement', {});

  useNotificationTaps();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Crossings" component={CrossingsScreen} />
      <Tabs.Screen name="Schengen" component={SchengenHomeScreen} />
      <Tabs.Screen name="Guide" component={GuideNavigator} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
