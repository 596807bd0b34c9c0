// The Stay Editor, and the proposal that follows a wait report.

import { HOUR_MS } from '@wayover/shared';

import {
  chooseOption,
  openCrossing,
  openTab,
  pressButton,
  pressDialogButton,
  startReporting,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';
import { pickStayDate, reportCrossing, showStays } from '../support/stays';

const { captureFlow } = setUpScreenshots({ hasSampleData: false });

const SPRING_STAY = { entryDate: '2027-03-01', exitDate: '2027-05-19' };
const INBOUND = 'Serbia → Hungary';
const OUTBOUND = 'Hungary → Serbia';
const PROPOSALS = {
  entry: { direction: INBOUND, stays: [SPRING_STAY] },
  exit: { direction: OUTBOUND, stays: [{ entryDate: '2027-07-01' }] },
  'missing-exit': { direction: INBOUND, stays: [{ entryDate: '2027-07-01' }] },
  'missing-entry': { direction: OUTBOUND, stays: [SPRING_STAY] },
  logged: { direction: INBOUND, stays: [{ entryDate: '2027-07-16' }] },
  booked: {
    direction: INBOUND,
    stays: [{ entryDate: '2027-07-18', exitDate: '2027-08-10' }],
  },
};

captureFlow('adding a stay', { login: {} }, async app => {
  const { page, capture } = app;
  await showStays(app, [SPRING_STAY]);
  await pressButton(page, 'Add stay');
  await capture('editor-empty');

  await pickStayDate(app, 'Entry', '2026-12-23');
  await pickStayDate(app, 'Exit', '2027-03-24');
  await pressButton(page, 'Save stay');
  await capture('editor-overlap');

  await pickStayDate(app, 'Entry', '2027-07-24');
  await pickStayDate(app, 'Exit', '2027-08-21');
  await pressButton(page, /^Entry crossing/);
  await capture('editor-crossings');
  await page.getByRole('dialog').getByRole('searchbox').fill('kapitan');
  await pressButton(page.getByRole('dialog'), /^Kapitan Andreevo/);
  await capture('editor-overstay-tall', TALL_VARIANTS);

  await page.getByLabel('Note').fill('Ferry to Calais. '.repeat(31));
  await pressButton(page, 'Save stay');
  await capture('editor-long-note', STATE_VARIANTS);
  await pressButton(page, 'Close');
  await capture('editor-discard');
  await pressDialogButton(page, 'Discard');
});

captureFlow(
  'deleting a stay',
  { login: {}, accessibilityTimeoutMs: HOUR_MS },
  async app => {
    const { page, capture } = app;
    await showStays(app, [SPRING_STAY]);
    await pressButton(page, /1 Mar – 19 May/);
    await capture('editor-filled');
    await pressButton(page, 'Delete stay');
    await capture('editor-deleted');
  }
);

for (const [name, { direction, stays }] of Object.entries(PROPOSALS)) {
  captureFlow(`proposal ${name}`, { login: {} }, async app => {
    await showStays(app, stays);
    await reportCrossing(app, direction, '2027-07-16T13:40');
    await waitForText(app.page, /^Log as Schengen/);
    await app.capture(`proposal-${name}`);
  });
}

captureFlow('proposal for Andorra', { login: {} }, async app => {
  const { page, capture } = app;
  await showStays(app, [{ entryDate: '2027-07-01' }]);
  await openTab(page, 'Crossings');
  await openCrossing(page, 'La Farga de Moles');
  await startReporting(page, 'Report wait', '→ Andorra');
  await chooseOption(page, '30 min');
  await pressButton(page, 'Send report');
  await waitForText(page, 'Log as Schengen exit?');
  await capture('proposal-andorra', STATE_VARIANTS);
});

captureFlow('adding a missing entry', { login: {} }, async app => {
  await reportCrossing(app, OUTBOUND, '2027-07-16T13:40');
  await pressButton(app.page, 'Add the entry');
  await pressButton(app.page, 'Save stay');
  await app.capture('editor-missing-entry', STATE_VARIANTS);
});
