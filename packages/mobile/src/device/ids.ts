// Version 4 UUIDs from Math.random, because Hermes has no crypto API. Its 64-bit
// seed is enough to make writes idempotent. Never use these ids as secrets.

import type { IdGenerator } from '../ports/ids';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';
const HEX_DIGITS = '0123456789abcdef';
const VARIANT_DIGITS = '89ab';

function pickRandomDigit(digits: string): string {
  return digits.charAt(Math.floor(Math.random() * digits.length));
}

export const idGenerator: IdGenerator = {
  createUuid: () =>
    UUID_TEMPLATE.replace(/[xy]/g, placeholder =>
      pickRandomDigit(placeholder === 'x' ? HEX_DIGITS : VARIANT_DIGITS)
    ),
};
