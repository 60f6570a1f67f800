import { expect } from '@/e2e/support/fixtures';

import { defineScene } from './scene';

defineScene('signing in', null, async ({ phone, page, t, capture }) => {
  await expect(phone.getButton(t('common.continue'))).toBeVisible();
  await capture('welcome');
  await phone.getButton(t('common.continue')).click();
  await phone.getField(t('auth.email')).fill('nobody@example.org');
  await phone.getField(t('auth.password')).fill('wrong password');
  await capture('sign-in');
  await phone.getButton(t('auth.signIn')).click();
  await expect(phone.getText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('sign-in-refused');

  await phone.getButton(t('auth.forgotPassword')).click();
  await capture('forgot-password');
  await phone.getText(t('auth.haveCodeHint')).click();
  await capture('reset-password');
  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('common.back')).click();

  await phone.getText(t('auth.acceptInviteHint')).click();
  await capture('accept-invite');
  await phone.getButton(t('common.back')).click();

  await phone.getText(t('auth.createOrganizationHint')).click();
  await phone.getButton(t('auth.createOrganization')).click();
  await capture('create-organization-errors');
  await page.getByRole('button', { name: t('auth.country') }).click();
  await capture('country-picker');
});
