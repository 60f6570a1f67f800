import type { ApiClient } from '@/lib/api/client';
import type { Page } from '@/lib/api/page';
import { getFullName } from '@/lib/patients/labels';
import { storeFetchedRecords } from '@/lib/sync/serverChanges';
import type { Workspace } from '@/lib/workspace';

import type { ReferralItem, ReferralState } from './queries';

/** Also stores the page, so that its rows open from SQLite. */
export async function fetchReferralPage(
  api: ApiClient,
  workspace: Workspace,
  state: ReferralState,
  cursor: string | undefined,
): Promise<Page<ReferralItem>> {
  const { items, patients, nextCursor } = await api.request((client) =>
    client.GET('/directory/referrals', { params: { query: { state, cursor } } }),
  );
  await storeFetchedRecords(workspace, { patient: patients, referral: items });
  const names = new Map(patients.map((patient) => [patient.id, getFullName(patient)]));
  return {
    items: items.map((referral) => ({ ...referral, patientName: names.get(referral.patientId) ?? null })),
    nextCursor,
  };
}
