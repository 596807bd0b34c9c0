// The typed amount of a converter and the text of its result.

import {
  convertAmount,
  findRate,
  getExchangeRate,
  parseAmount,
  type ExchangeRate,
} from '@wayover/shared';
import { useMemo, useState } from 'react';
import type { TextInputProps } from 'react-native';

import {
  formatDecimal,
  formatExactDecimal,
  getDecimalSeparator,
  type CurrencyPair,
} from '../../helpers/guide/moneyText';
import { usePorts } from '../../context/ServicesContext';
import { translate } from '../../i18n';
import { useRates } from './useGuide';

const INITIAL_AMOUNT_TEXT = '50';
const MAX_AMOUNT_TEXT_LENGTH = 30;

export interface Conversion {
  inputProps: TextInputProps;
  inputError?: string;
  /** The amount as it was parsed. Null while the input is empty or invalid. */
  amount: string | null;
  result: string | null;
  exchangeRate: ExchangeRate | null;
  /** Set exactly when `exchangeRate` is null. */
  missingRateMessage: string | null;
}

export function useConversion({ from, to }: CurrencyPair): Conversion {
  const rates = useRates();
  const { locale } = usePorts().appInfo;
  const separator = useMemo(() => getDecimalSeparator(locale), [locale]);
  const [text, setText] = useState(INITIAL_AMOUNT_TEXT);

  const parsed = parseAmount(text, separator);
  const amount = parsed.status === 'valid' ? parsed.amount : null;
  const result =
    amount === null ? null : convertAmount(amount, from, to, rates);
  const exchangeRate = getExchangeRate(from, to, rates);

  return {
    inputProps: {
      value: text,
      onChangeText: setText,
      inputMode: 'decimal',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      maxLength: MAX_AMOUNT_TEXT_LENGTH,
    },
    inputError:
      parsed.status === 'malformed' || parsed.status === 'tooLarge'
        ? translate(`guide.converter.errors.${parsed.status}`)
        : undefined,
    amount: amount && formatExactDecimal(amount),
    result: result && formatDecimal(result),
    exchangeRate,
    missingRateMessage: exchangeRate
      ? null
      : translate('guide.converter.noRateHint', {
          currency: findRate(rates, from) ? to : from,
        }),
  };
}
