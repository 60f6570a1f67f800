import type { EntityType } from '@/lib/records';

import type { IconName } from './Icon';

export const ENTITY_ICONS: Record<EntityType, IconName> = {
  patient: 'user',
  screening: 'clipboard',
  referral: 'send',
  task: 'check-square',
  facility: 'map-pin',
};
