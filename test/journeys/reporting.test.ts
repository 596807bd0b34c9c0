import { beforeEach, describe, expect, test } from 'vitest';

import {
  chooseOption,
  getVisibleText,
  openRoszke,
  openTab,
  pressButton,
  pressDialogButton,
  sendQuickReport,
  setReportTime,
  startReporting,
  waitForText,
} from '../support/appSteps';
import { setUpJourney } from '../support/journey';
import { buildReport, fetchEstimate } from '../support/waitInputs';

const journey = setUpJourney();
let dayOfMonth = 10;

/** `time` is the local time in Belgrade on the test's day. */
const getLocalTime = (time: string) => `2027-07-${dayOfMonth}T${time}`;
const getInstant = (time: string) => new Date(`${getLocalTime(time)}+02:00`);
const setClock = (time: string) =>
  journey.setClock(getInstant(time).toISOString());

// Each test gets its own day, so earlier inputs have left the estimate.
beforeEach(async () => {
  dayOfMonth += 1;
  await setClock('10:45');
});

async function openDetail() {
  const app = await journey.openApp({ login: {} });
  await openRoszke(app.page);
  return app;
}

function listStoredMinutes(app) {
  return journey.server
    .db('wait_inputs')
    .where({ user_id: app.user.id })
    .orderBy('created_at')
    .pluck('minutes');
}

function readEstimateLabel(page) {
  return page
    .getByRole('button', { name: /See how this is worked out/ })
    .getAttribute('aria-label');
}

describe('the direction of a report', () => {
  test('is the driver’s answer, not the direction with the longer wait', async () => {
    await journey.postReport({ minutes: 90 });
    const { page, user } = await openDetail();

    await startReporting(page, 'I’m in the queue', 'Hungary → Serbia');
    await pressButton(page, 'I’m through');
    await pressButton(page, 'Send report');

    await waitForText(page, 'Report sent. Thank you.');
    expect(
      await journey.server
        .db('wait_inputs')
        .where({ user_id: user.id })
        .pluck('direction')
    ).toEqual(['AtoB']);
  });

  test('chosen on Crossing Detail, it holds for 30 minutes', async () => {
    const { page } = await openDetail();
    await chooseOption(page, /^Hungary.→.Serbia/);

    await pressButton(page, 'Report wait');
    await waitForText(page, 'Next, you can log this as a Schengen exit.');
    await pressButton(page, 'Close');
    await setClock('11:15');
    await pressButton(page, 'Report wait');

    await waitForText(page, 'Which way are you crossing?');
  });
});

describe('Report Wait', () => {
  test('a report from 10:00 to 10:40 makes the estimate 40 min', async () => {
    const app = await openDetail();
    await startReporting(app.page, 'Report wait');
    await setReportTime(app, 'Joined', getLocalTime('10:00'));
    await setReportTime(app, 'Crossed', getLocalTime('10:40'));
    expect(await app.findAccessibilityViolations()).toEqual([]);

    await pressButton(app.page, 'Send report');
    await waitForText(app.page, 'Report sent. Thank you.');
    await pressButton(app.page, 'Not now');

    await expect.poll(() => readEstimateLabel(app.page)).toContain('40 min');
    expect(await listStoredMinutes(app)).toEqual([40]);
  });

  test('crossing before joining shows an error and stores nothing', async () => {
    const app = await openDetail();
    await startReporting(app.page, 'Report wait');
    await setReportTime(app, 'Joined', getLocalTime('10:40'));
    await setReportTime(app, 'Crossed', getLocalTime('10:00'));

    await pressButton(app.page, 'Send report');

    await waitForText(app.page, /before the time you joined/);
    expect(await listStoredMinutes(app)).toEqual([]);
  });

  test('"I joined yesterday" corrects a wait over midnight', async () => {
    const app = await openDetail();
    await startReporting(app.page, 'Report wait');
    await setReportTime(app, 'Joined', getLocalTime('23:30'));
    await setReportTime(app, 'Crossed', getLocalTime('00:20'));

    await pressButton(app.page, 'I joined yesterday');
    await pressButton(app.page, 'Send report');

    await expect.poll(() => listStoredMinutes(app)).toEqual([50]);
  });

  test('a 429 keeps the form filled and queues nothing', async () => {
    const app = await openDetail();
    await app.api
      .post('/v1/reports')
      .send(buildReport(getInstant('10:45')))
      .expect(201);

    await sendQuickReport(app.page, '15 min');

    await waitForText(app.page, /You can report again in 30 min/);
    expect(
      await app.page
        .getByRole('radio', { name: '15 min', exact: true })
        .isChecked()
    ).toBe(true);
    await pressButton(app.page, 'Close');
    await waitForText(app.page, 'Count the queue');
    expect(
      await getVisibleText(app.page, /waiting to send|not accepted/).count()
    ).toBe(0);
  });
});

