import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@/lib/dates';

import { useServices } from './services';

const CHECK_INTERVAL_MS = 30_000;

/** Polling, unlike one timer set for midnight, also notices a changed clock or time zone. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The phone's calendar date. The component renders again when it changes. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const getToday = useCallback(() => toCalendarDate(clock.now()), [clock]);
  return useSyncExternalStore(subscribeToClock, getToday);
}
