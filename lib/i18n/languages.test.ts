import { createI18n } from './createI18n';
import { createFormatter } from './format';
import { detectLanguage } from './languages';

test.each([
  ['bm-ML', 'bm', 'zanwuye'],
  ['ak-GH', 'tw', 'Ɔpɛpɔn'],
  ['tw', 'tw', 'Ɔpɛpɔn'],
  ['pt-MZ', 'pt', 'janeiro'],
  ['sw-KE', 'sw', 'Januari'],
  ['ha-Latn-NG', 'ha', 'Janairu'],
  ['fr_SN', 'fr', 'janvier'],
  ['de-DE', 'en', 'January'],
])(
  'a device set to %s gets language %s and its month names',
  (localeTag, expectedLanguage, expectedMonth) => {
    const language = detectLanguage([localeTag]);
    const { formatFullDate } = createFormatter(language, createI18n(language).t, () => new Date());
    expect(language).toBe(expectedLanguage);
    expect(formatFullDate('2026-01-12')).toContain(expectedMonth);
  },
);

test("the device's second language is used when its first is unsupported", () => {
  expect(detectLanguage(['de-DE', 'sw-TZ'])).toBe('sw');
});
