import { endpoints } from '@wayover/shared';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startTestServer } from '../../../../../test/support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-02-01T08:00:00Z' });
});
afterAll(() => server.stop());

describe.each([endpoints.listCountries, endpoints.listRates])(
  'GET $path',
  ({ path, response }) => {
    test('returns exactly the fields of its contract to a guest', async () => {
      const { body } = await server.guest.get(path).expect(200);
      expect(body).toEqual(response.parse(body));
    });

    test('returns 304 for a current ETag', async () => {
      const { headers } = await server.guest.get(path);
      await server.guest
        .get(path)
        .set('If-None-Match', headers.etag)
        .expect(304);
    });

    test('runs no query once cached', async () => {
      await server.guest.get(path);
      const onQuery = vi.fn();
      server.db.on('query', onQuery);
      await server.guest.get(path).expect(200);
      server.db.off('query', onQuery);
      expect(onQuery).not.toHaveBeenCalled();
    });
  }
);

test('summarises fuel, vignette, rules and customs for a country', async () => {
  const { body } = await server.guest.get('/v1/countries');
  expect(body.countries.find(({ iso2 }) => iso2 === 'HU')).toMatchObject({
    fuel: { petrol: 1.75, diesel: 1.978, lpg: 1.058, currency: 'EUR' },
    vignette: { required: true, price: 5630, currency: 'HUF' },
    rules: { urbanKmh: 50, motorwayKmh: 130, alcoholPromille: 0 },
    customs: {
      cashDeclareEur: 10_000,
      allowances: expect.stringContaining('40 cigarettes'),
    },
    updatedAt: '2026-11-26',
  });
});
