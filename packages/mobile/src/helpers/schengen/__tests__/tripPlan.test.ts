import { DEFAULT_STAY_FIELDS } from '@wayover/shared';

import { computeTripPlan } from '../tripPlan';

const TODAY = '2027-05-01';
// 80 days are used, and the first frees up on 9 July.
const STAYS = [
  { id: 'summer', entryDate: '2027-06-26', exitDate: '2027-07-25' },
  { id: 'spring', entryDate: '2027-04-01', exitDate: '2027-04-20' },
  { id: 'winter', entryDate: '2027-01-10', exitDate: '2027-03-10' },
].map(stay => ({ ...DEFAULT_STAY_FIELDS, ...stay }));

it('moves a booked trip when the entry date lies inside it', () => {
  const { draft } = computeTripPlan(STAYS, { entryDate: '2027-06-29' }, TODAY);

  expect(draft).toMatchObject({
    id: 'summer',
    entryDate: '2027-06-29',
    exitDate: '2027-09-06',
  });
});

describe('with a trip to move', () => {
  const planMove = entryDate =>
    computeTripPlan(STAYS, { entryDate }, TODAY, STAYS[0]);

  it('suggests the first later entry that allows its whole length', () => {
    expect(planMove('2027-06-26')).toMatchObject({
      dayCount: 10,
      suggestion: { entryDate: '2027-06-29', dayCount: 30 },
    });
  });

  it('keeps its length on a date outside it', () => {
    expect(planMove('2027-08-01').draft).toMatchObject({
      id: 'summer',
      entryDate: '2027-08-01',
      exitDate: '2027-08-30',
    });
  });
});

it('drafts a new trip when the entry date lies outside every booked trip', () => {
  const { draft } = computeTripPlan(STAYS, { entryDate: '2027-07-29' }, TODAY);

  expect(draft).toEqual({
    ...DEFAULT_STAY_FIELDS,
    entryDate: '2027-07-29',
    exitDate: '2027-09-06',
  });
});

describe('with a trip to move and a later trip', () => {
  const stays = [
    { id: 'later', entryDate: '2027-06-30', exitDate: '2027-07-29' },
    { id: 'moved', entryDate: '2027-06-01', exitDate: '2027-06-10' },
    { id: 'past', entryDate: '2027-01-01', exitDate: '2027-03-31' },
  ].map(stay => ({ ...DEFAULT_STAY_FIELDS, ...stay }));
  const planMove = entryDate =>
    computeTripPlan(stays, { entryDate }, TODAY, stays[1]);

  it('drafts nothing on a date inside the later trip', () => {
    expect(planMove('2027-07-15').draft).toBeNull();
  });

  it('suggests an entry that clears the later trip', () => {
    expect(planMove('2027-06-01').suggestion).toEqual({
      entryDate: '2027-07-30',
      dayCount: 10,
    });
  });
});
