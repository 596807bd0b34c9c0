import { randomUUID } from 'node:crypto';

import { endpoints, errorBodySchema } from '@wayover/shared';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';

import { startTestServer } from '../../../../../test/support/testServer';

const NOW = '2027-07-16T12:00:00Z';
const RUNS_PER_ENDPOINT = Number(process.env.FUZZ_RUNS ?? 40);

const server = await startTestServer({
  now: NOW,
  settings: {
    WRITES_PER_IP_PER_MINUTE: '1000000',
    CODES_PER_IP_PER_MINUTE: '1000000',
  },
});
afterAll(server.stop);

const invalidValue = fc.oneof(
  fc.constantFrom(
    ...[
      undefined,
      null,
      '',
      ' ',
      -1,
      0.5,
      32_768,
      2 ** 31,
      2 ** 53 - 1,
      1e308,
      [],
      {},
    ],
    ...[
      '\u0000',
      '\ud800',
      "'; --",
      '%',
      '?',
      '{{x}}',
      '__proto__',
      'a'.repeat(3000),
    ],
    ...[
      '0000-01-01',
      '2027-02-30',
      '2099-12-31',
      '1970-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59Z',
    ]
  ),
  fc.jsonValue({ maxDepth: 2 })
);

/** Most fields are valid, so that requests also get past validation. */
function createValidValue(name, schema) {
  const { enum: options, format, type, minimum } = schema.anyOf?.[0] ?? schema;
  const valuesByName = {
    email: 'driver@example.com',
    range: 30,
    timeZone: 'Europe/Berlin',
    homeCurrency: 'EUR',
  };
  const valuesByFormat = {
    uuid: randomUUID(),
    date: NOW.slice(0, 10),
    'date-time': NOW,
  };
  const valuesByType = {
    string: 'hu-rs-roszke',
    boolean: true,
    integer: Math.max(minimum ?? 1, 1),
    number: 1,
  };
  return (
    valuesByName[name] ??
    options?.[0] ??
    valuesByFormat[format] ??
    valuesByType[type]
  );
}

function generateFields(schema = z.object({})) {
  const { properties = {} } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  const entries = Object.entries(properties).map(([name, property]) => {
    const validValue = fc
      .constant(null)
      .map(() => createValidValue(name, property));
    return [
      name,
      fc.oneof(
        { arbitrary: validValue, weight: Object.keys(properties).length },
        invalidValue
      ),
    ];
  });
  return fc.record(Object.fromEntries(entries));
}

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === 'string'
      ? value
      : `${JSON.stringify(value)}`
    ).toWellFormed()
  );
}

function buildUrl(path, params, query) {
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  return `${path.replace(/:(\w+)/g, (_match, name) => encodeValue(params[name]))}?${queryString}`;
}

const endpointsWithInput = Object.entries(endpoints).filter(
  ([, { params, query, body }]) => params || query || body
);

test.each(endpointsWithInput)(
  '%s answers generated input without a 5xx',
  async (_name, endpoint) => {
    const { api } = await server.signIn({ role: 'moderator', plan: 'yearly' });
    const requests = fc.record({
      params: generateFields(endpoint.params),
      query: generateFields(endpoint.query),
      body: generateFields(endpoint.body),
    });

    await fc.assert(
      fc.asyncProperty(requests, async ({ params, query, body }) => {
        const response = await api[endpoint.method](
          buildUrl(endpoint.path, params, query)
        ).send(endpoint.body && { ...body });
        expect(response.status).toBeLessThan(500);
        if (response.clientError) errorBodySchema.parse(response.body);
      }),
      { seed: 500, numRuns: RUNS_PER_ENDPOINT }
    );
  }
);

test.each([
  ['truncated', '{"id":'],
  ['scalar', 'null'],
  ['deeply nested', '['.repeat(20_000) + ']'.repeat(20_000)],
])('a %s JSON body gets 422', async (_name, body) => {
  const { api } = await server.signIn();
  await api.post('/v1/reports').type('json').send(body).expect(422);
});

test('a path with invalid percent-encoding gets 422', async () => {
  await server.guest.get('/v1/crossings/%E0%A4%A/reviews').expect(422);
});
