import { expect, test } from 'vitest';

import { importFuelPrices } from '../../packages/server/src/services/guide/importFigures';
import {
  getVisibleText,
  openCountry,
  openRoszke,
  openTab,
  waitForStoredText,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const journey = setUpJourney({ now: '2027-01-08T12:00:00Z' });

async function openConverter(page, targetCurrency) {
  await openTab(page, 'Guide');
  await page.getByRole('button', { name: /^Converter/ }).click();
  await page.getByRole('button', { name: /^To:/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(targetCurrency);
  await sheet.getByRole('button', { name: targetCurrency }).click();
  await sheet.waitFor({ state: 'hidden' });
}

test('a country that was never opened shows offline, with dates', async () => {
  const app = await journey.openApp({
    beforeLoad: faults => faults.dropRequests('/v1/**'),
  });
  const { page } = app;
  await app.setOffline(true);
  await openCountry(page, 'Hungary');

  for (const [tab, fact, date] of [
    ['Fuel', '€1.75 per litre', '9 Nov 2026'],
    ['Vignette', '6,990 HUF', '26 Nov 2026'],
    ['Rules', 'Call 112', '29 Sep 2026'],
    ['Customs', '40 cigarettes', '30 May 2024'],
  ]) {
    await openTab(page, tab);
    await getVisibleText(page, fact).waitFor();
    await getVisibleText(page, `Saved offline · as of ${date}`).waitFor();
    expect(await app.findAccessibilityViolations()).toEqual([]);
  }
});

test('a price downloaded in the background survives an offline restart', async () => {
  await importFuelPrices(
    journey.server.context,
    'country,fuel,price,currency,date\nTR,petrol,64.5,TRY,2027-01-07',
    { source: 'Motoring club' }
  );
  const { page, setOffline } = await journey.openApp();
  await waitForStoredText(page, 'Motoring club');

  await setOffline(true);
  await page.reload();
  await openCountry(page, 'Türkiye');

  await getVisibleText(page, '64.50 TRY at the pump').waitFor();
  expect(await getVisibleText(page, /^Saved offline/).innerText()).toContain(
    'as of 7 Jan 2027'
  );
});

test('the countries of a favourite crossing come first', async () => {
  const app = await journey.openApp();
  const { page } = app;
  await openRoszke(page);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Guide');

  const rows = page.getByRole('button', { name: /^(Albania|Hungary|Serbia) / });
  await expect
    .poll(async () => (await rows.allInnerTexts()).join())
    .toMatch(/Hungary.*Serbia.*Albania/s);
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('a crossing links to the vignette of the country ahead', async () => {
  const { page } = await journey.openApp();
  await openRoszke(page);
  await page
    .getByRole('button', { name: 'Ahead: Hungary Cars need a vignette' })
    .click();

  await expect
    .poll(() => getVisibleText(page, 'Prices for 2027').count())
    .toBe(1);
});

test('100 EUR converts to 195.58 BGN, and the currencies swap', async () => {
  const app = await journey.openApp();
  const { page } = app;
  await openConverter(page, 'BGN');
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await getVisibleText(page, '195.58 BGN').waitFor();

  await page.getByRole('button', { name: 'Swap currencies' }).click();
  await getVisibleText(page, '51.13 EUR').waitFor();
  expect(await app.findAccessibilityViolations()).toEqual([]);
});

test('a German phone repeats each amount as it was parsed', async () => {
  const { page } = await journey.openApp({ locale: 'de-DE' });
  await openConverter(page, 'BGN');

  for (const [input, expected] of [
    ['1,15', '1.15'],
    ['1,500', '1.50'],
    ['1.15', '1.15'],
    ['1.500', '1,500.00'],
  ]) {
    await page.getByRole('textbox', { name: 'Amount' }).fill(input);
    await expect
      .poll(() => getVisibleText(page, / EUR is$/).innerText())
      .toBe(`${expected} EUR is`);
  }
});
