// The tab bar, with the running queue timer above it.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar, useDeferredChoice } from '../components';
import { TabButton } from '../components/app/TabButton';
import { translate } from '../i18n';
import { ReportingStrips } from '../screens/main/reporting/ReportingStrips';
import { contentColumn, createThemedStyles } from '../theme';
import type { TabParams } from './types';

const TAB_ICONS = {
  Crossings: MapPinned,
  Schengen: CalendarClock,
  Guide: BookOpen,
  Account: CircleUserRound,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const [selectedIndex, selectIndex] = useDeferredChoice(state.index, openTab);

  function openTab(index: number): void {
    const { key, name } = state.routes[index]!;
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <BottomBar>
      <ReportingStrips />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            return (
              <TabButton
                key={route.key}
                icon={TAB_ICONS[name]}
                label={translate(`account.tabs.${name}`)}
                isSelected={index === selectedIndex}
                onPress={() => selectIndex(index)}
              />
            );
          })}
        </View>
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
}));
