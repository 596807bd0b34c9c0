// Round everyday amounts of one currency beside their value in another.

import { convertAmount, findRate, type Rate } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatDecimal,
  type CurrencyPair,
} from '../../helpers/guide/moneyText';
import { translate } from '../../i18n';
import { Figure, Note, Row, SectionHeading, Tile } from '..';

const MULTIPLIERS = [5, 10, 20, 200];

interface ConversionTableProps {
  pair: CurrencyPair;
  rates: Rate[];
}

export function ConversionTable({
  pair: { from, to },
  rates,
}: ConversionTableProps): ReactElement {
  // The power of ten nearest to one euro, such as 1,000 for HUF.
  const unitsPerEuro = Number(findRate(rates, from)?.rate ?? 1);
  const baseAmount = 10 ** Math.max(0, Math.round(Math.log10(unitsPerEuro)));

  return (
    <>
      <SectionHeading title={translate('guide.converter.quickReference')} />
      <Row align="stretch" wraps>
        {MULTIPLIERS.map(multiplier => {
          const amount = multiplier * baseAmount;
          const result = convertAmount(amount, from, to, rates);
          return (
            result && (
              <Tile key={multiplier} style={styles.tile}>
                <Note text={`${formatDecimal(amount, 0)} ${from}`} />
                <Figure
                  variant="heading"
                  value={formatDecimal(result)}
                  unit={to}
                />
              </Tile>
            )
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%' } });
