import { countFormSchema } from '../useQueueCountForm';

const parseCount = carsQueueing =>
  countFormSchema.safeParse({ carsQueueing, lanesOpen: 1 });

test.each([
  ['0', 0],
  [' 60 ', 60],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
])('"%s" is read as %i', (text, expected) => {
  expect(parseCount(text).data.carsQueueing).toBe(expected);
});

test.each(['', '1.5', '-3', '1e3', 'many', '5001'])(
  '"%s" is refused with the allowed range',
  text => {
    expect(parseCount(text).error.issues[0].message).toBe(
      'Enter a whole number from 0 to 5,000.'
    );
  }
);
