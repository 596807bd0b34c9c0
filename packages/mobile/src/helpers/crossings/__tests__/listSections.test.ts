import {
  buildListSections,
  selectPreviewSection,
  sortItems,
} from '../listSections';
import { buildEstimate, buildItems, listIds, ROSZKE, TOMPA } from './fixtures';

const estimates = [
  buildEstimate({ crossingId: ROSZKE, minutes: 40, ageMinutes: 5 }),
  buildEstimate({ crossingId: TOMPA, minutes: 0, ageMinutes: 30 }),
];

it('sorts by wait with the shortest first and missing data last', () => {
  const sortedIds = listIds(sortItems(buildItems({ estimates }), 'wait'));
  expect(sortedIds.slice(0, 2)).toEqual([TOMPA, ROSZKE]);
});

it('sorts by distance with the nearest first', () => {
  const items = buildItems({ position: { lat: 46.17, lng: 19.56 } });
  expect(listIds(sortItems(items, 'distance'))[0]).toBe(TOMPA);
});

it('sorts an accented initial with its base letter', () => {
  const names = sortItems(buildItems(), 'name').map(item => item.crossing.name);
  expect(names.indexOf('Ásotthalom – Bački Vinogradi')).toBeLessThan(
    names.indexOf('Bajakovo – Batrovci')
  );
});

it('lists a favourite once, in the first section', () => {
  const [favourites, others] = buildListSections(
    buildItems(),
    new Set([TOMPA]),
    'name'
  );
  expect(listIds(favourites.items)).toEqual([TOMPA]);
  expect(listIds(others.items)).not.toContain(TOMPA);
});

it('previews the latest waits without favourites or a position', () => {
  const sections = buildListSections(
    buildItems({ estimates }),
    new Set(),
    'wait'
  );
  expect(listIds(selectPreviewSection(sections).items)).toEqual([
    ROSZKE,
    TOMPA,
  ]);
});

it('leaves internal crossings without a wait out of the nearest preview', () => {
  const items = buildItems({ position: { lat: 48.14, lng: 11.58 } });
  const preview = selectPreviewSection(
    buildListSections(items, new Set(), 'distance')
  );
  expect(preview.items[0].crossing.kind).toBe('external');
});

it('has no preview without favourites, a position or waits', () => {
  expect(
    selectPreviewSection(buildListSections(buildItems(), new Set(), 'name'))
  ).toBeNull();
});
