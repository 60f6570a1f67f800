import { expect } from '@playwright/test';

import { getTemplateLabel } from '@/lib/screenings/labels';

import type { Phone } from './Phone';

type TemplateId = 'general_adult' | 'child_under_5' | 'maternal';

/** Goes from a patient's screen to the first step of the template. */
export async function startScreening(phone: Phone, templateId: TemplateId): Promise<void> {
  await phone.getButton(phone.t('screenings.new')).click();
  await phone.getRow(getTemplateLabel(phone.t, templateId)).click();
}

export async function answerQuestion({ page }: Phone, question: string, answer: string): Promise<void> {
  await page
    .getByRole('radiogroup', { name: question, exact: true })
    .getByRole('radio', { name: answer })
    .click();
}

/** Answers No to every danger sign, and goes to the second step. */
export async function denyDangerSigns(phone: Phone): Promise<void> {
  await phone.getButton(phone.t('screenings.noneOfThese')).click();
  await phone.getButton(phone.t('common.next')).click();
}

export async function enterBloodPressure(phone: Phone, systolic: number, diastolic: number): Promise<void> {
  await phone.getField(phone.t('screenings.fields.systolicBp')).fill(String(systolic));
  await phone.getField(phone.t('screenings.fields.diastolicBp')).fill(String(diastolic));
}

/** Saves a screening that has a red flag, accepts the prompt, and saves the prefilled referral. */
export async function saveAndRefer(phone: Phone): Promise<void> {
  const { page, t } = phone;
  await phone.getButton(t('common.save')).click();
  await phone.pressInDialog(t('referrals.create'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.getButton(t('referrals.create')).click();
  await expect(phone.getRow(t('referrals.followUpTask'))).toBeVisible();
}
