import { Asset } from 'expo-asset';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { DEV_ADDRESSES } from '@/dev/addresses';
import { createSqlJsDriver } from '@/dev/sqlJsDriver';
import type { SqlDriver } from '@/lib/db/driver';
import { createHttpServer } from '@/lib/services/httpServer';
import type { Services } from '@/lib/services/services';

import { fetchWhenOnline, subscribeToNetwork } from './network';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewSharing } from './sharing';

function createBrowserSqlDriver(): SqlDriver {
  const wasmUrl = Asset.fromModule(sqlWasm).uri;
  const driver = initSqlJs({ locateFile: () => wasmUrl }).then((SQL) =>
    createSqlJsDriver(SQL, { load: get, save: set, remove: del }),
  );
  return {
    openDatabase: async (name) => (await driver).openDatabase(name),
    deleteDatabase: async (name) => (await driver).deleteDatabase(name),
  };
}

/** Browser stand-ins for the phone's services. The server is the real one. */
export function createPreviewServices(): Services {
  return {
    server: createHttpServer(DEV_ADDRESSES, fetchWhenOnline),
    sqlDriver: createBrowserSqlDriver(),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    clock: { now: () => new Date() },
    createId: () => crypto.randomUUID(),
    network: { subscribe: subscribeToNetwork },
    device: {
      getLocaleTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    sharing: previewSharing,
    haptics: { notifySuccess() {}, notifyWarning() {} },
    screenCapture: { block: () => () => {} },
    DatePicker: PreviewDatePicker,
  };
}
