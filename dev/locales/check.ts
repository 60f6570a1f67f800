// Checks the app's and the server's strings. Usage: tsx dev/locales/check.ts [language...]
import { existsSync, globSync, readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/i18n/languages';

import { findCatalogProblems, findUnusedKeys, flattenMessages, type Catalog } from './rules';

const APP_FONTS = 'assets/fonts/*.ttf';
const CATALOGS = [
  { directory: 'locales', fonts: APP_FONTS },
  { directory: 'server/hodi/locales' },
  { directory: 'server/hodi/locales/reports', fonts: 'server/hodi/exports/**/*.ttf' },
];
const SOURCE_PATTERNS = [
  '{app,components,hooks,lib}/**/!(*.test).{ts,tsx}',
  'server/hodi/screenings/templates/*.json',
  'server/hodi/**/*.py',
];

function readCatalog(path: string): Catalog {
  return existsSync(path) ? flattenMessages(JSON.parse(readFileSync(path, 'utf8'))) : {};
}

function findMissingGlyphs(texts: string[], fontPattern: string): string[] {
  const characters = [...new Set(texts.join('').replaceAll('\n', ''))];
  return globSync(fontPattern).flatMap((path) => {
    const font = createFont(readFileSync(path)) as Font;
    const missing = characters.filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
    return missing.map((character) => `${path} cannot draw "${character}"`);
  });
}

function findLanguageProblems(language: Language): string[] {
  const cldrTexts = Object.values(readCatalog(`locales/cldr/${language}.json`));
  const catalogProblems = CATALOGS.flatMap(({ directory, fonts }) => {
    const path = `${directory}/${language}.json`;
    const catalog = readCatalog(path);
    return [
      ...findCatalogProblems(catalog, readCatalog(`${directory}/en.json`), language),
      ...(fonts ? findMissingGlyphs(Object.values(catalog), fonts) : []),
    ].map((problem) => `${path}: ${problem}`);
  });
  return [...catalogProblems, ...findMissingGlyphs([LANGUAGE_NAMES[language], ...cldrTexts], APP_FONTS)];
}

const requestedLanguages = process.argv.slice(2);
const languages = LANGUAGES.filter(
  (language) => requestedLanguages.length === 0 || requestedLanguages.includes(language),
);
const sourceText = globSync(SOURCE_PATTERNS)
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');
const problems = [
  ...languages.flatMap(findLanguageProblems),
  ...findUnusedKeys(readCatalog('locales/en.json'), sourceText).map(
    (key) => `locales/en.json: ${key} is unused`,
  ),
];

console.log(
  problems.length > 0 ? problems.join('\n') : `The strings of ${languages.length} languages are complete.`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
