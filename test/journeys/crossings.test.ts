// The Map, the List and Crossing Detail, against the real server.

import { HOUR_MS, MINUTE_MS } from '@wayover/shared';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  getVisibleText,
  openCrossing,
  openRoszke,
  pressButton,
  sendQuickReport,
  waitForStoredText,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const AMBER = 'rgb(255, 179, 0)';
const GREY = 'rgb(106, 106, 106)';

const journey = setUpJourney({ now: '2027-07-15T12:20:00Z' });

beforeEach(() => journey.advanceToLaterDay());

function getPin(page, name) {
  return page
    .getByLabel('Map of border crossings')
    .getByRole('button', { name });
}

function getRows(page) {
  return page.getByLabel('Crossings list').getByRole('button');
}

function readFirstRow(page) {
  return getRows(page).first().getAttribute('aria-label');
}

function getHero(page) {
  return page.getByRole('button', { name: /See how this is worked out/ });
}

function readPillColor(pin, text) {
  return pin
    .getByText(text)
    .evaluate(
      element => getComputedStyle(element.parentElement).backgroundColor
    );
}

async function chooseSortOrder(page, name) {
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name }).click();
}

describe('the map', () => {
  test('turns a pin grey after 4 hours without an input', async () => {
    await journey.postReport({ crossingId: 'no-ru-storskog', minutes: 40 });
    const { page } = await journey.openApp({
      location: { lat: 69.72, lng: 30.05 },
    });
    await page.getByRole('button', { name: 'Show my location' }).click();
    const pin = getPin(page, /^Storskog/);
    expect(await readPillColor(pin, '40 min')).toBe(AMBER);

    await journey.advanceClock(4 * HOUR_MS);

    expect(await readPillColor(pin, 'No recent data')).toBe(GREY);
  });

  test('shows a report from another phone without a reload', async () => {
    const { page } = await journey.openApp({ hasFakeTimers: true });
    await getVisibleText(page, 'No waits reported in the last 3 h').waitFor();

    const reporter = await journey.openApp({ login: {} });
    await openRoszke(reporter.page);
    await sendQuickReport(reporter.page, '30 min');
    await getVisibleText(reporter.page, /Report sent/).waitFor();
    await page.clock.fastForward(MINUTE_MS);

    await getPin(page, /^Röszke – Horgoš, Serbia → Hungary.*30 min/).waitFor();
  });
});

describe('the list', () => {
  test('finds a crossing by other spellings', async () => {
    const { page } = await journey.openApp();

    for (const [query, expectedName] of [
      ['Хоргош', 'Röszke'],
      ['kapikule', 'Kapitan Andreevo'],
      ['horgos', 'Röszke'],
    ]) {
      await page.getByRole('searchbox').fill(query);
      await expect.poll(() => readFirstRow(page)).toContain(expectedName);
    }
  });

  test('is still pulled up, with its search, after a visit to a crossing', async () => {
    const { page } = await journey.openApp();
    await openRoszke(page);
    await getVisibleText(page, 'Also on this border').waitFor();

    await pressButton(page, 'Back');

    const searchField = page.getByRole('searchbox');
    await expect
      .poll(async () => (await searchField.boundingBox()).y)
      .toBeLessThan(page.viewportSize().height / 4);
    expect(await searchField.inputValue()).toBe('Röszke');
  });

  test('sorts by distance once location is allowed', async () => {
    const { page } = await journey.openApp({
      location: { lat: 46.1, lng: 19.56 },
    });
    await page.getByRole('radio', { name: 'List' }).click();

    await chooseSortOrder(page, 'Nearest');

    await expect.poll(() => readFirstRow(page)).toMatch(/^Tompa.*8 km/);
  });

  test('stays alphabetical when location is denied', async () => {
    const { page } = await journey.openApp({ location: null });
    await page.getByRole('radio', { name: 'List' }).click();

    await chooseSortOrder(page, 'Nearest');

    await getVisibleText(page, 'Location is off for Wayover').waitFor();
    expect(await readFirstRow(page)).toMatch(/^A/);
  });
});

describe('offline', () => {
  test('shows cached waits as stale, with their time, after a restart', async () => {
    await journey.postReport({ minutes: 40 });
    const { page, setOffline } = await journey.openApp();
    await getPin(page, /40 min/).waitFor();
    await waitForStoredText(page, 'newestInputAt');

    await setOffline(true);
    await page.reload();

    await getVisibleText(page, 'Offline. Waits as of 14:20.').waitFor();
    await getPin(page, /40 min, not live/).waitFor();
  });

  test('finds a crossing on a first launch that cannot reach the server', async () => {
    const { page } = await journey.openApp({
      beforeLoad: faults => faults.dropRequests('/v1/**'),
    });

    await openCrossing(page, 'Tompa');

    await getVisibleText(page, 'Wait not loaded').waitFor();
  });
});

describe('Crossing Detail', () => {
  test('says when reports disagree', async () => {
    await journey.postReport({ minutes: 10 });
    await journey.postReport({ minutes: 110 });
    const { page } = await journey.openApp();

    await getPin(page, /^Röszke/).click();

    await expect
      .poll(() => getHero(page).textContent())
      .toContain('Recent waits disagree');
  });

  test('leads to a quicker crossing of the same border', async () => {
    await journey.postReport({ minutes: 120 });
    await journey.postReport({ crossingId: 'hu-rs-tompa', minutes: 12 });
    const { page } = await journey.openApp();
    await getPin(page, /^Röszke/).click();

    await page
      .getByRole('button', {
        name: /^Quicker: Tompa.*1 h 48 min less wait.*32 km west/,
      })
      .click();

    await page.getByRole('heading', { name: 'Tompa – Kelebija' }).waitFor();
  });
});

test('the map, the list and Crossing Detail pass the accessibility scan', async () => {
  await journey.postReport();
  const { page, findAccessibilityViolations } = await journey.openApp();
  await getPin(page, /^Röszke/).waitFor();
  expect(await findAccessibilityViolations()).toEqual([]);

  await page.getByRole('searchbox').fill('roszke');
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  expect(await findAccessibilityViolations()).toEqual([]);

  await openRoszke(page);
  await getHero(page).waitFor();
  expect(await findAccessibilityViolations()).toEqual([]);
});
