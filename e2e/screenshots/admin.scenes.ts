import { createOrganization } from '@/dev/api/accounts';
import { API_URL } from '@/e2e/support/addresses';
import { expect } from '@/e2e/support/fixtures';

import { defineScene } from './scene';

defineScene('dashboard', 'admin', async ({ phone, t, capture }) => {
  await expect(phone.getText(t('dashboard.byChw'))).toBeVisible();
  await capture('dashboard');
  await capture('dashboard-whole', { height: 1700 });
  for (const name of ['overdueReferrals', 'unreferredScreenings', 'unsyncedChws'] as const) {
    await phone.getText(t(`dashboard.${name}`)).click();
    await capture(`dashboard-${name}`);
    await phone.getButton(t('common.back')).click();
  }
  await phone.getButton(t('common.seeAll')).click();
  await capture('dashboard-by-chw');
  await phone.getButton(t('common.back')).click();
  await phone.goOffline();
  await capture('dashboard-offline', { height: 1700 });
});

defineScene('CHWs', 'admin', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.chws'));
  await expect(phone.getText('Faith Akinyi')).toBeVisible();
  await capture('chws');
  await phone.getText('Faith Akinyi').click();
  await capture('invite-actions');
  await phone.getButton(t('common.close')).click();

  await page.getByRole('button', { name: 'David Mutua' }).click();
  await expect(phone.getText(t('progress.screeningsPerDay')).last()).toBeVisible();
  await capture('chw-detail', { height: 1500 });
  await phone.getButton(t('chws.deactivate')).click();
  await capture('chw-deactivation-guard');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('chws.reassign')).click();
  await page.getByRole('radio', { name: t('chws.chosenPatients') }).click();
  await page.getByRole('checkbox').first().click();
  await capture('reassign');
});

defineScene('activity, exports and facilities', 'admin', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.activity'));
  await capture('activity');
  await phone.getButton(t('activity.date')).click();
  await capture('activity-filtered');

  await phone.openTab(t('navigation.more'));
  await capture('more-admin');
  await phone.getButton(t('settings.export')).click();
  await capture('export');
  await phone.getButton(t('common.back')).click();

  await phone.getButton(t('settings.facilities')).click();
  await capture('facilities');
  await page.getByRole('button', { name: 'Rabuor Health Centre' }).click();
  await capture('facility-form');
});

defineScene('a new organization', null, async ({ phone, page, t, capture }) => {
  await phone.signIn(await createOrganization(API_URL));
  await expect(phone.getText(t('dashboard.getStarted'))).toBeVisible();
  await capture('dashboard-empty');
  await phone.openTab(t('navigation.chws'));
  await expect(phone.getText(t('chws.empty'))).toBeVisible();
  await capture('chws-empty');

  await phone.getButton(t('chws.invite')).click();
  await phone.getField(t('chws.fullName')).fill('Faith Akinyi');
  await phone.getField(t('auth.email')).fill('faith@example.org');
  await phone.goOffline();
  await capture('invite-offline');
  await phone.goOnline();
  await phone.getButton(t('chws.sendInvite')).click();
  await expect(page.getByRole('button', { name: t('chws.shareCode') })).toBeVisible();
  await capture('invite-code');
});
