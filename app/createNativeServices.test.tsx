import NetInfo from '@react-native-community/netinfo';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device',
}));

const services = createNativeServices({
  addresses: { apiUrl: 'https://api.test', liveUrl: 'https://api.test' },
  requireEncryption: true,
});

test('secrets are stored for this device only', async () => {
  await services.secureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device',
  });
});

test('releasing a screenshot block releases the same key', () => {
  services.screenCapture.block()();
  expect(jest.mocked(allowScreenCaptureAsync).mock.calls).toEqual([
    jest.mocked(preventScreenCaptureAsync).mock.lastCall,
  ]);
});

test('only iOS needs a separate blur for the app switcher', () => {
  jest.mocked(enableAppSwitcherProtectionAsync).mockClear();
  services.screenCapture.block();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection state of %p counts as online: %p', (isConnected, expected) => {
  const listener = jest.fn();
  services.network.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);
  expect(listener).toHaveBeenLastCalledWith(expected);
});
