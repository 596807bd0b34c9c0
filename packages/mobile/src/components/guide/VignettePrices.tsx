// The vignette products of a country, with their year and the home-currency price.

import type { CountryInfo, Rate } from '@wayover/shared';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isUnconfirmed } from '../../helpers/guide/factText';
import {
  formatConvertedPrice,
  formatMoney,
} from '../../helpers/guide/moneyText';
import { translate } from '../../i18n';
import { AppText, Chip, ListRow, Note, Row } from '..';
import { PriceColumn } from './PriceColumn';
import { FactHeading } from './Unconfirmed';

interface VignettePricesProps {
  vignette: CountryInfo['vignette'];
  homeCurrency: string;
  rates: Rate[];
}

export function VignettePrices({
  vignette,
  homeCurrency,
  rates,
}: VignettePricesProps): ReactElement {
  const { products, priceYear, priceNote } = vignette;
  const variants = [
    ...new Set(products.flatMap(({ variant }) => variant ?? [])),
  ];
  const [chosenVariant, setChosenVariant] = useState<string>();
  // The last class is the dearest, so the default understates no price.
  const selectedVariant = chosenVariant ?? variants.at(-1);
  const visibleProducts = products
    .filter(({ variant }) => !variant || variant === selectedVariant)
    .sort((a, b) => a.days - b.days);
  const decimalPlaces = products.every(({ price }) => Number.isInteger(price))
    ? 0
    : 2;

  return (
    <>
      <FactHeading
        title={
          priceYear
            ? translate('guide.vignette.pricesOfYear', { year: priceYear })
            : translate('guide.vignette.prices')
        }
        isUnconfirmed={isUnconfirmed(vignette, 'products')}
      />
      {variants.length > 0 && (
        <Row
          role="radiogroup"
          aria-label={translate('guide.vignette.emissionClass')}
          wraps
        >
          {variants.map(variant => (
            <Chip
              key={variant}
              label={variant}
              isSelected={variant === selectedVariant}
              onPress={() => setChosenVariant(variant)}
            />
          ))}
        </Row>
      )}
      <View>
        {visibleProducts.map(({ validity, price, currency }) => {
          const homePrice = formatConvertedPrice(
            price,
            { from: currency, to: homeCurrency },
            rates
          );
          return (
            <ListRow
              key={validity}
              title={capitalise(validity)}
              trailing={
                <PriceColumn>
                  <AppText variant="heading" isTabular>
                    {formatMoney(price, currency, decimalPlaces)}
                  </AppText>
                  {homePrice && (
                    <Note
                      text={translate('guide.approximately', {
                        amount: homePrice,
                      })}
                    />
                  )}
                </PriceColumn>
              }
            />
          );
        })}
      </View>
      {priceNote && <Note text={priceNote} />}
    </>
  );
}

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
