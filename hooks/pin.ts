import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { hasPin, removePin, savePin } from '@/lib/lock/pin';

import { useAccount } from './account';
import { useServices } from './services';

const PIN_QUERY_KEY = ['pin'];

/** Undefined until the secure store has answered. A failure to read it reaches the error boundary. */
export function useHasPin(): boolean | undefined {
  const { secureStorage } = useServices();
  const { user } = useAccount();
  return useQuery({
    queryKey: PIN_QUERY_KEY,
    queryFn: () => hasPin(secureStorage, user.id),
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
  }).data;
}

/** Takes the new PIN, or null to turn the lock off. */
export function usePinChange(): UseMutationResult<void, Error, string | null> {
  const { secureStorage, createId } = useServices();
  const { user } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    mutationFn: (pin) =>
      pin === null ? removePin(secureStorage, user.id) : savePin(secureStorage, user.id, pin, createId()),
    onSuccess: (_result, pin) => queryClient.setQueryData(PIN_QUERY_KEY, pin !== null),
  });
}
