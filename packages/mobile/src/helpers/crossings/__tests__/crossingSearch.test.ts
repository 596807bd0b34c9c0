import { createCrossingSearch } from '../crossingSearch';
import { crossings, ROSZKE } from './fixtures';

const searchCrossings = createCrossingSearch(crossings);
const allIds = crossings.map(crossing => crossing.id);

function searchIds(query) {
  return searchCrossings(query, allIds, id => id);
}

it.each([
  ['roszke', ROSZKE],
  ['RÖSZKE', ROSZKE],
  ['roeszke', ROSZKE],
  ['horgos', ROSZKE],
  ['horgosh', ROSZKE],
  ['Хоргош', ROSZKE],
  [' Horgoš–Röszke ', ROSZKE],
  ['kapikule', 'bg-tr-kapitan-andreevo'],
  ['KAPIKULE', 'bg-tr-kapitan-andreevo'],
  ['Капъкуле', 'bg-tr-kapitan-andreevo'],
  ['edirne', 'bg-tr-kapitan-andreevo'],
  ['batrovic', 'hr-rs-bajakovo'],
])('finds "%s" among the first two results', (query, expectedId) => {
  expect(searchIds(query).slice(0, 2)).toContain(expectedId);
});

it('finds exactly the crossings of a border by its two countries', () => {
  expect(searchIds('serbia hungary')).toEqual(
    allIds.filter(id => id.startsWith('hu-rs-'))
  );
});

it('finds a country by another of its names', () => {
  expect(searchIds('turkey')).toEqual(
    allIds.filter(id => /^(tr-..|..-tr)-/.test(id))
  );
});

it('omits fuzzy matches when a word matches exactly', () => {
  expect(searchIds('roszke').sort()).toEqual([ROSZKE, 'hu-rs-roszke-2']);
});

it('reads Fuse operators in a query as punctuation', () => {
  expect(searchIds('!roszke$')).toEqual(searchIds('roszke'));
});

it('returns nothing for an unknown word', () => {
  expect(searchIds('qqxxzz')).toEqual([]);
});
