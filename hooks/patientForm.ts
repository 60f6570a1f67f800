import type { UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { readRecord } from '@/lib/db/recordStore';
import { listMembers } from '@/lib/members/queries';
import { getActiveMemberId } from '@/lib/members/rules';
import { findLikelyDuplicates, type DuplicateFields } from '@/lib/patients/duplicates';
import { EMPTY_FORM_VALUES, toHouseholdValues } from '@/lib/patients/formValues';
import { listAreas, readLastUsedArea } from '@/lib/patients/queries';
import type { PatientFormValues } from '@/lib/patients/schema';
import type { Patient } from '@/lib/records';

import { useAccount } from './account';
import { useLocalQuery } from './localData';
import { useLocalSnapshot } from './localSnapshot';
import { useToday } from './today';

const DUPLICATE_CHECK_DELAY_MS = 300;

export function useAreas(): string[] {
  return useLocalQuery(['patients', 'areas'], listAreas).data ?? [];
}

export function useEditedPatient(patientId: string): UseQueryResult<Patient | null> {
  return useLocalSnapshot(['patients', 'edited', patientId], (database) =>
    readRecord(database, 'patient', patientId),
  );
}

export interface RegistrationOptions {
  /** The `id` of a patient whose household the new patient joins. */
  relativeId?: string;
  assignedChwId?: string;
}

/** The values with which the registration form opens. An admin must choose the CHW. */
export function useRegistrationValues({
  relativeId,
  assignedChwId,
}: RegistrationOptions): UseQueryResult<PatientFormValues> {
  const { user } = useAccount();
  return useLocalSnapshot(['patients', 'registration', relativeId, assignedChwId], async (database) => {
    const relative = relativeId ? await readRecord(database, 'patient', relativeId) : null;
    return {
      ...EMPTY_FORM_VALUES,
      area: (await readLastUsedArea(database, user.id)) ?? user.area ?? '',
      ...(relative && toHouseholdValues(relative)),
      assignedChwId:
        user.role === 'admin'
          ? getActiveMemberId(await listMembers(database), relative?.assignedChwId ?? assignedChwId)
          : user.id,
    };
  });
}

/** Searches after a pause in typing. */
export function useLikelyDuplicates(entered: DuplicateFields | null): Patient[] {
  const today = useToday();
  const [fields] = useDebounce(entered, DUPLICATE_CHECK_DELAY_MS, {
    equalityFn: (first, second) => JSON.stringify(first) === JSON.stringify(second),
  });
  const { data } = useLocalQuery(['patients', 'duplicates', fields], async (database) =>
    fields ? findLikelyDuplicates(database, fields, today) : [],
  );
  return data ?? [];
}
