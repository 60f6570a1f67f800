import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/i18n/format';
import { FACILITY_TYPES, type Facility } from '@/lib/records';

/** The server accepts any text as a type, so an unknown one displays as itself. */
export function getFacilityTypeLabel(t: TFunction, type: string): string {
  const knownType = FACILITY_TYPES.find((candidate) => candidate === type);
  return knownType ? t(`referrals.facilityTypes.${knownType}`) : type;
}

/** "Health centre · Rabuor" */
export function describeFacility(t: TFunction, facility: Pick<Facility, 'type' | 'area'>): string {
  return joinDetails(getFacilityTypeLabel(t, facility.type), facility.area);
}
