import { DAY_MS, HOUR_MS } from '@wayover/shared';
import { beforeEach, expect, test } from 'vitest';

import {
  LAUNCH_NOTIFICATION_KEY,
  NOTIFICATION_PERMISSION_KEY,
} from '../../dev/stand-ins/browser/notifications';
import {
  getVisibleText,
  openAccountRow,
  openRoszke,
  setStorageItem,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

beforeEach(() => journey.advanceClock(DAY_MS));

async function listSentPushes({ user }) {
  await journey.server.runJob('checkAllAlerts');
  await journey.server.runJob('sendPushes');
  return journey.server.context.pushDelivery.pushes.filter(
    push => push.userId === user.id
  );
}

/** Turns on the alert for Röszke at the default threshold of 30 min. */
async function openAppWithAlert() {
  const app = await journey.openApp({ login: { plan: 'weekend' } });
  const { page, api } = app;
  await openRoszke(page);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Alerts' }).click();
  await page.getByRole('switch', { name: 'Alert me' }).click();
  await expect
    .poll(async () => (await api.get('/v1/favourites')).body.favourites)
    .toMatchObject([{ alertsOn: true, alertThresholdMin: 30 }]);
  return app;
}

test('a spike sends one push, and a second change within 2 h sends none', async () => {
  await journey.postReport({ minutes: 20 });
  const app = await openAppWithAlert();

  await journey.postReport({ minutes: 80 });
  await app.page
    .locator('.notification-banner')
    .getByText('Röszke – Horgoš, Serbia → Hungary: up to 50 min')
    .waitFor();

  for (const minutes of [0, 0]) await journey.postReport({ minutes });
  expect(await listSentPushes(app)).toHaveLength(1);
});

test('tapping an ease opens the crossing', async () => {
  await journey.postReport({ minutes: 40 });
  const { page } = await openAppWithAlert();

  await journey.postReport({ minutes: 10 });
  await page
    .locator('.notification-banner')
    .getByText('down to 25 min')
    .click();
  await page
    .getByRole('radio', { name: /Serbia → Hungary.*25/, checked: true })
    .waitFor();
});

test('a tap that launches the app opens the crossing in that direction', async () => {
  const { page } = await journey.openApp();
  await page.getByRole('tab', { name: 'Account' }).waitFor();
  await setStorageItem(
    page,
    LAUNCH_NOTIFICATION_KEY,
    '/crossings/hu-rs-roszke?direction=AtoB&vehicle=car'
  );
  await page.reload();
  await page
    .getByRole('radio', { name: /Hungary → Serbia/, checked: true })
    .waitFor();
});

test('edited alert settings reach the server', async () => {
  const app = await openAppWithAlert();
  await app.page.getByRole('button', { name: /Increase Threshold/i }).click();
  await app.page.getByRole('radio', { name: 'To Serbia', exact: true }).click();
  await app.page.getByRole('radio', { name: 'Truck' }).click();

  await expect
    .poll(async () => (await app.api.get('/v1/favourites')).body.favourites)
    .toMatchObject([
      { alertThresholdMin: 35, alertDirection: 'AtoB', alertVehicle: 'truck' },
    ]);
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('denied notifications show a banner until they are allowed in the settings', async () => {
  const { page } = await journey.openApp({ login: {} });
  await setStorageItem(page, NOTIFICATION_PERMISSION_KEY, 'denied');
  await openAccountRow(page, 'Alerts');

  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await getVisibleText(page, 'Notifications are off').waitFor({
    state: 'hidden',
  });
});

test('a lapsed pass pauses the alert and keeps its settings', async () => {
  const app = await openAppWithAlert();
  await journey.advanceClock(72 * HOUR_MS);
  await getVisibleText(app.page, 'Wait alerts are paused').waitFor();

  await journey.postReport({ minutes: 90 });
  expect(await listSentPushes(app)).toEqual([]);
  expect(
    await app.page.getByRole('switch', { name: 'Alert me' }).isChecked()
  ).toBe(true);
});
