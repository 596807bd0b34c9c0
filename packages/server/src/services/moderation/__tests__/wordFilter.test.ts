import guide from '@wayover/shared/data/countries.json';
import catalogue from '@wayover/shared/data/crossings.json';
import { expect, test } from 'vitest';

import { containsProfanity } from '../wordFilter';

test.each([
  'fuck this queue',
  'FUUUCK',
  'sh1t',
  'what an a$$hole',
  '🚗🚗 shit',
  'Total bullshit, fucking bastards!',
  'So eine SCHEISSE',
  'SİKTİR git',
  'Jebem ti granicu',
  'Јебем ти границу',
  'Kurwa, znowu korek',
  'Це повний піздець',
  'Kibaszott hosszú a sor',
  'Ce căcat',
  'Шибана опашка',
  'Go\u0301wno',
])('"%s" matches', text => expect(containsProfanity(text)).toBe(true));

test.each([
  'Passport control, then assistance for the pass',
  'About 455 cars on the A55',
  'Cum se circulă acum?',
  'Cumartesi çok kalabalık',
  'Assez rapide',
  'Fast leer (um 5 Uhr)',
  'Dicker Stau am Kanal',
  'Bilo je naporno',
  'Требало је два сата',
  'Nema hrane ni pića',
  'Ремонт дороги',
  'Ruch stanął',
  'Sık sık gecikme oluyor',
  'Am pornit din Turda',
  'Une heure de retard, pique-nique en route',
  'Kön tog slut klockan sex',
  'Ka ndodhur diçka',
])('"%s" does not match', text => expect(containsProfanity(text)).toBe(false));

test.each([
  ['catalogue', catalogue],
  ['guide', guide],
])('no word of the %s matches', (_name, data) => {
  const words = new Set(JSON.stringify(data).match(/\p{L}+/gu));
  expect([...words].filter(containsProfanity)).toEqual([]);
});
