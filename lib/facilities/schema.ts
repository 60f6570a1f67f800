import type { TFunction } from 'i18next';
import { array, object, string, type ObjectSchema } from 'yup';

import { createRequiredTextSchema } from '@/lib/validation';

import type { FacilityDetails } from './commands';

const MAX_TEXT_LENGTH = 100;

export function createFacilitySchema(t: TFunction): ObjectSchema<Omit<FacilityDetails, 'id'>> {
  return object({
    name: createRequiredTextSchema(t, MAX_TEXT_LENGTH),
    type: string().required(t('validation.choose')),
    area: createRequiredTextSchema(t, MAX_TEXT_LENGTH),
    receiverIds: array(string().required()).required(),
  });
}
