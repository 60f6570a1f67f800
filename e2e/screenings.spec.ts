import { pullRecords } from '@/dev/api/records';

import { expect, test } from './support/fixtures';
import { ADULT_NAME, createPatient, openPatient } from './support/patients';
import type { Phone } from './support/Phone';
import { denyDangerSigns, enterBloodPressure } from './support/screenings';
import { waitForStoredText } from './support/storage';
import { startTapCounter } from './support/taps';

async function openScreeningForm(phone: Phone) {
  await phone.getButton(phone.t('today.screen')).click();
  await openPatient(phone, ADULT_NAME);
}

async function openAdultMeasurements(phone: Phone) {
  await openScreeningForm(phone);
  await phone.getRow(phone.t('screenings.templates.general_adult')).click();
  await denyDangerSigns(phone);
}

test.beforeEach(({ chw }) => createPatient(chw));

test('Acceptance check 6: BMI and red flag', async ({ chw, openSignedInPhone }) => {
  const phone = await openSignedInPhone(chw);
  const { page, t } = phone;
  await openAdultMeasurements(phone);

  await phone.getField(t('screenings.fields.weightKg')).fill('70');
  await phone.getField(t('screenings.fields.heightM')).fill('1.75');
  await expect(phone.getText(/^22\.9$/)).toBeVisible();
  await phone.getField(t('screenings.fields.systolicBp')).fill('170');

  await expect(page.getByRole('alert')).toContainText(t('screenings.findings.veryHighBloodPressure'));
  await expect(phone.getButton(t('screenings.referralPrompt'))).toBeVisible();
});

test('saving a blood pressure from Today takes 8 taps', async ({ chw, openSignedInPhone }) => {
  const phone = await openSignedInPhone(chw);
  const { page, t } = phone;
  const getTapCount = await startTapCounter(phone);

  await phone.getButton(t('today.screen')).click();
  await expect(phone.getField(t('patients.search'))).toBeFocused();
  await page.keyboard.type('Kamau');
  await phone.getRow(ADULT_NAME).click();
  await phone.getRow(t('screenings.suggested')).click();
  await denyDangerSigns(phone);
  await phone.getField(t('screenings.fields.systolicBp')).click();
  await page.keyboard.type('124');
  await phone.getField(t('screenings.fields.diastolicBp')).click();
  await page.keyboard.type('78');
  await phone.getButton(t('common.save')).click();

  await expect
    .poll(async () => (await pullRecords(chw)).screening)
    .toMatchObject([{ values: { systolicBp: 124, diastolicBp: 78 } }]);
  expect(await getTapCount()).toBe(8);
});

test('a half-filled screening survives a restart', async ({ chw, openSignedInPhone }) => {
  const phone = await openSignedInPhone(chw);
  await openAdultMeasurements(phone);
  await enterBloodPressure(phone, 138, 86);
  await waitForStoredText(phone, '"diastolicBp":"86"');

  await phone.restart();
  await openScreeningForm(phone);

  await expect(phone.getField(phone.t('screenings.fields.systolicBp'))).toHaveValue('138');
  await expect(phone.getField(phone.t('screenings.fields.diastolicBp'))).toHaveValue('86');
});
