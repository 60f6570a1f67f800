import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Takes the open referral on screen through Received to Completed. */
export async function completeReferral(phone: Phone): Promise<void> {
  for (const labelKey of ['referrals.markReceived', 'referrals.markCompleted'] as const) {
    await phone.getButton(phone.t(labelKey)).click();
    await phone.pressInDialog(phone.t('referrals.confirm'));
    await expect(phone.getButton(phone.t(labelKey))).toBeHidden();
  }
}
