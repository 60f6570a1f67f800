import { readFile } from 'node:fs/promises';

import { createChw, createOrganization } from '@/dev/api/accounts';
import { pushRecords } from '@/dev/api/records';
import { API_URL } from '@/e2e/support/addresses';
import { buildPatient } from '@/test/factories';

import { defineScene } from './scene';

const A4_SIZE = { width: 794, height: 1123 };

defineScene('referral list and detail', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.referrals'));
  await capture('referrals-open');
  await page.getByRole('button', { name: 'Kevin Onyango' }).first().click();
  await capture('referral-incoming');
  await phone.getButton(t('common.back')).click();

  await page.getByRole('button', { name: 'Grace Wanjiru' }).first().click();
  await capture('referral-detail', { height: 1150 });
  await phone.getButton(t('referrals.markReceived')).click();
  await capture('referral-confirm');
  await phone.getButton(t('common.notNow')).click();
  await phone.getButton(t('referrals.cancel')).click();
  await phone.getButton(t('referrals.cancel')).click();
  await capture('referral-cancel');
  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('common.back')).click();

  await page.getByRole('radio', { name: t('referrals.closed') }).click();
  await capture('referrals-closed');
  await page.getByRole('button', { name: 'Émile Ndayishimiye' }).first().click();
  await capture('referral-cancelled', { height: 950 });
});

defineScene('referral slip', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.referrals'));
  await page.getByRole('button', { name: 'Baraka Otieno' }).first().click();
  await page.getByRole('button', { name: t('referrals.slip.title') }).click();
  await capture('referral-slip', { height: 950 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.getButton(t('referrals.slip.print')).click(),
  ]);
  await page.setViewportSize(A4_SIZE);
  await page.setContent(await readFile(await download.path(), 'utf8'));
  await page.addStyleTag({ content: 'body { margin: 12mm }' });
  await capture('referral-slip-printed', { height: A4_SIZE.height });
});

defineScene('referral form', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.referrals'));
  await phone.getButton(t('referrals.new')).click();
  await phone.getField(t('patients.search')).fill('Grace Wanjiru');
  await page.getByRole('button', { name: 'Grace Wanjiru' }).first().click();
  await capture('referral-form', { height: 950 });
  await phone.getButton(t('referrals.create')).click();
  await capture('referral-form-errors', { height: 950 });
});

defineScene('referral without a facility', null, async ({ phone, page, t, capture }) => {
  const chw = await createChw(await createOrganization(API_URL));
  const patient = buildPatient({ shortCode: null, version: 0, assignedChwId: chw.session.user.id });
  await pushRecords(chw, { patient: [patient] });
  await phone.signIn(chw);
  await phone.openTab(t('navigation.referrals'));
  await phone.getButton(t('referrals.new')).click();
  await page.getByRole('button', { name: patient.familyName }).click();
  await capture('referral-no-facility');
});
