import type { EntityType, Referral, SyncedRecord } from '@/lib/records';

import type { FakeOrganization, User } from './store';

function toIncomingReferral({ records }: Pick<FakeOrganization, 'records'>, referral: Referral): Referral {
  const patient = records.patient.get(referral.patientId);
  if (!patient) return referral;
  const { givenName, familyName, sex, dob, dobApproximate, estimatedAgeYears, ageEstimatedOn, shortCode } =
    patient;
  const screening = records.screening.get(referral.screeningId ?? '');
  const redFlags = screening && !screening.enteredInError ? screening.redFlags : [];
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
  organization: Pick<FakeOrganization, 'records'>,
  user: Pick<User, 'id' | 'role'>,
  entityType: EntityType,
  record: SyncedRecord,
): SyncedRecord | undefined {
  const { records } = organization;
  const patientId = 'patientId' in record ? record.patientId : record.id;
  const isOwnPatient = records.patient.get(patientId ?? '')?.assignedChwId === user.id;
  const isOwnTask = 'assigneeId' in record && record.assigneeId === user.id;
  const isReceiver =
    'facilityId' in record && records.facility.get(record.facilityId)?.receiverIds.includes(user.id);
  if (isReceiver) return toIncomingReferral(organization, record);
  return user.role === 'admin' || entityType === 'facility' || isOwnPatient || isOwnTask ? record : undefined;
}
