// The Guide tab: the searchable list of countries, and the way to the converter.

import { getExchangeRate } from '@wayover/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  EmptyState,
  Flag,
  HeroCard,
  Icon,
  LargeTitleHeader,
  ListRow,
  Note,
  Screen,
  SearchField,
  SectionHeading,
} from '../../../components';
import { getCountryName } from '../../../helpers/format';
import {
  formatExchangeRate,
  formatRateDate,
  getCurrencyName,
} from '../../../helpers/guide/moneyText';
import { useCountrySections } from '../../../hooks/guide/useCountrySections';
import { useRates } from '../../../hooks/guide/useGuide';
import { useGuideChoices } from '../../../hooks/guide/useGuideChoices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';

export function CountriesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <LargeTitleHeader
            title={translate('guide.title')}
            trailing={
              <Badge
                tone="good"
                icon={CircleCheck}
                label={translate('guide.worksOffline')}
              />
            }
          />
          <SearchField
            label={translate('guide.searchCountries')}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <CountryList query={deferredQuery} />
    </Screen>
  );
}

const CountryList = memo(function CountryList({
  query,
}: {
  query: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const sections = useCountrySections(query);

  return (
    <SectionList
      sections={sections}
      keyExtractor={country => country.iso2}
      initialNumToRender={14}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={query.trim() === '' ? <ConverterCard /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={translate('guide.noCountryMatch')}
          message={translate('guide.noCountryMatchHint')}
        />
      }
      renderSectionHeader={({ section: { title } }) =>
        title ? <SectionHeading title={title} /> : null
      }
      renderItem={({ item: { iso2, currency, vignette }, index, section }) => (
        <ListRow
          title={getCountryName(iso2)}
          subtitle={getCurrencyName(currency)}
          leading={<Flag iso2={iso2} size={32} />}
          trailing={
            vignette.required && (
              <Badge label={translate('guide.tabs.vignette')} />
            )
          }
          hasDivider={index < section.data.length - 1}
          onPress={() => navigation.navigate('CountryDetail', { iso2 })}
        />
      )}
    />
  );
});

function ConverterCard(): ReactElement {
  const navigation = useStackNavigation();
  const { currencyPair } = useGuideChoices();
  const exchangeRate = getExchangeRate(
    currencyPair.from,
    currencyPair.to,
    useRates()
  );

  return (
    <HeroCard
      onPress={() => navigation.navigate('Converter')}
      style={styles.converter}
    >
      <View style={styles.converterText}>
        <AppText variant="control" weight="semibold" color="accent">
          {translate('guide.converter.title')}
        </AppText>
        <AppText variant="title">
          {exchangeRate
            ? formatExchangeRate(currencyPair, exchangeRate)
            : translate('guide.converter.noRate')}
        </AppText>
        {exchangeRate && <Note text={formatRateDate(exchangeRate)} />}
      </View>
      <Icon icon={ChevronRight} color="accent" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Extends the list to the screen's edges, where the scroll indicator belongs.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg },
  converter: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
  },
  converterText: { flex: 1 },
});
