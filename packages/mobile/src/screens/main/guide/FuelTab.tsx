// The Fuel tab: prices here and in the neighbouring countries, and a converter.

import {
  BASE_CURRENCY,
  compareNeighbourFuelPrices,
  findFuelPrice,
  findRate,
} from '@wayover/shared';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { FuelChoice } from '../../../components/guide/FuelChoice';
import { FuelHero } from '../../../components/guide/FuelHero';
import { InlineConverter } from '../../../components/guide/InlineConverter';
import { NeighbourFuelPrices } from '../../../components/guide/NeighbourFuelPrices';
import { SourceFooter } from '../../../components/guide/SourceFooter';
import { useRates } from '../../../hooks/guide/useGuide';
import { useGuideChoices } from '../../../hooks/guide/useGuideChoices';
import { useToday } from '../../../hooks/useNow';
import { usePreferences } from '../../../hooks/usePreferences';
import { translate } from '../../../i18n';
import type { CountryTabProps } from './countryTab';

export function FuelTab({
  country,
  countries,
  onOpenCountry,
}: CountryTabProps): ReactElement {
  const rates = useRates();
  const today = useToday();
  const { homeCurrency } = usePreferences().preferences;
  const { fuel, saveChoices } = useGuideChoices();

  const currency = findRate(rates, homeCurrency) ? homeCurrency : BASE_CURRENCY;
  const priceProps = { country, fuel, currency, rates };
  const ownPrice = findFuelPrice(country, fuel);
  const neighbours = compareNeighbourFuelPrices(country, fuel, currency, {
    countries,
    rates,
  });
  const visiblePrices = [
    ownPrice,
    ...neighbours.map(({ price }) => price?.original),
  ];

  return (
    <>
      <FuelHero {...priceProps} today={today} />
      <FuelChoice {...priceProps} onChange={fuel => saveChoices({ fuel })} />
      {currency !== homeCurrency && (
        <Banner
          icon={Info}
          message={translate('guide.fuel.noHomeRate', {
            currency: homeCurrency,
          })}
        />
      )}
      {neighbours.some(({ price }) => price) && (
        <NeighbourFuelPrices
          {...priceProps}
          neighbours={neighbours}
          onOpenCountry={onOpenCountry}
        />
      )}
      {currency !== country.currency && (
        <InlineConverter
          initialPair={{ from: currency, to: country.currency }}
        />
      )}
      <SourceFooter
        asOf={ownPrice?.date ?? null}
        sources={visiblePrices.flatMap(price => price?.source ?? [])}
      />
    </>
  );
}
