import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { createDevContext } from '../../../../../../dev/context';
import { startTestServer } from '../../../../../../test/support/testServer';
import {
  discardCountryCorrections,
  importCountryFacts,
} from '../countryCorrections';
import { rateTable } from '../figureTables';
import { importFuelPrices, importRates } from '../importFigures';
import { seedGuide } from '../seedGuide';
import { storeFigures } from '../storeFigures';
import { fetchCountry, fetchRate, resetGuide } from './guideTestHelpers';

const SOURCE = 'Motoring club';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-02-01T08:00:00Z' });
});
afterAll(() => server.stop());
beforeEach(() => resetGuide(server));

function importFuelRows(...rows) {
  const text = ['country,fuel,price,currency,date', ...rows].join('\n');
  return importFuelPrices(server.context, text, { source: SOURCE });
}

function importRateRow(row, options = {}, context = server.context) {
  return importRates(context, `currency,rate,date\n${row}`, {
    source: SOURCE,
    ...options,
  });
}

function importFacts(document) {
  return importCountryFacts(server.context, JSON.stringify(document), SOURCE);
}

describe('importing fuel prices', () => {
  test('serves the price with its own date and source', async () => {
    await importFuelRows('TR,cng,41.5,TRY,2027-01-20');
    expect((await fetchCountry(server, 'TR')).fuel).toMatchObject({
      cng: 41.5,
      prices: [{ unit: 'kg', date: '2027-01-20', source: SOURCE }],
    });
  });

  test('reads a file saved by a German spreadsheet', async () => {
    const text =
      'Preise\r\n\r\nCountry;Fuel;Price;Currency;Date\r\nTurkey;Diesel;61,5;try;20.01.2027\r\n';
    await importFuelPrices(server.context, text, { source: SOURCE });
    expect((await fetchCountry(server, 'TR')).fuel.diesel).toBe(61.5);
  });

  test.each([
    [
      'an unknown country',
      'Atlantis,petrol,1.5,EUR,2027-01-20',
      /Line 3: country "Atlantis"/,
    ],
    ['a price in pence', 'GB,petrol,161.9,GBP,2027-01-20', /plausible range/],
    ['a zero price', 'DE,petrol,0,EUR,2027-01-20', /plausible range/],
    ['an older date', 'DE,petrol,2,EUR,2026-01-20', /older than/],
    ['a currency without a rate', 'DE,petrol,300,JPY,2027-01-20', /no rate/],
    ['a repeated row', 'TR,diesel,62,TRY,2027-01-21', /more than once/],
  ])(
    'imports nothing from a file with %s',
    async (_description, row, expected) => {
      await expect(
        importFuelRows('TR,diesel,61.5,TRY,2027-01-20', row)
      ).rejects.toThrow(expected);
      expect((await fetchCountry(server, 'TR')).fuel.prices).toEqual([]);
    }
  );
});

describe('importing rates', () => {
  test.each([
    ['a fixed rate', 'BGN,2,2027-01-20', /fixed rate/],
    ['an ambiguous comma', 'KRW,"1,600",2027-01-20', /1600 or 1.600/],
    ['a serial date', 'TRY,57,46393', /spreadsheet serial number/],
    ['a jump', 'TRY,200,2027-01-20', /jump/],
  ])('rejects %s', async (_description, row, expected) => {
    await expect(importRateRow(row)).rejects.toThrow(expected);
  });

  test.each([
    ['RSD', '117,375', '117.375'],
    ['KRW', '1.650,5', '1650.5'],
    ['KRW', '1,650.5', '1650.5'],
  ])('parses the %s rate "%s" as %s', async (currency, text, expected) => {
    await importRateRow(`${currency},"${text}",2027-01-20`);
    expect(await fetchRate(server, currency)).toMatchObject({
      rate: expected,
      source: SOURCE,
    });
  });

  test('accepts a jump with allowJump', async () => {
    await importRateRow('TRY,200,2027-01-20', { allowJump: true });
    expect((await fetchRate(server, 'TRY')).rate).toBe('200');
  });

  test('invalidates the cache of another process', async () => {
    await fetchRate(server, 'TRY');
    const { DATABASE_URL } = server.context.settings;
    const commandContext = createDevContext({ DATABASE_URL });
    commandContext.clock.holdAt(server.clock.now());
    await importRateRow('TRY,57,2027-01-20', {}, commandContext);
    await commandContext.db.destroy();
    await expect
      .poll(() => fetchRate(server, 'TRY'))
      .toMatchObject({ rate: '57' });
  });

  test.each([
    ['is kept over a feed figure of the same date', '2027-01-20', '57'],
    ['is replaced by a later feed figure', '2027-01-21', '58'],
  ])('a corrected rate %s', async (_description, date, expected) => {
    await importRateRow('TRY,57,2027-01-20');
    const rate = { base: 'EUR', quote: 'TRY', rate: '58', date, source: 'ecb' };
    await storeFigures(server.context, rateTable, [rate], { origin: 'feed' });
    expect((await fetchRate(server, 'TRY')).rate).toBe(expected);
  });
});

