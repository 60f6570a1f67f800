import type { EntityType, Referral, SyncedRecord } from '@/lib/records';

import type { FakeOrganization, User } from './store';

function toIncomingReferral({ records }: FakeOrganization, referral: Referral): Referral {
  const patient = records.patient.get(referral.patientId);
  if (!patient) return referral;
  const { givenName, familyName, sex, dob, dobApproximate, estimatedAgeYears, ageEstimatedOn, shortCode } =
    patient;
  const redFlags = records.screening.get(referral.screeningId ?? '')?.redFlags ?? [];
  return {
    ...referral,
    incoming: {
      givenName,
      familyName,
      sex,
      dob,
      dobApproximate,
      estimatedAgeYears,
      ageEstimatedOn,
      shortCode: shortCode ?? '',
      redFlags,
    },
  };
}

/** Returns `record` as `user` may see it, or undefined. */
export function getVisibleCopy(
  organization: FakeOrganization,
  user: Pick<User, 'id' | 'role'>,
  entityType: EntityType,
  record: SyncedRecord,
): SyncedRecord | undefined {
  const { records } = organization;
  const patientId = 'patientId' in record ? record.patientId : record.id;
  const isOwnPatient = records.patient.get(patientId ?? '')?.assignedChwId === user.id;
  const isOwnTask = 'assigneeId' in record && record.assigneeId === user.id;
  if (user.role === 'admin' || entityType === 'facility' || isOwnPatient || isOwnTask) return record;

  const isReceiver =
    'facilityId' in record && records.facility.get(record.facilityId)?.receiverIds.includes(user.id);
  return isReceiver ? toIncomingReferral(organization, record) : undefined;
}
