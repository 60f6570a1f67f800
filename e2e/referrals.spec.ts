import { createFacility, pullRecords } from '@/dev/api/records';
import { addCalendarDays, toCalendarDate } from '@/lib/dates';

import { expect, test } from './support/fixtures';
import { ADULT_NAME, createPatient, openPatient } from './support/patients';
import { completeReferral } from './support/referrals';

test('Acceptance check 7: urgent referral task', async ({ admin, chw, openSignedInPhone }) => {
  await createFacility(admin);
  await createPatient(chw);
  const phone = await openSignedInPhone(chw);
  const { t } = phone;
  const pullTasks = async () => (await pullRecords(chw)).task;
  await phone.openTab(t('navigation.referrals'));
  await phone.getButton(t('referrals.new')).click();
  await openPatient(phone, ADULT_NAME);
  await phone.chooseOption(t('common.urgency.urgent'));
  await phone.getField(t('referrals.reason')).fill('Chest pain');

  await phone.getButton(t('referrals.create')).click();

  await expect.poll(pullTasks).toHaveLength(1);
  const { referral, task } = await pullRecords(chw);
  const dueDate = addCalendarDays(toCalendarDate(new Date(referral[0]!.createdAt)), 2);
  expect(task).toMatchObject([{ type: 'follow_up', status: 'pending', dueDate }]);

  await completeReferral(phone);

  await expect(phone.getRow(t('referrals.followUpTask'))).toContainText(t('tasks.statuses.done'));
  await expect.poll(pullTasks).toMatchObject([{ status: 'done' }]);
});
