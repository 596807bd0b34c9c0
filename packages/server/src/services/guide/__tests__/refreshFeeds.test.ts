import { HOUR_MS } from '@wayover/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';

import { startTestServer } from '../../../../../../test/support/testServer';
import { createHttpFeedClient } from '../../../adapters/httpFeedClient';
import { listFuelPrices, listRates } from '../../../db/guide';
import { feeds } from '../feeds';
import { getGuideStatus } from '../guideStatus';
import { refreshDueFeeds, refreshFeed } from '../refreshFeeds';
import { seedGuide } from '../seedGuide';
import {
  buildEcbXml,
  buildInforEuroJson,
  buildUkCsv,
  buildWorkbook,
  startFeedServer,
} from './feedFixtures';
import { fetchCountry, fetchRate, resetGuide } from './guideTestHelpers';

const NOW = '2027-02-01T08:00:00Z';
const BULLETIN_HEADERS = [
  'in EUR',
  'GPL LPG motor fuel',
  'Heating gas oil',
  'Automotive gas oil',
  'Euro-super 95',
];
const BULLETIN_UNITS = [new Date('2027-01-25'), ...Array(4).fill('1000 l')];
const BULLETIN_ROWS = [
  ['Austria', null, 1500, 2010, 1701],
  ['Hungary', 1001.5, 1400, 1900.49, 1688.8],
  ['Weighted average', 900, 1450, 2000, 1800],
];

let server;
let feedServer;
let warnSpy;

beforeAll(async () => {
  feedServer = await startFeedServer();
  server = await startTestServer({
    settings: { ...feedServer.settings, REFRESH_FEEDS: 'true' },
  });
  warnSpy = vi.spyOn(server.context.logger, 'warn');
});
afterAll(() => Promise.all([server.stop(), feedServer.stop()]));

beforeEach(async () => {
  server.clock.holdAt(NOW);
  await resetGuide(server);
  warnSpy.mockClear();
  feedServer.requestedUrls.length = 0;
  const attachments = [
    {
      content_type: 'text/csv',
      title: '2003 to 2017',
      url: `${feedServer.url}/old.csv`,
    },
    {
      content_type: 'text/csv',
      title: '2018 to 2027',
      url: `${feedServer.url}/uk.csv`,
    },
  ];
  feedServer.files
    .set('/ecb', buildEcbXml('2027-01-29', { HUF: '370.50', JPY: '180.1' }))
    .set('/inforeuro', buildInforEuroJson({ HUF: 368, RSD: 117.5, BGN: 2 }))
    .set(
      '/eu-oil-bulletin',
      buildWorkbook([BULLETIN_HEADERS, BULLETIN_UNITS, ...BULLETIN_ROWS])
    )
    .set('/uk-desnz', JSON.stringify({ details: { attachments } }))
    .set(
      '/uk.csv',
      buildUkCsv(['25/01/2027,160,190', '1/02/2027,161.07,191.2'])
    );
});

function refreshFeedByName(name, context = server.context) {
  return refreshFeed(
    context,
    feeds.find(feed => feed.name === name)
  );
}

function listStoredFigures() {
  return Promise.all([listRates(server.db), listFuelPrices(server.db)]);
}

async function expectFailedRefresh(name, context = server.context) {
  const figuresBefore = await listStoredFigures();
  const { failure } = await refreshFeedByName(name, context);
  expect(failure).toEqual(expect.any(String));
  expect(warnSpy).toHaveBeenCalledOnce();
  expect(await listStoredFigures()).toEqual(figuresBefore);
  return failure;
}

describe('a successful refresh', () => {
  beforeEach(() => refreshDueFeeds(server.context));

  test('prefers the ECB rate to a later-dated InforEuro rate', async () => {
    expect(await fetchRate(server, 'HUF')).toEqual({
      base: 'EUR',
      quote: 'HUF',
      rate: '370.50',
      date: '2027-01-29',
      source: 'ecb',
    });
  });

  test('takes from InforEuro a currency that the ECB lacks', async () => {
    expect(feedServer.requestedUrls).toContain('/inforeuro?year=2027&month=2');
    expect(await fetchRate(server, 'RSD')).toMatchObject({
      rate: '117.5',
      date: '2027-02-01',
    });
  });

  test('adds a currency that had no rate', async () => {
    expect((await fetchRate(server, 'JPY')).rate).toBe('180.1');
  });

  test('keeps the last rate of a currency that no feed lists', async () => {
    expect(await fetchRate(server, 'UAH')).toMatchObject({
      rate: '51.01115',
      date: '2026-10-01',
    });
  });

  test('keeps the fixed rate of the lev', async () => {
    expect((await fetchRate(server, 'BGN')).rate).toBe('1.95583');
  });

  test('binds bulletin columns by header and converts to litres', async () => {
    const { fuel } = await fetchCountry(server, 'HU');
    expect(fuel).toMatchObject({ petrol: 1.689, diesel: 1.9, lpg: 1.002 });
  });

  test('dates a price by its file, not by the refresh', async () => {
    const { fuel } = await fetchCountry(server, 'HU');
    expect(fuel.prices[0].date).toBe('2027-01-25');
  });

  test('leaves an empty bulletin cell without a price', async () => {
    expect((await fetchCountry(server, 'AT')).fuel).not.toHaveProperty('lpg');
  });

  test('converts the latest UK week from pence', async () => {
    const { fuel } = await fetchCountry(server, 'GB');
    expect(fuel).toMatchObject({
      petrol: 1.6107,
      diesel: 1.912,
      currency: 'GBP',
    });
  });

  test('is not undone by seeding', async () => {
    const figuresBefore = await listStoredFigures();
    await seedGuide(server.context);
    expect(await listStoredFigures()).toEqual(figuresBefore);
  });

  test('is repeated only for the feeds that are due', async () => {
    feedServer.requestedUrls.length = 0;
    server.clock.advanceBy(3 * HOUR_MS);
    await refreshDueFeeds(server.context);
    expect(feedServer.requestedUrls).toEqual(['/ecb']);
  });

  test('falls back to InforEuro once the ECB rate is over 14 days old', async () => {
    server.clock.holdAt('2027-03-01T08:00:00Z');
    await refreshFeedByName('inforeuro');
    expect((await fetchRate(server, 'HUF')).source).toBe('inforeuro');
  });

  test('is reflected in the age of its data set', async () => {
    const { dataSets } = await getGuideStatus(server.context);
    expect(dataSets).toContainEqual({
      dataSet: 'rates: ecb',
      count: 2,
      oldest: '2027-01-29',
      newest: '2027-01-29',
      ageDays: 3,
    });
  });
});

