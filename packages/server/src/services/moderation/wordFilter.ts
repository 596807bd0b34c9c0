// Detects profanity: English with the obscenity library, and other languages
// from a list. Only whole words count, since a part occurs in other languages.

import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';

import { PROFANE_WORDS } from './profaneWords';

/** Listed in English, but a place or an ordinary word in another language. */
const ALLOWED_WORDS = `
  asse cum dick dicke dicker dickes fag fu fuk kanaal kanal kanale kanalin kikke
  negro negros prick rappeler retard retards sanal sex slut slutning slutt
  slutter tit titt turde`
  .trim()
  .split(/\s+/);
const ENGLISH_PREFIX_PATTERN = /^(bull|dip|dumb|horse|jack|mother)?$/;
const ENGLISH_SUFFIX_PATTERN =
  /^(.?(e[dr]|ing?|y)|e|face|got|head|hole|off|sucker|you)?s?$/;
/** Digits and these symbols can stand for letters, as in "sh1t" and "a$$". */
const WORD_PATTERN = /[\p{L}\p{N}@$]+([!*][\p{L}\p{N}@$]+)*/gu;
/** obscenity reads other alphabets and accents as look-alikes: "дороги" as "orgy". */
const ASCII_PATTERN = /^\p{ASCII}+$/u;
/** It also reads numbers and roads, such as "455" and "A55", as words. */
const NUMBER_PATTERN = /^[a-z]?\d+$/;

const listedWords = Object.values(PROFANE_WORDS)
  .flatMap(words => words.split(' '))
  .map(word => word.replace('*', '.*'));
const listedWordPattern = new RegExp(`^(${listedWords.join('|')})$`);
const englishMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

function isEnglishProfanity(word: string): boolean {
  const coversWord = ({ startIndex, endIndex }: MatchPayload): boolean =>
    ENGLISH_PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
    ENGLISH_SUFFIX_PATTERN.test(word.slice(endIndex + 1));
  return (
    ASCII_PATTERN.test(word) &&
    !NUMBER_PATTERN.test(word) &&
    !ALLOWED_WORDS.includes(word) &&
    englishMatcher.getAllMatches(word).some(coversWord)
  );
}

export function containsProfanity(text: string): boolean {
  // toLowerCase() would turn the Turkish İ into an i and a combining dot.
  const words = text
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .match(WORD_PATTERN);
  return (words ?? []).some(
    word => listedWordPattern.test(word) || isEnglishProfanity(word)
  );
}
