import fc from 'fast-check';
import { expect, test } from 'vitest';

import { evaluateAlert } from '../evaluateAlert';

const EITHER_DIRECTION = { alertThresholdMin: 30, alertDirection: null };

test.each([
  { wasAbove: false, minutes: 31, expectedChange: 'spike' },
  { wasAbove: false, minutes: 30, expectedChange: undefined },
  { wasAbove: true, minutes: 30, expectedChange: 'ease' },
  { wasAbove: true, minutes: 0, expectedChange: 'ease' },
  { wasAbove: true, minutes: 90, expectedChange: undefined },
  { wasAbove: true, minutes: null, expectedChange: undefined },
])(
  'wasAbove=$wasAbove and $minutes min gives $expectedChange',
  ({ wasAbove, minutes, expectedChange }) => {
    const { event } = evaluateAlert(
      EITHER_DIRECTION,
      { AtoB: minutes, BtoA: null },
      wasAbove ? ['AtoB'] : [],
      false
    );
    expect(event?.change).toBe(expectedChange);
  }
);

test('an unwatched direction gives no event', () => {
  const { event } = evaluateAlert(
    { alertThresholdMin: 30, alertDirection: 'BtoA' },
    { AtoB: 90, BtoA: 10 },
    [],
    false
  );
  expect(event).toBeNull();
});

test('a spike takes precedence over an ease in the other direction', () => {
  const { event } = evaluateAlert(
    EITHER_DIRECTION,
    { AtoB: 10, BtoA: 50 },
    ['AtoB'],
    false
  );
  expect(event).toEqual({ change: 'spike', direction: 'BtoA', minutes: 50 });
});

test('while there is data, events alternate and start with a spike', () => {
  const steps = fc.array(
    fc.record({ minutes: fc.nat(60), isInCooldown: fc.boolean() }),
    { maxLength: 40 }
  );
  fc.assert(
    fc.property(steps, sequence => {
      let aboveDirections = [];
      const changes = [];
      for (const { minutes, isInCooldown } of sequence) {
        const result = evaluateAlert(
          EITHER_DIRECTION,
          { AtoB: minutes, BtoA: null },
          aboveDirections,
          isInCooldown
        );
        aboveDirections = result.aboveDirections;
        if (result.event) changes.push(result.event.change);
      }
      expect(changes).toEqual(
        changes.map((_change, index) => (index % 2 === 0 ? 'spike' : 'ease'))
      );
    }),
    { seed: 30 }
  );
});
