// The steps that journeys share. A string `name` must equal the whole
// accessible name.

import type { FrameLocator, Locator, Page } from 'playwright-core';

import type { AppDriver } from './appDriver';
import { createImage } from './communityFixtures';

type TextMatcher = string | RegExp;
type Scope = Page | FrameLocator | Locator;

export function getButton(scope: Scope, name: TextMatcher) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Scope, name: TextMatcher) {
  return getButton(scope, name).click();
}

export function pressDialogButton(page: Page, name: string) {
  return pressButton(page.getByRole('dialog'), name);
}

export function chooseOption(scope: Scope, name: TextMatcher) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Matches a substring. Hidden tabs and covered screens stay in the page. */
export function getVisibleText(page: Page, text: TextMatcher) {
  return page.getByText(text).filter({ visible: true });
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

export async function openAccountRow(page: Page, title: string) {
  await openTab(page, 'Account');
  await pressButton(page, new RegExp(`^${title}`));
}

/** `name` is the first side of the crossing's name. */
export async function openCrossing(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Search crossings' }).fill(name);
  await pressButton(
    page.getByLabel('Crossings list'),
    new RegExp(`^${name} –`)
  );
}

export function openRoszke(page: Page) {
  return openCrossing(page, 'Röszke');
}

/** Presses a reporting button, then the direction. The default is the first one. */
export async function startReporting(
  scope: Scope,
  buttonName: 'Report wait' | 'Count the queue' | 'I’m in the queue',
  directionText = '→'
) {
  await pressButton(scope, buttonName);
  await scope
    .getByRole('dialog')
    .getByRole('button')
    .filter({ hasText: directionText })
    .first()
    .click();
}

export async function sendQuickReport(page: Page, waitLabel: string) {
  await startReporting(page, 'Report wait');
  await chooseOption(page, waitLabel);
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

export async function choosePhotos(page: Page, photoCount: number) {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `queue-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createImage({ width: 100 + index })
        .jpeg()
        .toBuffer(),
    }))
  );
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photos');
  await (await fileChooser).setFiles(files);
  await getButton(page, `Remove photo ${photoCount}`).waitFor();
}

export async function openCountry(page: Page, name: string) {
  await openTab(page, 'Guide');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name} `) }).click();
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

export function setStorageItem(page: Page, key: string, value: string) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [key, value]
  );
}

export function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction(
    text => Object.values(localStorage).some(value => value.includes(text)),
    text
  );
}
