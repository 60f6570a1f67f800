import { and, eq, sql, type SQL } from 'drizzle-orm';

import { patients } from '@/lib/db/schema';
import type { Patient } from '@/lib/records';

/** Letters that Unicode does not decompose, and the letter that a plain keyboard types for each. */
const PLAIN_LETTERS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  đ: 'd',
  ɛ: 'e',
  ǝ: 'e',
  ə: 'e',
  ƒ: 'f',
  ɣ: 'g',
  ɩ: 'i',
  ı: 'i',
  ƙ: 'k',
  ŋ: 'n',
  ɲ: 'n',
  ɔ: 'o',
  ø: 'o',
  ʋ: 'v',
  ƴ: 'y',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};
const COMBINING_MARKS = /[\u0300-\u036f\u1dc0-\u1dff]/g;
const APOSTROPHES_AND_ZERO_WIDTH = /['`\u2018\u2019\u02bc\u200b-\u200f]/g;
const SEPARATORS = /[\s\-\u2010-\u2015.,\u1361]+/g;
const SHORT_CODE_NUMBER = /(?:^| )(?:pt ?)?(\d+)(?= |$)/;

/** Lowercases `text`, removes accents and apostrophes, and separates words with single spaces. */
export function normalizeSearchText(text: string): string {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES_AND_ZERO_WIDTH, '');
  return Array.from(letters, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .join('')
    .replace(SEPARATORS, ' ')
    .trim();
}

function parseShortCodeNumber(normalizedText: string): number | null {
  const match = SHORT_CODE_NUMBER.exec(normalizedText);
  return match ? Number(match[1]) : null;
}

export function getSearchColumns(patient: Patient): { searchName: string; shortCodeNumber: number | null } {
  return {
    searchName: normalizeSearchText(`${patient.givenName} ${patient.familyName}`),
    shortCodeNumber: parseShortCodeNumber(normalizeSearchText(patient.shortCode ?? '')),
  };
}

/**
 * Builds the condition for a patient search: every word of `query` occurs in the name, in any order,
 * and a number (`42`, `pt-42`) is the patient's ID. Returns undefined for a blank `query`.
 */
export function buildPatientSearchCondition(query: string): SQL | undefined {
  const text = normalizeSearchText(query);
  const containsWords = (words: string): SQL | undefined =>
    and(
      ...words
        .split(' ')
        .filter(Boolean)
        .map((word) => sql`instr(${patients.searchName}, ${word}) > 0`),
    );
  const shortCodeNumber = parseShortCodeNumber(text);
  if (shortCodeNumber === null) return containsWords(text);

  const matchesId = and(
    eq(patients.shortCodeNumber, shortCodeNumber),
    containsWords(text.replace(SHORT_CODE_NUMBER, ' ')),
  );
  return sql`(${matchesId} or ${containsWords(text)})`;
}
