// Schengen Home in each state of the balance, the Planner and the Timeline.

import { DAY_MS } from '@wayover/shared';

import {
  chooseOption,
  openTab,
  pressButton,
  waitForText,
} from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS, TALL_VARIANTS } from '../support/screenshots/variants';
import { addStay, fetchStays, pickStayDate, showStays } from '../support/stays';

const { journey, captureFlow } = setUpScreenshots({ hasSampleData: false });

const SUBSCRIBER = { login: { plan: 'trip' } } as const;
const PAST_STAYS = [
  {
    entryDate: '2026-12-19',
    exitDate: '2027-01-06',
    entryCrossingId: 'bg-tr-kapitan-andreevo',
    note: 'New Year with the family in Plovdiv',
  },
  {
    entryDate: '2027-03-01',
    exitDate: '2027-03-10',
    entryCrossingId: 'hu-rs-roszke',
  },
  {
    entryDate: '2027-04-24',
    exitDate: '2027-05-21',
    entryCrossingId: 'hu-rs-tompa',
  },
  {
    entryDate: '2027-06-05',
    exitDate: '2027-06-15',
    entryCrossingId: 'hr-rs-bajakovo',
  },
];
const STAYS_BY_STATE = {
  outside: PAST_STAYS,
  inside: [
    ...PAST_STAYS,
    {
      entryDate: '2027-07-08',
      entryCrossingId: 'hu-rs-roszke',
      source: 'report',
    },
  ],
  'near-limit': [
    { entryDate: '2027-01-20', exitDate: '2027-03-01' },
    { entryDate: '2027-06-01' },
  ],
  overstay: [{ entryDate: '2027-04-10' }],
  booked: [
    ...PAST_STAYS,
    {
      entryDate: '2027-06-25',
      exitDate: '2027-07-04',
      confirmedThrough: '2027-06-01',
    },
    { entryDate: '2027-07-24', exitDate: '2027-09-30' },
  ],
  permit: [{ entryDate: '2027-02-01', hasPermit: true }],
};

for (const [state, stays] of Object.entries(STAYS_BY_STATE)) {
  captureFlow(`home ${state}`, SUBSCRIBER, async app => {
    await showStays(app, stays);
    await app.capture(`schengen-${state}`);
    await app.capture(`schengen-${state}-tall`, TALL_VARIANTS);
  });
}

captureFlow('home as a guest', {}, async app => {
  const { page, capture } = app;
  await openTab(page, 'Schengen');
  await capture('schengen-empty');
  await addStay(app, '2027-03-01', '2027-03-10');
  await capture('schengen-guest');

  await openTab(page, 'Account');
  await chooseOption(page, /^EU/);
  await openTab(page, 'Schengen');
  await capture('schengen-citizen');
});

captureFlow(
  'home while stays load',
  { login: {}, beforeLoad: faults => faults.holdRoute('/v1/stays') },
  async ({ page, capture }) => {
    await openTab(page, 'Schengen');
    await capture('schengen-loading', STATE_VARIANTS);
  }
);

captureFlow(
  'home when stays fail',
  { login: {}, beforeLoad: faults => faults.dropRequests('/v1/stays') },
  async ({ page, capture }) => {
    await openTab(page, 'Schengen');
    await waitForText(page, 'Try again');
    await capture('schengen-failing', STATE_VARIANTS);
  }
);

captureFlow('home with a conflict', { login: {} }, async app => {
  const { page, capture, api } = app;
  await showStays(app, [PAST_STAYS[1]]);
  await app.setOffline(true);
  await pressButton(page, /1 – 10 Mar/);
  await pickStayDate(app, 'Exit', '2027-03-12');
  await pressButton(page, 'Save stay');
  await capture('schengen-offline', STATE_VARIANTS);

  const [stay] = await fetchStays(api);
  await api
    .put(`/v1/stays/${stay.id}`)
    .send({ entryDate: '2027-02-27', exitDate: '2027-03-15' })
    .expect(200);
  await app.setOffline(false);
  await waitForText(page, 'Choose what to keep');
  await capture('schengen-conflict');
  await capture('schengen-conflict-tall', TALL_VARIANTS);
});

captureFlow('planner', SUBSCRIBER, async app => {
  const { page, capture } = app;
  await showStays(app, [
    ...STAYS_BY_STATE.inside,
    { entryDate: '2027-11-01', exitDate: '2027-12-20' },
  ]);
  await pressButton(page, 'Plan a trip');
  await capture('planner');
  await pressButton(page, 'Find a date');
  await chooseOption(page, '90 days');
  await capture('planner-length');
  await pressButton(page, 'Use this date');
  await capture('planner-found');
});

captureFlow('moving a trip that would overstay', SUBSCRIBER, async app => {
  const { page, capture } = app;
  await showStays(app, [
    { entryDate: '2027-03-20', exitDate: '2027-06-07' },
    { entryDate: '2027-09-01', exitDate: '2027-09-30' },
  ]);
  await capture('schengen-booked-overstay');
  await pressButton(page, 'Find dates that fit');
  await capture('planner-moving');
  await pressButton(page, /^Enter on/);
  await capture('planner-moved', STATE_VARIANTS);
  await pressButton(page, 'Change trip');
  await pressButton(page, 'Save stay');
  await waitForText(page, 'In place of your booked trip of 6 Sep – 5 Oct.');
});

captureFlow('planner with no days left', SUBSCRIBER, async app => {
  await showStays(app, [{ entryDate: '2027-04-12', exitDate: '2027-07-10' }]);
  await pressButton(app.page, 'Plan a trip');
  await app.capture('planner-no-days', STATE_VARIANTS);
});

captureFlow('timeline', SUBSCRIBER, async app => {
  const { page, capture } = app;
  await showStays(app, STAYS_BY_STATE.booked);
  await pressButton(page, 'Timeline');
  await capture('timeline');
  await chooseOption(page, 'Days that free up');
  await waitForText(page, '27 days over');
  await capture('timeline-freeing-tall', TALL_VARIANTS);
});

// This flow moves the clock, so it is the last.
captureFlow('timeline without stays', SUBSCRIBER, async ({ page, capture }) => {
  await openTab(page, 'Schengen');
  await pressButton(page, 'Timeline');
  await chooseOption(page, 'Days that free up');
  await capture('timeline-empty', STATE_VARIANTS);
  await journey.advanceClock(15 * DAY_MS);
  await capture('timeline-locked', STATE_VARIANTS);
});
