import { HOUR_MS, MINUTE_MS } from '@wayover/shared';

import {
  chooseOption,
  openAccountRow,
  openCrossing,
  openRoszke,
  pressButton,
  sendQuickReport,
  setReportTime,
  startReporting,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';
import { buildReading, buildReport } from '../support/waitInputs';

const { captureFlow, journey } = setUpScreenshots();

const getNow = () => journey.server.clock.now();

captureFlow('report', { login: {} }, async app => {
  const { page, capture, api } = app;
  await openRoszke(page);
  await startReporting(page, 'Report wait');
  await capture('report');
  await pressButton(page, 'Send report');
  await capture('report-missing-time', STATE_VARIANTS);
  await setReportTime(app, 'Joined', '2027-07-16T23:30');
  await capture('report-crossed-before-joined', STATE_VARIANTS);
  await setReportTime(app, 'Joined', '2027-07-14T10:00');
  await capture('report-too-long', STATE_VARIANTS);
  await chooseOption(page, '45 min');
  await chooseOption(page, '4 stars');
  await capture('report-tall', TALL_VARIANTS);
  await api.post('/v1/reports').send(buildReport(getNow())).expect(201);
  await pressButton(page, 'Send report');
  await waitForText(page, /You can report again/);
  await capture('report-refused', STATE_VARIANTS);
});

captureFlow(
  'long names, as an offline guest',
  {},
  async ({ page, capture, setOffline }) => {
    await openCrossing(page, 'Gornji Varoš');
    await setOffline(true);
    await pressButton(page, 'I’m in the queue');
    await capture('direction');
    await pressButton(page, /^Into Bosnia/);
    await capture('timer-long-name', STATE_VARIANTS);
    await pressButton(page, 'I’m through');
    await capture('report-offline-guest', STATE_VARIANTS);
  }
);

captureFlow('count', { login: {} }, async ({ page, capture }) => {
  await openRoszke(page);
  await startReporting(page, 'Count the queue');
  await pressButton(page, 'Send count');
  await capture('count-missing', STATE_VARIANTS);
  await page.getByLabel('Cars queueing').fill('5000');
  await capture('count-too-long', STATE_VARIANTS);
  await page.getByLabel('Cars queueing').fill('150');
  await capture('count');
  await pressButton(page, /^Send count/);
  await waitForText(page, 'Count sent. Thank you.');
  await capture('count-sent', ['light']);
});

captureFlow(
  'my reports',
  { login: {} },
  async ({ page, capture, api, setOffline }) => {
    await api.post('/v1/reports').send(buildReport(getNow())).expect(201);
    await api.post('/v1/readings').send(buildReading(getNow())).expect(201);
    await openRoszke(page);
    await setOffline(true);
    await sendQuickReport(page, '15 min');
    await pressButton(page, 'Not now');
    await capture('detail-unsent', STATE_VARIANTS);
    await setOffline(false);
    await waitForText(page, '1 report was not accepted');
    await pressButton(page, 'Back');
    await setOffline(true);
    await openCrossing(page, 'Gornji Varoš');
    await sendQuickReport(page, '30 min');
    await pressButton(page, 'Not now');
    await pressButton(page, 'View');
    await waitForText(page, 'Try again');
    await capture('my-reports');
    await setOffline(false);
    await waitForText(page, /^Counted 60/);
    await capture('my-reports-tall', TALL_VARIANTS);
    await pressButton(page, /^Withdraw, Gornji/);
    await capture('my-reports-withdraw', STATE_VARIANTS);
  }
);

captureFlow(
  'my reports without any',
  { login: {} },
  async ({ page, capture, holdRoute }) => {
    const releaseRoute = await holdRoute('/v1/account/reports');
    await openAccountRow(page, 'My reports');
    await capture('my-reports-loading', ['light']);
    await releaseRoute();
    await waitForText(page, 'No reports yet');
    await capture('my-reports-empty', STATE_VARIANTS);
  }
);

captureFlow(
  'my reports failing',
  { login: {} },
  async ({ page, capture, failRoute }) => {
    await failRoute('/v1/account/reports');
    await openAccountRow(page, 'My reports');
    await waitForText(page, 'Try again');
    await capture('my-reports-failed', ['light']);
  }
);

// Last, because it moves the clock past the sample waits.
captureFlow(
  'timer',
  { login: {}, location: null },
  async ({ page, capture }) => {
    await openRoszke(page);
    await startReporting(page, 'I’m in the queue');
    await waitForText(page, 'Waiting for');
    await journey.advanceClock(21 * MINUTE_MS);
    await pressButton(page, 'Count cars ahead');
    await page.getByRole('textbox', { name: 'Cars ahead' }).fill('34');
    await capture('timer-cars-ahead', STATE_VARIANTS);
    await pressButton(page, 'Update my timer');
    await capture('timer');
    await capture('timer-tall', TALL_VARIANTS);
    await pressButton(page, 'Leave without reporting');
    await capture('timer-leave', STATE_VARIANTS);
    await page.goto(new URL(page.url()).origin);
    await capture('timer-strip', STATE_VARIANTS);
    await pressButton(page, 'Show my location');
    await capture('timer-strip-toast', ['light']);
    await openCrossing(page, 'Tompa');
    await startReporting(page, 'I’m in the queue');
    await capture('timer-replace', STATE_VARIANTS);
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, /^In the queue/);
    await journey.advanceClock(11 * HOUR_MS);
    await capture('timer-overdue', STATE_VARIANTS);
    await pressButton(page, 'I’m through');
    await capture('timer-forgotten', STATE_VARIANTS);
    await pressButton(page, 'Yes, I just crossed');
    await capture('report-from-timer', STATE_VARIANTS);
    await pressButton(page, 'Close');
    await pressButton(page, /^Not reported yet/);
    await capture('timer-stopped', STATE_VARIANTS);
  }
);
