import { DAY_MS } from '@wayover/shared';
import { beforeAll } from 'vitest';

import { NOTIFICATION_PERMISSION_KEY } from '../../dev/stand-ins/browser/notifications';
import {
  openAccountRow,
  openRoszke,
  pressButton,
  setStorageItem,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';
import { saveStays } from '../support/stays';

const { captureFlow, journey } = setUpScreenshots();

const SUBSCRIBER_EMAIL = 'commuter@example.com';
const ALERT_ROUTES = '/v1/{favourites,pushes}';

beforeAll(async () => {
  const { api } = await journey.server.signIn({
    email: SUBSCRIBER_EMAIL,
    plan: 'weekend',
  });
  const alertsByCrossingId = {
    'hr-ba-gornji-varos': { alertsOn: true, alertThresholdMin: 90 },
    'fr-it-mont-blanc': {},
    'es-ad-la-farga-de-moles': {},
    'hu-rs-roszke': { alertsOn: true },
  };
  for (const [crossingId, alert] of Object.entries(alertsByCrossingId))
    await api.put(`/v1/favourites/${crossingId}`).send(alert).expect(200);
  await saveStays(api, [{ entryDate: '2027-06-20' }]);
  await journey.postReport({ crossingId: 'hr-ba-gornji-varos', minutes: 135 });
});

captureFlow('guest', {}, async ({ page, capture }) => {
  await openAccountRow(page, 'Alerts');
  await capture('alerts-guest', STATE_VARIANTS);
  await pressButton(page, 'Back');
  await openAccountRow(page, 'Widgets');
  await capture('widgets-guest', STATE_VARIANTS);
});

captureFlow(
  'free plan, notifications denied',
  { login: {} },
  async ({ page, capture }) => {
    await setStorageItem(page, NOTIFICATION_PERMISSION_KEY, 'denied');
    await openRoszke(page);
    await pressButton(page, 'Add to favourites');
    await pressButton(page, 'Alerts');
    await capture('alerts-free', STATE_VARIANTS);
    await pressButton(page, 'Allow');
    await capture('alerts-denied', STATE_VARIANTS);
  }
);

captureFlow(
  'alerts loading',
  { login: {}, beforeLoad: faults => faults.holdRoute(ALERT_ROUTES) },
  async ({ page, capture }) => {
    await openAccountRow(page, 'Alerts');
    await capture('alerts-loading', ['light']);
  }
);

captureFlow(
  'alerts failing',
  { login: {}, beforeLoad: faults => faults.failRoute(ALERT_ROUTES) },
  async ({ page, capture }) => {
    await openAccountRow(page, 'Alerts');
    await waitForText(page, 'Try again');
    await capture('alerts-failed', STATE_VARIANTS);
  }
);

captureFlow(
  'follow',
  { login: { plan: 'yearly' } },
  async ({ page, capture }) => {
    await openRoszke(page);
    await setStorageItem(page, NOTIFICATION_PERMISSION_KEY, 'denied');
    await pressButton(page, 'Follow on lock screen');
    await capture('follow-denied', ['smallLight']);
    await setStorageItem(page, NOTIFICATION_PERMISSION_KEY, 'granted');
    await pressButton(page, 'Follow on lock screen');
    await capture('follow', ['light']);
  }
);

// Last, because it moves the clock past the sample waits.
captureFlow(
  'subscriber',
  { login: { email: SUBSCRIBER_EMAIL } },
  async ({ page, capture, setOffline }) => {
    await openAccountRow(page, 'Widgets');
    await capture('widgets');
    await capture('widgets-tall', TALL_VARIANTS);
    await pressButton(page, 'Back');
    await openAccountRow(page, 'Alerts');
    await capture('alerts');
    await capture('alerts-tall', TALL_VARIANTS);
    await setOffline(true);
    await page.getByRole('switch').first().click();
    await waitForText(page, 'Your changes are not sent yet');
    await capture('alerts-offline', STATE_VARIANTS);
    await setOffline(false);
    await waitForText(page, /^At most one per crossing/);
    await journey.advanceClock(3 * DAY_MS);
    await capture('alerts-lapsed', STATE_VARIANTS);
    await pressButton(page, 'Back');
    await openAccountRow(page, 'Widgets');
    await capture('widgets-lapsed', STATE_VARIANTS);
  }
);
