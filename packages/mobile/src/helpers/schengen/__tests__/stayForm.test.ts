import { DEFAULT_STAY_FIELDS } from '@wayover/shared';

import { createStayFormSchema } from '../stayForm';

const TODAY = '2027-04-15';
const OTHER_STAYS = [
  { id: 'march', entryDate: '2027-03-01', exitDate: '2027-03-10' },
];

function parseForm(values, { isExitRequired = false } = {}) {
  return createStayFormSchema(OTHER_STAYS, TODAY, isExitRequired).safeParse({
    ...DEFAULT_STAY_FIELDS,
    ...values,
  });
}

describe('the stay form', () => {
  it.each([
    [null, TODAY, 'entryDate', 'Choose the day you entered.'],
    [
      '2027-03-08',
      '2027-03-02',
      'exitDate',
      'The exit must be on or after the entry.',
    ],
    [
      '2027-06-01',
      null,
      'exitDate',
      'A trip in the future needs an exit date.',
    ],
    [
      '2027-02-01',
      null,
      'entryDate',
      'This overlaps your stay of 1\u00a0– 10\u00a0Mar.',
    ],
  ])('refuses %s to %s at %s', (entryDate, exitDate, field, message) => {
    expect(parseForm({ entryDate, exitDate }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it('requires the exit that a proposal asked for', () => {
    const { error } = parseForm({ entryDate: TODAY }, { isExitRequired: true });
    expect(error.issues).toMatchObject([{ path: ['exitDate'] }]);
  });

  it('drops the exit crossing of an open stay', () => {
    const { data } = parseForm({
      entryDate: TODAY,
      exitCrossingId: 'hu-rs-tompa',
    });
    expect(data.exitCrossingId).toBeNull();
  });
});
