import { createChw, createInvite, signIn, type Account } from '@/dev/api/accounts';
import { pullRecords } from '@/dev/api/records';

import { acceptInvite, inviteFirstChw, registerOrganization } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { CODE_PATTERN, waitForCodeMail } from './support/inbox';
import { openChw } from './support/navigation';
import { createPatient } from './support/patients';
import type { Phone } from './support/Phone';

const NEW_PASSWORD = 'sunrise-over-rabuor';

async function openForgotPassword(phone: Phone, email: string) {
  await phone.getButton(phone.t('common.continue')).click();
  await phone.getField(phone.t('auth.email')).fill(email);
  await phone.getButton(phone.t('auth.forgotPassword')).click();
}

async function submitNewPassword(phone: Phone, code: string) {
  await phone.getField(phone.t('auth.resetCode')).fill(code);
  await phone.getField(phone.t('auth.newPassword')).fill(NEW_PASSWORD);
  await phone.getButton(phone.t('auth.changePassword')).click();
}

async function expectPasswordReset(phone: Phone, { email, userId }: Account) {
  await expect(phone.getText(phone.t('today.empty'))).toBeVisible();
  expect(await signIn(API_URL, { email, password: NEW_PASSWORD })).toMatchObject({ userId });
}

test('Acceptance check 3: create organization', async ({ openPhone }) => {
  const phone = await openPhone();

  await registerOrganization(phone);

  await expect(phone.page.getByRole('heading', { name: phone.t('navigation.dashboard') })).toBeVisible();
  await expect(phone.getText(phone.t('progress.empty'))).toBeVisible();
});

test('Acceptance check 4: invite CHW', async ({ admin, openPhone, openSignedInPhone }) => {
  const code = await inviteFirstChw(await openSignedInPhone(admin));
  const chwPhone = await openPhone();

  await acceptInvite(chwPhone, code);

  await expect(chwPhone.getText(chwPhone.t('today.empty'))).toBeVisible();
  await expect(chwPhone.getRow(chwPhone.t('patients.registerFirst'))).toBeVisible();
});

test('Acceptance check 12: deactivation guard', async ({ admin, chw, openSignedInPhone }) => {
  const name = chw.session.user.fullName;
  const patient = await createPatient(chw);
  const recipient = await createChw(admin, { fullName: 'David Odhiambo' });
  const phone = await openSignedInPhone(admin);
  const { t } = phone;
  await openChw(phone, name);

  await phone.getButton(t('chws.deactivate')).click();

  await expect(phone.getText(t('chws.reassignFirstMessage', { name, count: 1 }))).toBeVisible();
  await phone.pressInDialog(t('chws.reassign'));
  await phone.getRow(t('chws.reassignTo')).click();
  await phone.chooseOption('David Odhiambo');
  await phone.getButton(t('chws.reassignCount', { count: 1 })).click();
  await phone.pressInDialog(t('chws.deactivate'));
  await expect(phone.getButton(t('chws.reactivate'))).toBeVisible();
  expect((await pullRecords(recipient)).patient).toMatchObject([{ id: patient.id }]);
});

test('the link in the invite mail opens Accept invite with the code', async ({ admin, openPhone }) => {
  const invite = await createInvite(admin);
  const { link } = await waitForCodeMail(invite.email, 'invite');
  const phone = await openPhone();

  await phone.openLink(link);

  await expect(phone.getField(phone.t('auth.inviteCode'))).toHaveValue(invite.code);
});

test('a mailed code replaces a forgotten password', async ({ chw, openPhone }) => {
  const phone = await openPhone();
  await openForgotPassword(phone, chw.email);
  await phone.getButton(phone.t('auth.sendCode')).click();
  const { code } = await waitForCodeMail(chw.email, 'reset-password');

  await submitNewPassword(phone, code);

  await expectPasswordReset(phone, chw);
});

test('a code from the admin replaces a forgotten password', async ({
  admin,
  chw,
  openPhone,
  openSignedInPhone,
}) => {
  const adminPhone = await openSignedInPhone(admin);
  await openChw(adminPhone, chw.session.user.fullName);
  await adminPhone.getRow(adminPhone.t('chws.resetCode')).click();
  const code = await adminPhone.getText(CODE_PATTERN).innerText();
  const chwPhone = await openPhone();
  await openForgotPassword(chwPhone, chw.email);
  await chwPhone.getRow(chwPhone.t('auth.haveCode')).click();

  await submitNewPassword(chwPhone, code);

  await expectPasswordReset(chwPhone, chw);
});
