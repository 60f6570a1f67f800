import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/i18n/format';
import type { Member } from '@/lib/records';

/** "CHW · Rabuor" */
export function describeMember(t: TFunction, { role, area }: Pick<Member, 'role' | 'area'>): string {
  return joinDetails(t(`common.role.${role}`), area);
}
