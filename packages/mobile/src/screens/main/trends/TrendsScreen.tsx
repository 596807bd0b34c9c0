// Trends for one crossing, direction and vehicle, under two tabs.

import { findNeighbours } from '@wayover/shared';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import {
  Button,
  IconButton,
  ModalSheet,
  Note,
  Screen,
  ScreenHeader,
  UnderlineTabs,
} from '../../../components';
import { DirectionChoice } from '../../../components/crossings/DirectionChoice';
import { VehicleChoice } from '../../../components/crossings/VehicleChoice';
import { formatSeries } from '../../../helpers/format';
import {
  useCrossing,
  useCrossings,
} from '../../../hooks/crossings/useCrossings';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { LockedState } from '../plans/LockedState';
import { BestTimeTab } from './BestTimeTab';
import { HistoryTab } from './HistoryTab';

const TAB_NAMES = ['history', 'bestTime'] as const;
const TAB_COMPONENTS = { history: HistoryTab, bestTime: BestTimeTab };

type TabName = (typeof TAB_NAMES)[number];

export function TrendsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const series = useRouteParams<'Trends'>();
  const { isPremium } = usePremiumGate();
  const [tabName, setTabName] = useState<TabName>('history');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  // Only Crossing Detail opens this screen, and only for a known crossing.
  const crossing = useCrossing(series.crossingId)!;
  const neighbours = findNeighbours(crossing, useCrossings()).filter(
    neighbour => neighbour.crossing.vehicleTypes.includes(series.vehicle)
  );
  const scrollRef = useRef<ScrollView>(null);
  const Tab = TAB_COMPONENTS[tabName];

  function selectTab(name: TabName): void {
    setTabName(name);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader
            title={translate('trends.title')}
            subtitle={formatSeries(crossing, series)}
            trailing={
              <IconButton
                icon={SlidersHorizontal}
                label={translate('trends.changeSeries')}
                onPress={() => setIsSheetVisible(true)}
              />
            }
          />
          <UnderlineTabs
            label={translate('trends.title')}
            options={TAB_NAMES.map(value => ({
              value,
              label: translate(`trends.tabs.${value}`),
            }))}
            value={tabName}
            onChange={selectTab}
          />
        </>
      }
    >
      {isPremium ? (
        <>
          <Tab crossing={crossing} series={series} neighbours={neighbours} />
          <Note
            text={translate('trends.timeZoneNote', {
              city: crossing.timeZone.split('/').at(-1)!,
            })}
          />
        </>
      ) : (
        <LockedState
          title={translate('trends.locked.title')}
          message={translate('trends.locked.message')}
          plansParams={{ trendsSeries: series }}
        />
      )}
      <ModalSheet
        isVisible={isSheetVisible}
        title={translate('trends.seriesTitle')}
        onClose={closeSheet}
        footer={
          <Button label={translate('common.done')} onPress={closeSheet} />
        }
      >
        <DirectionChoice
          crossing={crossing}
          value={series.direction}
          onChange={direction => navigation.setParams({ direction })}
        />
        <VehicleChoice
          value={series.vehicle}
          onChange={vehicle => navigation.setParams({ vehicle })}
        />
      </ModalSheet>
    </Screen>
  );
}
