// A sheet with a searchable list of currencies.

import {
  BASE_CURRENCY,
  findRate,
  isWithdrawnCurrency,
  SUPPORTED_CURRENCIES,
  type Rate,
} from '@wayover/shared';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { joinDetails } from '../../helpers/format';
import {
  getCurrencyFlagCode,
  getCurrencyName,
} from '../../helpers/guide/moneyText';
import { createCurrencySearch } from '../../helpers/guide/search';
import { sortByName } from '../../helpers/sortByName';
import { useRates } from '../../hooks/guide/useGuide';
import { translate } from '../../i18n';
import { EmptyState, Flag, Icon, ListRow, ModalSheet, SearchField } from '..';

export interface CurrencyChoiceProps {
  value: string;
  onChange: (currency: string) => void;
  /** Also offers the currencies that the euro replaced. */
  includesWithdrawn?: boolean;
}

interface CurrencySheetProps extends CurrencyChoiceProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function CurrencySheet({
  isVisible,
  title,
  onClose,
  onChange,
  ...choiceProps
}: CurrencySheetProps): ReactElement {
  function selectCurrency(currency: string): void {
    onClose();
    onChange(currency);
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      isFullHeight
      title={title}
      onClose={onClose}
    >
      <CurrencyOptions {...choiceProps} onChange={selectCurrency} />
    </ModalSheet>
  );
}

/** Returns `selected`, the euro, then the rest by name, those without a rate last. */
function listCurrencies(
  selected: string,
  includesWithdrawn: boolean,
  rates: Rate[]
): string[] {
  const currencies = sortByName(
    SUPPORTED_CURRENCIES.filter(
      currency => includesWithdrawn || !isWithdrawnCurrency(currency)
    ),
    getCurrencyName
  );
  const convertibleCurrencies = currencies.filter(currency =>
    findRate(rates, currency)
  );
  return [
    ...new Set([
      selected,
      BASE_CURRENCY,
      ...convertibleCurrencies,
      ...currencies,
    ]),
  ];
}

function CurrencyOptions({
  value,
  onChange,
  includesWithdrawn = false,
}: CurrencyChoiceProps): ReactElement {
  const rates = useRates();
  const [query, setQuery] = useState('');
  const searchCurrencies = useMemo(
    () => createCurrencySearch(listCurrencies(value, includesWithdrawn, rates)),
    [value, includesWithdrawn, rates]
  );

  return (
    <>
      <SearchField
        label={translate('guide.currency.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchCurrencies(query)}
        keyExtractor={currency => currency}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={translate('guide.currency.noMatch')}
            message={translate('guide.currency.noMatchHint')}
          />
        }
        renderItem={({ item: currency }) => (
          <ListRow
            title={getCurrencyName(currency)}
            titleColor={currency === value ? 'accent' : 'text'}
            subtitle={joinDetails(
              currency,
              isWithdrawnCurrency(currency) &&
                translate('guide.currency.withdrawn'),
              !findRate(rates, currency) && translate('guide.converter.noRate')
            )}
            leading={<Flag iso2={getCurrencyFlagCode(currency)} />}
            trailing={
              currency === value && <Icon icon={Check} color="accent" />
            }
            hasChevron={false}
            onPress={() => onChange(currency)}
          />
        )}
      />
    </>
  );
}
