import { computeWaitTicks } from '../waitTicks';

test.each([
  [
    [28, 54],
    [20, 40, 60],
  ],
  [[0], [0, 5, 10]],
  [[40], [35, 40, 45]],
  [
    [5, 240],
    [0, 120, 240],
  ],
  [
    [0, 1440],
    [0, 480, 960, 1440],
  ],
])('waits of %j get the ticks %j', (waits, expectedTicks) => {
  expect(computeWaitTicks(waits)).toEqual(expectedTicks);
});
