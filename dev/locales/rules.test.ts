import { findCatalogProblems, findUnusedKeys } from './rules';

const ENGLISH = {
  greeting: 'Good morning, dear {{name}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
const SWAHILI = { greeting: 'Habari, {{name}}', days_one: 'Siku {{count}}', days_other: 'Siku {{count}}' };

test.each([
  ['a complete catalog', {}, []],
  ['a missing key', { greeting: '' }, ['greeting is missing']],
  [
    'a renamed placeholder',
    { greeting: 'Habari, {{jina}}' },
    ['greeting must have the placeholders "{{name}}"'],
  ],
  ['an English copy', { greeting: ENGLISH.greeting }, ['greeting is a copy of the English']],
  [
    'a plural form that the language lacks',
    { days_few: 'Siku {{count}}' },
    ['days_few is not a key of this language'],
  ],
])('%s', (_title, changes, expectedProblems) => {
  expect(findCatalogProblems({ ...SWAHILI, ...changes }, ENGLISH, 'sw')).toEqual(expectedProblems);
});

test('a plural form that the language needs is required', () => {
  expect(findCatalogProblems(SWAHILI, ENGLISH, 'fr')).toEqual(['days_many is missing']);
});

test('a key that no source quotes or can build is unused', () => {
  const english = { 'a.quoted_one': '', 'a.built': '', 'a.stale': '' };
  expect(findUnusedKeys(english, "t('a.quoted'); const name = 'built'; t(`a.${name}`)")).toEqual(['a.stale']);
});
