// The neighbours' prices of one fuel, cheapest first.

import { getFuelPrice, type NeighbourFuelPrice } from '@wayover/shared';
import type { Decimal } from 'decimal.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCountryName, joinDetails } from '../../helpers/format';
import { formatFactDate } from '../../helpers/guide/factText';
import { formatPrice } from '../../helpers/guide/moneyText';
import { translate } from '../../i18n';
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
  const ownPrice = getFuelPrice(country, fuel, currency, rates)?.original;

  function describeDifference(priceDifference: Decimal): string {
    if (priceDifference.isZero()) return translate('guide.fuel.same');
    return translate(
      priceDifference.lt(0) ? 'guide.fuel.less' : 'guide.fuel.more',
      {
        amount: formatPrice(priceDifference.abs(), currency, rates),
      }
    );
  }

  /** Names the date and kind of a price where they differ from `ownPrice`. */
  function describeBasis({ price }: NeighbourFuelPrice): string | undefined {
    if (!price) return undefined;
    const { date, kind } = price.original;
    if (date === ownPrice?.date && kind === ownPrice.kind) return undefined;
    return joinDetails(
      formatFactDate(date),
      kind === 'legal-maximum' && translate(`guide.fuel.kinds.${kind}`)
    );
  }

  return (
    <View>
      <SectionHeading
        title={translate('guide.fuel.neighbours', {
          fuel: translate(`guide.fuel.names.${fuel}`),
        })}
        note={
          ownPrice &&
          translate('guide.fuel.comparedWith', {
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
                    : translate('guide.fuel.noPrice')}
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
