import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { shippedRates } from '../../guide';
import { convertAmount, getExchangeRate, roundAmount } from '..';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };

function createRate(quote, rate, date = '2027-01-07') {
  return { base: 'EUR', quote, rate, date, source: 'ecb' };
}

function formatScaledInteger(value: bigint, decimalPlaces: number) {
  const digits = String(value).padStart(decimalPlaces + 1, '0');
  return `${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

describe('convertAmount', () => {
  test.each([
    ['100', '195.58'],
    ['500', '977.92'],
    ['1500', '2933.75'],
  ])('converts %s EUR to %s BGN at the fixed rate', (amount, expected) => {
    const result = convertAmount(amount, 'EUR', 'BGN', shippedRates);
    expect(roundAmount(result)).toBe(expected);
  });

  test('does not round the intermediate euro amount', () => {
    const rates = [createRate('HUF', '400'), createRate('RSD', '120')];
    expect(roundAmount(convertAmount('1', 'HUF', 'RSD', rates))).toBe('0.30');
  });

  test('returns null for a currency without a rate', () => {
    expect(convertAmount('1', 'EUR', 'JPY', shippedRates)).toBeNull();
  });

  test('equals exact integer arithmetic rounded half up', () => {
    const cents = fc.bigInt(0n, 10n ** 14n);
    const scaledRate = fc.bigInt(1000n, 10n ** 10n);
    fc.assert(
      fc.property(cents, scaledRate, scaledRate, (amount, fromRate, toRate) => {
        const rates = [
          createRate('AAA', formatScaledInteger(fromRate, 5)),
          createRate('BBB', formatScaledInteger(toRate, 5)),
        ];
        const expected = (2n * amount * toRate + fromRate) / (2n * fromRate);
        const result = convertAmount(
          formatScaledInteger(amount, 2),
          'AAA',
          'BBB',
          rates
        );
        expect(roundAmount(result)).toBe(formatScaledInteger(expected, 2));
      }),
      PROPERTY_OPTIONS
    );
  });

  test('returns the original amount after a round trip', () => {
    const currency = fc.constantFrom(...shippedRates.map(rate => rate.quote));
    fc.assert(
      fc.property(
        fc.bigInt(0n, 10n ** 14n),
        currency,
        currency,
        (cents, from, to) => {
          const amount = formatScaledInteger(cents, 2);
          const converted = convertAmount(amount, from, to, shippedRates);
          const restored = convertAmount(converted, to, from, shippedRates);
          expect(roundAmount(restored)).toBe(amount);
        }
      ),
      PROPERTY_OPTIONS
    );
  });
});

describe('getExchangeRate', () => {
  const rates = [
    createRate('EUR', '1', '2026-10-01'),
    createRate('BGN', '1.95583', '2026-01-01'),
    createRate('HUF', '400', '2027-01-07'),
    createRate('RSD', '120', '2027-01-01'),
  ];

  test('dates a cross rate by the older of its two rates', () => {
    expect(getExchangeRate('HUF', 'RSD', rates).date).toBe('2027-01-01');
  });

  test('ignores the date of a fixed rate', () => {
    expect(getExchangeRate('BGN', 'HUF', rates).date).toBe('2027-01-07');
  });

  test('has no date when both rates are fixed', () => {
    expect(getExchangeRate('EUR', 'BGN', rates).date).toBeNull();
  });
});
