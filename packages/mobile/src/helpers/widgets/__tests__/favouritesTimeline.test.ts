import { getWaitLevel, MINUTE_MS, selectWidgetEntry } from '@wayover/shared';
import fc from 'fast-check';

import {
  addHoursToNow,
  buildEstimate,
  NOW,
  ROSZKE,
} from '../../../../../../test/support/mobile/surfaces';
import { buildFavouritesTimeline } from '../favouritesTimeline';

function buildTimeline(estimates, favourites = [{ crossing: ROSZKE }]) {
  return buildFavouritesTimeline(
    {
      favourites,
      estimates,
      fetchedAtMs: NOW.getTime(),
      defaultVehicle: 'car',
      timeZone: 'Europe/Belgrade',
    },
    NOW
  );
}

const selectCard = (timeline, timeMs = NOW.getTime()) =>
  selectWidgetEntry(timeline, timeMs).content.cards[0];

test('without favourites the widget is empty', () => {
  expect(buildTimeline([], [])).toMatchObject([
    { notice: { kind: 'empty', url: 'wayover://' } },
  ]);
});

test.each([
  [
    0,
    {
      waitText: '48 min',
      tone: 'medium',
      summaryText: 'Serbia → Hungary · 14:20',
    },
  ],
  [1, { waitText: '48 min', tone: 'stale', levelText: 'Not live' }],
  [3, { waitText: '48 min', tone: 'stale' }],
  [3.001, { waitText: 'No recent data', tone: 'none' }],
])('after %d h the row is %j', (hours, expectedCard) => {
  expect(
    selectCard(buildTimeline([buildEstimate()]), addHoursToNow(hours))
  ).toMatchObject(expectedCard);
});

test('the longest live wait is the first row, until it expires', () => {
  const favourites = ['quiet', 'short', 'long'].map(id => ({
    crossing: { ...ROSZKE, id, name: id },
  }));
  const timeline = buildTimeline(
    [
      buildEstimate({ crossingId: 'short', minutes: 0 }),
      buildEstimate({
        crossingId: 'long',
        minutes: 90,
        newestInputAt: new Date(addHoursToNow(-2)).toISOString(),
      }),
    ],
    favourites
  );

  expect(selectCard(timeline).crossingName).toBe('long');
  expect(selectCard(timeline, addHoursToNow(2)).crossingName).toBe('short');
});

test('0 min is a wait', () => {
  expect(
    selectCard(buildTimeline([buildEstimate({ minutes: 0 })]))
  ).toMatchObject({ waitText: '0 min', tone: 'short' });
});

test('a row shows and opens the direction with the longer wait', () => {
  const timeline = buildTimeline([
    buildEstimate(),
    buildEstimate({ direction: 'AtoB', minutes: 90 }),
  ]);
  expect(selectCard(timeline)).toMatchObject({
    directionText: 'Hungary → Serbia',
    url: 'wayover://crossings/hu-rs-roszke?direction=AtoB&vehicle=car',
  });
});

test("an alert's direction and vehicle take precedence", () => {
  const favourite = {
    crossing: ROSZKE,
    alertsOn: true,
    alertDirection: 'AtoB',
    alertVehicle: 'truck',
  };
  expect(
    selectCard(buildTimeline([buildEstimate()], [favourite])).directionText
  ).toBe('Hungary → Serbia · Truck');
});

test('at any later minute the tone follows the ages of the input and the response', () => {
  const minuteCount = fc.integer({ min: 0, max: 240 });
  fc.assert(
    fc.property(
      minuteCount,
      minuteCount,
      minuteCount,
      (minutes, inputAge, elapsed) => {
        const newestInputAt = new Date(
          NOW.getTime() - inputAge * MINUTE_MS
        ).toISOString();
        const timeline = buildTimeline([
          buildEstimate({ minutes, newestInputAt }),
        ]);

        const liveTone = elapsed < 60 ? getWaitLevel(minutes) : 'stale';
        const expectedTone = inputAge + elapsed > 180 ? 'none' : liveTone;
        expect(
          selectCard(timeline, NOW.getTime() + elapsed * MINUTE_MS).tone
        ).toBe(expectedTone);
      }
    ),
    { seed: 7, numRuns: 300 }
  );
});
