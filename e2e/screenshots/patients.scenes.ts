import { createChw, createOrganization } from '@/dev/api/accounts';
import { pushRecords } from '@/dev/api/records';
import { TEST_LOGINS } from '@/dev/testLogins';
import { API_URL } from '@/e2e/support/addresses';
import { expect } from '@/e2e/support/fixtures';
import { openPatient } from '@/e2e/support/patients';
import { buildPatient } from '@/test/factories';

import { defineScene } from './scene';

const PULL_URL_PATTERN = /\/sync\/pull/;

defineScene('patient list', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.patients'));
  await capture('patients-list');
  await page.getByRole('radio', { name: t('common.inactive') }).click();
  await capture('patients-inactive-list');
  await page.getByRole('button', { name: 'Wilson Owuor' }).click();
  await capture('patient-inactive');
  await phone.getButton(t('common.back')).click();
  await phone.getField(t('patients.search')).fill('zzz');
  await capture('patients-no-match');
});

defineScene('patient detail', 'chw', async ({ phone, t, capture }) => {
  await phone.openTab(t('navigation.patients'));
  await openPatient(phone, 'Grace Wanjiru');
  await capture('patient-detail');
  await capture('patient-detail-whole', { height: 1700 });
  await phone.getButton(t('common.moreActions')).click();
  await capture('patient-menu');
  await phone.getButton(t('patients.deactivate')).click();
  await capture('patient-deactivate');
  await phone.getButton(t('common.notNow')).click();
  await phone.getButton(t('common.edit')).click();
  await capture('patient-edit', { height: 1100 });
  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('patients.addMember')).click();
  await capture('patient-form-household', { height: 1100 });
});

defineScene('patient registration', 'chw', async ({ phone, page, t, capture }) => {
  await phone.goOffline();
  await phone.getButton(t('today.register')).click();
  await capture('patient-form');
  await phone.getField(t('patients.phone')).fill('0700');
  await phone.getButton(t('common.save')).click();
  await capture('patient-form-errors', { height: 1250 });

  await phone.getField(t('patients.givenName')).fill('Wanjiro');
  await phone.getField(t('patients.familyName')).fill('Grace');
  await page.getByRole('radio', { name: t('patients.sexes.female'), exact: true }).click();
  await phone.getField(t('patients.ageInYears')).fill('56');
  await phone.getField(t('patients.phone')).clear();
  await page.getByRole('checkbox').click();
  await expect(phone.getText(t('patients.duplicateTitle'))).toBeVisible();
  await capture('patient-form-duplicate', { height: 1400 });

  await phone.getButton(t('common.save')).click();
  await capture('patient-new');
  await phone.getButton(t('common.back')).click();
  await phone.openTab(t('navigation.patients'));
  await phone.getField(t('patients.search')).fill('wanjir');
  await capture('patients-unsynced');
});

defineScene('patient picker', 'chw', async ({ phone, t, capture }) => {
  await phone.getButton(t('today.screen')).click();
  await capture('patient-picker');
});

defineScene('patients of the organization', 'admin', async ({ phone, t, capture }) => {
  await phone.openTab(t('navigation.more'));
  await phone.getButton(t('navigation.patients')).click();
  await capture('admin-patients');
  await phone.getButton(t('patients.register')).click();
  await capture('admin-patient-form', { height: 1200 });
  await phone.getButton(t('common.back')).click();
  await openPatient(phone, 'Grace Wanjiru');
  await phone.getButton(t('common.moreActions')).click();
  await capture('admin-patient-menu');
});

defineScene('no patients yet', null, async ({ phone, t, capture }) => {
  await phone.signIn(await createChw(await createOrganization(API_URL)));
  await phone.openTab(t('navigation.patients'));
  await capture('patients-empty');
});

defineScene('a conflicting edit and a deletion', null, async ({ phone, t, capture }) => {
  const admin = await createOrganization(API_URL);
  const patient = buildPatient({ assignedChwId: admin.userId, version: 0 });
  await pushRecords(admin, { patient: [patient] });
  await phone.signIn(admin);
  await phone.openTab(t('navigation.more'));
  await phone.getButton(t('navigation.patients')).click();
  await openPatient(phone, 'Amina Okoro');
  await phone.getButton(t('common.moreActions')).click();
  await phone.getButton(t('common.delete')).click();
  await capture('admin-patient-delete');
  await phone.getButton(t('common.cancel')).click();

  await phone.getButton(t('common.edit')).click();
  await phone.getField(t('common.area')).fill('Ahero');
  await pushRecords(admin, { patient: [{ ...patient, area: 'Rabuor', version: 1 }] });
  await phone.getButton(t('common.save')).click();
  await expect(phone.getText(t('errors.version_conflict'))).toBeVisible();
  await capture('patient-conflict-banner');
});

defineScene('the first sync', null, async ({ phone, page, t, capture }) => {
  async function captureTabs(): Promise<void> {
    await expect(phone.getText(t('sync.downloading'))).toBeVisible();
    await capture('today-first-sync');
    await phone.openTab(t('navigation.patients'));
    await capture('patients-first-sync');
  }
  const picturesTaken = captureTabs();
  await page.route(PULL_URL_PATTERN, (route) => picturesTaken.then(() => route.continue()));
  await phone.signIn(TEST_LOGINS.chw);
});

defineScene('patients of a large organization', null, async ({ phone, page, t, capture }) => {
  await page.route(PULL_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: {
        ...body,
        scope: 'own',
        changes: {
          user: body.changes.user,
          facility: body.changes.facility,
          template: body.changes.template,
        },
      },
    });
  });
  await phone.signIn(TEST_LOGINS.admin);
  await phone.openTab(t('navigation.more'));
  await phone.getButton(t('navigation.patients')).click();
  await capture('admin-patients-directory');
  await openPatient(phone, 'Grace Wanjiru');
  await expect(phone.getText(t('patients.timeline'))).toBeVisible();
  await phone.getButton(t('common.back')).click();
  await phone.goOffline();
  await capture('admin-patients-directory-offline');
});
