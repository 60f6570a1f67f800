import { acceptInvite, inviteFirstChw, registerOrganization } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import { ADULT_INPUT, ADULT_NAME, openPatient, registerPatient } from './support/patients';
import { completeReferral } from './support/referrals';
import { denyDangerSigns, enterBloodPressure, saveAndRefer, startScreening } from './support/screenings';

const FACILITY_NAME = 'Rabuor Health Centre';

test('a new organization takes an offline referral to completion, through the screens alone', async ({
  openPhone,
}) => {
  test.slow();
  const adminPhone = await openPhone();
  const chwPhone = await openPhone();
  const { t } = adminPhone;
  const followUpRow = chwPhone.getRow(t('referrals.followUpTask'));

  await test.step('the admin creates the organization and a facility', async () => {
    await registerOrganization(adminPhone);
    await adminPhone.getRow(t('referrals.addFacility')).click();
    await adminPhone.getField(t('facilities.name')).fill(FACILITY_NAME);
    await adminPhone.getField(t('common.area')).fill('Rabuor');
    await Promise.all([
      adminPhone.page.waitForResponse('**/sync/push'),
      adminPhone.getButton(t('common.save')).click(),
    ]);
  });

  await test.step('the CHW joins with the mailed code', async () => {
    await acceptInvite(chwPhone, await inviteFirstChw(adminPhone));
  });

  await test.step('offline, the CHW registers, screens and refers a patient', async () => {
    await chwPhone.goOffline();
    await registerPatient(chwPhone, ADULT_INPUT);
    await startScreening(chwPhone, 'general_adult');
    await denyDangerSigns(chwPhone);
    await enterBloodPressure(chwPhone, 170, 96);
    await saveAndRefer(chwPhone);
    await expect(followUpRow).toContainText(t('tasks.statuses.pending'));
  });

  await test.step('after the CHW reconnects, the admin completes the referral', async () => {
    await chwPhone.goOnline();
    await openFromMore(adminPhone, t('navigation.patients'));
    await openPatient(adminPhone, ADULT_NAME);
    await adminPhone.getRow(FACILITY_NAME).click();
    await completeReferral(adminPhone);
  });

  await expect(followUpRow).toContainText(t('tasks.statuses.done'));
});
