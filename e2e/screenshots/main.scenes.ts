import { TEST_LOGINS } from '@/dev/testLogins';
import { expect } from '@/e2e/support/fixtures';
import { openPatient } from '@/e2e/support/patients';
import { denyDangerSigns, enterBloodPressure, startScreening } from '@/e2e/support/screenings';

import { defineScene } from './scene';

// A short tour for checking many languages and widths: `npm run screenshots -- main.scenes`.

defineScene('main screens of a CHW', null, async ({ phone, t, capture }) => {
  await expect(phone.getButton(t('common.continue'))).toBeVisible();
  await capture('main-welcome');
  await phone.signIn(TEST_LOGINS.chw);
  await expect(phone.getText(t('today.suggestions.title'))).toBeVisible();
  await capture('main-today');
  await phone.getButton(t('today.register')).click();
  await capture('main-register');
  await phone.goBack();

  await phone.openTab(t('navigation.more'));
  await capture('main-more');
  await phone.openTab(t('navigation.referrals'));
  await capture('main-referrals');
  await phone.getRow('Grace Wanjiru').first().click();
  await capture('main-referral-detail');
  await phone.goBack();

  await phone.openTab(t('navigation.patients'));
  await capture('main-patients');
  await phone.goOffline();
  await openPatient(phone, 'Baraka Otieno');
  await startScreening(phone, 'child_under_5');
  await capture('main-child-danger-signs');
  await phone.goBack(); // To the choice of form.
  await phone.goBack(); // To the patient.
  await phone.goBack();

  await openPatient(phone, 'Grace Wanjiru');
  await capture('main-patient');
  await startScreening(phone, 'general_adult');
  await denyDangerSigns(phone);
  await phone.getField(t('screenings.fields.weightKg')).fill('70');
  await phone.getField(t('screenings.fields.heightM')).fill('1.75');
  await enterBloodPressure(phone, 170, 96);
  const referButton = phone.getButton(t('screenings.referralPrompt'));
  await referButton.scrollIntoViewIfNeeded();
  await capture('main-red-flag');
  await referButton.click();
  await expect(phone.getButton(t('referrals.create'))).toBeVisible();
  await capture('main-referral-form');
});

defineScene('main screens of an admin', 'admin', async ({ phone, t, capture }) => {
  await expect(phone.getText(t('dashboard.byChw')).first()).toBeVisible();
  await capture('main-dashboard');
  await phone.openTab(t('navigation.chws'));
  await expect(phone.getText('Faith Akinyi')).toBeVisible();
  await capture('main-chws');
  await phone.openTab(t('navigation.activity'));
  await capture('main-activity');
  await phone.openTab(t('navigation.more'));
  await phone.getButton(t('settings.export')).click();
  await capture('main-export');
});
