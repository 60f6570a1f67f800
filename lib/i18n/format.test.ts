import { createI18n } from './createI18n';
import { createFormatter } from './format';
import { LANGUAGES, type Language } from './languages';

const NOW = new Date(2026, 0, 12, 15, 0);

function getFormatter(language: Language) {
  return createFormatter(language, createI18n(language).t, () => NOW);
}

test.each([
  ['en', '1,486.5'],
  ['fr', '1\u202f486,5'],
  ['wo', '1.486,5'],
] as const)('%s writes 1486.5 as %s', (language, expected) => {
  expect(getFormatter(language).formatNumber(1486.5)).toBe(expected);
});

test('a whole number keeps the requested decimal', () => {
  expect(getFormatter('en').formatNumber(23, 1)).toBe('23.0');
});

test("a number inside a message uses the language's separators", () => {
  expect(createI18n('fr').t('common.fraction', { part: 1.5, total: 2 })).toContain('1,5');
});

test.each([
  ['2026-01-12', 'Today'],
  ['2026-01-11', 'Yesterday'],
  ['2026-01-13', 'Tomorrow'],
  ['2026-01-14', '14 January'],
  ['2025-12-09', '9 December 2025'],
])('the day %s reads "%s"', (date, expected) => {
  expect(getFormatter('en').formatDay(date)).toBe(expected);
});

test.each([
  [0, 'just now'],
  [1, '1 minute ago'],
  [59, '59 minutes ago'],
  [60, '1 hour ago'],
  [9 * 24 * 60, '9 days ago'],
])('%i minutes before now reads "%s"', (minuteCount, expected) => {
  const instant = new Date(NOW.getTime() - minuteCount * 60_000).toISOString();
  expect(getFormatter('en').formatTimeAgo(instant)).toBe(expected);
});

test.each(LANGUAGES)('%s has a date pattern that shows the day, year and time', (language) => {
  const instant = new Date(2025, 2, 17, 9, 14).toISOString();
  expect(getFormatter(language).formatDateTime(instant)).toMatch(/17.*2025, 09:14$/);
});
