import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import {
  listRefusedItems,
  listWaitingItems,
  type OutboxEntry,
  type RefusedEntry,
} from '@/lib/sync/outboxQueries';
import { readPatientConflict, type PatientConflict } from '@/lib/sync/refusedItems';
import type { SyncStatus } from '@/lib/sync/status';

import { useLocalQuery } from './localData';
import { useUserSession } from './session';

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useUserSession();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

export function useOutbox(): UseQueryResult<{ waiting: OutboxEntry[]; refused: RefusedEntry[] }> {
  return useLocalQuery(['outbox'], async (database) => ({
    waiting: await listWaitingItems(database),
    refused: await listRefusedItems(database),
  }));
}

export function usePatientConflict(patientId: string): UseQueryResult<PatientConflict | null> {
  return useLocalQuery(['patientConflict', patientId], async (database) => {
    const entries = await listRefusedItems(database);
    const entry = entries.find(({ kind, record }) => kind === 'patient_conflict' && record.id === patientId);
    return entry ? readPatientConflict(database, entry.itemId) : null;
  });
}
