import type { Account } from '@/dev/api/accounts';
import { pushRecords } from '@/dev/api/records';
import type { Screening } from '@/lib/records';
import { buildScreening } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { ADULT_INPUT, createPatient } from './support/patients';

/** One more than the default of the server's EXPORT_INLINE_ROW_LIMIT. */
const LARGE_ROW_COUNT = 5_001;
const DAY_MS = 86_400_000;

/** Pushes one screening for each of `agesInDays`, all for one patient. */
async function createScreenings(chw: Account, agesInDays: number[]): Promise<Screening[]> {
  const patient = await createPatient(chw);
  const screenings = agesInDays.map((dayCount) =>
    buildScreening({
      patientId: patient.id,
      performedAt: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
    }),
  );
  await pushRecords(chw, { screening: screenings });
  return screenings;
}

function listDataRows(csvText: string): string[] {
  return csvText.trimEnd().split('\n').slice(1);
}

test('Acceptance check 11: CSV export', async ({ admin, chw, openSignedInPhone }) => {
  const [olderScreening, newerScreening] = await createScreenings(chw, [20, 1, 40]);
  const phone = await openSignedInPhone(admin);
  const { t } = phone;
  await phone.getButton(t('settings.export')).click();
  await phone.chooseOption(t('progress.screeningsDone'));
  await phone.chooseOption(t('common.dayCount', { count: 30 }));
  await phone.chooseOption(t('exports.csv'));

  const csvText = await phone.readSharedFile(() => phone.getButton(t('exports.submit')).click());

  expect(listDataRows(csvText)).toEqual([
    expect.stringContaining(olderScreening!.id),
    expect.stringContaining(newerScreening!.id),
  ]);
  expect(csvText).toContain(ADULT_INPUT.familyName);
  await phone.goBack();
  await phone.openTab(t('navigation.activity'));
  const user = admin.session.user.fullName;
  await expect(phone.getText(t('activity.sentences.export.screenings', { user }))).toBeVisible();
});

test('a large export shows its progress, then shares every row', async ({
  admin,
  chw,
  openSignedInPhone,
}) => {
  await createScreenings(chw, Array(LARGE_ROW_COUNT).fill(1));
  const phone = await openSignedInPhone(admin);
  const { page, t } = phone;
  // The status polls are held, so that a fast worker cannot finish before the progress is asserted.
  let releasePolls = () => {};
  const release = new Promise<void>((resolve) => (releasePolls = resolve));
  await page.route('**/exports/*', (route) => release.then(() => route.continue()));
  await phone.getButton(t('settings.export')).click();

  await phone.getButton(t('exports.submit')).click();

  await expect(page.getByRole('progressbar', { name: t('exports.preparing') })).toBeVisible();
  releasePolls();
  const csvText = await phone.readSharedFile(() => phone.getButton(t('common.share')).click());
  expect(listDataRows(csvText)).toHaveLength(LARGE_ROW_COUNT);
});
