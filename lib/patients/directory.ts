// The server's patient directory, for an admin whose organization is too large to download.
import type { ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { Page } from '@/lib/api/page';
import type { Patient } from '@/lib/records';
import { storeFetchedRecords } from '@/lib/sync/serverChanges';
import type { Workspace } from '@/lib/workspace';

import type { PatientFilter } from './queries';

export function fetchPatientPage(
  api: ApiClient,
  filter: PatientFilter,
  cursor: string | undefined,
): Promise<Page<Patient>> {
  return api.request((client) =>
    client.GET('/directory/patients', { params: { query: { ...filter, cursor } } }),
  );
}

/** Stores the patient and their records on the phone. Returns false when the server has no such patient. */
export async function downloadPatientHistory(
  api: ApiClient,
  workspace: Workspace,
  id: string,
): Promise<boolean> {
  try {
    const { patient, screenings, referrals, tasks } = await api.request((client) =>
      client.GET('/directory/patients/{id}', { params: { path: { id } } }),
    );
    await storeFetchedRecords(workspace, {
      patient: [patient],
      screening: screenings,
      referral: referrals,
      task: tasks,
    });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}