describe.each(feeds.map(feed => feed.name))('the %s feed', name => {
  test.each([
    ['an error status', undefined],
    ['an error page with status 200', '<html><body>Maintenance</body></html>'],
    ['an empty file', ''],
    ['an empty list', '[]'],
  ])('keeps the stored figures after %s', async (_description, body) => {
    feedServer.files.set(`/${name}`, body);
    await expectFailedRefresh(name);
  });
});

describe('a failed download', () => {
  test('times out on a stalled body', async () => {
    feedServer.files.set('/ecb', response => response.write('<?xml'));
    const context = { ...server.context, feedClient: createHttpFeedClient(50) };
    expect(await expectFailedRefresh('ecb', context)).toMatch(/timeout/);
  });

  test('stops at the size limit', async () => {
    feedServer.files.set('/ecb', Buffer.alloc(2_000_001));
    expect(await expectFailedRefresh('ecb')).toMatch(/over 2000000 bytes/);
  });

  test('is the only one retried on the next run', async () => {
    feedServer.files.delete('/ecb');
    await refreshDueFeeds(server.context);
    feedServer.requestedUrls.length = 0;
    await refreshDueFeeds(server.context);
    expect(feedServer.requestedUrls).toEqual(['/ecb']);
  });

  test('is recorded beside the previous success', async () => {
    await refreshFeedByName('ecb');
    server.clock.advanceBy(HOUR_MS);
    feedServer.files.delete('/ecb');
    await refreshFeedByName('ecb');
    const { feedStatuses } = await getGuideStatus(server.context);
    expect(feedStatuses).toMatchObject([
      {
        succeededAt: new Date(NOW),
        error: expect.stringMatching(/status 500/),
      },
    ]);
  });
});

describe('a reshaped file', () => {
  test.each([
    [
      'a missing column',
      BULLETIN_HEADERS.with(4, 'Petrol'),
      BULLETIN_UNITS,
      /No column header/,
    ],
    [
      'another unit',
      BULLETIN_HEADERS,
      BULLETIN_UNITS.with(4, 'l'),
      /unit of petrol/,
    ],
    [
      'another currency',
      BULLETIN_HEADERS.with(0, 'in national currency'),
      BULLETIN_UNITS,
      /A1/,
    ],
    ['no date', BULLETIN_HEADERS, BULLETIN_UNITS.with(0, 'Country'), /A2/],
  ])(
    'is rejected for a bulletin with %s',
    async (_description, headers, units, expected) => {
      feedServer.files.set(
        '/eu-oil-bulletin',
        buildWorkbook([headers, units, ...BULLETIN_ROWS])
      );
      expect(await expectFailedRefresh('eu-oil-bulletin')).toMatch(expected);
    }
  );

  test('is rejected for UK prices in another unit', async () => {
    feedServer.files.set(
      '/uk.csv',
      buildUkCsv(['1/02/2027,1.61,1.91'], 'pounds/litre')
    );
    expect(await expectFailedRefresh('uk-desnz')).toMatch(/No column header/);
  });
});

describe('an implausible figure', () => {
  test.each([
    ['an older date', '2026-09-30', '370', /older than/],
    ['a future date', '2027-02-03', '370', /in the future/],
    ['a tenfold rise', '2027-01-29', '3700', /jump from 366.38 to 3700/],
    ['a tenfold fall', '2027-01-29', '37', /jump from 366.38 to 37/],
    ['zero', '2027-01-29', '0', /plausible range/],
  ])(
    'is rejected and logged for %s',
    async (_description, date, rate, expected) => {
      feedServer.files.set(
        '/ecb',
        buildEcbXml(date, { HUF: rate, USD: '1.2' })
      );
      await refreshFeedByName('ecb');
      expect(warnSpy.mock.calls[0][0].rejections[0]).toMatch(expected);
      expect((await fetchRate(server, 'HUF')).rate).toBe('366.38');
    }
  );

  test('does not block the other figures of its file', async () => {
    feedServer.files.set(
      '/ecb',
      buildEcbXml('2027-01-29', { HUF: '3700', USD: '1.2' })
    );
    await refreshFeedByName('ecb');
    expect((await fetchRate(server, 'USD')).rate).toBe('1.2');
  });
});

test('makes no request when REFRESH_FEEDS is false', async () => {
  const settings = { ...server.context.settings, REFRESH_FEEDS: false };
  await refreshDueFeeds({ ...server.context, settings });
  expect(feedServer.requestedUrls).toEqual([]);
});
