import type { TFunction } from 'i18next';
import { object, type ObjectSchema } from 'yup';

import { createEmailSchema, createOptionalTextSchema, createRequiredTextSchema } from '@/lib/validation';

const MAX_TEXT_LENGTH = 100;

export function createInviteSchema(
  t: TFunction,
): ObjectSchema<{ fullName: string; email: string; area: string }> {
  return object({
    fullName: createRequiredTextSchema(t, MAX_TEXT_LENGTH),
    email: createEmailSchema(t),
    area: createOptionalTextSchema(t, MAX_TEXT_LENGTH),
  });
}
