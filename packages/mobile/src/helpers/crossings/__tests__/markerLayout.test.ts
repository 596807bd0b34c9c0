import fc from 'fast-check';

import { layOutMarkers, MAX_MAP_ZOOM } from '../markerLayout';
import {
  buildEstimate,
  buildItems,
  crossings,
  listIds,
  ROSZKE,
  TOMPA,
} from './fixtures';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 15 };
const allIds = crossings.map(crossing => crossing.id);

const layoutArbitrary = fc
  .tuple(
    fc.subarray(allIds),
    fc.subarray(allIds, { maxLength: 10 }),
    fc.integer({ min: 12, max: MAX_MAP_ZOOM * 4 })
  )
  .map(([idsWithWaits, favouriteIds, quarterZoom]) => {
    const estimates = idsWithWaits.map((crossingId, index) =>
      buildEstimate({ crossingId, minutes: index % 120 })
    );
    return layOutMarkers(
      buildItems({ estimates }),
      new Set(favouriteIds),
      quarterZoom / 4
    );
  });

function isApart(a, b) {
  return (
    a.left + a.width <= b.left ||
    b.left + b.width <= a.left ||
    a.top + a.height <= b.top ||
    b.top + b.height <= a.top
  );
}

function listWaitPinIds(markers) {
  return listIds(
    markers
      .filter(marker => marker.kind === 'waitPin')
      .map(marker => marker.item)
  );
}

it('never overlaps two markers', () => {
  fc.assert(
    fc.property(layoutArbitrary, markers => {
      const overlapping = markers.filter(marker =>
        markers.some(
          other => other !== marker && !isApart(marker.box, other.box)
        )
      );
      expect(overlapping).toHaveLength(0);
    }),
    PROPERTY_OPTIONS
  );
});

it('puts every crossing in exactly one marker', () => {
  fc.assert(
    fc.property(layoutArbitrary, markers => {
      const ids = listIds(
        markers.flatMap(marker => [marker.item, ...marker.otherItems])
      );
      expect(ids.sort()).toEqual([...allIds].sort());
    }),
    PROPERTY_OPTIONS
  );
});

it('gives every crossing its own pin at the highest zoom', () => {
  const estimates = allIds.map(crossingId => buildEstimate({ crossingId }));
  expect(
    layOutMarkers(buildItems({ estimates }), new Set(), MAX_MAP_ZOOM)
  ).toHaveLength(allIds.length);
});

it('shows a lone wait as a pin when all of Europe is in view', () => {
  const markers = layOutMarkers(
    buildItems({ estimates: [buildEstimate()] }),
    new Set(),
    3
  );
  expect(listWaitPinIds(markers)).toEqual([ROSZKE]);
});

describe('when two waits compete for one spot', () => {
  const items = buildItems({
    estimates: [
      buildEstimate({ crossingId: ROSZKE, minutes: 10 }),
      buildEstimate({ crossingId: TOMPA, minutes: 90 }),
    ],
  });

  it('shows the longer wait', () => {
    expect(listWaitPinIds(layOutMarkers(items, new Set(), 5))).toEqual([TOMPA]);
  });

  it('shows a favourite before a longer wait', () => {
    expect(listWaitPinIds(layOutMarkers(items, new Set([ROSZKE]), 5))).toEqual([
      ROSZKE,
    ]);
  });
});
