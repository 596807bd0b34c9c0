import catalogue from '@wayover/shared/data/crossings.json';
import { expect, test } from 'vitest';

import { containsProfanity } from '../wordFilter';

test.each([
  'fuck this queue',
  'FUUUCK',
  'sh1t',
  'what an a$$hole',
  '🚗🚗 shit',
])('"%s" matches', text => expect(containsProfanity(text)).toBe(true));

test.each([
  'Passport control, then assistance for the pass',
  'About 455 cars on the A55',
  'Cum se circulă acum?',
  'Cumartesi çok kalabalık',
  'Assez rapide',
  'Fast leer (um 5 Uhr)',
  'Dicker Stau am Kanal',
])('"%s" does not match', text => expect(containsProfanity(text)).toBe(false));

test('no crossing name matches', () => {
  const names = catalogue.crossings.flatMap(({ name, altNames }) => [
    name,
    ...altNames,
  ]);
  expect(names.filter(containsProfanity)).toEqual([]);
});
