import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that reports a change of app state. Call this before rendering. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    const changeListener = listener as (state: AppStateStatus) => void;
    listeners.add(changeListener);
    return { remove: () => void listeners.delete(changeListener) };
  });
  return (state: AppStateStatus) => act(async () => listeners.forEach((listener) => listener(state)));
}
