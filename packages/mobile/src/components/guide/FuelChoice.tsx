// The four fuels with their prices, as a radio group.

import { FUELS, getFuelPrice, type Fuel } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPrice } from '../../helpers/guide/moneyText';
import { translate } from '../../i18n';
import { useHasLargeText, useScaledWidth } from '../../theme';
import { AppText, ChoiceCard, Row, useDeferredChoice } from '..';
import type { FuelPriceProps } from './FuelHero';

/** The window width per character of a price at which four cards fit one row. */
const MIN_WIDTH_PER_CHARACTER = 48;

interface FuelChoiceProps extends FuelPriceProps {
  onChange: (fuel: Fuel) => void;
}

export function FuelChoice({
  country,
  fuel: currentFuel,
  currency,
  rates,
  onChange,
}: FuelChoiceProps): ReactElement {
  const width = useScaledWidth();
  const hasLargeText = useHasLargeText();
  const [selectedFuel, selectFuel] = useDeferredChoice(currentFuel, onChange);
  const options = FUELS.map(fuel => {
    const price = getFuelPrice(country, fuel, currency, rates);
    return {
      fuel,
      priceText: price && formatPrice(price.amount, currency, rates),
    };
  });
  const fitsOneRow =
    !hasLargeText &&
    options.every(
      ({ priceText }) =>
        (priceText?.length ?? 0) * MIN_WIDTH_PER_CHARACTER <= width
    );

  return (
    <Row
      role="radiogroup"
      aria-label={translate('guide.tabs.fuel')}
      align="stretch"
      wraps
    >
      {options.map(({ fuel, priceText }) => {
        const selectedColor = fuel === selectedFuel ? 'accent' : undefined;
        return (
          <ChoiceCard
            key={fuel}
            isSelected={fuel === selectedFuel}
            onPress={() => selectFuel(fuel)}
            style={[styles.card, !fitsOneRow && styles.wideCard]}
          >
            <AppText
              variant="meta"
              weight="semibold"
              color={selectedColor ?? 'secondary'}
            >
              {translate(`guide.fuel.names.${fuel}`)}
            </AppText>
            {priceText ? (
              <AppText variant="heading" color={selectedColor} align="center">
                {priceText}
              </AppText>
            ) : (
              <AppText
                variant="control"
                color={selectedColor ?? 'secondary'}
                align="center"
              >
                {translate('guide.fuel.noPrice')}
              </AppText>
            )}
          </ChoiceCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  wideCard: { flexBasis: '40%' },
});
