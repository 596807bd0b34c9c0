import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseAmount } from '..';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };

describe.each(['.', ','] as const)(
  'with the locale separator "%s"',
  separator => {
    test.each([
      ['1,5', '1.5'],
      ['1.5', '1.5'],
      ['1,15', '1.15'],
      ['1.15', '1.15'],
      ['1 500', '1500'],
      ['1\u202f500,25', '1500.25'],
      ['1’500.25', '1500.25'],
      ['1.500,25', '1500.25'],
      ['1,500.25', '1500.25'],
      ['1,500,000', '1500000'],
      ['0,500', '0.500'],
      ['1234,567', '1234.567'],
      [',5', '0.5'],
      ['12,', '12'],
      [' 007 ', '7'],
      ['0', '0'],
    ])('parses "%s" as %s', (text, amount) => {
      expect(parseAmount(text, separator)).toEqual({ status: 'valid', amount });
    });

    test.each(['-5', '1e3', 'abc', '1,2,3', '1..5', '15 00', '1,500,5', 'NaN'])(
      'rejects "%s"',
      text => expect(parseAmount(text, separator).status).toBe('malformed')
    );

    test.each(['', ' ', ',', '.'])('treats "%s" as empty', text => {
      expect(parseAmount(text, separator).status).toBe('empty');
    });

    test('rejects more than 12 integer digits', () => {
      expect(parseAmount('1'.repeat(13), separator).status).toBe('tooLarge');
    });

    test('returns only plain decimal strings', () => {
      const text = fc.string({ unit: fc.constantFrom(...'0123456789., ') });
      fc.assert(
        fc.property(text, input => {
          const result = parseAmount(input, separator);
          fc.pre(result.status === 'valid');
          expect(result.amount).toMatch(/^\d+(\.\d+)?$/);
        }),
        PROPERTY_OPTIONS
      );
    });
  }
);

test.each([
  ['1,500', '.', '1500'],
  ['1,500', ',', '1.500'],
  ['1.500', '.', '1.500'],
  ['1.500', ',', '1500'],
] as const)(
  'parses "%s" under the separator "%s" as %s',
  (text, separator, amount) => {
    expect(parseAmount(text, separator)).toEqual({ status: 'valid', amount });
  }
);

test.each([
  ['en-GB', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
  ['hu-HU', ','],
] as const)('parses every amount as %s formats it', (locale, separator) => {
  const numberFormat = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.nat(), cents => {
      const result = parseAmount(numberFormat.format(cents / 100), separator);
      expect(Number(result.amount)).toBe(cents / 100);
    }),
    PROPERTY_OPTIONS
  );
});
