// The steps that the reporting and account journeys share.

import type { Page } from 'playwright-core';

import type { AppDriver } from './appDriver';

type TextMatcher = string | RegExp;

/** A string must equal the whole accessible name. */
export function pressButton(page: Page, name: TextMatcher) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function waitForText(page: Page, text: TextMatcher) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openRoszke(page: Page) {
  await page
    .getByRole('searchbox', { name: 'Search crossings' })
    .fill('roszke');
  await page
    .getByRole('button', { name: /^Röszke – Horgoš,/ })
    .last()
    .click();
}

export async function sendQuickReport(page: Page, waitLabel: string) {
  await pressButton(page, 'Report wait');
  await page.getByRole('radio', { name: waitLabel, exact: true }).click();
  await pressButton(page, 'Send report');
}

/** `localTime` is like '2027-07-16T10:40'. */
export async function setReportTime(
  app: AppDriver,
  field: 'Joined' | 'Crossed',
  localTime: string
) {
  await pressButton(app.page, new RegExp(`^${field}`));
  await app.pickDateTime(localTime);
}

/** Completes the open Sign-in screen with the code from `server`'s mailbox. */
export async function signInByEmail(page: Page, server, email: string) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(server.context.mail.findLatestCode(email));
  await codeField.waitFor({ state: 'detached' });
}
