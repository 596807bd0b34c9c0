// Finds crossings by either side's name, other spellings or country. Case,
// accents, script and small typing errors do not matter.

import { shippedCountries, type Crossing } from '@wayover/shared';
import Fuse from 'fuse.js';

import { getCountryName } from '../format';

const FUSE_OPTIONS = {
  ignoreDiacritics: true,
  includeScore: true,
  useExtendedSearch: true,
  shouldSort: false,
  threshold: 0.3,
  distance: 30,
};
/** Ranks a match on a name above a match on a country. */
const COUNTRY_MATCH_PENALTY = 0.01;

// Each Cyrillic letter maps to the Latin letter at the same index. Fuzzy
// matching absorbs the digraphs that this leaves out.
const CYRILLIC_LETTERS = 'абвгґдђеёєжзиіїйјклљмнњопрстћуфхцчџшщъыэюяѓќ';
const LATIN_LETTERS = 'abvggddeeezziiiijkllmnnoprstcufhccdssayeuagk';

/** Returns the `items` that match every word of `query`, best first. Ties keep their order. */
export type CrossingSearch = <Item>(
  query: string,
  items: readonly Item[],
  getCrossingId: (item: Item) => string
) => Item[];

interface IndexedWord {
  word: string;
  /** The score penalty of this word by crossing id. */
  penalties: Map<string, number>;
}

function transliterateLetter(letter: string): string {
  return LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? '';
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[\u0400-\u04ff]/g, transliterateLetter)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

function listCountryNames(iso2: string): string[] {
  const country = shippedCountries.find(candidate => candidate.iso2 === iso2);
  return [getCountryName(iso2), ...(country?.otherNames ?? [])];
}

function indexWords(crossings: readonly Crossing[]): IndexedWord[] {
  const entries = new Map<string, IndexedWord>();

  function addNames(
    names: string[],
    namedCrossings: Crossing[],
    penalty: number
  ): void {
    for (const word of splitWords(names.join(' '))) {
      const entry = entries.get(word) ?? { word, penalties: new Map() };
      for (const { id } of namedCrossings) entry.penalties.set(id, penalty);
      entries.set(word, entry);
    }
  }

  const countryCodes = new Set(
    crossings.flatMap(({ countryA, countryB }) => [countryA, countryB])
  );
  for (const iso2 of countryCodes) {
    const countryCrossings = crossings.filter(
      ({ countryA, countryB }) => countryA === iso2 || countryB === iso2
    );
    addNames(listCountryNames(iso2), countryCrossings, COUNTRY_MATCH_PENALTY);
  }
  for (const crossing of crossings)
    addNames([crossing.name, ...crossing.altNames], [crossing], 0);
  return [...entries.values()];
}

/** Returns each matching crossing's best score for `queryWord`. Lower is better. */
function scoreWord(
  fuse: Fuse<IndexedWord>,
  queryWord: string
): Map<string, number> {
  // A prefix search is cheaper and exact, so the fuzzy search runs only if it finds nothing.
  const prefixResults = fuse.search(`^${queryWord}`);
  const results =
    prefixResults.length > 0 ? prefixResults : fuse.search(queryWord);

  const scores = new Map<string, number>();
  for (const { item, score = 0 } of results) {
    for (const [crossingId, penalty] of item.penalties) {
      scores.set(
        crossingId,
        Math.min(score + penalty, scores.get(crossingId) ?? Infinity)
      );
    }
  }
  return scores;
}

export function createCrossingSearch(
  crossings: readonly Crossing[]
): CrossingSearch {
  // Built for the first word typed, so that it does not delay the launch.
  let fuse: Fuse<IndexedWord> | undefined;
  function getIndex(): Fuse<IndexedWord> {
    fuse ??= new Fuse(indexWords(crossings), {
      ...FUSE_OPTIONS,
      keys: ['word'],
    });
    return fuse;
  }

  // Typing changes only the last word, so the previous query's scores are reused.
  let scoresByWord = new Map<string, Map<string, number>>();

  return (query, items, getCrossingId) => {
    scoresByWord = new Map(
      splitWords(query).map(word => [
        word,
        scoresByWord.get(word) ?? scoreWord(getIndex(), word),
      ])
    );
    const wordScores = [...scoresByWord.values()];
    const sumScores = (crossingId: string): number =>
      wordScores.reduce(
        (sum, scores) => sum + (scores.get(crossingId) ?? Infinity),
        0
      );

    return items
      .map(item => ({ item, score: sumScores(getCrossingId(item)) }))
      .filter(({ score }) => score < Infinity)
      .sort((a, b) => a.score - b.score)
      .map(({ item }) => item);
  };
}
