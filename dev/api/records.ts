import { randomUUID } from 'node:crypto';

import { ENTITY_TYPES, type EntityType, type Facility, type RecordsByType } from '@/lib/records';

import type { Account } from './accounts';
import { unwrapResponse, type Schemas } from './client';

const MAX_PUSH_ITEM_COUNT = 500;

export type Records = { [Type in EntityType]: RecordsByType[Type][] };

export function createPushItems(records: Partial<Records>): Schemas['PushRequest']['items'] {
  return ENTITY_TYPES.flatMap((entityType) =>
    (records[entityType] ?? []).map((payload) => ({
      id: randomUUID(),
      entityType,
      op: 'upsert' as const,
      payload,
      updatedAt: payload.updatedAt,
    })),
  );
}

/** Upserts `records` as a phone would, and throws unless the server accepts every one. */
export async function pushRecords(
  account: Account,
  records: Partial<Records>,
  sentAt: Date = new Date(),
): Promise<void> {
  const items = createPushItems(records);
  for (let offset = 0; offset < items.length; offset += MAX_PUSH_ITEM_COUNT) {
    const body = { sentAt: sentAt.toISOString(), items: items.slice(offset, offset + MAX_PUSH_ITEM_COUNT) };
    const { results } = await unwrapResponse(account.client.POST('/sync/push', { body }));
    const refusedResults = results.filter((result) => result.status !== 200);
    if (refusedResults.length > 0) {
      throw new Error(`The server refused pushed items: ${JSON.stringify(refusedResults)}`);
    }
  }
}

/** Returns every record that `account` may see. */
export async function pullRecords(account: Account): Promise<Records> {
  const pages: Schemas['PullResponse'][] = [];
  do {
    const query = { since: pages.at(-1)?.cursor };
    pages.push(await unwrapResponse(account.client.GET('/sync/pull', { params: { query } })));
  } while (pages.at(-1)?.hasMore);
  return {
    facility: pages.flatMap((page) => page.changes.facility ?? []),
    patient: pages.flatMap((page) => page.changes.patient ?? []),
    screening: pages.flatMap((page) => page.changes.screening ?? []),
    referral: pages.flatMap((page) => page.changes.referral ?? []),
    task: pages.flatMap((page) => page.changes.task ?? []),
  };
}

export async function createFacility(admin: Account, overrides: Partial<Facility> = {}): Promise<Facility> {
  const facility = {
    id: randomUUID(),
    name: 'Rabuor Health Centre',
    type: 'health_centre',
    area: 'Rabuor',
    archived: false,
    receiverIds: [],
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
  await pushRecords(admin, { facility: [facility] }, new Date(facility.updatedAt));
  return facility;
}
