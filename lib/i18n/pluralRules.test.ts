import { getCldrCode, LANGUAGES } from './languages';

// Hermes has no Intl.Locale, and the polyfill needs it for any language whose data is not loaded.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'Locale');
  jest.requireActual('./pluralRules');
});

test.each(LANGUAGES)('%s has plural rules without Intl.Locale', (language) => {
  const code = getCldrCode(language);
  expect(new Intl.PluralRules(code).resolvedOptions().locale).toBe(code);
});
