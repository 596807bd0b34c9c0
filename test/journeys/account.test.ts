import { expect, test } from 'vitest';

import {
  getVisibleText,
  openRoszke,
  openTab,
  pressButton,
  pressDialogButton,
  sendQuickReport,
  signInByEmail,
  waitForText,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';

const journey = setUpJourney({ now: '2027-07-16T12:20:00Z' });

/** Reads `path` with a new session of the user `email`. */
async function fetchAsUser(email: string, path: string) {
  const { api } = await journey.server.signIn({ email });
  return (await api.get(path).expect(200)).body;
}

async function listReportedMinutes(email: string) {
  const { reports } = await fetchAsUser(email, '/v1/account/reports');
  return reports.map(report => report.minutes);
}

test('a guest’s report is sent after sign-in by emailed code', async () => {
  const { page, findAccessibilityViolations } = await journey.openApp();
  await openRoszke(page);
  await sendQuickReport(page, '45 min');
  await page.getByLabel('Email address').waitFor();
  expect(await findAccessibilityViolations()).toEqual([]);

  await signInByEmail(page, journey.server, 'reporter@example.com');

  await waitForText(page, 'Report sent. Thank you.');
  expect(await listReportedMinutes('reporter@example.com')).toEqual([45]);
});

test('a guest who closes Sign-in returns to the filled form', async () => {
  const { page } = await journey.openApp();
  await openRoszke(page);
  await sendQuickReport(page, '45 min');
  await page.getByLabel('Email address').waitFor();

  await pressButton(page, 'Close');

  expect(
    await page.getByRole('radio', { name: '45 min', exact: true }).isChecked()
  ).toBe(true);
});

test('a guest’s favourite is merged with the account’s at sign-in', async () => {
  const { api, user } = await journey.server.signIn();
  await api.put('/v1/favourites/al-xk-morine').send({}).expect(200);
  const { page } = await journey.openApp();
  await openRoszke(page);
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Back');

  await openTab(page, 'Account');
  await pressButton(page, 'Sign in');
  await signInByEmail(page, journey.server, user.email);

  await expect
    .poll(async () => (await api.get('/v1/favourites')).body.favourites)
    .toMatchObject([
      { crossingId: 'al-xk-morine' },
      { crossingId: 'hu-rs-roszke' },
    ]);
});

test('a code can be entered although the response to its request was lost', async () => {
  const { page, dropResponses } = await journey.openApp();
  await dropResponses('POST /v1/auth/codes');
  await openTab(page, 'Account');
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email address').fill('nigel@example.com');
  await pressButton(page, 'Send code');

  await pressButton(page, 'I already have a code');
  await page
    .getByLabel('6-digit code')
    .fill(journey.server.context.mail.findLatestCode('nigel@example.com'));

  await waitForText(page, 'Signed in');
});

test('a 401 opens Sign-in, and the queued report is sent afterwards', async () => {
  const { page, api, user, setOffline } = await journey.openApp({ login: {} });
  await openRoszke(page);
  await setOffline(true);
  await sendQuickReport(page, '30 min');
  await pressButton(page, 'Not now');
  await api.delete('/v1/auth/tokens/current').expect(204);

  await setOffline(false);
  await signInByEmail(page, journey.server, user.email);

  await expect.poll(() => listReportedMinutes(user.email)).toEqual([30]);
});

test('signing out warns of an unsent report, then clears it', async () => {
  const { page, setOffline, findAccessibilityViolations } =
    await journey.openApp({ login: {} });
  await openRoszke(page);
  await setOffline(true);
  await sendQuickReport(page, '30 min');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await openTab(page, 'Account');
  await waitForText(page, '1 unsent');
  expect(await findAccessibilityViolations()).toEqual([]);

  await pressButton(page, 'Sign out');
  await waitForText(
    page,
    /^1 report or change on this phone has not been sent/
  );
  await pressDialogButton(page, 'Delete and sign out');

  await waitForText(page, 'Travelling as a guest');
  expect(await getVisibleText(page, /waiting to send|unsent/).count()).toBe(0);
});
