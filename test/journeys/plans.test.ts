import { expect, test } from 'vitest';

import { PURCHASE_OUTCOME_KEY } from '../../dev/stand-ins/app/localBilling';
import {
  getVisibleText,
  openAccountRow,
  signInByEmail,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

async function openPlans(options = { login: {} }) {
  const app = await journey.openApp(options);
  await openAccountRow(app.page, 'Plan');
  return app;
}

const buyTripPass = page =>
  page.getByRole('button', { name: /Get Trip Pass/ }).click();
const fetchEntitlement = async api =>
  (await api.get('/v1/entitlement')).body.entitlement;

test.each([
  ['cancel', 'Purchase cancelled', []],
  ['fail', 'Your plan is unchanged', ['Simulated store failure']],
])(
  'a purchase that ends in %s changes nothing and says so',
  async (outcome, expectedMessage, expectedLogs) => {
    const { page, api, problems } = await openPlans();
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [`app:${PURCHASE_OUTCOME_KEY}`, outcome]
    );
    await buyTripPass(page);
    await getVisibleText(page, expectedMessage).waitFor();
    expect((await fetchEntitlement(api)).plan).toBe('none');
    expect(problems.splice(0)).toEqual(
      expectedLogs.map(text => expect.stringContaining(text))
    );
  }
);

test('an offline purchase changes nothing and says so', async () => {
  const { page, api, setOffline } = await openPlans();
  await setOffline(true);
  await buyTripPass(page);
  await getVisibleText(page, 'Connect to buy or restore').waitFor();
  expect((await fetchEntitlement(api)).plan).toBe('none');
});

test('restoring a pass does not extend it', async () => {
  const { page, api } = await openPlans();
  await buyTripPass(page);
  await page.getByRole('button', { name: /^Plan Trip Pass until/ }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page
    .getByRole('button', { name: /^Plan Trip Pass until Fri 30 Jul, 14:20/ })
    .waitFor();
  expect((await fetchEntitlement(api)).expiresAt).toBe(
    '2027-07-30T12:20:00.000Z'
  );
});

test('a guest who signs in to an account with a plan is not charged', async () => {
  const { api, user } = await journey.server.signIn({ plan: 'yearly' });
  const { page } = await openPlans({});
  await buyTripPass(page);
  await signInByEmail(page, journey.server, user.email);
  await page.getByRole('button', { name: /^Plan Yearly until/ }).waitFor();
  expect((await fetchEntitlement(api)).plan).toBe('yearly');
});
