// Opens the app in a browser context of its own, as one simulated phone.

import type { Session } from '@wayover/shared';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { TestLogin } from '../../dev/logins';
import { LAUNCH_STATE_KEY } from '../../dev/preview/launchState';
import {
  DEFAULT_POSITION,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../dev/stand-ins/browser/deviceSettings';
import { findAccessibilityViolations } from './accessibility';
import { createApiFaults } from './apiFaults';
import { acquireContext } from './contextPool';
import { recordPageProblems } from './pageProblems';
import { signInTestUser } from './testServer';

const ACTION_TIMEOUT_MS = 20_000;

export interface AppOptions {
  /** Starts signed in. `{}` creates a new free user. */
  login?: Partial<TestLogin>;
  skipOnboarding?: boolean;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  timeZone?: string;
  locale?: string;
  /** What the phone answers when the app asks. Null denies the permission. */
  location?: DeviceSettings['position'];
  hasSystemBars?: boolean;
  hasBaseMap?: boolean;
  accessibilityTimeoutMs?: DeviceSettings['accessibilityTimeoutMs'];
  deviceScaleFactor?: number;
  /** Required for any use of `page.clock`. */
  hasFakeTimers?: boolean;
  /** Runs before the app loads, for example to make its first requests fail. */
  beforeLoad?(faults: ReturnType<typeof createApiFaults>): Promise<unknown>;
}

function updateDeviceSettings(page: Page, changes: Partial<DeviceSettings>) {
  return page.evaluate(
    ({ key, changes }) => {
      const settings = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...settings, ...changes }));
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: DEVICE_SETTINGS_KEY, changes }
  );
}

async function pickDateTime(page: Page, value: string) {
  const picker = page.getByTestId('date-time-picker');
  await picker.locator('input').fill(value);
  await picker.locator('[type=submit]').click();
  await picker.waitFor({ state: 'detached' });
}

export async function openAppInBrowser(
  browser: Browser,
  previewUrl: string,
  {
    login,
    skipOnboarding = true,
    colorScheme = 'light',
    width = 390,
    height = 844,
    timeZone = 'Europe/Belgrade',
    locale = 'en-GB',
    location = DEFAULT_POSITION,
    hasSystemBars = false,
    hasBaseMap = true,
    accessibilityTimeoutMs = 0,
    deviceScaleFactor = 1,
    hasFakeTimers = false,
    beforeLoad,
  }: AppOptions = {}
) {
  const account = login && (await signInTestUser(previewUrl, login));
  const session: Session | null = account
    ? { token: account.token, user: account.user }
    : null;
  const initialStorage = {
    [LAUNCH_STATE_KEY]: { session, skipOnboarding },
    [DEVICE_SETTINGS_KEY]: {
      position: location,
      hasSystemBars,
      hasBaseMap,
      accessibilityTimeoutMs,
    },
  };

  const contextOptions: BrowserContextOptions = {
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    locale,
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  };
  const { context, release } = await acquireContext(
    browser,
    previewUrl,
    contextOptions,
    initialStorage
  );
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = await recordPageProblems(context, previewUrl);
  const page = await context.newPage();
  if (hasFakeTimers) await page.clock.install();
  const faults = createApiFaults(page);
  await beforeLoad?.(faults);
  await page.goto(previewUrl);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });

  return {
    page,
    problems,
    /** `token`, `user` and `api` (a supertest agent) of the `login`. */
    ...account,
    ...faults,
    /** Lasts through `page.reload()`. */
    setOffline: (isOffline: boolean) =>
      updateDeviceSettings(page, {
        connection: isOffline ? 'offline' : 'online',
      }),
    setLocation: (position: DeviceSettings['position']) =>
      updateDeviceSettings(page, { position }),
    setFontScale: (fontScale: number) =>
      updateDeviceSettings(page, { fontScale }),
    /** Answers the open picker: '2027-03-01', '10:40' or '2027-03-01T10:40'. */
    pickDateTime: (value: string) => pickDateTime(page, value),
    findAccessibilityViolations: () => findAccessibilityViolations(page),
    async close() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.close();
      // Playwright cannot uninstall a context's fake timers.
      if (hasFakeTimers) await context.close();
      else release();
    },
  };
}

export type AppDriver = Awaited<ReturnType<typeof openAppInBrowser>>;
