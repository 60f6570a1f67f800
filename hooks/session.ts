import { createContext, use } from 'react';

import type { UserSession } from '@/lib/session/userSession';

export const UserSessionContext = createContext<UserSession | null>(null);

/** The signed-in user's database, API client and sync engine. */
export function useUserSession(): UserSession {
  const session = use(UserSessionContext);
  if (!session) throw new Error('useUserSession requires a signed-in user');
  return session;
}
