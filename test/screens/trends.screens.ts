import { DAY_MS } from '@wayover/shared';

import {
  chooseOption,
  openRoszke,
  openTab,
  pressButton,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { captureFlow, journey } = setUpScreenshots();

const SUBSCRIBER = { login: { plan: 'yearly' } } as const;
const TREND_ROUTES = '/v1/crossings/*/{trends,forecast,usual-week}';

async function openTrends(page) {
  await openRoszke(page);
  await pressButton(page, 'Trends');
}

captureFlow('history', SUBSCRIBER, async ({ page, capture, setOffline }) => {
  await openTrends(page);
  await capture('history');
  await chooseOption(page, 'Weekday');
  await chooseOption(page, /^Tompa/);
  await capture('history-compare', TALL_VARIANTS);
  await chooseOption(page, 'None');
  await chooseOption(page, /^365/);
  await chooseOption(page, 'Week');
  await capture('history-week', STATE_VARIANTS);
  await chooseOption(page, 'Month');
  await capture('history-month', STATE_VARIANTS);
  await setOffline(true);
  await page
    .getByText(/^Offline\. Showing/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('history-offline', ['light']);
  await pressButton(page, 'Change direction or vehicle');
  await capture('trends-series', STATE_VARIANTS);
});

captureFlow('best time', SUBSCRIBER, async ({ page, capture, setOffline }) => {
  await openTrends(page);
  await openTab(page, 'Best time');
  await capture('best-time');
  await capture('best-time-tall', TALL_VARIANTS);
  await setOffline(true);
  await capture('best-time-offline', ['light']);
  await pressButton(page, /^I arrive/);
  await capture('best-time-arrival', STATE_VARIANTS);
});

captureFlow(
  'trends loading',
  SUBSCRIBER,
  async ({ page, capture, holdRoute }) => {
    await holdRoute(TREND_ROUTES);
    await openTrends(page);
    await capture('history-loading', ['light']);
    await openTab(page, 'Best time');
    await capture('best-time-loading', ['light']);
  }
);

captureFlow(
  'trends failing',
  SUBSCRIBER,
  async ({ page, capture, failRoute }) => {
    await failRoute(TREND_ROUTES);
    await openTrends(page);
    await waitForText(page, 'Try again');
    await capture('history-failed', ['light']);
    await openTab(page, 'Best time');
    await page
      .getByRole('radio', { name: 'Weekday' })
      .waitFor({ state: 'hidden' });
    await waitForText(page, 'Try again');
    await capture('best-time-failed', ['light']);
  }
);

// Last, because it moves the clock.
captureFlow(
  'a lapsed pass',
  { login: { plan: 'weekend' } },
  async ({ page, capture, setOffline }) => {
    await openTrends(page);
    await waitForText(page, 'History');
    // Online, the server's 403 would open Plans.
    await setOffline(true);
    await journey.advanceClock(4 * DAY_MS);
    await waitForText(page, 'Trends needs a plan');
    await capture('trends-locked', STATE_VARIANTS);
  }
);
