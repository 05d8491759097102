import type { Page } from '@playwright/test';

import { PRINTERS_KEY } from '@/lib/storage/keys';

const READ_DELAY_MS = 500;

/** Slows reads of whole jobs, so that progress stays on screen. Returns the function that undoes it. */
export async function delayStorageReads(page: Page) {
  const restore = await page.evaluateHandle((delayMs) => {
    // The preview's database runs in a worker, which is sent the SQL of each statement.
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      const isJobRead = JSON.stringify(message).includes('SELECT id, record');
      setTimeout(() => postMessage.call(this, message), isJobRead ? delayMs : 0);
    };
    return () => void (Worker.prototype.postMessage = postMessage);
  }, READ_DELAY_MS);
  return () => restore.evaluate((restorePostMessage) => restorePostMessage());
}

function openKeyValueDatabase(page: Page) {
  return page.evaluateHandle(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  });
}

export async function readStoredValue(page: Page, key: string): Promise<string> {
  return (await openKeyValueDatabase(page)).evaluate(async (database, storedKey) => {
    const request = database.transaction('keyval').objectStore('keyval').get(storedKey);
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  }, key);
}

export async function relaunchWithValues(page: Page, valuesByKey: Record<string, string>) {
  const handle = await openKeyValueDatabase(page);
  await handle.evaluate(async (database, entries) => {
    const transaction = database.transaction('keyval', 'readwrite');
    for (const [key, value] of entries) transaction.objectStore('keyval').put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, Object.entries(valuesByKey));
  await page.reload();
}

/** Stores the printers as a later version would, and relaunches the app. */
export function storeUnreadablePrinters(page: Page) {
  return relaunchWithValues(page, { [PRINTERS_KEY]: '{"schemaVersion":99,"data":{}}' });
}
