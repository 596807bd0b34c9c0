// The follow card and the widgets, as the preview's panel draws them beside the app.

import { randomUUID } from 'node:crypto';

import { addCalendarDays, getDateInZone, HOUR_MS } from '@wayover/shared';
import { beforeEach, expect, test } from 'vitest';

import {
  getVisibleText,
  openAccountRow,
  pressButton,
  startReporting,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import { saveStays } from '../support/stays';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

const getToday = () => getDateInZone(journey.server.clock.now(), 'UTC');
const countFollows = async ({ user }) =>
  (await journey.server.db('follows').where({ user_id: user.id })).length;

/** Starts each test at 14:20 local time, with no recent report. */
beforeEach(() => {
  const date = addCalendarDays(getToday(), 2);
  journey.server.clock.holdAt(`${date}T12:20:00Z`);
});

/** Creates a pass holder who has starred Röszke and is on day 10 of a stay. */
async function createSubscriber() {
  const email = `${randomUUID()}@example.com`;
  const { api } = await journey.server.signIn({ email, plan: 'weekend' });
  await api.put('/v1/favourites/hu-rs-roszke').send({}).expect(200);
  await saveStays(api, [{ entryDate: addCalendarDays(getToday(), -9) }]);
  return { email };
}

async function openDesktopPage(login) {
  const app = await journey.openApp({ login, width: 1280, height: 900 });
  return {
    ...app,
    phone: app.page.frameLocator('iframe'),
    lockScreen: app.page.getByRole('group', { name: 'Lock screen' }),
    homeScreen: app.page.getByRole('group', { name: 'Home screen' }),
  };
}

/** Opens Röszke from its widget row, with a wait of 40 min. */
async function openRoszkeFromWidget(login) {
  await journey.postReport({ minutes: 40 });
  const app = await openDesktopPage(login);
  await pressButton(
    app.homeScreen,
    /^Röszke – Horgoš.*Serbia → Hungary.*40 min/
  );
  return app;
}

async function followRoszke(login) {
  const app = await openRoszkeFromWidget(login);
  await pressButton(app.phone, /^Follow on lock screen/);
  await app.lockScreen.getByText('40 min').waitFor();
  await expect.poll(() => countFollows(app)).toBe(1);
  return app;
}

const closeApp = ({ page }) =>
  page.locator('iframe').evaluate(frame => frame.remove());
const waitForNoCard = ({ lockScreen }) =>
  lockScreen.getByText('Röszke').waitFor({ state: 'hidden' });

test('a push updates the followed wait until the driver stops following', async () => {
  const app = await followRoszke(await createSubscriber());
  await app.holdRoute('/v1/estimates/changes');
  await journey.postReport({ minutes: 100 });
  await app.lockScreen.getByText('1 h 10').waitFor();

  await pressButton(app.phone, 'Stop following');
  await waitForNoCard(app);
  await expect.poll(() => countFollows(app)).toBe(0);
});

test('"I’m through" ends the follow', async () => {
  const app = await followRoszke(await createSubscriber());
  await startReporting(app.phone, 'I’m in the queue');
  await pressButton(app.phone, 'I’m through');
  await waitForNoCard(app);
  await expect.poll(() => countFollows(app)).toBe(0);
});

test('a lapsed pass ends the follow and locks both widgets', async () => {
  const login = await createSubscriber();
  journey.server.clock.advanceBy(71 * HOUR_MS);
  const app = await followRoszke(login);

  journey.server.clock.advanceBy(HOUR_MS);
  await waitForNoCard(app);
  await expect
    .poll(() => app.homeScreen.getByText('Your plan has ended').count())
    .toBe(2);
  await pressButton(app.phone, 'Follow on lock screen, needs a plan');
  await app.phone.getByText('Lock-screen follow and widgets').waitFor();
});

test('with the app closed, the waits turn stale and the balance rolls over at midnight', async () => {
  const app = await followRoszke(await createSubscriber());
  await app.homeScreen.getByRole('button', { name: /80 days left/ }).waitFor();
  await closeApp(app);

  journey.server.clock.advanceBy(4 * HOUR_MS);
  await app.lockScreen.getByText('No recent data').waitFor();
  await app.homeScreen.getByText('No recent data').waitFor();

  journey.server.clock.advanceBy(6 * HOUR_MS);
  await app.homeScreen.getByRole('button', { name: /79 days left/ }).waitFor();
});

test('a denied permission starts no follow and offers the settings', async () => {
  const app = await openRoszkeFromWidget(await createSubscriber());
  await app.page.getByLabel('Notification permission').selectOption('denied');
  await pressButton(app.phone, /^Follow on lock screen/);
  await app.phone.getByRole('button', { name: 'Settings' }).waitFor();
  expect(await countFollows(app)).toBe(0);
});

test('the Widgets screen previews both widgets accessibly', async () => {
  await journey.postReport({ minutes: 85 });
  const app = await journey.openApp({ login: await createSubscriber() });
  await openAccountRow(app.page, 'Widgets');
  await getVisibleText(app.page, 'Serbia → Hungary · 14:20').waitFor();
  await app.page.getByRole('button', { name: /80 days left/ }).waitFor();
  expect(await app.findAccessibilityViolations()).toEqual([]);
});
