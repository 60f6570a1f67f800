import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// An icon's glyph is hidden from screen readers, but Testing Library would count it as part of a name.
jest.mock('@expo/vector-icons/Feather', () => () => null);

// FlashList renders nothing until it has measured its window and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 780 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 780 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 80 }),
}));

// The timeout is fake time. It covers the sync engine's debounce.
configure({ asyncUtilTimeout: 5_000 });

// Delivers a query's result within the `act` of the event that caused it.
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
