import { randomUUID } from 'node:crypto';

import type { ActivityEntry } from '@/lib/activity/sentences';
import type { Dashboard } from '@/lib/dashboard/types';
import type { Figures } from '@/lib/progress/figures';
import type { IssuedInvite, ManagedUser } from '@/lib/users/roster';

import { CHW_ID } from './factories';

const NO_FIGURES = {
  patientsRegistered: 0,
  screeningsDone: 0,
  referralsOpened: 0,
  referralsCompleted: 0,
  tasksDue: 0,
  tasksDone: 0,
};

export function buildDashboard(
  figures: Partial<Figures> = {},
  needsAction: Partial<Dashboard['needsAction']> = {},
): Dashboard {
  const totals = { ...NO_FIGURES, ...figures };
  return {
    startDate: '2026-01-11',
    endDate: '2026-01-12',
    generatedAt: '2026-01-12T09:00:00.000Z',
    totals,
    previousTotals: NO_FIGURES,
    days: [
      { date: '2026-01-11', ...NO_FIGURES },
      { date: '2026-01-12', ...totals },
    ],
    users: [{ userId: CHW_ID, fullName: 'Grace Wanjiru', ...totals }],
    needsAction: {
      overdueReferralCount: 0,
      unreferredScreeningCount: 0,
      unsyncedChwCount: 0,
      ...needsAction,
    },
  };
}

export function buildManagedUser(overrides: Partial<ManagedUser> = {}): ManagedUser {
  return {
    id: CHW_ID,
    fullName: 'Grace Wanjiru',
    email: 'grace@example.org',
    role: 'chw',
    status: 'active',
    area: 'Kibera',
    activePatientCount: 0,
    assignedPatientCount: 0,
    lastSyncedAt: '2026-01-12T08:55:00.000Z',
    createdAt: '2025-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildIssuedInvite(overrides: Partial<IssuedInvite> = {}): IssuedInvite {
  return {
    id: randomUUID(),
    fullName: 'Faith Akinyi',
    email: 'faith@example.org',
    area: null,
    createdAt: '2026-01-12T09:00:00.000Z',
    expiresAt: '2026-01-19T09:00:00.000Z',
    code: 'K7QM-4XRT-9BWD',
    mailQueued: true,
    ...overrides,
  };
}

export function buildActivityEntry(overrides: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: randomUUID(),
    at: '2026-01-12T08:00:00.000Z',
    userId: CHW_ID,
    userName: 'Grace Wanjiru',
    action: 'created',
    entityType: 'patient',
    entityId: randomUUID(),
    status: null,
    patientId: null,
    subjectName: 'Amina Okoro',
    ...overrides,
  };
}
