import { getCldrCode, type Language } from '@/lib/i18n/languages';

/** Messages by dotted key. */
export type Catalog = Record<string, string>;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\s*\w+\s*\}\}/g;
/** Shorter texts, such as units and loanwords, can rightly equal the English. */
const MIN_SENTENCE_WORD_COUNT = 3;

export function flattenMessages(messages: object, prefix = ''): Catalog {
  const entries = Object.entries(messages).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenMessages(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(PLACEHOLDER))].sort().join(' ');
}

/** Returns the English catalog with the plural forms of `language`. */
function buildExpectedCatalog(english: Catalog, language: Language): Catalog {
  const { pluralCategories } = new Intl.PluralRules(getCldrCode(language)).resolvedOptions();
  const entries = Object.entries(english).flatMap(([key, text]) => {
    if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    return pluralCategories.map((category) => [`${baseKey}_${category}`, english[`${baseKey}_other`]]);
  });
  return Object.fromEntries(entries);
}

function findTextProblem(
  text: string | undefined,
  englishText: string,
  language: Language,
): string | undefined {
  if (!text?.trim()) return 'is missing';
  if (listPlaceholders(text) !== listPlaceholders(englishText))
    return `must have the placeholders "${listPlaceholders(englishText)}"`;
  if (text !== text.normalize('NFC')) return 'is not in Unicode NFC';
  const wordCount = englishText.replace(PLACEHOLDER, '').match(/[a-z]{2,}/gi)?.length ?? 0;
  if (language !== 'en' && text === englishText && wordCount >= MIN_SENTENCE_WORD_COUNT)
    return 'is a copy of the English';
}

export function findCatalogProblems(catalog: Catalog, english: Catalog, language: Language): string[] {
  const expected = buildExpectedCatalog(english, language);
  const textProblems = Object.entries(expected).flatMap(([key, englishText]) => {
    const problem = findTextProblem(catalog[key], englishText, language);
    return problem ? [`${key} ${problem}`] : [];
  });
  const extraKeys = Object.keys(catalog).filter((key) => !(key in expected));
  return [...textProblems, ...extraKeys.map((key) => `${key} is not a key of this language`)];
}

/**
 * A key is used if `sourceText` quotes it, or if it fits a template literal such as `errors.${code}`
 * and each of its variable segments occurs in `sourceText` as a word.
 */
export function findUnusedKeys(english: Catalog, sourceText: string): string[] {
  const words = new Set(sourceText.match(/\w+/g));
  const templates = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template = '']) =>
      new RegExp(
        `^${template
          .split(/\$\{[^}]*\}/)
          .map((part) => part.replace(/\W/g, '\\$&'))
          .join('(\\w+)')}$`,
      ),
  );
  const fitsTemplate = (key: string): boolean =>
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .every((segment) => words.has(segment)),
    );
  const keys = new Set(Object.keys(english).map((key) => key.replace(PLURAL_SUFFIX, '')));
  return [...keys].filter(
    (key) => !sourceText.includes(`'${key}'`) && !sourceText.includes(`"${key}"`) && !fitsTemplate(key),
  );
}
