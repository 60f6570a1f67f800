import { registerPatient } from '@/e2e/support/patients';
import { startScreening } from '@/e2e/support/screenings';

import { defineScene, type SceneContext } from './scene';

async function pickPatient(
  { phone, page, t }: SceneContext,
  tileKey: 'today.screen' | 'today.find',
  name: string,
) {
  await phone.getButton(t(tileKey)).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
  await phone.goOffline();
}

async function answer({ page }: SceneContext, question: string, option: string) {
  await page
    .getByRole('radiogroup', { name: question, exact: true })
    .getByRole('radio', { name: option })
    .click();
}

defineScene('adult screening', 'chw', async (context) => {
  const { phone, page, t, capture } = context;
  await pickPatient(context, 'today.screen', 'Grace Wanjiru');
  await capture('screening-choose-form');
  await page.getByRole('button', { name: t('screenings.templates.child_under_5') }).click();
  await capture('screening-mismatch');
  await phone.getButton(t('common.cancel')).click();
  await page.getByRole('button', { name: t('screenings.suggested') }).click();
  await capture('screening-adult-danger-signs');
  await phone.getButton(t('screenings.noneOfThese')).click();
  await phone.getButton(t('common.next')).click();
  await phone.getField(t('screenings.fields.weightKg')).fill('95');
  await phone.getField(t('screenings.fields.heightM')).fill('175');
  await phone.getField(t('screenings.fields.systolicBp')).fill('150');
  await capture('screening-adult-wrong-unit');
  await phone.getField(t('screenings.fields.heightM')).fill('1.75');
  await phone.getButton(t('common.next')).click();
  await capture('screening-implausible-jump');
  await phone.getButton(t('screenings.jumpCancel')).click();
  await phone.getField(t('screenings.fields.weightKg')).fill('70');
  await phone.getField(t('screenings.fields.systolicBp')).fill('170');
  await phone.getField(t('screenings.fields.diastolicBp')).fill('96');
  await capture('screening-adult-red-flag');
  await phone.getButton(t('common.next')).click();
  await capture('screening-adult-tests', { height: 1200 });
  await phone.getButton(t('common.save')).click();
  await capture('screening-referral-prompt');
});

defineScene('child screening', 'chw', async (context) => {
  const { phone, page, t, capture } = context;
  await pickPatient(context, 'today.screen', 'Baraka Otieno');
  await page.getByRole('button', { name: t('screenings.suggested') }).click();
  await phone.getButton(t('common.next')).click();
  await capture('screening-child-required');
  await answer(context, t('screenings.fields.convulsions'), t('common.yes'));
  await capture('screening-child-emergency');
  await answer(context, t('screenings.fields.convulsions'), t('common.no'));
  await phone.getButton(t('screenings.noneOfThese')).click();
  await phone.getButton(t('common.next')).click();
  await answer(context, t('screenings.fields.fever'), t('common.no'));
  await answer(context, t('screenings.fields.cough'), t('common.yes'));
  await phone.getField(t('screenings.fields.coughDays')).fill('3');
  await page.getByRole('radio', { name: t('screenings.couldNotMeasure') }).click();
  await capture('screening-child-symptoms', { height: 1300 });
  await phone.getButton(t('common.next')).click();
  await phone.getField(t('screenings.fields.muacCm')).fill('11.4');
  await phone.getField(t('screenings.fields.weightKg')).fill('7.6');
  await phone.getField(t('screenings.fields.lengthHeightCm')).fill('74');
  await answer(context, t('screenings.fields.measurementPosition'), t('screenings.options.lying'));
  await capture('screening-child-growth', { height: 1500 });
});

defineScene('a child whose age is known only in years', 'chw', async ({ phone, t, capture }) => {
  await phone.goOffline();
  await registerPatient(phone, { givenName: 'Zawadi', familyName: 'Akoth', sex: 'female', age: 4 });
  await startScreening(phone, 'child_under_5');
  await phone.getText(t('screenings.fields.reportedAgeMonths')).scrollIntoViewIfNeeded();
  await capture('screening-child-age-in-months', { height: 950 });
});

defineScene('maternal screening', 'chw', async (context) => {
  const { phone, page, t, capture } = context;
  await pickPatient(context, 'today.screen', 'Halima Yusuf');
  await page.getByRole('button', { name: t('screenings.templates.general_adult') }).click();
  await phone.getButton(t('screenings.mismatch.confirm')).click();
  await answer(context, t('screenings.fields.pregnantOrPostpartum'), t('common.yes'));
  await capture('screening-continue-on-maternal');
  await phone.getButton(t('screenings.continueOnMaternal')).click();
  await answer(context, t('screenings.fields.maternalStage'), t('screenings.options.pregnant'));
  await capture('screening-maternal-danger-signs', { height: 1400 });
  await phone.getButton(t('screenings.noneOfThese')).click();
  await phone.getButton(t('common.next')).click();
  await phone.getField(t('screenings.fields.systolicBp')).fill('145');
  await capture('screening-maternal-measurements', { height: 1200 });
  await phone.goOnline();
  await phone.restart();
  await pickPatient(context, 'today.screen', 'Halima Yusuf');
  await capture('screening-draft-restored');
});

defineScene('saved screening', 'chw', async (context) => {
  const { phone, page, t, capture } = context;
  await pickPatient(context, 'today.find', 'Joseph Kamau');
  await page
    .getByRole('button', { name: t('screenings.templates.general_adult') })
    .first()
    .click();
  await capture('screening-detail', { height: 1300 });
  await phone.getButton(t('screenings.markInError')).click();
  await capture('screening-mark-in-error');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('screenings.markInError') })
    .click();
  await capture('screening-entered-in-error', { height: 1100 });
});

defineScene('adult trends', 'chw', async (context) => {
  const { page, t, capture } = context;
  await pickPatient(context, 'today.find', 'Grace Wanjiru');
  await capture('trends-blood-pressure');
  await page.getByRole('radio', { name: t('screenings.fields.weightKg') }).click();
  await capture('trends-weight');
});

defineScene('child trends', 'chw', async (context) => {
  const { page, t, capture } = context;
  await pickPatient(context, 'today.find', 'Mercy Atieno');
  await capture('trends-weight-for-age');
  await page.getByRole('radio', { name: t('screenings.indicators.muacClass') }).click();
  await capture('trends-muac');
});
