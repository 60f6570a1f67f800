import type { UseQueryResult } from '@tanstack/react-query';

import type { RangeDays } from '@/lib/progress/figures';
import { readProgress, type Progress } from '@/lib/progress/queries';

import { useAccount } from './account';
import { useLocalQuery } from './localData';
import { useServices } from './services';
import { useToday } from './today';

export function useMyProgress(rangeDays: RangeDays): UseQueryResult<Progress> {
  const { user, organization } = useAccount();
  const { clock } = useServices();
  const { timeZone } = organization;
  return useLocalQuery(['progress', rangeDays, timeZone, useToday()], (database) =>
    readProgress(database, { userId: user.id, rangeDays, timeZone, now: clock.now() }),
  );
}
