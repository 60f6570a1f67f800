import type { components } from '@/lib/api/schema.generated';
import { normalizeSearchText } from '@/lib/patients/search';

export type ManagedUser = components['schemas']['ManagedUser'];
export type Invite = components['schemas']['Invite'];
export type IssuedInvite = components['schemas']['IssuedInvite'];

export type RosterEntry = ManagedUser | (Invite & { status: 'invited' });
export type RosterFilter = 'all' | 'invited' | 'inactive';

const UNSYNCED_AFTER_MS = 7 * 24 * 60 * 60_000;

export function isInvite(entry: RosterEntry): entry is Invite & { status: 'invited' } {
  return 'expiresAt' in entry;
}

export function isUnsynced({ role, status, lastSyncedAt, createdAt }: ManagedUser, now: Date): boolean {
  return (
    role === 'chw' &&
    status === 'active' &&
    now.getTime() - Date.parse(lastSyncedAt ?? createdAt) > UNSYNCED_AFTER_MS
  );
}

/** Active CHWs, then invites, admins and inactive users. Each group keeps the server's order. */
export function buildRoster(users: ManagedUser[], invites: Invite[]): RosterEntry[] {
  const activeUsers = users.filter(({ status }) => status === 'active');
  return [
    ...activeUsers.filter(({ role }) => role === 'chw'),
    ...invites.map((invite) => ({ ...invite, status: 'invited' as const })),
    ...activeUsers.filter(({ role }) => role === 'admin'),
    ...users.filter(({ status }) => status !== 'active'),
  ];
}

export function filterRoster(roster: RosterEntry[], filter: RosterFilter, searchText: string): RosterEntry[] {
  const words = normalizeSearchText(searchText).split(' ');
  return roster.filter(({ status, fullName, area }) => {
    const text = normalizeSearchText(`${fullName} ${area ?? ''}`);
    return (filter === 'all' || status === filter) && words.every((word) => text.includes(word));
  });
}
