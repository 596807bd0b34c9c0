// Account, Sign-in, the user's data, the legal pages and a failed start.

import {
  openAccountRow,
  openRoszke,
  openTab,
  pressButton,
  pressDialogButton,
  setStorageItem,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';

const { captureFlow } = setUpScreenshots({ hasSampleData: false });

const LONG_EMAIL = 'bartholomew.featherstonehaugh@motorhome-club.example.co.uk';
const DOCUMENT_TITLES = {
  rules: 'Community rules',
  terms: 'Terms',
  privacy: 'Privacy',
  credits: 'Credits',
};

captureFlow('sign-in', {}, async ({ page, capture, setOffline }) => {
  await openTab(page, 'Account');
  await capture('account-guest');
  await pressButton(page, 'Sign in');
  await capture('sign-in');

  await page.getByLabel('Email address').fill('bartholomew@');
  await pressButton(page, 'Send code');
  await capture('sign-in-invalid', STATE_VARIANTS);

  await page.getByLabel('Email address').fill(LONG_EMAIL);
  await setOffline(true);
  await pressButton(page, 'Send code');
  await capture('sign-in-offline', STATE_VARIANTS);

  await setOffline(false);
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your email');
  await capture('sign-in-code');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-wrong-code', STATE_VARIANTS);
  await pressButton(page, 'Send a new code');
  await capture('sign-in-resent', STATE_VARIANTS);
});

captureFlow(
  'profile',
  { login: { email: LONG_EMAIL, plan: 'weekend', role: 'moderator' } },
  async ({ page, capture }) => {
    await openAccountRow(page, 'Display name');
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await nameField.fill('Bartholomew '.repeat(6));
    await pressButton(page, 'Save name');
    await capture('account-name-invalid');
    await nameField.fill('Bartholomew Featherstonehaugh');
    await pressButton(page, 'Save name');
    await nameField.waitFor({ state: 'detached' });
    await capture('account');
    await capture('account-tall', TALL_VARIANTS);
    await pressButton(page, 'Sign out');
    await capture('account-sign-out');
  }
);

captureFlow(
  'an ended sign-in',
  { login: {} },
  async ({ page, capture, api }) => {
    await api.delete('/v1/auth/tokens/current').expect(204);
    await page.reload();
    await pressButton(page, 'Close');
    await openTab(page, 'Account');
    await capture('account-expired', STATE_VARIANTS);
  }
);

captureFlow('unsent changes', { login: {} }, async app => {
  const { page } = app;
  await app.setOffline(true);
  await openRoszke(page);
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Back');
  await openAccountRow(page, 'Sign out');
  await app.capture('account-sign-out-unsent', STATE_VARIANTS);
});

captureFlow('export and deletion', { login: {} }, async app => {
  const { page, capture } = app;
  await app.dropRequests('/v1/account/export');
  await openAccountRow(page, 'Export my data');
  await capture('account-export-failing', STATE_VARIANTS);
  await app.holdRoute('/v1/account/export');
  await openAccountRow(page, 'Export my data');
  await capture('account-exporting', STATE_VARIANTS);

  await openAccountRow(page, 'Delete account');
  await capture('account-delete');
  const restoreRoute = await app.holdRoute('DELETE /v1/account');
  await pressDialogButton(page, 'Delete my account');
  await capture('account-deleting', STATE_VARIANTS);
  await restoreRoute();
  await waitForText(page, 'Travelling as a guest');
  await capture('account-deleted', STATE_VARIANTS);
});

captureFlow('documents', {}, async ({ page, capture }) => {
  for (const [name, title] of Object.entries(DOCUMENT_TITLES)) {
    await openAccountRow(page, title);
    await capture(`document-${name}`, STATE_VARIANTS);
    await capture(`document-${name}-tall`, TALL_VARIANTS);
    await pressButton(page, 'Back');
  }
});

captureFlow('a failed start', {}, async ({ page, capture, problems }) => {
  await setStorageItem(page, 'app:sessionUser', '{');
  await page.reload();
  await waitForText(page, 'Try again');
  // React logs the error that the boundary caught.
  problems.length = 0;
  await capture('start-failure');
});
