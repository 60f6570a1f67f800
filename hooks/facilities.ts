import type { UseQueryResult } from '@tanstack/react-query';

import { listFacilities } from '@/lib/facilities/queries';
import type { Facility } from '@/lib/records';

import { useLocalQuery } from './localData';

/** Includes archived facilities, which stay on their old referrals. */
export function useFacilities(): UseQueryResult<Facility[]> {
  return useLocalQuery(['facilities'], listFacilities);
}

/** Returns a lookup from a facility's ID to its name; undefined while loading or for an unknown ID. */
export function useFacilityName(): (facilityId: string) => string | undefined {
  const { data: facilities } = useFacilities();
  return (facilityId) => facilities?.find(({ id }) => id === facilityId)?.name;
}
