// The Schengen counter: stays, planning, time zones, and syncing between phones.

import { describe, expect, test } from 'vitest';

import { getVisibleText, openTab, pressButton } from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import {
  addStay,
  fetchStays,
  openWithStays,
  pickStayDate,
  saveStays,
  waitForDaysLeft,
} from '../support/stays';

// 00:15 on 15 April in Berlin and Belgrade, and still 14 April in Los Angeles.
const journey = setUpJourney({ now: '2027-04-14T22:15:00Z' });

const MARCH_STAY = { entryDate: '2027-03-01', exitDate: '2027-03-10' };

describe('stays', () => {
  test('a fresh install has no stays and 90 days left', async () => {
    const app = await journey.openApp();
    await openTab(app.page, 'Schengen');
    await getVisibleText(app.page, 'No stays yet').waitFor();
    await app.page.getByRole('button', { name: 'Add stay' }).waitFor();
    await waitForDaysLeft(app, 90);
    expect(await app.findAccessibilityViolations()).toEqual([]);
  });

  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'in %s, 1 to 10 March uses 10 days and frees one on 28 August',
    async timeZone => {
      const app = await openWithStays(journey, [], { plan: 'trip', timeZone });
      await addStay(app, '2027-03-01', '2027-03-10');
      await getVisibleText(app.page, '10 of 90 days').waitFor();
      await expect.poll(() => fetchStays(app.api)).toMatchObject([MARCH_STAY]);

      await pressButton(app.page, /Timeline/);
      await getVisibleText(app.page, 'Days that free up').click();
      const firstRow = app.page.getByLabel('A day frees up').first();
      expect(await firstRow.getAttribute('aria-label')).toBe(
        'Sat 28 Aug, 81 days left, A day frees up'
      );
    }
  );

  test('an overlap is named and not saved', async () => {
    const app = await openWithStays(journey, [MARCH_STAY]);
    await addStay(app, '2027-03-05', '2027-03-12');
    await getVisibleText(
      app.page,
      'This overlaps your stay of 1 – 10 Mar.'
    ).waitFor();
    expect(await fetchStays(app.api)).toMatchObject([MARCH_STAY]);
    expect(await app.findAccessibilityViolations()).toEqual([]);
  });

  test('a deletion can be undone', async () => {
    const app = await openWithStays(journey, [MARCH_STAY]);
    await pressButton(app.page, /1 – 10 Mar/);
    await pressButton(app.page, 'Delete stay');
    await expect.poll(() => fetchStays(app.api)).toEqual([]);
    await pressButton(app.page, 'Undo');
    await waitForDaysLeft(app, 80);
    await expect.poll(() => fetchStays(app.api)).toMatchObject([MARCH_STAY]);
  });

  test('a past booked trip is asked about until it is confirmed', async () => {
    const app = await openWithStays(journey, [
      { ...MARCH_STAY, confirmedThrough: '2027-02-01' },
    ]);
    await pressButton(app.page, 'Yes, as booked');
    await getVisibleText(app.page, 'go as booked?').waitFor({
      state: 'detached',
    });
    await expect
      .poll(() => fetchStays(app.api))
      .toMatchObject([{ confirmedThrough: '2027-04-14' }]);
  });

  test('the planner leads with the safe stay and books it', async () => {
    const summerTrip = { entryDate: '2027-08-01', exitDate: '2027-09-29' };
    const app = await openWithStays(journey, [summerTrip], { plan: 'trip' });
    await pressButton(app.page, /Plan a trip/);
    await pressButton(app.page, /Sat 1 May 2027/);
    await getVisibleText(
      app.page,
      'allows 90 days, until Thu 29 Jul'
    ).waitFor();
    expect(await app.findAccessibilityViolations()).toEqual([]);

    await pressButton(app.page, 'Save as trip');
    await pressButton(app.page, 'Save stay');
    await expect
      .poll(() => fetchStays(app.api))
      .toMatchObject([
        summerTrip,
        { entryDate: '2027-05-01', exitDate: '2027-05-30' },
      ]);
  });
});

