import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { URGENCIES, type Urgency } from '@/lib/records';
import { createRequiredTextSchema } from '@/lib/validation';

import { MAX_REASON_LENGTH } from './rules';

const MAX_NOTE_LENGTH = 500;

export interface ReferralFormValues {
  facilityId: string;
  urgency: Urgency;
  reason: string;
  screeningId: string | null;
}

export function createReferralSchema(t: TFunction): ObjectSchema<ReferralFormValues> {
  return object({
    facilityId: string().required(t('validation.choose')),
    urgency: string().oneOf(URGENCIES).required(t('validation.choose')),
    reason: createRequiredTextSchema(t, MAX_REASON_LENGTH),
    screeningId: string().defined().nullable(),
  });
}

export function createCancellationSchema(t: TFunction): ObjectSchema<{ note: string }> {
  return object({ note: createRequiredTextSchema(t, MAX_NOTE_LENGTH) });
}
