import type { Patient } from '@/lib/records';
import { HELD_OUT_LOCALES, measureDuplicateAccuracy, type DuplicateAccuracy } from '@/test/duplicateAccuracy';
import { buildPatient } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { toAgeFields } from './age';
import { findLikelyDuplicates } from './duplicates';

const TODAY = '2026-01-12';
const MEASUREMENT_TIMEOUT_MS = 600_000;
const PHONE = '+254700000042';

function splitName(name: string) {
  const [givenName, familyName] = name.split('/');
  return { givenName, familyName };
}

function estimateYears(yearCount: number) {
  return toAgeFields({ unit: 'years', yearCount }, TODAY);
}

async function hasWarning(existing: Partial<Patient>, entered: Partial<Patient>) {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, { patient: [buildPatient(existing)] });
  return (await findLikelyDuplicates(database, buildPatient(entered), TODAY)).length > 0;
}

describe('with the same sex and age', () => {
  it.each([
    ['Grace/Wanjiru', 'wanjiro/GRACE'],
    ['Ọláyínká/Adébáyọ̀', 'Olayinka/Adebayo'],
    ['Ousmane/Diallo', 'Usman/Dialo'],
    ['Mohammed/Ali', 'Mohamed/Aly'],
    ['Abdirahman/Warsame', 'Abdi Rahman/Warsame'],
    ['Mary/Otieno', 'Mary Akinyi/Otieno'],
    ['Halima/Yusuf', 'Hailma/Yusuf'],
    ['ፀሐይ/ተስፋዬ', 'ጸሀይ/ተስፋዬ'],
  ])('%s matches %s', async (existing, entered) => {
    expect(await hasWarning(splitName(existing), splitName(entered))).toBe(true);
  });

  it.each([
    ['Taiwo/Adeyemi', 'Kehinde/Adeyemi'],
    ['Hassan/Bello', 'Hussein/Bello'],
    ['Hassana/Bello', 'Hussaina/Bello'],
    ['Mary Apiyo/Otieno', 'Mary Adongo/Otieno'],
  ])('the twins %s and %s on one phone do not match', async (existing, entered) => {
    expect(
      await hasWarning({ ...splitName(existing), phone: PHONE }, { ...splitName(entered), phone: PHONE }),
    ).toBe(false);
  });

  it('an inactive patient matches', async () => {
    expect(await hasWarning({ active: false }, {})).toBe(true);
  });
});

describe('with the same name', () => {
  it('an estimate a few years off matches', async () => {
    expect(await hasWarning(estimateYears(58), estimateYears(52))).toBe(true);
  });

  it('a distant age does not match', async () => {
    expect(await hasWarning(estimateYears(30), estimateYears(20))).toBe(false);
  });

  it('birth dates two years apart do not match', async () => {
    expect(await hasWarning({ dob: '1970-01-01' }, { dob: '1972-01-01' })).toBe(false);
  });

  it('another sex does not match', async () => {
    expect(await hasWarning({ sex: 'male' }, { sex: 'female' })).toBe(false);
  });
});

describe('with the same phone', () => {
  it('a distant age matches, with or without the country code', async () => {
    expect(
      await hasWarning({ ...estimateYears(30), phone: PHONE }, { ...estimateYears(20), phone: '0700000042' }),
    ).toBe(true);
  });

  it('a child named after a parent does not match', async () => {
    expect(
      await hasWarning({ ...estimateYears(30), phone: PHONE }, { ...estimateYears(3), phone: PHONE }),
    ).toBe(false);
  });

  it('a brother and a sister with similar names do not match', async () => {
    expect(
      await hasWarning(
        { givenName: 'Paul', sex: 'male', phone: PHONE },
        { givenName: 'Paula', phone: PHONE },
      ),
    ).toBe(false);
  });
});

describe('among 500 generated patients, averaged over the held-out name lists', () => {
  const results: DuplicateAccuracy[] = [];
  const getMean = (rate: keyof DuplicateAccuracy) =>
    results.reduce((sum, result) => sum + result[rate], 0) / results.length;

  beforeAll(async () => {
    for (const localeName of HELD_OUT_LOCALES) results.push(await measureDuplicateAccuracy(localeName, 1));
  }, MEASUREMENT_TIMEOUT_MS);

  it('at least 90% of misspelled repeats are found', () => {
    expect(getMean('foundRate')).toBeGreaterThanOrEqual(0.9);
  });

  it('under 2% of strangers get a warning', () => {
    expect(getMean('strangerWarningRate')).toBeLessThan(0.02);
  });

  it('under 2% of relatives get a warning', () => {
    expect(getMean('relativeWarningRate')).toBeLessThan(0.02);
  });
});
