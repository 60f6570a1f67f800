import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Runs in the page. Returns the preview's SQLite files, which idb-keyval keeps in its default store. */
function readDatabaseFiles(): Promise<string> {
  return new Promise((resolve) => {
    const openRequest = indexedDB.open('keyval-store');
    openRequest.onsuccess = () => {
      const readRequest = openRequest.result.transaction('keyval').objectStore('keyval').getAll();
      readRequest.onsuccess = () =>
        resolve(readRequest.result.map((bytes) => new TextDecoder().decode(bytes)).join(''));
    };
  });
}

/** Waits until `text` is in the stored database, for a write that has no visible result. */
export async function waitForStoredText({ page }: Phone, text: string): Promise<void> {
  await expect.poll(async () => (await page.evaluate(readDatabaseFiles)).includes(text)).toBe(true);
}
