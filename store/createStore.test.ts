import type { Language } from '@/lib/i18n/languages';
import type { SecureStorage } from '@/lib/services/secureStorage';
import { createMemoryStorage } from '@/test/memoryStorage';

import { createStore, type AppStore } from './createStore';
import { chooseLanguage } from './languageSlice';

beforeEach(() => jest.useFakeTimers());

async function launchStore(storage: SecureStorage) {
  const { store } = createStore(storage);
  await jest.runAllTimersAsync();
  return store;
}

async function saveLanguage(store: AppStore, language: Language) {
  store.dispatch(chooseLanguage(language));
  await jest.runAllTimersAsync();
}

function launchWithFailedRead(storage: SecureStorage) {
  return launchStore({ ...storage, getItem: () => Promise.reject(new Error('The keystore is busy.')) });
}

test('a launch that cannot read the state leaves it stored', async () => {
  const storage = createMemoryStorage();
  await saveLanguage(await launchStore(storage), 'sw');
  await launchWithFailedRead(storage);
  expect((await launchStore(storage)).getState().language.chosen).toBe('sw');
});

test('a change after a failed read is stored', async () => {
  const storage = createMemoryStorage();
  await saveLanguage(await launchWithFailedRead(storage), 'fr');
  expect((await launchStore(storage)).getState().language.chosen).toBe('fr');
});
