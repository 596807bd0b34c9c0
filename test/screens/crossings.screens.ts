import { HOUR_MS } from '@wayover/shared';
import { beforeAll } from 'vitest';

import {
  chooseOption,
  openCrossing,
  openRoszke,
  pressButton,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { captureFlow, journey } = setUpScreenshots();

beforeAll(async () => {
  await journey.postReport({ crossingId: 'hr-ba-gornji-varos', minutes: 755 });
});

const openBreakdown = page => pressButton(page, /See how this is worked out/);

captureFlow('map and list', {}, async ({ page, capture }) => {
  await capture('map');
  await chooseOption(page, 'List');
  await capture('list-alphabetical', STATE_VARIANTS);
  await pressButton(page, /^Sort by/);
  await capture('list-sort', STATE_VARIANTS);
  await chooseOption(page, /^Nearest/);
  await openRoszke(page);
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await capture('list');
  await page.getByRole('searchbox').fill('bosnia');
  await waitForText(page, 'Results');
  await capture('list-search', STATE_VARIANTS);
  await page.getByRole('searchbox').fill('qqqq');
  await capture('list-no-match', STATE_VARIANTS);
  await chooseOption(page, 'Map');
  await chooseOption(page, 'Into Schengen');
  await capture('map-located');
});

captureFlow(
  'location denied',
  { location: null },
  async ({ page, capture }) => {
    await pressButton(page, 'Show my location');
    await capture('map-location-denied', ['light']);
  }
);

captureFlow('detail', {}, async ({ page, capture }) => {
  await openRoszke(page);
  await capture('detail');
  await capture('detail-tall', TALL_VARIANTS);
  await openBreakdown(page);
  await capture('breakdown');
  await capture('breakdown-tall', TALL_VARIANTS);
});

captureFlow(
  'long names and closures',
  { login: { plan: 'yearly' } },
  async ({ page, capture }) => {
    await openCrossing(page, 'Gornji Varoš');
    await pressButton(page, 'Add to favourites');
    await capture('detail-long-name');
    await openBreakdown(page);
    await capture('breakdown-long-name', STATE_VARIANTS);
    await pressButton(page, /^14:20, just now/);
    await capture('breakdown-flag', STATE_VARIANTS);
    await page.goto(new URL(page.url()).origin);
    await openCrossing(page, 'Horodyshche');
    await capture('detail-closed', STATE_VARIANTS);
  }
);

captureFlow(
  'loading',
  { beforeLoad: faults => faults.holdRoute('/v1/**') },
  async ({ page, capture }) => {
    await capture('map-loading', ['light']);
    await chooseOption(page, 'List');
    await capture('list-loading', ['light']);
    await openRoszke(page);
    await capture('detail-loading', ['light']);
  }
);

captureFlow(
  'failing',
  { beforeLoad: faults => faults.failRoute('/v1/**') },
  async ({ page, capture }) => {
    await waitForText(page, 'We could not load the waits.');
    await capture('map-failed', STATE_VARIANTS);
    await chooseOption(page, 'List');
    await capture('list-failed', STATE_VARIANTS);
    await openRoszke(page);
    await waitForText(page, 'Wait not loaded');
    await capture('detail-failed', STATE_VARIANTS);
  }
);

captureFlow(
  'breakdown faults',
  {},
  async ({ page, capture, holdRoute, failRoute }) => {
    await openRoszke(page);
    await holdRoute('/v1/crossings/*/breakdown');
    await openBreakdown(page);
    await capture('breakdown-loading', ['light']);
    await pressButton(page, 'Back');
    await chooseOption(page, /^Hungary.→.Serbia/);
    await chooseOption(page, 'Truck');
    await failRoute('/v1/crossings/*/breakdown');
    await openBreakdown(page);
    await waitForText(page, 'We could not load this');
    await capture('breakdown-failed', ['light']);
  }
);

// Last, because it moves the clock past the sample waits.
captureFlow('offline', {}, async ({ page, capture, setOffline }) => {
  await openRoszke(page);
  await openBreakdown(page);
  await waitForText(page, 'Driver reports');
  await setOffline(true);
  await capture('breakdown-offline', STATE_VARIANTS);
  await pressButton(page, 'Back');
  await capture('detail-offline', STATE_VARIANTS);
  await pressButton(page, 'Back');
  await capture('list-offline', STATE_VARIANTS);
  await chooseOption(page, 'Map');
  await capture('map-offline', STATE_VARIANTS);

  await setOffline(false);
  await openRoszke(page);
  await openBreakdown(page);
  await journey.advanceClock(4 * HOUR_MS);
  await capture('breakdown-expired', ['light']);
  await pressButton(page, 'Back');
  await capture('detail-expired', STATE_VARIANTS);
});
