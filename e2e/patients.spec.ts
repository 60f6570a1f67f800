import { pullRecords, pushRecords } from '@/dev/api/records';
import { buildPatient } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { openPatient } from './support/patients';

test('registering a patient from Today takes 6 taps, counting the keyboard’s Next key', async ({
  chw,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await phone.signIn(chw);
  await page.evaluate(() => {
    const countTap = () =>
      (document.body.dataset.tapCount = String(Number(document.body.dataset.tapCount ?? 0) + 1));
    window.addEventListener('pointerdown', countTap, true);
    window.addEventListener('keydown', ({ key }) => key === 'Enter' && countTap(), true);
  });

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
  await expect(page.locator('body')).toHaveAttribute('data-tap-count', '6');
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
