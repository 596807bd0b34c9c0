// Logging Schengen entries and exits from wait reports.

import { expect, test } from 'vitest';

import { getVisibleText, pressButton } from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import {
  fetchStays,
  openWithStays,
  pickStayDate,
  reportCrossing,
} from '../support/stays';

// 10:40 in Belgrade.
const journey = setUpJourney({ now: '2027-04-15T08:40:00Z' });

const TODAY = '2027-04-15';

test('a report into Schengen sets the estimate and logs the confirmed entry', async () => {
  const app = await journey.openApp({ login: {} });
  await reportCrossing(app, 'Serbia → Hungary', `${TODAY}T10:00`);
  await getVisibleText(app.page, 'Log as Schengen entry?').waitFor();
  expect(await fetchStays(app.api)).toEqual([]);
  expect(await app.findAccessibilityViolations()).toEqual([]);

  await pressButton(app.page, 'Log entry');
  await app.page.getByRole('button', { name: /40 min.*worked out/ }).waitFor();
  await expect
    .poll(() => fetchStays(app.api))
    .toMatchObject([
      {
        entryDate: TODAY,
        exitDate: null,
        entryCrossingId: 'hu-rs-roszke',
        source: 'report',
      },
    ]);
});

test("a commuter's second exit of the day is merged while offline", async () => {
  const dayTrip = { entryDate: TODAY, exitDate: TODAY };
  const app = await openWithStays(journey, [dayTrip, { entryDate: TODAY }]);
  await app.setOffline(true);
  await reportCrossing(app, 'Hungary → Serbia', `${TODAY}T10:00`);
  await pressButton(app.page, 'Log exit');
  await getVisibleText(app.page, 'Schengen exit logged').waitFor();

  await app.setOffline(false);
  await expect
    .poll(() => fetchStays(app.api))
    .toMatchObject([{ ...dayTrip, exitCrossingId: 'hu-rs-roszke' }]);
});

test('an entry while a stay is open asks for the missed exit first', async () => {
  const app = await openWithStays(journey, [{ entryDate: '2027-04-01' }]);
  await reportCrossing(app, 'Serbia → Hungary', `${TODAY}T10:00`);
  await pressButton(app.page, 'Add the exit');
  await pickStayDate(app, 'Exit', '2027-04-05');
  await pressButton(app.page, 'Save stay');
  await pressButton(app.page, 'Log entry');
  await expect
    .poll(() => fetchStays(app.api))
    .toMatchObject([
      { entryDate: TODAY, exitDate: null },
      { entryDate: '2027-04-01', exitDate: '2027-04-05' },
    ]);
});
