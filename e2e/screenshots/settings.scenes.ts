import { randomUUID } from 'node:crypto';

import { createChw, createOrganization } from '@/dev/api/accounts';
import { pullRecords, pushRecords } from '@/dev/api/records';
import { API_URL } from '@/e2e/support/addresses';
import { expect } from '@/e2e/support/fixtures';
import { buildPatient } from '@/test/factories';

import { defineScene } from './scene';

defineScene('settings', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.more'));
  await capture('more');
  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('language');
  await phone.getButton(t('common.close')).click();

  await page.getByRole('button', { name: t('sync.synced') }).click();
  await capture('sync');
  await phone.getButton(t('common.back')).click();

  await page.getByRole('button', { name: 'Amina Odhiambo' }).click();
  await capture('profile');
  await phone.getButton(t('auth.changePassword')).click();
  await capture('change-password');
  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('common.back')).click();

  await phone.getButton(t('settings.signOut')).click();
  await capture('sign-out');
  await phone.getButton(t('common.cancel')).click();

  await page.getByRole('button', { name: t('lock.title') }).click();
  await capture('pin-setup');
  for (const digit of '24682468') await phone.getButton(digit).click();
  await expect(phone.getText(t('lock.title'))).toBeVisible();
  await phone.restart();
  for (const digit of '1111') await phone.getButton(digit).click();
  await capture('pin-wrong');
});

defineScene('sync problems', null, async ({ phone, page, t, capture }) => {
  const chw = await createChw(await createOrganization(API_URL));
  const patient = buildPatient({ id: randomUUID(), version: 0, assignedChwId: chw.session.user.id });
  await pushRecords(chw, { patient: [patient] });
  await phone.signIn(chw);
  await phone.goOffline();

  await phone.openTab(t('navigation.patients'));
  await page.getByRole('button', { name: 'Amina Okoro' }).click();
  await phone.getButton(t('common.edit')).click();
  await phone.getField(t('patients.phone')).fill('0700 000 001');
  await phone.getButton(t('common.save')).click();
  await expect(phone.getButton(t('common.moreActions'))).toBeVisible();
  await phone.getButton(t('common.back')).click();
  await page.getByRole('button', { name: t('sync.offline') }).click();
  await capture('sync-waiting');

  const [storedPatient] = (await pullRecords(chw)).patient ?? [];
  await pushRecords(chw, {
    patient: [{ ...storedPatient!, area: 'Ahero', updatedAt: new Date().toISOString() }],
  });
  await phone.goOnline();
  await expect(phone.getText(t('errors.version_conflict')).last()).toBeVisible();
  await capture('sync-needs-attention');
  await phone.getText(t('errors.version_conflict')).last().click();
  await capture('patient-conflict');
});
