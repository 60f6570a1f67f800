import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Referral, ReferralStatus } from '@/lib/records';
import { changeReferralStatus } from '@/lib/referrals/commands';
import { fetchReferralPage } from '@/lib/referrals/directory';
import {
  countOpenReferrals,
  listReferrals,
  readReferralDetail,
  readReferralFormData,
  type ReferralDetail,
  type ReferralFormData,
  type ReferralItem,
  type ReferralState,
} from '@/lib/referrals/queries';

import { useDirectoryList, useIsLargeOrganization } from './directory';
import { useLocalQuery, useLocalWrite, type LocalWrite } from './localData';
import { useLocalSnapshot } from './localSnapshot';
import { useToday } from './today';

export function useReferralList(state: ReferralState): UseInfiniteQueryResult<ReferralItem[]> {
  return useDirectoryList<ReferralItem>(
    ['referrals', 'list', state],
    (database, page) => listReferrals(database, state, page),
    ({ api, workspace }, cursor) => fetchReferralPage(api, workspace, state, cursor),
  );
}

/** Undefined while loading, and in a large organization, where the phone holds only some referrals. */
export function useOpenReferralCount(): number | undefined {
  const { data } = useLocalQuery(['referrals', 'openCount'], countOpenReferrals);
  return useIsLargeOrganization() ? undefined : data;
}

export function useReferralDetail(referralId: string): UseQueryResult<ReferralDetail | null> {
  return useLocalQuery(['referrals', 'detail', referralId], (database) =>
    readReferralDetail(database, referralId),
  );
}

/** Waits for `isPatientStored`, since a large organization's patient is downloaded first. */
export function useReferralFormData(
  patientId: string,
  isPatientStored: boolean,
): UseQueryResult<ReferralFormData | null> {
  const today = useToday();
  return useLocalSnapshot(
    ['referralForm', patientId],
    (database) => readReferralFormData(database, patientId, today),
    isPatientStored,
  );
}

interface StatusChange {
  status: ReferralStatus;
  note?: string;
}

export function useReferralStatusWrite(referralId: string): LocalWrite<StatusChange, Referral> {
  return useLocalWrite((workspace, { status, note }: StatusChange) =>
    changeReferralStatus(workspace, referralId, status, note),
  );
}
