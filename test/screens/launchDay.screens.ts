// The screens of a database that holds no waits, up to its first report.

import { MINUTE_MS } from '@wayover/shared';

import {
  openTab,
  pressButton,
  startReporting,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { captureFlow, journey } = setUpScreenshots({ hasSampleData: false });

captureFlow('a link to an unknown crossing', {}, async ({ page, capture }) => {
  await page.goto(new URL('/crossings/unknown', page.url()).href);
  await page.getByRole('heading').first().waitFor();
  await capture('detail-unknown', STATE_VARIANTS);
});

captureFlow(
  'launch day',
  { login: { plan: 'yearly' } },
  async ({ page, capture }) => {
    await waitForText(page, 'Find your crossing');
    await capture('launch-map');
    await pressButton(page, 'Find your crossing');
    await waitForText(page, 'Near you');
    await capture('launch-list', STATE_VARIANTS);
    await pressButton(page.getByLabel('Crossings list'), /^Tompa –/);
    await capture('launch-detail', TALL_VARIANTS);
    await pressButton(page, 'Trends');
    await capture('launch-history', STATE_VARIANTS);
    await openTab(page, 'Best time');
    await capture('launch-best-time', STATE_VARIANTS);
    await pressButton(page, 'Back');

    await startReporting(page, 'I’m in the queue');
    await waitForText(page, 'Waiting for');
    await journey.advanceClock(35 * MINUTE_MS);
    await capture('launch-timer', STATE_VARIANTS);
    await pressButton(page, 'I’m through');
    await pressButton(page, 'Send report');
    await pressButton(page, 'Not now');
    await capture('first-report-detail', STATE_VARIANTS);
    await pressButton(page, 'Trends');
    await capture('first-report-history', STATE_VARIANTS);
    await openTab(page, 'Best time');
    await capture('first-report-best-time', STATE_VARIANTS);
  }
);
