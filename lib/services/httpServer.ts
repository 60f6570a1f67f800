import { io } from 'socket.io-client';

import { createHttpAuthApi } from '@/lib/api/authApi';
import { createHttpSyncApi } from '@/lib/api/syncApi';

import type { Server } from './services';

/** Slow enough that a phone with no signal spends little data and battery on reconnecting. */
const MAX_RECONNECTION_DELAY_MS = 120_000;

export interface ServerAddresses {
  apiUrl: string;
  liveUrl: string;
}

export function createHttpServer({ apiUrl, liveUrl }: ServerAddresses, fetch: Server['fetch']): Server {
  return {
    apiUrl,
    fetch,
    createAuthApi: createHttpAuthApi,
    createSyncApi: createHttpSyncApi,
    connectLive(getAccessToken, onChange) {
      const socket = io(liveUrl, {
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: (callback) => void getAccessToken().then((token) => callback({ token })),
      });
      socket.on('changed', onChange);
      return {
        resume() {
          if (!socket.active) socket.connect();
        },
        close: () => void socket.disconnect(),
      };
    },
  };
}
