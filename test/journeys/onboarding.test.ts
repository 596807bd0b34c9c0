// The first launch, from the slides to the map.

import { expect, test } from 'vitest';

import { getVisibleText } from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

test('three accessible slides lead to the disclaimer', async () => {
  const { page, findAccessibilityViolations } = await journey.openApp({
    skipOnboarding: false,
  });

  for (const title of [/Know the wait/, /Schengen days/, /Know the road/]) {
    await page.getByRole('heading', { name: title }).waitFor();
    expect(await findAccessibilityViolations()).toEqual([]);
    await page.getByRole('button', { name: 'Continue' }).click();
  }

  await getVisibleText(page, 'not run or endorsed by any government').waitFor();
});

test('Skip stops at the disclaimer, and the choices after it outlast a restart', async () => {
  const { page } = await journey.openApp({ skipOnboarding: false });

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
  await page
    .getByRole('radio', { name: /Another passport/, checked: true })
    .waitFor();
  await page.getByRole('radio', { name: /EU or Schengen passport/ }).click();
  await page.getByRole('button', { name: /Home currency/ }).click();
  await page.getByRole('searchbox').fill('serbian');
  await getVisibleText(page, 'Serbian dinar').click();
  await page.getByRole('button', { name: 'See the waits' }).click();
  await page.getByLabel('Map of border crossings').waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page
    .getByRole('button', { name: /Home currency.*(RSD|Serbian dinar)/ })
    .waitFor();
  await page.getByRole('tab', { name: 'Schengen' }).click();
  await getVisibleText(page, /does not apply/)
    .first()
    .waitFor();
});
