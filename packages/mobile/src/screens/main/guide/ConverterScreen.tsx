// Converts an amount between two currencies. The result is above the field, so
// the keyboard never covers it.

import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  Note,
  Row,
  Screen,
  ScreenHeader,
  TextField,
} from '../../../components';
import { ConversionTable } from '../../../components/guide/ConversionTable';
import { CurrencyPicker } from '../../../components/guide/CurrencyPicker';
import { FactHero } from '../../../components/guide/FactHero';
import { SourceFooter } from '../../../components/guide/SourceFooter';
import {
  formatExchangeRate,
  formatRateDate,
} from '../../../helpers/guide/moneyText';
import { useConversion } from '../../../hooks/guide/useConversion';
import { useRates } from '../../../hooks/guide/useGuide';
import { useGuideChoices } from '../../../hooks/guide/useGuideChoices';
import { translate } from '../../../i18n';
import { spacing, typeScale } from '../../../theme';

export function ConverterScreen(): ReactElement {
  const rates = useRates();
  const { currencyPair: pair, saveChoices } = useGuideChoices();
  const {
    inputProps,
    inputError,
    amount,
    result,
    exchangeRate,
    missingRateMessage,
  } = useConversion(pair);

  function savePair(from: string, to: string): void {
    saveChoices({ currencyPair: { from, to } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('guide.converter.title')}
          subtitle={translate('guide.worksOffline')}
        />
      }
    >
      {exchangeRate ? (
        <FactHero
          label={
            amount
              ? translate('guide.converter.parsedAmount', {
                  amount,
                  currency: pair.from,
                })
              : translate('guide.converter.enterAmount')
          }
          value={result ?? '–'}
          unit={pair.to}
          footer={
            <Row justify="space-between" gap="xs" wraps>
              <Note
                color="text"
                text={formatExchangeRate(pair, exchangeRate)}
              />
              <Note text={formatRateDate(exchangeRate)} />
            </Row>
          }
        />
      ) : (
        <FactHero
          label={translate('common.direction', {
            origin: pair.from,
            destination: pair.to,
          })}
          value={translate('guide.converter.noRate')}
          detail={missingRateMessage}
        />
      )}
      <TextField
        {...inputProps}
        label={translate('guide.converter.amount')}
        error={inputError}
        style={styles.amount}
      />
      <Row>
        <View style={styles.pickers}>
          <CurrencyPicker
            includesWithdrawn
            label={translate('guide.converter.from')}
            sheetTitle={translate('guide.converter.fromTitle')}
            value={pair.from}
            onChange={from => savePair(from, pair.to)}
          />
          <CurrencyPicker
            includesWithdrawn
            label={translate('guide.converter.to')}
            sheetTitle={translate('guide.converter.toTitle')}
            value={pair.to}
            onChange={to => savePair(pair.from, to)}
          />
        </View>
        <IconButton
          icon={ArrowUpDown}
          color="accent"
          label={translate('guide.converter.swap')}
          onPress={() => savePair(pair.to, pair.from)}
        />
      </Row>
      {exchangeRate && pair.from !== pair.to && (
        <ConversionTable pair={pair} rates={rates} />
      )}
      {exchangeRate?.date && (
        <>
          <Note text={translate('guide.converter.rateDisclaimer')} />
          <SourceFooter
            asOf={exchangeRate.date}
            sources={exchangeRate.sources}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: {
    fontFamily: typeScale.figure.fontFamily,
    fontSize: typeScale.figure.fontSize,
  },
  pickers: { flex: 1, gap: spacing.sm },
});