describe('syncing', () => {
  async function editExitOffline(app, exitDate) {
    await app.setOffline(true);
    await pressButton(app.page, /1 – 10 Mar/);
    await pickStayDate(app, 'Exit', exitDate);
    await pressButton(app.page, 'Save stay');
    await getVisibleText(app.page, 'Waiting to sync').waitFor();
  }

  test('an offline edit survives a restart and is sent later', async () => {
    const app = await openWithStays(journey, [MARCH_STAY]);
    await editExitOffline(app, '2027-03-12');
    await app.page.reload();
    await openTab(app.page, 'Schengen');
    await waitForDaysLeft(app, 78);
    await getVisibleText(app.page, 'saved as of 00:15').waitFor();

    await app.setOffline(false);
    await expect
      .poll(() => fetchStays(app.api))
      .toMatchObject([{ exitDate: '2027-03-12' }]);
  });

  test('conflicting edits on two phones are shown, and the chosen one is kept', async () => {
    const app = await openWithStays(journey, [MARCH_STAY]);
    const otherApp = await journey.openApp({
      login: { email: app.user.email },
    });
    await editExitOffline(app, '2027-03-12');
    await openTab(otherApp.page, 'Schengen');
    await pressButton(otherApp.page, /1 – 10 Mar/);
    await pickStayDate(otherApp, 'Exit', '2027-03-15');
    await pressButton(otherApp.page, 'Save stay');
    await waitForDaysLeft(otherApp, 75);
    await expect
      .poll(() => fetchStays(app.api))
      .toMatchObject([{ exitDate: '2027-03-15' }]);

    await app.setOffline(false);
    await getVisibleText(app.page, 'changed on another phone').waitFor();
    await waitForDaysLeft(app, 75);
    await pressButton(app.page, 'Keep this phone’s');
    await expect
      .poll(() => fetchStays(app.api))
      .toMatchObject([{ exitDate: '2027-03-12' }]);
  });

  test('an offline edit does not restore a stay deleted elsewhere', async () => {
    const app = await openWithStays(journey, [MARCH_STAY]);
    await editExitOffline(app, '2027-03-12');
    const [stay] = await fetchStays(app.api);
    await app.api.delete(`/v1/stays/${stay.id}`).expect(204);

    await app.setOffline(false);
    await getVisibleText(app.page, 'deleted on another phone').waitFor();
    await waitForDaysLeft(app, 90);
    expect(await fetchStays(app.api)).toEqual([]);
  });

  test("a guest's stays merge at sign-in, and an overlap waits to be fixed", async () => {
    const { api, user } = await journey.server.signIn();
    await saveStays(api, [MARCH_STAY]);
    const app = await journey.openApp();
    const { page } = app;
    await openTab(app.page, 'Schengen');
    await addStay(app, '2027-02-01', '2027-02-03');
    await addStay(app, '2027-03-05', '2027-03-12');

    await pressButton(app.page, /Sign in/);
    await page.getByLabel('Email address').fill(user.email);
    await page.keyboard.press('Enter');
    await getVisibleText(page, 'Check your email').waitFor();
    await page
      .getByRole('textbox')
      .fill(journey.server.context.mail.findLatestCode(user.email));
    await getVisibleText(
      page,
      'This overlaps your stay of 1 – 10 Mar.'
    ).waitFor();
    await waitForDaysLeft(app, 77);

    await pressButton(app.page, 'Edit this phone’s');
    await pickStayDate(app, 'Entry', '2027-03-10');
    await pressButton(app.page, 'Save stay');
    await waitForDaysLeft(app, 75);
    expect(await getVisibleText(page, 'Choose what to keep').count()).toBe(0);
    await expect.poll(() => fetchStays(api)).toHaveLength(3);
  });
});
