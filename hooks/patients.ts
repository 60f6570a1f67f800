import {
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readRecord } from '@/lib/db/recordStore';
import { hasClinicalRecords } from '@/lib/patients/commands';
import { downloadPatientHistory, fetchPatientPage } from '@/lib/patients/directory';
import { listHouseholdMembers, type HouseholdMember } from '@/lib/patients/household';
import {
  countPatients,
  listPatients,
  type PatientCounts,
  type PatientFilter,
  type PatientListItem,
} from '@/lib/patients/queries';
import { readTimeline, type TimelineEntry } from '@/lib/patients/timeline';
import type { Patient } from '@/lib/records';

import { useDirectoryList, useIsLargeOrganization } from './directory';
import { LOCAL_QUERY_KEY, useLocalQuery } from './localData';
import { REMOTE_QUERY_KEY } from './remoteData';
import { useUserSession } from './session';
import { useToday } from './today';

export type PatientQuery = Pick<UseQueryResult<Patient | null>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

/**
 * `data` is null when `patientId` is null or unknown. In a large organization, this also downloads the
 * patient's history into the local tables.
 */
export function usePatient(patientId: string | null): PatientQuery {
  const { api, workspace } = useUserSession();
  const queryClient = useQueryClient();
  const needsDownload = useIsLargeOrganization() && patientId !== null;

  const localPatient = useLocalQuery(['patients', 'record', patientId], async (database) =>
    patientId === null ? null : readRecord(database, 'patient', patientId),
  );
  const download = useQuery({
    enabled: needsDownload,
    queryKey: [...REMOTE_QUERY_KEY, 'patients', 'history', patientId],
    async queryFn() {
      const isFound = patientId !== null && (await downloadPatientHistory(api, workspace, patientId));
      await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      return isFound;
    },
  });

  if (needsDownload && !localPatient.data && !download.isSuccess) {
    return { data: undefined, error: download.error, isPaused: download.isPaused, refetch: download.refetch };
  }
  return localPatient;
}

export function usePatientList(filter: PatientFilter): UseInfiniteQueryResult<PatientListItem[]> {
  const today = useToday();
  return useDirectoryList<PatientListItem>(
    ['patients', 'list', filter, today],
    (database, page) => listPatients(database, filter, page, today),
    ({ api }, cursor) => fetchPatientPage(api, filter, cursor),
  );
}

/** Undefined while loading, and in a large organization, where the phone holds only some patients. */
export function usePatientCounts(assignedChwId: string | undefined, search = ''): PatientCounts | undefined {
  const { data } = useLocalQuery(['patients', 'counts', assignedChwId, search], (database) =>
    countPatients(database, { search, assignedChwId }),
  );
  return useIsLargeOrganization() ? undefined : data;
}

export function useHasNoPatients(assignedChwId?: string): boolean {
  const counts = usePatientCounts(assignedChwId);
  return counts?.active === 0 && counts.inactive === 0;
}

export function useHouseholdMembers(patient: Patient): UseQueryResult<HouseholdMember[]> {
  return useLocalQuery(['patients', 'household', patient.id, patient.updatedAt], (database) =>
    listHouseholdMembers(database, patient),
  );
}

export function useTimeline(patientId: string): UseQueryResult<TimelineEntry[]> {
  return useLocalQuery(['patients', 'timeline', patientId], (database) => readTimeline(database, patientId));
}

/** True while loading, so that deletion is never offered too early. */
export function useHasClinicalRecords(patientId: string): boolean {
  return (
    useLocalQuery(['patients', 'hasRecords', patientId], (database) =>
      hasClinicalRecords(database, patientId),
    ).data ?? true
  );
}
