import { generateEmail } from '@/dev/api/accounts';
import { TEST_PASSWORD } from '@/dev/testLogins';

import { waitForCodeMail } from './inbox';
import type { Phone } from './Phone';

const CHW_NAME = 'Naomi Wekesa';

/** Goes from Welcome through the Create organization form. */
export async function registerOrganization(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.getButton(t('common.continue')).click();
  await phone.getRow(t('auth.createOrganization')).click();
  await phone.getField(t('auth.organizationName')).fill('Riverside Health');
  await phone.getRow(t('auth.country')).click();
  await phone.getField(t('common.search')).fill('Kenya');
  await phone.chooseOption('Kenya');
  await phone.getField(t('auth.fullName')).fill('Ruth Chebet');
  await phone.getField(t('auth.email')).fill(generateEmail());
  await phone.getField(t('auth.password')).fill(TEST_PASSWORD);
  await phone.getButton(t('auth.createOrganization')).click();
}

/** Invites a CHW from the Dashboard of an organization that has none, and returns the mailed code. */
export async function inviteFirstChw(phone: Phone): Promise<string> {
  const { t } = phone;
  const email = generateEmail();
  await phone.getRow(t('chws.invite')).click();
  await phone.getField(t('chws.fullName')).fill(CHW_NAME);
  await phone.getField(t('auth.email')).fill(email);
  await phone.getButton(t('chws.sendInvite')).click();
  const { code } = await waitForCodeMail(email, 'invite');
  await phone.getButton(t('common.done')).click();
  return code;
}

/** Goes from Welcome through the Accept invite form, and returns after the first download. */
export async function acceptInvite(phone: Phone, code: string): Promise<void> {
  const { t } = phone;
  await phone.getButton(t('common.continue')).click();
  await phone.getRow(t('auth.acceptInvite')).click();
  await phone.getField(t('auth.inviteCode')).fill(code);
  await phone.getField(t('auth.fullName')).fill(CHW_NAME);
  await phone.getField(t('auth.password')).fill(TEST_PASSWORD);
  await Promise.all([phone.waitForPull(), phone.getButton(t('auth.join')).click()]);
}
