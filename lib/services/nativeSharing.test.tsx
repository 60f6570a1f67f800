import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_REMOVAL_DELAY_MS, createNativeSharing } from './nativeSharing';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    exists = true;
    create() {}
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, bytes);
    }
    delete() {
      [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

const CSV_FILE = { name: 'patients.csv', mimeType: 'text/csv' };
const sharing = createNativeSharing(() => 'id');

test('the share sheet gets a written file with its name and type', async () => {
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => expect(mockFiles.has(uri)).toBe(true));
  await sharing.shareBytes(CSV_FILE, new Uint8Array([1]));
  expect(shareAsync).toHaveBeenCalledWith('cache/shared/id/patients.csv', { mimeType: 'text/csv' });
});

test('only Android keeps the file after the share sheet returns', async () => {
  await sharing.shareBytes(CSV_FILE, new Uint8Array([1]));
  expect(mockFiles.size).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('the file is gone after the removal delay', async () => {
  await sharing.shareBytes(CSV_FILE, new Uint8Array([1]));
  jest.advanceTimersByTime(ANDROID_REMOVAL_DELAY_MS);
  expect(mockFiles.size).toBe(0);
});

test('closing the print sheet is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(sharing.printHtml('<p></p>')).resolves.toBeUndefined();
});
