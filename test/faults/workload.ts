// Mixed reads and writes. As the app does, it resends a write under the same id
// until the answer is definite, and it records which writes were acknowledged.

import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addCalendarDays, DIRECTIONS, MINUTE_MS } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';
import sharp from 'sharp';

import { buildReading, buildReport } from '../support/waitInputs';

export const CROSSING_IDS = catalogue.crossings
  .slice(0, 60)
  .map(crossing => crossing.id);

const CHANGES_PATH = '/v1/estimates/changes';
const CONCURRENCY = 12;
const RETRY_DELAY_MS = 50;

const photo = new Blob([
  await sharp({
    create: { width: 320, height: 240, channels: 3, background: 'grey' },
  })
    .jpeg()
    .toBuffer(),
]);

const pickRandom = items => items[randomInt(items.length)];

export function startWorkload(instances, tokens) {
  const acknowledged = { wait_inputs: [], stays: [], reviews: [] };
  const withdrawnIds = [];
  const statusCounts = {};
  let estimatesVersion = '';
  let isRunning = true;

  async function sendOnce(token, method, path, body) {
    const isJson = body && !(body instanceof FormData);
    try {
      const response = await fetch(pickRandom(instances).url + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      if (response.ok && path.startsWith(CHANGES_PATH))
        estimatesVersion = JSON.parse(text).version;
      return response.status;
    } catch {
      return 'unreachable';
    }
  }

  /** Resolves with whether the request succeeded. */
  async function sendUntilAnswered(token, method, path, body?) {
    const deadline = Date.now() + MINUTE_MS;
    while (true) {
      const status = await sendOnce(token, method, path, body);
      statusCounts[status] = (statusCounts[status] ?? 0) + 1;
      if (status !== 'unreachable' && status < 500) return status < 300;
      assert(
        Date.now() < deadline,
        `${method} ${path} still gets ${status} after a minute`
      );
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function runDriverSession() {
    const token = pickRandom(tokens);
    const send = (method, path, body?) =>
      sendUntilAnswered(token, method, path, body);
    const series = {
      crossingId: pickRandom(CROSSING_IDS),
      direction: pickRandom(DIRECTIONS),
    };
    const crossingPath = `/v1/crossings/${series.crossingId}`;
    const seriesQuery = `direction=${series.direction}&vehicle=car`;

    await send('GET', '/v1/estimates');
    await send('GET', `${CHANGES_PATH}?since=${estimatesVersion}`);
    await send('GET', `${crossingPath}/breakdown?${seriesQuery}`);
    await send(
      'GET',
      `${crossingPath}/trends?${seriesQuery}&range=7&groupBy=hour`
    );

    const reading = buildReading(new Date(), {
      ...series,
      carsQueueing: randomInt(400),
    });
    if (await send('POST', '/v1/readings', reading))
      acknowledged.wait_inputs.push(reading.id);

    const report = buildReport(new Date(), {
      ...series,
      minutes: randomInt(600),
      ageMinutes: randomInt(120),
    });
    if (await send('POST', '/v1/reports', report))
      acknowledged.wait_inputs.push(report.id);
    if (
      randomInt(10) === 0 &&
      (await send('DELETE', `/v1/reports/${report.id}`))
    )
      withdrawnIds.push(report.id);

    const stayId = randomUUID();
    const entryDate = addCalendarDays('2020-01-01', randomInt(2000));
    if (
      await send('PUT', `/v1/stays/${stayId}`, {
        entryDate,
        exitDate: addCalendarDays(entryDate, 2),
      })
    )
      acknowledged.stays.push(stayId);

    const review = new FormData();
    review.set('id', randomUUID());
    review.set('crossingId', series.crossingId);
    review.set('rating', String(randomInt(1, 6)));
    if (randomInt(10) === 0) review.set('photos', photo, 'queue.jpg');
    if (await send('POST', '/v1/reviews', review))
      acknowledged.reviews.push(review.get('id'));
  }

  const clients = Promise.allSettled(
    Array.from({ length: CONCURRENCY }, async () => {
      while (isRunning) await runDriverSession();
    })
  );

  return async function stopWorkload() {
    isRunning = false;
    for (const result of await clients) assert.ifError(result.reason);
    return { acknowledged, withdrawnIds, statusCounts };
  };
}
