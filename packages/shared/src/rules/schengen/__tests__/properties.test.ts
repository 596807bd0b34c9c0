// Compares the rules with a brute-force count over sets of day offsets.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  balanceOn,
  buildTimeline,
  findEarliestEntry,
  findOverlappingStay,
  listOverstays,
  planStay,
} from '..';

const SEED = 90180;

const toDate = offset =>
  new Date(Date.UTC(2028, 0, 1 + offset)).toISOString().slice(0, 10);
const TODAY = toDate(0);

const listRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const spanArbitrary = fc.record({
  entry: fc.integer({ min: -260, max: 300 }),
  length: fc.oneof(fc.nat(3), fc.nat(40), fc.nat(100)),
  isOpen: fc.nat(9).map(value => value === 9),
  hasPermit: fc.nat(9).map(value => value === 9),
});
const spansArbitrary = fc.array(spanArbitrary, { maxLength: 9 });
const offsetArbitrary = fc.integer({ min: -100, max: 250 });

const toStay = ({ entry, length, isOpen = false, hasPermit = false }) => ({
  entryDate: toDate(entry),
  exitDate: isOpen ? null : toDate(entry + length),
  hasPermit,
});

function collectDays(spans) {
  return new Set(
    spans
      .filter(span => !span.hasPermit)
      .flatMap(({ entry, length, isOpen }) =>
        listRange(entry, isOpen ? 0 : entry + length)
      )
  );
}

function countUsed(days, offset) {
  let used = 0;
  for (let day = offset - 179; day <= offset; day++) if (days.has(day)) used++;
  return used;
}

function isStayLegal(days, entry, dayCount, { checksLaterDays }) {
  const exit = entry + dayCount - 1;
  const allDays = new Set([...days, ...listRange(entry, exit)]);
  return listRange(entry, checksLaterDays ? exit + 179 : exit).every(
    day => !allDays.has(day) || countUsed(allDays, day) <= 90
  );
}

function expectLongestStay(days, entry, dayCount, options) {
  if (dayCount > 0)
    expect(isStayLegal(days, entry, dayCount, options)).toBe(true);
  expect(isStayLegal(days, entry, dayCount + 1, options)).toBe(false);
}

function assertProperty(numRuns, ...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns });
}

describe('agreement with brute force', () => {
  it('holds for the balance', () => {
    assertProperty(500, spansArbitrary, offsetArbitrary, (spans, offset) => {
      const days = collectDays(spans);
      const used = countUsed(days, offset);
      const oldest = listRange(offset - 179, offset).find(day => days.has(day));
      expect(balanceOn(spans.map(toStay), toDate(offset), TODAY)).toEqual({
        used,
        left: Math.max(0, 90 - used),
        nextFreeDay: oldest === undefined ? null : toDate(oldest + 180),
      });
    });
  });

  it('holds for the longest stay', () => {
    assertProperty(500, spansArbitrary, offsetArbitrary, (spans, entry) => {
      const { maxDays } = planStay(spans.map(toStay), toDate(entry), TODAY);
      expectLongestStay(collectDays(spans), entry, maxDays, {
        checksLaterDays: false,
      });
    });
  });

  it('holds for the longest safe stay', () => {
    assertProperty(500, spansArbitrary, offsetArbitrary, (spans, entry) => {
      const { safeDays } = planStay(spans.map(toStay), toDate(entry), TODAY);
      expectLongestStay(collectDays(spans), entry, safeDays, {
        checksLaterDays: true,
      });
    });
  });

  it('holds for the earliest entry', () => {
    const dayCountArbitrary = fc.integer({ min: 1, max: 90 });
    assertProperty(40, spansArbitrary, dayCountArbitrary, (spans, dayCount) => {
      const days = collectDays(spans);
      let entry = 1;
      while (!isStayLegal(days, entry, dayCount, { checksLaterDays: true }))
        entry++;
      expect(
        findEarliestEntry(spans.map(toStay), dayCount, toDate(1), TODAY)
      ).toBe(toDate(entry));
    });
  });

  it('holds for the timeline', () => {
    assertProperty(50, spansArbitrary, spans => {
      const days = collectDays(spans);
      expect(buildTimeline(spans.map(toStay), TODAY)).toEqual(
        listRange(0, 180).map(day => ({
          date: toDate(day),
          used: countUsed(days, day),
          left: Math.max(0, 90 - countUsed(days, day)),
          isInside: days.has(day),
          freesDay: days.has(day - 180),
        }))
      );
    });
  });

  it('holds for overstays', () => {
    assertProperty(200, spansArbitrary, spans => {
      const days = collectDays(spans);
      const illegalDays = listRange(-260, 400).filter(
        day => days.has(day) && countUsed(days, day) > 90
      );
      const listBoundaries = step =>
        illegalDays
          .filter(day => !illegalDays.includes(day + step))
          .map(toDate);

      const overstays = listOverstays(spans.map(toStay), TODAY);
      expect(overstays.map(run => run.firstDate)).toEqual(listBoundaries(-1));
      expect(overstays.map(run => run.lastDate)).toEqual(listBoundaries(1));
    });
  });

  it('holds for overlaps of closed stays', () => {
    const shortSpan = fc.record({ entry: fc.nat(5), length: fc.nat(4) });
    assertProperty(500, shortSpan, shortSpan, (first, second) => {
      const sharedDays = [...collectDays([first])].filter(day =>
        collectDays([second]).has(day)
      );
      const isInterior = ({ entry, length }) =>
        sharedDays[0] > entry && sharedDays[0] < entry + length;
      const expected =
        sharedDays.length > 1 || isInterior(first) || isInterior(second);

      const stays = [{ ...toStay(first), id: 'first' }];
      const overlap = findOverlappingStay(stays, toStay(second), TODAY);
      expect(overlap !== undefined).toBe(expected);
    });
  });
});
