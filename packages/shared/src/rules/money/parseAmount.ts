// Parses an amount as people type it, with either decimal separator.

export type DecimalSeparator = '.' | ',';

const MAX_AMOUNT_INTEGER_DIGITS = 12;

export type ParsedAmount =
  | { status: 'valid'; amount: string }
  | { status: 'empty' | 'malformed' | 'tooLarge' };

// Groups are separated by a space, an apostrophe or the other separator. The
// backreference requires the same character between all groups.
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([,'’\s])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.'’\s])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

/**
 * `localeSeparator` decides only text that is valid under both conventions,
 * such as "1,500". `amount` is a plain decimal string.
 */
export function parseAmount(
  text: string,
  localeSeparator: DecimalSeparator
): ParsedAmount {
  const trimmedText = text.trim();
  // A lone separator is the first keystroke of ",5".
  if (/^[.,]?$/.test(trimmedText)) return { status: 'empty' };

  const otherSeparator = localeSeparator === '.' ? ',' : '.';
  const match =
    AMOUNT_PATTERNS[localeSeparator].exec(trimmedText) ??
    AMOUNT_PATTERNS[otherSeparator].exec(trimmedText);
  if (!match) return { status: 'malformed' };

  const [, groupedInteger = '', , fraction] = match;
  const integer = groupedInteger.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (integer.length > MAX_AMOUNT_INTEGER_DIGITS) return { status: 'tooLarge' };
  return {
    status: 'valid',
    amount: fraction ? `${integer}.${fraction}` : integer,
  };
}
