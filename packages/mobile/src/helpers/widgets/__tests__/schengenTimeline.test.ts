import {
  addCalendarDays,
  balanceOn,
  getDateInZone,
  MINUTE_MS,
  selectWidgetEntry,
} from '@wayover/shared';
import fc from 'fast-check';

import { buildSchengenTimeline } from '../schengenTimeline';

const TIME_ZONE = 'Europe/Belgrade';
const NOW = new Date('2027-07-16T14:20+02:00');
const OPEN_STAY = { entryDate: '2027-07-07', exitDate: null };

function buildTimeline(stays, now = NOW, timeZone = TIME_ZONE) {
  return buildSchengenTimeline({ passportType: 'other', stays, timeZone }, now);
}

function selectEntry(stays, instant = NOW) {
  return selectWidgetEntry(buildTimeline(stays), new Date(instant).getTime());
}

test.each([
  ['Europe/Belgrade', '80'],
  ['Europe/Sofia', '79'],
])('at 21:30 UTC, a phone in %s shows %s days', (timeZone, expectedFigure) => {
  const now = new Date('2027-07-16T21:30Z');
  const [entry] = buildTimeline([OPEN_STAY], now, timeZone);
  expect(entry.content.figureText).toBe(expectedFigure);
});

test.each([
  ['2027-07-16T23:59:59.999+02:00', '80'],
  ['2027-07-17T00:00+02:00', '79'],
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
  expect(selectEntry([OPEN_STAY], '2027-09-14T00:00+02:00').notice.kind).toBe(
    'outdated'
  );
});

test("the entry at any instant holds that local day's balance, across clock changes", () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-03-20T09:00+01:00', '2027-10-20T23:30+02:00'),
      fc.integer({ min: 60, max: 200 }),
      fc.integer({ min: 0, max: 58 * 24 * 60 }),
      (localTime, daysSinceEntry, elapsedMinutes) => {
        const now = new Date(localTime);
        const entryDate = addCalendarDays(
          getDateInZone(now, TIME_ZONE),
          -daysSinceEntry
        );
        const stays = [{ entryDate, exitDate: addCalendarDays(entryDate, 59) }];
        const timeMs = now.getTime() + elapsedMinutes * MINUTE_MS;

        const timeline = buildTimeline(stays, now);
        const date = getDateInZone(timeMs, TIME_ZONE);
        expect(selectWidgetEntry(timeline, timeMs).content.figureText).toBe(
          String(balanceOn(stays, date, date).left)
        );
      }
    ),
    { seed: 7, numRuns: 40 }
  );
});
