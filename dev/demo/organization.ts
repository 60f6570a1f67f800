import { subDays } from 'date-fns';

import {
  createChw,
  createInvite,
  createOrganization,
  refreshAccount,
  type Account,
} from '@/dev/api/accounts';
import { unwrapResponse } from '@/dev/api/client';
import { createFacility } from '@/dev/api/records';
import { TEST_LOGINS } from '@/dev/testLogins';

import type { ReplayServer } from './startReplayServer';

export const CHW_AREAS = { chw: 'Rabuor', secondChw: 'Ahero', unsyncedChw: 'Kanyadet' };
const CREATED_DAYS_AGO = 172;

export type DemoChw = keyof typeof CHW_AREAS;
export type DemoUser = DemoChw | 'admin';
export type DemoFacility = 'healthCentre' | 'hospital' | 'dispensary';

export interface DemoOrganization {
  accounts: Record<DemoUser, Account>;
  facilityIds: Record<DemoFacility, string>;
}

export async function createDemoOrganization(server: ReplayServer, now: Date): Promise<DemoOrganization> {
  const createdAt = subDays(now, CREATED_DAYS_AGO);
  await server.setTime(createdAt);
  const admin = await createOrganization(server.apiUrl, {
    ...TEST_LOGINS.admin,
    organizationName: 'Lakeside Community Health',
  });

  function addChw({ fullName, email }: { fullName: string; email: string }, area: string): Promise<Account> {
    return createChw(admin, { fullName, email, area });
  }
  const accounts = {
    admin,
    chw: await addChw(TEST_LOGINS.chw, CHW_AREAS.chw),
    secondChw: await addChw(TEST_LOGINS.secondChw, CHW_AREAS.secondChw),
    unsyncedChw: await addChw(TEST_LOGINS.unsyncedChw, CHW_AREAS.unsyncedChw),
  };
  const formerChw = await addChw(TEST_LOGINS.deactivatedChw, 'Ahero');
  await unwrapResponse(
    admin.client.POST('/users/{id}/deactivate', { params: { path: { id: formerChw.userId } } }),
  );

  async function addFacility(
    name: string,
    type: string,
    area: string,
    receivers: Account[],
    archived = false,
  ) {
    const receiverIds = receivers.map((receiver) => receiver.userId);
    const updatedAt = createdAt.toISOString();
    return (await createFacility(admin, { name, type, area, receiverIds, archived, updatedAt })).id;
  }
  await addFacility('Ombeyi Health Post', 'health_post', 'Ombeyi', [], true);
  const facilityIds = {
    healthCentre: await addFacility('Rabuor Health Centre', 'health_centre', 'Rabuor', [admin]),
    hospital: await addFacility('Ahero County Hospital', 'hospital', 'Ahero', []),
    dispensary: await addFacility('Kanyadet Dispensary', 'dispensary', 'Kanyadet', [accounts.chw]),
  };
  return { accounts, facilityIds };
}

/** Leaves an invite that expires in five days. */
export async function addPendingInvite(server: ReplayServer, admin: Account, now: Date): Promise<void> {
  await server.setTime(subDays(now, 2));
  const invite = { fullName: 'Faith Akinyi', email: 'faith@lakeside.example.org', area: 'Ombeyi' };
  await createInvite(await refreshAccount(admin), invite);
}
