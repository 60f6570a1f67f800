import { createFacility, pullRecords, pushRecords, type Records } from '@/dev/api/records';
import { buildTask } from '@/test/factories';

import { expect, test } from './support/fixtures';
import { ADULT_INPUT, registerPatient } from './support/patients';
import type { Phone } from './support/Phone';
import {
  answerQuestion,
  denyDangerSigns,
  enterBloodPressure,
  saveAndRefer,
  startScreening,
} from './support/screenings';

async function visitSickChild(phone: Phone) {
  const { t } = phone;
  await registerPatient(phone, {
    givenName: 'Baraka',
    familyName: 'Otieno',
    sex: 'male',
    age: 18,
    ageUnit: 'months',
  });
  await startScreening(phone, 'child_under_5');
  await denyDangerSigns(phone);
  await answerQuestion(phone, t('screenings.fields.fever'), t('common.no'));
  await answerQuestion(phone, t('screenings.fields.cough'), t('common.no'));
  await phone.getButton(t('common.next')).click();
  await phone.getField(t('screenings.fields.muacCm')).fill('11.2');
  await saveAndRefer(phone);
  await phone.goBack();
  await phone.goBack();
}

async function visitPregnantWoman(phone: Phone) {
  const { t } = phone;
  await registerPatient(phone, { givenName: 'Halima', familyName: 'Yusuf', sex: 'female', age: 26 });
  await startScreening(phone, 'maternal');
  await answerQuestion(phone, t('screenings.fields.maternalStage'), t('screenings.options.pregnant'));
  await denyDangerSigns(phone);
  await phone.getField(t('screenings.fields.gestationalAgeWeeks')).fill('32');
  await enterBloodPressure(phone, 165, 105);
  await saveAndRefer(phone);
  await phone.goBack();
  await phone.goBack();
}

async function visitHealthyAdult(phone: Phone) {
  const { t } = phone;
  await registerPatient(phone, ADULT_INPUT);
  await startScreening(phone, 'general_adult');
  await denyDangerSigns(phone);
  await phone.getField(t('screenings.fields.weightKg')).fill('70');
  await phone.getField(t('screenings.fields.heightM')).fill('1.75');
  await enterBloodPressure(phone, 122, 78);
  await phone.getButton(t('common.save')).click();
  await expect(phone.getButton(t('screenings.new'))).toBeVisible();
  await phone.goBack();
}

function selectPatientRecords({ patient, screening, referral, task }: Records, givenName: string) {
  const id = patient.find((candidate) => candidate.givenName === givenName)?.id;
  const isLinked = ({ patientId }: { patientId: string | null }) => patientId === id;
  return {
    screening: screening.filter(isLinked),
    referral: referral.filter(isLinked),
    task: task.filter(isLinked),
  };
}

test('a whole day of offline work reaches the server once', async ({ admin, chw, openSignedInPhone }) => {
  test.slow();
  await createFacility(admin);
  const errand = buildTask({ title: 'Collect tapes', assigneeId: chw.userId });
  await pushRecords(chw, { task: [errand] });
  const phone = await openSignedInPhone(chw);
  const { t } = phone;
  await phone.goOffline();
  await phone.getRow(t('tasks.markDone')).click();
  await visitSickChild(phone);
  await visitPregnantWoman(phone);
  await visitHealthyAdult(phone);
  // 3 patients, 3 screenings, 2 referrals, their 2 follow-up tasks and the finished task.
  await phone.getRow(t('sync.offlineSaved', { count: 11 })).click();

  await phone.goOnline();

  await expect(phone.getText(t('sync.allSent'))).toBeVisible();
  const records = await pullRecords(admin);
  expect(records.patient).toHaveLength(3);
  expect(records.task).toContainEqual(expect.objectContaining({ id: errand.id, status: 'done' }));
  expect(selectPatientRecords(records, 'Baraka')).toMatchObject({
    screening: [{ templateId: 'child_under_5', values: { muacCm: 11.2 }, redFlags: ['severeMalnutrition'] }],
    referral: [{ status: 'open', urgency: 'urgent' }],
    task: [{ type: 'follow_up', status: 'pending' }],
  });
  expect(selectPatientRecords(records, 'Halima')).toMatchObject({
    screening: [
      { templateId: 'maternal', values: { gestationalAgeWeeks: 32 }, redFlags: ['veryHighBloodPressure'] },
    ],
    referral: [{ status: 'open', urgency: 'emergency' }],
    task: [{ type: 'follow_up', status: 'pending' }],
  });
  expect(selectPatientRecords(records, ADULT_INPUT.givenName)).toMatchObject({
    screening: [{ templateId: 'general_adult', bmi: 22.9, redFlags: [] }],
    referral: [],
    task: [],
  });
});
