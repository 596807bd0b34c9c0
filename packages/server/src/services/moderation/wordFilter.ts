// Detects English profanity with the obscenity library.

import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

/** Place names and common words of drivers' languages that contain a listed term. */
const ALLOWED_TERMS = [
  '(um',
  'analiz',
  'assez',
  'cum',
  'dicke',
  'fagaras',
  'făgăraș',
  'kanal',
  'prushit',
  'trieshit',
];
// The leetspeak transformer also matches numbers and roads, such as "455" and "A55".
const NUMBER_PATTERN = /^[a-z]?[\d\s.,]+$/i;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
});

export function containsProfanity(text: string): boolean {
  return matcher
    .getAllMatches(text)
    .some(
      ({ startIndex, endIndex }) =>
        !NUMBER_PATTERN.test(text.slice(startIndex, endIndex + 1))
    );
}
