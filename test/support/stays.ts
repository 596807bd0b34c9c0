// Stores stays for a test user, and drives the Schengen screens.

import { randomUUID } from 'node:crypto';

import {
  openRoszke,
  openTab,
  pressButton,
  setReportTime,
  startReporting,
} from './appSteps';

export async function saveStays(api, stays) {
  for (const stay of stays)
    await api.put(`/v1/stays/${randomUUID()}`).send(stay).expect(200);
}

export async function fetchStays(api) {
  return (await api.get('/v1/stays').expect(200)).body.stays;
}

export function waitForDaysLeft({ page }, dayCount) {
  const name = `${dayCount} days left`;
  return page.getByRole('img', { name, exact: true }).waitFor();
}

/** Opens the Schengen tab as a new user who has `stays`. */
export async function openWithStays(
  journey,
  stays,
  { plan, ...options }: Record<string, unknown> = {}
) {
  const login = { email: `${randomUUID()}@example.com`, plan };
  await saveStays((await journey.server.signIn(login)).api, stays);
  const app = await journey.openApp({ login, ...options });
  await openTab(app.page, 'Schengen');
  await app.page.getByText('Next day frees up').waitFor();
  return app;
}

/** Stores `stays` for the user of an open app, and shows them after a restart. */
export async function showStays({ api, page }, stays) {
  await saveStays(api, stays);
  await page.reload();
  await openTab(page, 'Schengen');
  await page.getByText('Your stays').waitFor();
}

export async function pickStayDate(app, label: 'Entry' | 'Exit', date) {
  await pressButton(app.page, new RegExp(`${label} date:`));
  await app.pickDateTime(date);
}

export async function addStay(app, entryDate, exitDate) {
  await pressButton(app.page, 'Add stay');
  await pickStayDate(app, 'Entry', entryDate);
  await pickStayDate(app, 'Exit', exitDate);
  await pressButton(app.page, 'Save stay');
}

/** Reports a wait at Röszke from the local time `joinedAt` until now. */
export async function reportCrossing(app, directionText, joinedAt) {
  const { page } = app;
  await openTab(page, 'Crossings');
  await openRoszke(page);
  await startReporting(page, 'Report wait', directionText);
  await setReportTime(app, 'Joined', joinedAt);
  await pressButton(page, 'Send report');
}
