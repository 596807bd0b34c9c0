// The neighbours' prices of one fuel, cheapest first.

import { getFuelPrice, type NeighbourFuelPrice } from '@wayover/shared';
import type { Decimal } from 'decimal.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCountryName, joinDetails } from '../../helpers/format';
import { formatFactDate } from '../../helpers/guide/factText';
import { formatPrice } from '../../helpers/guide/moneyText';
import { AppText, Flag, ListRow, SectionHeading } from '..';
import type { FuelPriceProps } from './FuelHero';
import { PriceColumn } from './PriceColumn';

interface NeighbourFuelPricesProps extends FuelPriceProps {
  neighbours: NeighbourFuelPrice[];
  onOpenCountry: (iso2: string) => void;
}

export function NeighbourFuelPrices({
  country,
  fuel,
  currency,
  rates,
  neighbours,
  onOpenCountry,
}: NeighbourFuelPricesProps): ReactElement {
  const { t } = useTranslation();
  const ownPrice = getFuelPrice(country, fuel, currency, rates)?.original;

  function describeDifference(priceDifference: Decimal): string {
    if (priceDifference.isZero()) return t('guide.fuel.same');
    return t(priceDifference.lt(0) ? 'guide.fuel.less' : 'guide.fuel.more', {
      amount: formatPrice(priceDifference.abs(), currency, rates),
    });
  }

  /** Names the date and kind of a price where they differ from `ownPrice`. */
  function describeBasis({ price }: NeighbourFuelPrice): string | undefined {
    if (!price) return undefined;
    const { date, kind } = price.original;
    if (date === ownPrice?.date && kind === ownPrice.kind) return undefined;
    return joinDetails(
      formatFactDate(date),
      kind === 'legal-maximum' && t(`guide.fuel.kinds.${kind}`)
    );
  }

  return (
    <View>
      <SectionHeading
        title={t('guide.fuel.neighbours', {
          fuel: t(`guide.fuel.names.${fuel}`),
        })}
        note={
          ownPrice &&
          t('guide.fuel.comparedWith', {
            country: getCountryName(country.iso2),
          })
        }
      />
      {neighbours.map((neighbour, index) => {
        const {
          country: { iso2 },
          price,
          priceDifference,
        } = neighbour;
        return (
          <ListRow
            key={iso2}
            title={getCountryName(iso2)}
            subtitle={describeBasis(neighbour)}
            leading={<Flag iso2={iso2} size={24} />}
            trailing={
              <PriceColumn>
                <AppText
                  variant={price ? 'heading' : 'control'}
                  color={price ? 'text' : 'secondary'}
                  isTabular
                >
                  {price
                    ? formatPrice(price.amount, currency, rates)
                    : t('guide.fuel.noPrice')}
                </AppText>
                {priceDifference && (
                  <AppText
                    variant="meta"
                    color={priceDifference.lt(0) ? 'good' : 'secondary'}
                  >
                    {describeDifference(priceDifference)}
                  </AppText>
                )}
              </PriceColumn>
            }
            hasChevron={false}
            hasDivider={index < neighbours.length - 1}
            onPress={() => onOpenCountry(iso2)}
          />
        );
      })}
    </View>
  );
}
