import { DAY_MS } from '@wayover/shared';
import { beforeEach, expect, test } from 'vitest';

import { getButton, openRoszke } from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import { buildReading, buildReport } from '../support/waitInputs';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

const getNow = () => journey.server.clock.now();

beforeEach(async () => {
  await journey.advanceClock(DAY_MS);
  const { api } = await journey.server.signIn();
  await api
    .post('/v1/readings')
    .send(buildReading(getNow(), { carsQueueing: 60, lanesOpen: 3 }))
    .expect(201);
  const reporter = await journey.server.signIn({
    email: 'reporter@example.com',
  });
  await reporter.api
    .post('/v1/reports')
    .send(buildReport(getNow(), { minutes: 100, ageMinutes: 60 }))
    .expect(201);
});

async function openBreakdown(options = {}) {
  const app = await journey.openApp(options);
  const { page } = app;
  await openRoszke(page);
  await page
    .getByRole('button', { name: /See how this is worked out/ })
    .click();
  await page.getByRole('heading', { name: 'Why 34 min?' }).waitFor();
  return app;
}

test('the breakdown lists each input with its share of the estimate', async () => {
  const app = await openBreakdown();
  const rows = getButton(app.page, /of the estimate/);
  await expect
    .poll(() =>
      rows.evaluateAll(elements => elements.map(element => element.ariaLabel))
    )
    .toEqual([
      '14:20, 60 cars, 3 lanes, 10 min, 73% of the estimate',
      '13:20, 1 h ago, 1 h 40 min, 27% of the estimate',
    ]);
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('an author withdraws their report from the breakdown', async () => {
  const { page } = await openBreakdown({
    login: { email: 'reporter@example.com' },
  });
  await page.getByRole('button', { name: /^Yours/ }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect
    .poll(() => page.getByRole('heading', { name: 'Why 10 min?' }).count())
    .toBe(1);
});
