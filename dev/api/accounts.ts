import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD, type Login } from '@/dev/testLogins';

import { createApiClient, unwrapResponse, type ApiClient, type Schemas } from './client';

/** A signed-in user. `client` sends the access token with every call. */
export interface Account extends Login {
  apiUrl: string;
  userId: string;
  session: Schemas['Session'];
  client: ApiClient;
}

function createAccount(apiUrl: string, password: string, session: Schemas['Session']): Account {
  const client = createApiClient(apiUrl, { Authorization: `Bearer ${session.accessToken}` });
  return { apiUrl, email: session.user.email, password, userId: session.user.id, session, client };
}

export function generateEmail(): string {
  return `${randomUUID()}@example.org`;
}

/** Registers an organization and returns its admin. */
export async function createOrganization(
  apiUrl: string,
  overrides: Partial<Schemas['RegisterOrganizationRequest']> = {},
): Promise<Account> {
  const body = {
    organizationName: 'Riverside Health',
    country: 'KE',
    timeZone: 'Africa/Nairobi',
    fullName: 'Ruth Chebet',
    email: generateEmail(),
    password: TEST_PASSWORD,
    ...overrides,
  };
  const session = await unwrapResponse(createApiClient(apiUrl).POST('/auth/register-org', { body }));
  return createAccount(apiUrl, body.password, session);
}

export function createInvite(
  admin: Account,
  overrides: Partial<Schemas['InviteRequest']> = {},
): Promise<Schemas['IssuedInvite']> {
  const body = { fullName: 'Naomi Wekesa', email: generateEmail(), area: 'Rabuor', ...overrides };
  return unwrapResponse(admin.client.POST('/invites', { body }));
}

/** Invites a CHW and accepts the invite. */
export async function createChw(
  admin: Account,
  overrides: Partial<Schemas['InviteRequest']> = {},
): Promise<Account> {
  const { code, fullName } = await createInvite(admin, overrides);
  const body = { code, fullName, password: TEST_PASSWORD };
  const session = await unwrapResponse(createApiClient(admin.apiUrl).POST('/auth/accept-invite', { body }));
  return createAccount(admin.apiUrl, TEST_PASSWORD, session);
}

export async function signIn(apiUrl: string, { email, password }: Login): Promise<Account> {
  const body = { email, password };
  const session = await unwrapResponse(createApiClient(apiUrl).POST('/auth/login', { body }));
  return createAccount(apiUrl, password, session);
}

/** Returns the account with a new access token. */
export async function refreshAccount({ apiUrl, password, session }: Account): Promise<Account> {
  const body = { refreshToken: session.refreshToken };
  const refreshedSession = await unwrapResponse(createApiClient(apiUrl).POST('/auth/refresh', { body }));
  return createAccount(apiUrl, password, refreshedSession);
}
