import { buildEstimate, buildItems, crossings, ROSZKE } from './fixtures';

function findItem(crossingId, options) {
  return buildItems(options).find(item => item.crossing.id === crossingId);
}

function buildBothDirections(crossingId) {
  return [
    buildEstimate({ crossingId, direction: 'BtoA', minutes: 10 }),
    buildEstimate({ crossingId, direction: 'AtoB', minutes: 90 }),
  ];
}

it.each([
  ['into', 'BtoA', 10],
  ['outOf', 'AtoB', 90],
  ['both', 'AtoB', 90],
])(
  'under "%s", shows the %s wait of an external crossing',
  (filter, direction, minutes) => {
    const item = findItem(ROSZKE, {
      estimates: buildBothDirections(ROSZKE),
      direction: filter,
    });
    expect(item).toMatchObject({ direction, wait: { minutes } });
  }
);

it.each(['internal', 'non-schengen'])(
  'under "into", shows the longer wait of a crossing that is %s',
  kind => {
    const { id } = crossings.find(crossing => crossing.kind === kind);
    const item = findItem(id, {
      estimates: buildBothDirections(id),
      direction: 'into',
    });
    expect(item.wait.minutes).toBe(90);
  }
);

it('prefers a wait of zero to a direction without data', () => {
  const item = findItem(ROSZKE, {
    estimates: [buildEstimate({ direction: 'AtoB', minutes: 0 })],
  });
  expect(item).toMatchObject({ direction: 'AtoB', wait: { minutes: 0 } });
});

it('does not show a car wait under the truck filter', () => {
  const item = findItem(ROSZKE, {
    estimates: [buildEstimate()],
    vehicle: 'truck',
  });
  expect(item.wait.minutes).toBeNull();
});
