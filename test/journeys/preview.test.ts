// The preview's panel, and the harness guarantees that the other journeys rely on.

import { expect, test } from 'vitest';

import { setUpJourney } from '../support/journey';

const journey = setUpJourney(
  { now: '2027-07-16T12:20:00Z' },
  { hasBaseMap: true }
);

async function openDesktopPage() {
  const { page } = await journey.openApp({ width: 1280, height: 900 });
  const phone = page.frameLocator('iframe');
  await phone.getByRole('tab', { name: 'Account' }).waitFor();
  return { page, phone };
}

function fetchEstimatesStatus(phone) {
  return phone.locator('html').evaluate(async () => {
    try {
      const response = await fetch('/v1/estimates');
      await response.json();
      return response.status;
    } catch {
      return 'network error';
    }
  });
}

test('a test login restarts the framed app signed in', async () => {
  const { page, phone } = await openDesktopPage();
  await Promise.all([
    page.frames()[1].waitForNavigation(),
    page.getByRole('button', { name: 'Moderator' }).click(),
  ]);

  await phone.getByRole('tab', { name: 'Account' }).click();
  await expect
    .poll(() => phone.getByText('moderator@example.com').count())
    .toBe(1);
});

test("the panel's clock moves the server and the framed app", async () => {
  const { page, phone } = await openDesktopPage();
  await page.getByRole('button', { name: '+4 h' }).click();

  await expect
    .poll(() => phone.locator('html').getAttribute('data-held-instant'))
    .toBe('2027-07-16T16:20:00.000Z');
  expect(journey.server.clock.now()).toEqual(new Date('2027-07-16T16:20:00Z'));
});

test('the offline switch lasts through a reload', async () => {
  const { page, phone } = await openDesktopPage();
  await page.getByRole('button', { name: 'Offline' }).click();
  await page.reload();
  await phone.getByRole('tab', { name: 'Account' }).waitFor();
  expect(await fetchEstimatesStatus(phone)).toBe('network error');

  await page.getByRole('button', { name: 'Online' }).click();
  await expect.poll(() => fetchEstimatesStatus(phone)).toBe(200);
});

test('the harness records console errors and requests to another origin', async () => {
  const { page } = await journey.openApp();
  const otherOriginUrl = `${journey.server.url}/health`;
  await page.evaluate(() => console.error('example'));
  await page.evaluate(url => fetch(url).catch(() => null), otherOriginUrl);

  expect(await journey.closeApps()).toEqual([
    'Console error: example',
    `Request to another origin: ${otherOriginUrl}`,
  ]);
});
