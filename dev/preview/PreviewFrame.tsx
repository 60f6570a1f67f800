import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { isOnline, setAirplaneMode, subscribeToNetwork } from './network';

const MIN_DESKTOP_WIDTH = 600;
const BASE_FONT_SIZE = 16;

// Only type is sized in rem, so this imitates a phone's font size setting.
const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
document.documentElement.style.fontSize = `${BASE_FONT_SIZE * fontScale}px`;

/** In a wide window, shows the app at a phone's width beside an airplane mode switch. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const isConnected = useSyncExternalStore(subscribeToNetwork, isOnline);
  return (
    <div style={{ display: 'flex', flex: 1, justifyContent: 'center', background: '#E6ECE8' }}>
      <main style={{ display: 'flex', width: isDesktop ? 390 : '100%' }}>{children}</main>
      {isDesktop && (
        <label style={{ position: 'absolute', top: 16, right: 16, fontFamily: 'sans-serif' }}>
          <input
            type="checkbox"
            checked={!isConnected}
            onChange={(event) => setAirplaneMode(event.target.checked)}
          />
          Airplane mode
        </label>
      )}
    </div>
  );
}
