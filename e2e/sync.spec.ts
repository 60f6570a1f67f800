import { createOrganization, type Account } from '@/dev/api/accounts';
import { pullRecords } from '@/dev/api/records';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import { ADULT_INPUT, ADULT_NAME, createPatient, openPatient, registerPatient } from './support/patients';
import type { Phone } from './support/Phone';

async function editPhoneNumber(phone: Phone, phoneNumber: string) {
  await phone.openTab(phone.t('navigation.patients'));
  await openPatient(phone, ADULT_NAME);
  await phone.getButton(phone.t('common.edit')).click();
  await phone.getField(phone.t('patients.phone')).fill(phoneNumber);
  await phone.getButton(phone.t('common.save')).click();
  await expect(phone.page.getByRole('heading', { name: ADULT_NAME })).toBeVisible();
}

/** Socket.IO acknowledges a connection with a frame that starts with "40". */
async function waitForLiveConnection({ page }: Phone) {
  const socket = await page.waitForEvent('websocket', (candidate) => candidate.url().includes('/socket.io/'));
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
}

async function pullPhoneNumber(account: Account) {
  return (await pullRecords(account)).patient[0]?.phone;
}

test('Acceptance check 8: offline sync', async ({ admin, chw, openSignedInPhone }) => {
  const chwPhone = await openSignedInPhone(chw);
  const { page, t } = chwPhone;
  await chwPhone.goOffline();
  await registerPatient(chwPhone, ADULT_INPUT);
  await chwPhone.goBack();
  await chwPhone.getRow(t('sync.offlineSaved', { count: 1 })).click();
  await expect(chwPhone.getText(t('sync.waiting'))).toBeVisible();
  let pushCount = 0;
  page.on('request', (request) => request.url().endsWith('/sync/push') && pushCount++);

  await chwPhone.goOnline();

  await expect(chwPhone.getText(t('sync.allSent'))).toBeVisible();
  expect(pushCount).toBe(1);
  const adminPhone = await openSignedInPhone(admin);
  await openFromMore(adminPhone, t('navigation.patients'));
  await expect(adminPhone.getRow(ADULT_NAME)).toContainText('PT-00001');
});

test('Acceptance check 9: tenant isolation', async ({ admin, chw, openSignedInPhone }) => {
  const params = { path: { id: (await createPatient(chw)).id } };
  const otherAdmin = await createOrganization(API_URL);

  const { response, error } = await otherAdmin.client.GET('/patients/{id}', { params });

  expect(response.status).toBe(403);
  expect(error).toEqual({ code: 'forbidden', message: expect.not.stringContaining(ADULT_INPUT.familyName) });
  expect((await admin.client.GET('/patients/{id}', { params })).response.status).toBe(200);
  const phone = await openSignedInPhone(otherAdmin);
  await openFromMore(phone, phone.t('navigation.patients'));
  await expect(phone.getText(phone.t('patients.emptyTitle'))).toBeVisible();
});

test('a synced patient appears on the admin’s open list without a tap', async ({ admin, chw, openPhone }) => {
  const phone = await openPhone();
  await Promise.all([waitForLiveConnection(phone), phone.signIn(admin)]);
  await openFromMore(phone, phone.t('navigation.patients'));
  await expect(phone.getText(phone.t('patients.emptyTitle'))).toBeVisible();

  await createPatient(chw);

  await expect(phone.getRow(ADULT_NAME)).toBeVisible();
});

test('a synced patient is counted on the admin’s open Dashboard without a tap', async ({
  admin,
  chw,
  openPhone,
}) => {
  const phone = await openPhone();
  await Promise.all([waitForLiveConnection(phone), phone.signIn(admin)]);
  await expect(phone.getText(phone.t('progress.empty'))).toBeVisible();

  await createPatient(chw, { createdAt: new Date().toISOString() });

  await expect(phone.getText(phone.t('progress.empty'))).toBeHidden();
  await expect(phone.getText(phone.t('progress.patientsRegistered')).first()).toBeVisible();
});

test('an edit that lost to another phone is applied from "Edited elsewhere, review"', async ({
  chw,
  openSignedInPhone,
}) => {
  await createPatient(chw);
  const offlinePhone = await openSignedInPhone(chw);
  const { t } = offlinePhone;
  await offlinePhone.goOffline();
  await editPhoneNumber(offlinePhone, '+254700000001');
  await editPhoneNumber(await openSignedInPhone(chw), '+254700000002');
  await expect.poll(() => pullPhoneNumber(chw)).toBe('+254700000002');

  await offlinePhone.goOnline();

  await offlinePhone.getRow(t('errors.version_conflict')).click();
  expect(await pullPhoneNumber(chw)).toBe('+254700000002');
  await offlinePhone.chooseOption(t('sync.yourValue'));
  await offlinePhone.getButton(t('common.save')).click();
  await expect.poll(() => pullPhoneNumber(chw)).toBe('+254700000001');
});
