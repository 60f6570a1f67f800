import { createContext, use } from 'react';

import type { Account } from '@/lib/session/account';

/** A context, not a store selector: a screen keeps its account while it unmounts after sign-out. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useIsAdmin(): boolean {
  return useAccount().user.role === 'admin';
}
