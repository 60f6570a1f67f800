import { pullRecords, pushRecords } from '@/dev/api/records';
import { buildPatient } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { ADULT_INPUT, fillRegistration, openPatient } from './support/patients';
import { startTapCounter } from './support/taps';

test('Acceptance check 5: consent required', async ({ chw, openSignedInPhone }) => {
  const phone = await openSignedInPhone(chw);
  const { page, t } = phone;
  await fillRegistration(phone, ADULT_INPUT);

  await phone.getButton(t('common.save')).click();

  await expect(page.getByRole('alert')).toContainText(t('errors.consent_required'));
  await phone.goBack();
  await phone.pressInDialog(t('common.discard'));
  await expect(phone.getRow(t('patients.registerFirst'))).toBeVisible();
});

test('registering a patient from Today takes 6 taps, counting the keyboard’s Next key', async ({
  chw,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await phone.signIn(chw);
  const getTapCount = await startTapCounter(phone);

  await phone.getButton(t('today.register')).click();
  await expect(phone.getField(t('patients.givenName'))).toBeFocused();
  await page.keyboard.type('Halima');
  await page.keyboard.press('Enter');
  await expect(phone.getField(t('patients.familyName'))).toBeFocused();
  await page.keyboard.type('Yusuf');
  await page.getByRole('radio', { name: t('patients.sexes.female') }).click();
  await phone.getField(t('patients.ageInYears')).click();
  await page.keyboard.type('26');
  await page.getByRole('checkbox').click();
  await phone.getButton(t('common.save')).click();

  await expect(page.getByRole('heading', { name: 'Halima Yusuf' })).toBeVisible();
  expect(await getTapCount()).toBe(6);
});

test('a phone number typed with separators reaches the server as digits', async ({ chw, openPhone }) => {
  await pushRecords(chw, { patient: [buildPatient({ assignedChwId: chw.userId, version: 0 })] });
  const phone = await openPhone();
  await phone.signIn(chw);
  await phone.openTab(phone.t('navigation.patients'));
  await openPatient(phone, 'Amina Okoro');

  await phone.getButton(phone.t('common.edit')).click();
  await phone.getField(phone.t('patients.phone')).fill('+254 (700) 000-042');
  await phone.getButton(phone.t('common.save')).click();

  await expect.poll(async () => (await pullRecords(chw)).patient[0]?.phone).toBe('+254700000042');
});

test('scrolling the list reaches patients beyond the first page', async ({ chw, openPhone }) => {
  const patients = Array.from({ length: 120 }, (_, index) =>
    buildPatient({ familyName: `Okoro ${100 + index}`, assignedChwId: chw.userId, version: 0 }),
  );
  await pushRecords(chw, { patient: patients });
  const phone = await openPhone();
  await phone.signIn(chw);
  await phone.openTab(phone.t('navigation.patients'));
  await phone.page.getByRole('button', { name: 'Amina Okoro 100' }).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    expect(await phone.page.getByRole('button', { name: 'Amina Okoro 219' }).isVisible()).toBe(true);
  }).toPass();
});
