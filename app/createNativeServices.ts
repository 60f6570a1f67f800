import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { createNativeSqlDriver } from '@/lib/db/nativeDriver';
import { createHttpServer, type ServerAddresses } from '@/lib/services/httpServer';
import { createNativeSharing } from '@/lib/services/nativeSharing';
import type { SecureStorage } from '@/lib/services/secureStorage';
import type { Server, Services } from '@/lib/services/services';

/** Keeps the database key out of iOS backups, so a backed-up database cannot be read. */
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

function blockScreenCapture(): () => void {
  const key = randomUUID();
  void preventScreenCaptureAsync(key);
  // On Android, blocking screenshots already blanks the app switcher.
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(1);
  return () => void allowScreenCaptureAsync(key);
}

interface NativeServiceOptions {
  addresses: ServerAddresses;
  requireEncryption: boolean;
}

export function createNativeServices({ addresses, requireEncryption }: NativeServiceOptions): Services {
  // NetInfo would otherwise poll a Google address on iOS, at the user's expense.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Expo's fetch, unlike React Native's, accepts Brotli on Android.
    server: createHttpServer(addresses, fetch as Server['fetch']),
    sqlDriver: createNativeSqlDriver({ secureStorage, requireEncryption }),
    secureStorage,
    clock: { now: () => new Date() },
    createId: randomUUID,
    network: {
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    device: {
      getLocaleTags: () => getLocales().map((locale) => locale.languageTag),
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
    sharing: createNativeSharing(randomUUID),
    haptics: {
      notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
      notifyWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
    },
    screenCapture: { block: blockScreenCapture },
    DatePicker: NativeDatePicker,
  };
}
