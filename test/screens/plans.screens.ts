// Plans in each status, and each way in which a purchase can end.

import { DAY_MS } from '@wayover/shared';

import { PURCHASE_OUTCOME_KEY } from '../../dev/stand-ins/app/localBilling';
import {
  chooseOption,
  getButton,
  openAccountRow,
  pressButton,
  setStorageItem,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { journey, captureFlow } = setUpScreenshots({ hasSampleData: false });

captureFlow('offers', {}, async ({ page, capture }) => {
  await openAccountRow(page, 'Plan');
  await capture('plans');
  await chooseOption(page, /^Yearly/);
  await capture('plans-yearly-tall', TALL_VARIANTS);
});

captureFlow('an unreachable store', {}, async ({ page, capture }) => {
  await setStorageItem(page, `app:${PURCHASE_OUTCOME_KEY}`, 'unreachable');
  await openAccountRow(page, 'Plan');
  await waitForText(page, 'Try again');
  await capture('plans-unreachable', STATE_VARIANTS);
});

captureFlow('unfinished purchases', { login: {} }, async app => {
  const { page, capture } = app;
  await openAccountRow(page, 'Plan');
  await pressButton(page, 'Restore purchases');
  await capture('plans-nothing-to-restore', STATE_VARIANTS);

  for (const outcome of ['cancel', 'fail']) {
    await setStorageItem(page, `app:${PURCHASE_OUTCOME_KEY}`, outcome);
    await pressButton(page, /^Get Trip Pass/);
    await capture(`plans-${outcome}`, STATE_VARIANTS);
  }

  // The app logs the store's failure.
  app.problems.pop();
  await setStorageItem(page, `app:${PURCHASE_OUTCOME_KEY}`, 'succeed');

  await app.setOffline(true);
  await pressButton(page, /^Get Trip Pass/);
  await capture('plans-offline', STATE_VARIANTS);

  await app.setOffline(false);
  const restoreRoute = await app.dropRequests('POST /v1/receipts');
  await pressButton(page, /^Get Trip Pass/);
  await waitForText(page, 'Confirm my purchase');
  await capture('plans-unconfirmed');
  restoreRoute();
  await pressButton(page, 'Confirm my purchase');
  await getButton(page, /^Plan Trip Pass until/).waitFor();
});

captureFlow(
  'a subscription',
  { login: { plan: 'yearly' } },
  async ({ page, capture }) => {
    await openAccountRow(page, 'Plan');
    await capture('plans-subscribed');
  }
);

captureFlow('a pass from purchase to expiry', { login: {} }, async app => {
  const { page, capture } = app;
  await openAccountRow(page, 'Plan');
  const restoreRoute = await app.holdRoute('POST /v1/receipts');
  await chooseOption(page, /^Weekend Pass/);
  await pressButton(page, /^Get Weekend Pass/);
  await capture('plans-buying', STATE_VARIANTS);
  await restoreRoute();
  await pressButton(page, /^Plan Weekend Pass/);
  await capture('plans-active');
  await journey.advanceClock(4 * DAY_MS);
  await capture('plans-lapsed', STATE_VARIANTS);
});
