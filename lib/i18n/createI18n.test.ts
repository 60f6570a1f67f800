import { getCldrCode, LANGUAGES } from './languages';

// Hermes has neither, and the polyfill reads them when it loads.
Object.assign(Intl, { Locale: undefined, PluralRules: undefined });
const { createI18n } = jest.requireActual<typeof import('./createI18n')>('./createI18n');

test.each(LANGUAGES)('%s has its own plural rules with only the Intl that Hermes has', (language) => {
  const code = getCldrCode(language);
  expect(new Intl.PluralRules(code).resolvedOptions().locale).toBe(code);
});

test('a string missing from a language falls back to English', () => {
  const i18n = createI18n('sw');
  i18n.removeResourceBundle('sw', 'translation');
  expect(i18n.t('common.save')).toBe('Save');
});

test('only the language in use and English are loaded', () => {
  expect(Object.keys(createI18n('am').store.data).sort()).toEqual(['am', 'en']);
});
