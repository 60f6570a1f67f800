import { getAge, getAgeInDays, getAgeInMonths, getAgeInYears, toAgeFields } from './age';

describe('age', () => {
  it.each([
    ['2026-01-12', 4],
    ['2027-01-11', 4],
    ['2027-01-12', 5],
  ])('estimated as 4 years on 2026-01-12 is, on %s, %d', (date, expected) => {
    const age = getAge(toAgeFields({ unit: 'years', yearCount: 4 }, '2026-01-12'));
    expect(getAgeInYears(age, date)).toBe(expected);
  });

  it('given in months is an approximate date of birth', () => {
    expect(getAge(toAgeFields({ unit: 'months', monthCount: 7 }, '2026-01-12'))).toEqual({
      precision: 'approximate',
      birthDate: '2025-06-12',
    });
  });

  it.each(['2026-03-31', '2028-02-29'])('reads back as entered on %s', (today) => {
    expect(getAgeInMonths(getAge(toAgeFields({ unit: 'months', monthCount: 13 }, today)), today)).toBe(13);
  });

  it.each([
    ['2026-02-27', 0],
    ['2026-02-28', 1],
  ])('of a child born on 31 January is, on %s, %d months', (date, expected) => {
    expect(getAgeInMonths({ precision: 'exact', birthDate: '2026-01-31' }, date)).toBe(expected);
  });

  it('is 0 on a phone whose clock precedes the birth', () => {
    const age = { precision: 'exact', birthDate: '2026-01-31' } as const;
    expect([getAgeInDays(age, '1970-01-01'), getAgeInMonths(age, '1970-01-01')]).toEqual([0, 0]);
  });
});
