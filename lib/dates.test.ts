import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

describe('calendar dates', () => {
  it.each([0, 23])('keep the local date at hour %d', (hour) => {
    expect(toCalendarDate(new Date(2026, 0, 12, hour, 30))).toBe('2026-01-12');
  });

  it('parse to local midnight', () => {
    expect(parseCalendarDate('2026-01-12')).toEqual(new Date(2026, 0, 12));
  });

  it('add days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('clamp an added month to its last day', () => {
    expect(addCalendarMonths('2026-01-31', 1)).toBe('2026-02-28');
  });

  it('count days backwards as negative', () => {
    expect(countDaysBetween('2026-01-12', '2025-12-31')).toBe(-12);
  });

  it.each([
    ['2026-01-12', true],
    ['2026-02-30', false],
    ['2026-1-2', false],
    ['2026-01-12T00:00', false],
  ])('isCalendarDate(%s) is %s', (text, expected) => expect(isCalendarDate(text)).toBe(expected));
});
