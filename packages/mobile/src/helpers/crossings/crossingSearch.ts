// Finds crossings by either side's name, other spellings or country. Case,
// accents, script and small typing errors do not matter.

import { shippedCountries, type Crossing } from '@wayover/shared';
import Fuse from 'fuse.js';

import { getCountryName } from '../format';

const FUSE_OPTIONS = {
  ignoreDiacritics: true,
  includeScore: true,
  threshold: 0.3,
  distance: 30,
};
/** Fuse scores a word that starts with the query at most this. */
const PREFIX_MATCH_SCORE = 0.001;
/** Ranks a match on a name above a match on a country. */
const COUNTRY_MATCH_PENALTY = 0.01;

// Each Cyrillic letter maps to the Latin letter at the same index. Fuzzy
// matching absorbs the digraphs that this leaves out.
const CYRILLIC_LETTERS = 'абвгґдђеёєжзиіїйјклљмнњопрстћуфхцчџшщъыэюяѓќ';
const LATIN_LETTERS = 'abvggddeeezziiiijkllmnnoprstcufhccdssayeuagk';

export type CrossingSearch = (query: string) => Crossing[];

interface IndexedWord {
  word: string;
  /** The score penalty of this word for each crossing that has it. */
  penalties: Map<Crossing, number>;
}

function transliterateLetter(letter: string): string {
  return LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? '';
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[\u0400-\u04ff]/g, transliterateLetter)
    .split(/[\s,./()–→-]+/)
    .filter(Boolean);
}

function listCountryNames(iso2: string): string[] {
  const country = shippedCountries.find(candidate => candidate.iso2 === iso2);
  return [getCountryName(iso2), ...(country?.otherNames ?? [])];
}

function indexWords(crossings: readonly Crossing[]): IndexedWord[] {
  const entries = new Map<string, IndexedWord>();

  function addNames(
    crossing: Crossing,
    names: string[],
    penalty: number
  ): void {
    for (const word of names.flatMap(splitWords)) {
      const entry = entries.get(word) ?? { word, penalties: new Map() };
      entry.penalties.set(crossing, penalty);
      entries.set(word, entry);
    }
  }

  for (const crossing of crossings) {
    const countryNames = [crossing.countryA, crossing.countryB].flatMap(
      listCountryNames
    );
    addNames(crossing, countryNames, COUNTRY_MATCH_PENALTY);
    addNames(crossing, [crossing.name, ...crossing.altNames], 0);
  }
  return [...entries.values()];
}

/** Returns each matching crossing's best score for `queryWord`. Lower is better. */
function scoreWord(
  fuse: Fuse<IndexedWord>,
  queryWord: string
): Map<Crossing, number> {
  const results = fuse.search(queryWord);
  const prefixResults = results.filter(
    ({ score = 0 }) => score <= PREFIX_MATCH_SCORE
  );

  const scores = new Map<Crossing, number>();
  for (const { item, score = 0 } of prefixResults.length > 0
    ? prefixResults
    : results) {
    for (const [crossing, penalty] of item.penalties) {
      scores.set(
        crossing,
        Math.min(score + penalty, scores.get(crossing) ?? Infinity)
      );
    }
  }
  return scores;
}

/** The search returns the crossings that match every word of the query, best first. */
export function createCrossingSearch(
  crossings: readonly Crossing[]
): CrossingSearch {
  const fuse = new Fuse(indexWords(crossings), {
    ...FUSE_OPTIONS,
    keys: ['word'],
  });

  return query => {
    const scoresByWord = splitWords(query).map(word => scoreWord(fuse, word));
    return crossings
      .map(crossing => ({
        crossing,
        score: scoresByWord.reduce(
          (sum, scores) => sum + (scores.get(crossing) ?? Infinity),
          0
        ),
      }))
      .filter(({ score }) => score < Infinity)
      .sort((a, b) => a.score - b.score)
      .map(({ crossing }) => crossing);
  };
}
