import { describe, expect, it } from 'vitest';

import {
  balanceOn,
  buildTimeline,
  findFirstOverstayDate,
  getSchengenStatus,
  listOverstays,
  listWindowSegments,
  planStay,
  previewStay,
  suggestLaterEntry,
} from '..';
import { createStay } from './support';

const countUsed = (stays, today) => balanceOn(stays, today, today).used;

describe('the balance', () => {
  it('starts at 90', () => {
    expect(balanceOn([], '2027-04-01', '2027-04-01')).toEqual({
      used: 0,
      left: 90,
      nextFreeDay: null,
    });
  });

  it('keeps a day for exactly 180 days', () => {
    const stays = [createStay('2027-01-01', '2027-01-01')];
    expect(countUsed(stays, '2027-06-29')).toBe(1);
    expect(countUsed(stays, '2027-06-30')).toBe(0);
  });

  it('counts a day that two stays share once', () => {
    const stays = [
      createStay('2027-03-01', '2027-03-10'),
      createStay('2027-03-10', '2027-03-15'),
    ];
    expect(countUsed(stays, '2027-04-01')).toBe(15);
  });

  it('counts several trips on one day once', () => {
    const dayTrip = createStay('2027-03-01', '2027-03-01');
    expect(countUsed([dayTrip, dayTrip, dayTrip], '2027-04-01')).toBe(1);
  });

  it('leaves out a stay under a permit', () => {
    const stay = createStay('2027-03-01', '2027-03-10', { hasPermit: true });
    expect(countUsed([stay], '2027-04-01')).toBe(0);
  });

  it('leaves out a booked trip', () => {
    const stay = createStay('2027-05-01', '2027-05-10');
    expect(countUsed([stay], '2027-04-01')).toBe(0);
  });

  it('joins adjacent stays into one window segment', () => {
    const stays = [
      createStay('2027-03-01', '2027-03-10'),
      createStay('2027-03-11'),
    ];
    expect(listWindowSegments(stays, '2027-03-15')).toEqual([
      { offset: 165, dayCount: 15 },
    ]);
  });
});

describe('the status', () => {
  it('extends the last legal day by days that free up during the stay', () => {
    const stays = [
      createStay('2026-07-15', '2026-08-31'),
      createStay('2026-12-01'),
    ];
    expect(getSchengenStatus(stays, '2027-01-07')).toMatchObject({
      left: 4,
      lastLegalDay: '2027-02-28',
      lastSafeDay: null,
    });
  });

  it('says by how many days the limit is passed', () => {
    expect(
      getSchengenStatus([createStay('2027-01-01')], '2027-04-05')
    ).toMatchObject({ left: 0, daysOverLimit: 5, lastLegalDay: '2027-03-31' });
  });

  it('gives the last day that keeps a booked trip legal', () => {
    const stays = [
      createStay('2027-03-01'),
      createStay('2027-06-01', '2027-07-30'),
    ];
    expect(getSchengenStatus(stays, '2027-03-10')).toMatchObject({
      lastLegalDay: '2027-05-29',
      lastSafeDay: '2027-03-30',
    });
  });

  it('has no last legal day once the exit is logged', () => {
    expect(
      getSchengenStatus([createStay('2027-03-01', '2027-03-10')], '2027-03-10')
    ).toMatchObject({ isInside: false, lastLegalDay: null });
  });

  it('names the first illegal day of a booked trip', () => {
    const bookedTrip = createStay('2027-05-01', '2027-05-20');
    const stays = [createStay('2027-01-01', '2027-03-21'), bookedTrip];
    const overstays = listOverstays(stays, '2027-04-01');
    expect(findFirstOverstayDate(overstays, bookedTrip, '2027-04-01')).toBe(
      '2027-05-11'
    );
  });
});

describe('the preview of an unsaved stay', () => {
  it('names the day on which it makes a later trip illegal', () => {
    const summerTrip = createStay('2027-06-01', '2027-07-30');
    const stay = createStay('2027-03-01', '2027-03-31');
    expect(previewStay([summerTrip], stay, '2027-02-01')).toMatchObject({
      leftToday: 90,
      leftAtExit: 59,
      firstOverstayDate: '2027-07-30',
    });
  });

  it('ignores an overstay that ended before it', () => {
    const overstay = createStay('2025-01-01', '2025-06-01');
    const stay = createStay('2027-03-01', '2027-03-31');
    expect(
      previewStay([overstay], stay, '2027-04-01').firstOverstayDate
    ).toBeNull();
  });
});

describe('the timeline', () => {
  it('frees the first day of a stay from 1 March on 28 August', () => {
    const stays = [createStay('2027-03-01', '2027-03-10')];
    const timeline = buildTimeline(stays, '2027-04-01');
    expect(timeline.find(day => day.freesDay)).toMatchObject({
      date: '2027-08-28',
      left: 81,
    });
  });
});

describe('the planner', () => {
  it('shortens the safe stay for a booked trip', () => {
    const stays = [createStay('2027-06-01', '2027-07-30')];
    expect(planStay(stays, '2027-03-01', '2027-02-01')).toEqual({
      maxDays: 90,
      latestExit: '2027-05-29',
      safeDays: 30,
    });
  });

  it('suggests a later entry that gains more days than it delays', () => {
    const stays = [
      createStay('2027-03-01', '2027-03-10'),
      createStay('2027-04-24', '2027-05-21'),
      createStay('2027-06-05', '2027-06-15'),
      createStay('2027-07-16'),
    ];
    expect(planStay(stays, '2027-09-04', '2027-07-24').maxDays).toBe(42);
    expect(suggestLaterEntry(stays, '2027-09-04', '2027-07-24')).toEqual({
      entryDate: '2027-09-09',
      dayCount: 70,
    });
  });

  it('suggests the first possible entry when no day is left', () => {
    const stays = [createStay('2027-01-01', '2027-03-31')];
    expect(suggestLaterEntry(stays, '2027-04-02', '2027-04-01')).toEqual({
      entryDate: '2027-06-30',
      dayCount: 90,
    });
  });

  it('suggests nothing when all 90 days are available', () => {
    expect(suggestLaterEntry([], '2027-04-02', '2027-04-01')).toBeNull();
  });
});