describe('importing country facts', () => {
  test('dates and credits the corrected section', async () => {
    await importFacts({
      iso2: 'XK',
      rules: { alcoholPromille: 0.5, alcoholNote: null },
    });
    expect((await fetchCountry(server, 'XK')).rules).toMatchObject({
      alcoholPromille: 0.5,
      alcoholNote: null,
      urbanKmh: 50,
      asOf: '2027-02-01',
      source: expect.arrayContaining([SOURCE]),
    });
  });

  test('confirms only the corrected fields', async () => {
    await importFacts([{ iso2: 'XK', customs: { notes: [] } }]);
    expect((await fetchCountry(server, 'XK')).customs.modelLabelled).toEqual([
      'cashDeclare',
      'allowanceGroups',
    ]);
  });

  test.each([
    ['a misspelt field', { iso2: 'DE', rules: { urbanKph: 30 } }, /urbanKph/],
    ['an unknown country', { iso2: 'ZZ', eu: true }, /Not a country/],
    [
      'a blank text',
      { iso2: 'DE', rules: { winterTyres: ' ' } },
      /winterTyres/,
    ],
    ['a zero limit', { iso2: 'DE', rules: { urbanKmh: 0 } }, /rules.urbanKmh/],
    [
      'a seller without https',
      { iso2: 'AT', vignette: { whereToBuy: 'shop.example' } },
      /https/,
    ],
    [
      'prices without their year',
      { iso2: 'AT', vignette: { products: [] } },
      /priceYear/,
    ],
    [
      'a limit on unlimited motorways',
      { iso2: 'DE', rules: { motorwayKmh: 130 } },
      /rules.motorways/,
    ],
    [
      'an unlabelled emergency number',
      { iso2: 'DE', rules: { emergency: ['911'] } },
      /911/,
    ],
  ])(
    'imports nothing from a file with %s',
    async (_description, patch, expected) => {
      await expect(
        importFacts([{ iso2: 'CY', schengenSince: '2027-02-01' }, patch])
      ).rejects.toThrow(expected);
      expect((await fetchCountry(server, 'CY')).schengenSince).toBeNull();
    }
  );

  test('is undone by discarding the corrections', async () => {
    const shippedCountry = await fetchCountry(server, 'DE');
    await importFacts({ iso2: 'DE', rules: { urbanKmh: 30 } });
    await discardCountryCorrections(server.context, 'germany');
    expect(await fetchCountry(server, 'DE')).toEqual(shippedCountry);
  });
});

describe('seeding', () => {
  test('keeps a corrected fact', async () => {
    await importFacts({ iso2: 'DE', rules: { urbanKmh: 30 } });
    await seedGuide(server.context);
    expect((await fetchCountry(server, 'DE')).rules.urbanKmh).toBe(30);
  });

  test('keeps the facts of a later release', async () => {
    const { facts } = await server
      .db('countries')
      .where({ iso2: 'DE' })
      .first();
    await server
      .db('countries')
      .where({ iso2: 'DE' })
      .update({
        compiled_on: '2099-01-01',
        facts: { ...facts, name: 'Renamed' },
      });
    await seedGuide(server.context);
    expect((await fetchCountry(server, 'DE')).name).toBe('Renamed');
  });

  test.each([
    ['replaces', 'release', '2026-09-01', '366.38'],
    ['replaces', 'feed', '2026-09-01', '366.38'],
    ['keeps', 'operator', '2026-09-01', '400'],
    ['keeps', 'feed', '2026-10-01', '400'],
    ['keeps', 'release', '2026-11-01', '400'],
  ])(
    '%s a rate of origin %s dated %s',
    async (_outcome, origin, date, expected) => {
      await server
        .db('rates')
        .where({ quote: 'HUF' })
        .update({ origin, date, rate: '400' });
      await seedGuide(server.context);
      expect((await fetchRate(server, 'HUF')).rate).toBe(expected);
    }
  );
});
