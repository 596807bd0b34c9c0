import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computePlanTerm, isEntitlementActive } from '../entitlement';

const createPurchase = (planId, purchasedAt, periodEndsAt = null) => ({
  planId,
  purchasedAt: new Date(purchasedAt),
  periodEndsAt: periodEndsAt && new Date(periodEndsAt),
});

test.each([
  ['weekend', '2027-07-04'],
  ['trip', '2027-07-15'],
])('a %s pass bought on 1 July expires on %s', (planId, expectedExpiry) => {
  expect(computePlanTerm([createPurchase(planId, '2027-07-01')])).toEqual({
    plan: planId,
    expiresAt: new Date(expectedExpiry),
  });
});

test('a second pass adds its duration to the running one', () => {
  const term = computePlanTerm([
    createPurchase('weekend', '2027-07-01'),
    createPurchase('weekend', '2027-07-02'),
  ]);
  expect(term.expiresAt).toEqual(new Date('2027-07-07'));
});

test('a pass bought after a lapse starts at its purchase', () => {
  const term = computePlanTerm([
    createPurchase('weekend', '2027-07-01'),
    createPurchase('weekend', '2027-08-01'),
  ]);
  expect(term.expiresAt).toEqual(new Date('2027-08-04'));
});

test("a subscription expires with the store's period", () => {
  const term = computePlanTerm([
    createPurchase('monthly', '2027-02-01', '2027-03-01'),
  ]);
  expect(term.expiresAt).toEqual(new Date('2027-03-01'));
});

test('a cached entitlement is inactive from expiresAt on', () => {
  const entitlement = {
    plan: 'weekend',
    expiresAt: '2027-07-04T00:00:00Z',
    active: true,
  };
  expect(isEntitlementActive(entitlement, new Date('2027-07-04'))).toBe(false);
});

test('another purchase never shortens the term', () => {
  const purchase = fc
    .tuple(
      fc.constantFrom('weekend', 'trip', 'monthly'),
      fc.integer({ min: 1, max: 90 })
    )
    .map(([planId, day]) =>
      createPurchase(
        planId,
        Date.UTC(2027, 0, day),
        planId === 'monthly' ? Date.UTC(2027, 1, day) : null
      )
    );

  fc.assert(
    fc.property(
      fc.array(purchase, { minLength: 1 }),
      purchase,
      (purchases, addedPurchase) => {
        const expiryBefore = computePlanTerm(purchases).expiresAt.getTime();
        expect(
          computePlanTerm([...purchases, addedPurchase]).expiresAt.getTime()
        ).toBeGreaterThanOrEqual(expiryBefore);
      }
    ),
    { seed: 72 }
  );
});
