import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REGISTER,
  REHYDRATE,
  type Persistor,
} from 'redux-persist';

import type { SecureStorage } from '@/lib/services/secureStorage';

import { languageSlice } from './languageSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineReducers({ language: languageSlice.reducer, session: sessionSlice.reducer });

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

/**
 * After a failed read, redux-persist at once writes the empty state. That write is skipped,
 * so a transient failure of the secure store does not sign an offline user out past the next launch.
 */
function createStateStorage(storage: SecureStorage): SecureStorage {
  let shouldSkipWrite = false;
  return {
    ...storage,
    getItem: (key) =>
      storage.getItem(key).catch((error: unknown) => {
        shouldSkipWrite = true;
        throw error;
      }),
    async setItem(key, value) {
      if (shouldSkipWrite) shouldSkipWrite = false;
      else await storage.setItem(key, value);
    },
  };
}

export function createStore(secureStorage: SecureStorage): { store: AppStore; persistor: Persistor } {
  const storage = createStateStorage(secureStorage);
  const store = configureStore({
    // The default prefix holds ":", which the secure store refuses. The default timeout would
    // start with an empty state on a slow phone, and then overwrite the stored one.
    reducer: persistReducer({ key: 'state', keyPrefix: 'hodi.', storage, timeout: 0 }, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] } }),
  });
  return { store, persistor: persistStore(store) };
}