test('a reading of 60 cars in 3 lanes gives 10 min and is listed in the breakdown', async () => {
  const { page } = await openDetail();
  await startReporting(page, 'Count the queue');
  await page.getByLabel('Cars queueing').fill('60');
  await pressButton(page, 'Increase Lanes open');
  await pressButton(page, 'Increase Lanes open');

  await pressButton(page, 'Send count (10 min)');

  await expect.poll(() => readEstimateLabel(page)).toContain('10 min');
  await pressButton(page, /See how this is worked out/);
  await waitForText(page, /60 cars, 3 lanes/);
});

describe('the queue timer', () => {
  test('started offline, reloaded, finished and reconnected, it sends one report', async () => {
    const app = await openDetail();
    await app.setOffline(true);
    await startReporting(app.page, 'I’m in the queue');
    await waitForText(app.page, 'Waiting for');
    await app.page.goto(new URL(app.page.url()).origin);
    await waitForText(app.page, 'In the queue');
    expect(await app.findAccessibilityViolations()).toEqual([]);
    await pressButton(app.page, /^In the queue, Röszke/);
    await setClock('11:31');
    await waitForText(app.page, '46:00');
    expect(await app.findAccessibilityViolations()).toEqual([]);

    await pressButton(app.page, 'I’m through');
    await pressButton(app.page, 'Send report');
    await pressButton(app.page, 'Not now');
    const waitingStrip = app.page.getByRole('button', {
      name: '1 report waiting to send',
    });
    await waitingStrip.waitFor();
    await app.setOffline(false);

    await waitingStrip.waitFor({ state: 'detached' });
    expect(await listStoredMinutes(app)).toEqual([46]);
  });

  test('a count of the cars ahead sets the time left and is not sent', async () => {
    const app = await openDetail();
    await startReporting(app.page, 'I’m in the queue');

    await pressButton(app.page, 'Count cars ahead');
    await app.page.getByRole('textbox', { name: 'Cars ahead' }).fill('34');
    await pressButton(app.page, 'Update my timer');

    await waitForText(app.page, 'About 17 min to go');
    expect(await listStoredMinutes(app)).toEqual([]);
  });

  test('a forgotten timer reports the wait that the driver chooses', async () => {
    const app = await openDetail();
    await startReporting(app.page, 'I’m in the queue');
    await waitForText(app.page, 'Waiting for');
    await setClock('19:45');

    await pressButton(app.page, 'I’m through');
    await waitForText(app.page, 'Did you wait 9 h?');
    await pressButton(app.page, 'No, I crossed earlier');
    await chooseOption(app.page, '30 min');
    await pressButton(app.page, 'Send report');

    await expect.poll(() => listStoredMinutes(app)).toEqual([30]);
  });
});

describe('My reports', () => {
  test('a withdrawn report leaves the estimate', async () => {
    const { page, api } = await journey.openApp({ login: {} });
    await api
      .post('/v1/reports')
      .send(buildReport(getInstant('10:45')))
      .expect(201);
    await openTab(page, 'Account');
    await pressButton(page, /^My reports/);

    await pressButton(page, /^Withdraw, Röszke/);
    await pressDialogButton(page, 'Withdraw');

    await waitForText(page, 'Withdrawn');
    expect(await fetchEstimate(api)).toBeUndefined();
  });

  test('a refused offline report keeps its message and can be sent again', async () => {
    const app = await openDetail();
    await app.api
      .post('/v1/reports')
      .send(buildReport(getInstant('10:45')))
      .expect(201);
    await app.setOffline(true);
    await sendQuickReport(app.page, '15 min');
    await pressButton(app.page, 'Not now');
    await app.setOffline(false);
    await pressButton(app.page, 'Back');
    await pressButton(app.page, '1 report was not accepted');
    await waitForText(app.page, /You can report again in 30 min/);

    await setClock('11:20');
    await pressButton(app.page, /^Fix, Röszke/);
    await pressButton(app.page, 'Send report');
    await pressButton(app.page, 'Not now');

    await waitForText(app.page, /^Waited 15 min/);
    expect(await getVisibleText(app.page, 'Needs your attention').count()).toBe(
      0
    );
    expect(await listStoredMinutes(app)).toEqual([40, 15]);
  });
});
