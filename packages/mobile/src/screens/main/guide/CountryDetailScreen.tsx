// One country's guide, in four tabs. The header dates the open tab.

import { findFuelPrice } from '@wayover/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  Flag,
  Icon,
  Note,
  Row,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { getCountryName } from '../../../helpers/format';
import { formatFactDate } from '../../../helpers/guide/factText';
import { useCountries } from '../../../hooks/guide/useGuide';
import { useGuideChoices } from '../../../hooks/guide/useGuideChoices';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import {
  useHasLargeText,
  useIsCompact,
  useIsShortScreen,
} from '../../../theme';
import { CustomsTab } from './CustomsTab';
import { FuelTab } from './FuelTab';
import { RulesTab } from './RulesTab';
import { VignetteTab } from './VignetteTab';

const TAB_COMPONENTS = {
  fuel: FuelTab,
  vignette: VignetteTab,
  rules: RulesTab,
  customs: CustomsTab,
};

type TabName = keyof typeof TAB_COMPONENTS;

const TAB_NAMES = Object.keys(TAB_COMPONENTS) as TabName[];

export function CountryDetailScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { iso2, tab = 'fuel' } = useRouteParams<'CountryDetail'>();
  const scrollRef = useRef<ScrollView>(null);
  const { fuel } = useGuideChoices();
  const isShortScreen = useIsShortScreen();
  const hasRoomForFooter = !useHasLargeText() || !isShortScreen;
  const countries = useCountries();
  const country = countries.find(country => country.iso2 === iso2);

  function selectTab(nextTab: TabName): void {
    navigation.setParams({ tab: nextTab });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (!country) {
    return (
      <Screen header={<ScreenHeader title={translate('guide.title')} />}>
        <EmptyState
          icon={SearchX}
          title={translate('guide.unknownCountry')}
          action={{
            label: translate('guide.showCountries'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Guide' }),
          }}
        />
      </Screen>
    );
  }

  const Tab = TAB_COMPONENTS[tab];
  const asOf =
    tab === 'fuel' ? findFuelPrice(country, fuel)?.date : country[tab].asOf;
  const sellerUrl = tab === 'vignette' ? country.vignette.whereToBuy : null;
  const sellerLink = sellerUrl && <SellerLink url={sellerUrl} />;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader
            title={getCountryName(iso2)}
            subtitle={<OfflineStatus asOf={asOf} />}
            trailing={<Flag iso2={iso2} size={38} />}
          />
          <SegmentedControl
            optionRole="tab"
            label={translate('guide.tabs.label')}
            options={TAB_NAMES.map(value => ({
              value,
              label: translate(`guide.tabs.${value}`),
            }))}
            value={tab}
            onChange={selectTab}
          />
        </>
      }
      footer={hasRoomForFooter && sellerLink}
    >
      <Tab
        key={iso2}
        country={country}
        countries={countries}
        onOpenCountry={iso2 => navigation.push('CountryDetail', { iso2, tab })}
      />
      {!hasRoomForFooter && sellerLink}
    </Screen>
  );
}

function OfflineStatus({ asOf }: { asOf?: string }): ReactElement {
  const isCompact = useIsCompact();
  const datedKey = isCompact ? 'guide.savedAsOf' : 'guide.savedOfflineAsOf';
  return (
    <Row gap="xs">
      <Icon icon={CircleCheck} size={14} color="good" />
      <AppText variant="meta" color="secondary" style={styles.statusText}>
        {asOf
          ? translate(datedKey, { date: formatFactDate(asOf) })
          : translate('guide.savedOffline')}
      </AppText>
    </Row>
  );
}

/** Shows the host, so that a driver can tell the official shop from resellers. */
function SellerLink({ url }: { url: string }): ReactElement {
  const openUrl = useOpenUrl();
  const [, , host = url] = url.split('/');
  return (
    <>
      <Button
        icon={ExternalLink}
        label={translate('guide.vignette.buy')}
        onPress={() => openUrl(url)}
      />
      <Note text={host} isCentered />
    </>
  );
}

const styles = StyleSheet.create({ statusText: { flexShrink: 1 } });
