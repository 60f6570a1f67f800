import { distance } from 'fastest-levenshtein';

import { getFullName, type PatientName } from './labels';
import { normalizeSearchText } from './search';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** Bounds the word-by-word comparison, whose cost grows factorially. */
const MAX_WORD_COUNT = 6;

/** Spellings of one sound in English and French orthography, applied in order. */
const SOUND_SPELLINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/dj/g, 'j'],
  [/ou|oo/g, 'u'],
  [/ee|y/g, 'i'],
  [/kh|ck|q|c(?![eih])/g, 'k'],
  [/(.)\1+/g, '$1'],
];

/** Ethiopic letters that sound alike, each above the letter that replaces it. */
const ETHIOPIC_VARIANTS = 'ሐሑሒሓሔሕሖኀኁኂኃኄኅኆሃሠሡሢሣሤሥሦዐዑዒዓዔዕዖኣፀፁፂፃፄፅፆ';
const ETHIOPIC_REPLACEMENTS = 'ሀሁሂሀሄህሆሀሁሂሀሄህሆሀሰሱሲሳሴስሶአኡኢአኤእኦአጸጹጺጻጼጽጾ';

function foldSpelling(word: string): string {
  const letters = Array.from(
    word,
    (letter) => ETHIOPIC_REPLACEMENTS[ETHIOPIC_VARIANTS.indexOf(letter)] ?? letter,
  );
  return SOUND_SPELLINGS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), letters.join(''));
}

function isTransposition(first: string, second: string): boolean {
  const index = first.split('').findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return (
    second === first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2)
  );
}

function isWithinEditLimit(first: string, second: string): boolean {
  if (first === second) return true;
  if (Math.max(first.length, second.length) < MIN_LENGTH_FOR_ONE_EDIT) return false;
  const editLimit = Math.min(first.length, second.length) >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return distance(first, second) <= editLimit || isTransposition(first, second);
}

function isSimilarWord(first: string, second: string): boolean {
  return isWithinEditLimit(first, second) || isWithinEditLimit(foldSpelling(first), foldSpelling(second));
}

/** True when each of `words` is similar to a different one of `otherWords`. */
function hasCounterparts([word, ...remainingWords]: string[], otherWords: string[]): boolean {
  if (word === undefined) return true;
  return otherWords.some(
    (otherWord, index) =>
      isSimilarWord(word, otherWord) &&
      hasCounterparts(
        remainingWords,
        otherWords.filter((_, otherIndex) => otherIndex !== index),
      ),
  );
}

/** The given and the family name, each as one word, so that "Abdi Rahman" equals "Abdirahman". */
function getJoinedNames({ givenName, familyName }: PatientName): string[] {
  return [givenName, familyName].map((name) => normalizeSearchText(name).replaceAll(' ', ''));
}

function getWords(name: PatientName): string[] {
  return normalizeSearchText(getFullName(name)).split(' ');
}

/** Compares name by name, in either order, so a shared family name alone is never enough. */
export function isSimilarName(first: PatientName, second: PatientName): boolean {
  if (hasCounterparts(getJoinedNames(first), getJoinedNames(second))) return true;
  const [firstWords, secondWords] = [getWords(first), getWords(second)];
  // One of the two may have a middle name that the other lacks.
  const [shorter, longer] =
    firstWords.length <= secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  return longer.length > 2 && longer.length <= MAX_WORD_COUNT && hasCounterparts(shorter, longer);
}

export function isSameName(first: PatientName, second: PatientName): boolean {
  return getJoinedNames(first).sort().join(' ') === getJoinedNames(second).sort().join(' ');
}
