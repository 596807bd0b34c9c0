import {
  addCalendarDays,
  balanceOn,
  getLocalDate,
  MINUTE_MS,
  selectWidgetEntry,
} from '@wayover/shared';
import fc from 'fast-check';

import { buildSchengenTimeline } from '../schengenTimeline';

// An instant without an offset is in the device's zone.
const NOW = new Date('2027-07-16T14:20');
const OPEN_STAY = { entryDate: '2027-07-07', exitDate: null };

function selectEntry(stays, localTime = NOW) {
  const timeline = buildSchengenTimeline({ passportType: 'other', stays }, NOW);
  return selectWidgetEntry(timeline, new Date(localTime).getTime());
}

test.each([
  ['2027-07-16T23:59:59.999', '80'],
  ['2027-07-17T00:00', '79'],
])('at %s an open stay leaves %s days', (localTime, expectedFigure) => {
  expect(selectEntry([OPEN_STAY], localTime).content.figureText).toBe(
    expectedFigure
  );
});

test.each([
  [
    'inside',
    OPEN_STAY,
    { figureText: '80', unitText: 'days left', outlookText: 'Leave by 4 Oct' },
  ],
  [
    'outside',
    { entryDate: '2027-03-01', exitDate: '2027-03-10' },
    { figureText: '80', outlookText: '+1 day on 28 Aug' },
  ],
  [
    'over the limit',
    { entryDate: '2027-04-17', exitDate: null },
    {
      figureText: '1',
      unitText: 'day over',
      isOverLimit: true,
      usedFraction: 1,
      outlookText: 'Limit was 15 Jul',
    },
  ],
  [
    'on a permit',
    { ...OPEN_STAY, hasPermit: true },
    { figureText: '90', outlookText: 'No days used' },
  ],
])('describes a traveller who is %s', (_state, stay, expectedContent) => {
  expect(selectEntry([stay]).content).toMatchObject(expectedContent);
});

test('a Schengen citizen gets no count, even with stays', () => {
  expect(
    buildSchengenTimeline({ passportType: 'schengen', stays: [OPEN_STAY] }, NOW)
  ).toMatchObject([{ content: null, notice: { kind: 'exempt' } }]);
});

test('without stays the widget is empty', () => {
  expect(selectEntry([]).notice).toMatchObject({
    kind: 'empty',
    url: 'wayover://schengen',
  });
});

test('stays that were never fetched give no balance', () => {
  expect(selectEntry(null).notice.kind).toBe('outdated');
});

test('the widget is out of date after its last daily entry', () => {
  expect(selectEntry([OPEN_STAY], '2027-09-14T00:00').notice.kind).toBe(
    'outdated'
  );
});

test("the entry at any instant holds that local day's balance, across clock changes", () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-03-20T09:00', '2027-10-20T23:30'),
      fc.integer({ min: 60, max: 200 }),
      fc.integer({ min: 0, max: 58 * 24 * 60 }),
      (localTime, daysSinceEntry, elapsedMinutes) => {
        const now = new Date(localTime);
        const entryDate = addCalendarDays(getLocalDate(now), -daysSinceEntry);
        const stays = [{ entryDate, exitDate: addCalendarDays(entryDate, 59) }];
        const timeMs = now.getTime() + elapsedMinutes * MINUTE_MS;

        const timeline = buildSchengenTimeline(
          { passportType: 'other', stays },
          now
        );
        const date = getLocalDate(timeMs);
        expect(selectWidgetEntry(timeline, timeMs).content.figureText).toBe(
          String(balanceOn(stays, date, date).left)
        );
      }
    ),
    { seed: 7, numRuns: 40 }
  );
});
