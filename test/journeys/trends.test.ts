// Trends in the browser: the plan gate, History and Best time.

import { beforeAll, expect, test } from 'vitest';

import {
  chooseOption,
  getVisibleText,
  openRoszke,
  waitForText,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import { buildHourlyWaits, importHistory } from '../support/waitHistory';

// Friday, 14:20 in Budapest, which is two hours ahead of UTC.
const NOW = '2027-07-16T12:20:00Z';
const TRENDS_ROUTE = '/v1/crossings/*/trends';
const journey = setUpJourney({ now: NOW });

beforeAll(() =>
  importHistory(journey.server.context, [
    ...buildHourlyWaits(NOW, 42, utcHour => (utcHour < 5 ? 10 : 50)),
    ...buildHourlyWaits(NOW, 42, () => 25, { crossingId: 'hu-rs-tompa' }),
    ...[10, 20, 60].map(minutes => ({
      direction: 'AtoB',
      joinedAt: '2027-07-15T12:10:00Z',
      minutes,
    })),
  ])
);

async function tapTrends(options = {}) {
  const app = await journey.openApp({ login: { plan: 'yearly' }, ...options });
  await navigateToTrends(app.page);
  return app;
}

async function navigateToTrends(page) {
  await openRoszke(page);
  await page.getByRole('button', { name: /^Trends/ }).click();
}

function getHistoryChart(page) {
  return page.getByRole('slider', { name: /^Average wait by/ });
}

function expectReadout(page) {
  return expect.poll(() =>
    getHistoryChart(page).getAttribute('aria-valuetext')
  );
}

test('History reads out a bucket by step, tap and drag, beside a neighbour', async () => {
  const app = await tapTrends({ timeZone: 'Europe/London' });
  const { page } = app;
  const chart = getHistoryChart(page);
  await expectReadout(page).toBe(
    'Average at 14:00–15:00, 50 min, Usually 50 min, 29 reports and counts'
  );

  await page.getByRole('button', { name: 'Later' }).click();
  await getVisibleText(page, 'Average at 15:00–16:00').waitFor();
  await chart.click({ position: { x: 38, y: 30 } });
  await expectReadout(page).toContain('00:00–01:00');
  await chart.dragTo(chart, { targetPosition: { x: 360, y: 125 }, steps: 5 });
  await expectReadout(page).toContain('23:00–00:00');

  await chooseOption(page, 'Tompa – Kelebija');
  await expectReadout(page).toContain('Tompa – Kelebija, 25 min');
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('the chart stays while another loads, and reopens offline', async () => {
  const app = await tapTrends();
  const { page } = app;
  await getHistoryChart(page).waitFor();

  const releaseRoute = await app.holdRoute(TRENDS_ROUTE);
  await chooseOption(page, 'Weekday');
  await page.getByRole('radio', { name: 'Weekday', checked: true }).waitFor();
  await expectReadout(page).toContain('Average at 14:00–15:00');
  await releaseRoute();
  await expectReadout(page).toContain('Average on Fridays');

  await app.setOffline(true);
  await page.reload();
  await navigateToTrends(page);
  await expectReadout(page).toContain('Average on Fridays');
});

test('Best time names a window and compares an arrival with the neighbours', async () => {
  const app = await tapTrends();
  const { page } = app;
  await page.getByRole('tab', { name: 'Best time' }).click();
  await getVisibleText(page, '03:00–06:00').waitFor();
  await getVisibleText(page, 'Fridays, 14:00–15:00').waitFor();

  await page.getByRole('button', { name: /^I arrive/ }).click();
  const sheet = page.getByRole('dialog', { name: 'When do you arrive?' });
  await chooseOption(sheet, 'Sun 18');
  await chooseOption(sheet, '12:00');
  await sheet.getByRole('button', { name: 'Done' }).click();

  await getVisibleText(page, 'I arrive Sunday at 12:00').waitFor();
  await getVisibleText(page, 'Best window on Sun 18 Jul').waitFor();
  await page
    .getByRole('button', { name: /^Tompa – Kelebija, Shortest, Likely 25 min/ })
    .waitFor();
  await sheet.waitFor({ state: 'detached' });
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('three reports get no best hour and no forecast', async () => {
  const { page } = await tapTrends();
  await page
    .getByRole('button', { name: 'Change direction or vehicle' })
    .click();
  const sheet = page.getByRole('dialog', { name: 'Direction and vehicle' });
  await sheet.getByRole('radio', { name: /^Hungary/ }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();

  await expectReadout(page).toContain('30 min, Too few to rely on, 3 reports');
  await getVisibleText(page, /there is no best or peak/).waitFor();
  await page.getByRole('tab', { name: 'Best time' }).click();
  await getVisibleText(page, 'No forecast yet').waitFor();
});

test('a Weekend Pass unlocks Trends, which locks again when it runs out', async ({
  onTestFinished,
}) => {
  onTestFinished(() => journey.server.clock.holdAt(NOW));
  const { page, holdRoute } = await tapTrends({ login: {} });

  await page.getByRole('radio', { name: /Weekend Pass/ }).click();
  await page.getByRole('button', { name: /Get Weekend Pass/ }).click();
  await expectReadout(page).toContain('50 min');

  // With no reply from the server, the app must lock by its own clock.
  await holdRoute(TRENDS_ROUTE);
  await journey.setClock('2027-07-19T12:20:00Z');
  await getVisibleText(page, 'Trends needs a plan').waitFor();
  expect(await getHistoryChart(page).count()).toBe(0);
  await page.getByRole('button', { name: 'See plans' }).click();
  await waitForText(page, /Weekend Pass ended/);
});
