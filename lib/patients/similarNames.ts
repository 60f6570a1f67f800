import { distance } from 'fastest-levenshtein';

import type { PatientName } from './labels';
import { normalizeSearchText } from './search';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_FAMILY_NAME_LENGTH_FOR_TWO_EDITS = 6;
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
const ETHIOPIC_STANDARD = 'ሀሁሂሀሄህሆሀሁሂሀሄህሆሀሰሱሲሳሴስሶአኡኢአኤእኦአጸጹጺጻጼጽጾ';
const ETHIOPIC_VARIANT_PATTERN = new RegExp(`[${ETHIOPIC_VARIANTS}]`, 'g');

interface Word {
  text: string;
  /** Equal for spellings that sound alike. */
  sound: string;
}

/** `given` and `family` have no spaces, so that "Abdi Rahman" equals "Abdirahman". */
export interface ComparableName {
  given: Word;
  family: Word;
  words: string[];
}

function toWord(text: string): Word {
  let sound = text.replace(ETHIOPIC_VARIANT_PATTERN, (letter) =>
    ETHIOPIC_STANDARD.charAt(ETHIOPIC_VARIANTS.indexOf(letter)),
  );
  for (const [pattern, replacement] of SOUND_SPELLINGS) sound = sound.replace(pattern, replacement);
  return { text, sound };
}

export function toComparableName({ givenName, familyName }: PatientName): ComparableName {
  const givenWords = normalizeSearchText(givenName).split(' ');
  const familyWords = normalizeSearchText(familyName).split(' ');
  return {
    given: toWord(givenWords.join('')),
    family: toWord(familyWords.join('')),
    words: [...givenWords, ...familyWords],
  };
}

/** Two adjacent letters in the wrong order count as one edit. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  if (editCount !== 2) return editCount;
  const index = first.split('').findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  const transposed =
    first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2);
  return transposed === second ? 1 : 2;
}

function getEditLimit(first: string, second: string): number {
  if (Math.max(first.length, second.length) < MIN_LENGTH_FOR_ONE_EDIT) return 0;
  return Math.min(first.length, second.length) >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
}

function isSimilarWord(first: Word, second: Word): boolean {
  return (
    countEdits(first.text, second.text) <= getEditLimit(first.text, second.text) ||
    countEdits(first.sound, second.sound) <= getEditLimit(first.sound, second.sound)
  );
}

/** True when each word of the first list is similar to a different one of `otherWords`. */
function hasCounterparts([word, ...remainingWords]: Word[], otherWords: Word[]): boolean {
  if (word === undefined) return true;
  return otherWords.some(
    (otherWord) =>
      isSimilarWord(word, otherWord) &&
      hasCounterparts(
        remainingWords,
        otherWords.filter((unusedWord) => unusedWord !== otherWord),
      ),
  );
}

/** Relatives share the family name, so a looser match on it does not confuse them. */
function hasMisspelledFamilyName(entered: ComparableName, { given, family }: ComparableName): boolean {
  const editLimit = family.text.length >= MIN_FAMILY_NAME_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const isMatch = (first: Word, second: Word): boolean =>
    first.text === given.text && countEdits(second.text, family.text) <= editLimit;
  return isMatch(entered.given, entered.family) || isMatch(entered.family, entered.given);
}

function differsByMiddleName(words: string[], otherWords: string[]): boolean {
  const [shorter, longer] = words.length <= otherWords.length ? [words, otherWords] : [otherWords, words];
  return (
    longer.length > 2 &&
    longer.length <= MAX_WORD_COUNT &&
    hasCounterparts(shorter.map(toWord), longer.map(toWord))
  );
}

/** Compares name by name, in either order, so a shared family name alone is never enough. */
export function isSimilarName(entered: ComparableName, existing: ComparableName): boolean {
  return (
    hasCounterparts([entered.given, entered.family], [existing.given, existing.family]) ||
    hasMisspelledFamilyName(entered, existing) ||
    differsByMiddleName(entered.words, existing.words)
  );
}

export function isSameName(first: ComparableName, second: ComparableName): boolean {
  const sortNames = ({ given, family }: ComparableName): string => [given.text, family.text].sort().join(' ');
  return sortNames(first) === sortNames(second);
}
