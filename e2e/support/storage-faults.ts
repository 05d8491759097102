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

function writeStoredValue(page: Page, key: string, value: string) {
  return page.evaluate(
    async (entry) => {
      const request = indexedDB.open('keyval-store');
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(entry.value, entry.key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { key, value },
  );
}

/** Stores the printers as a later version would, and relaunches the app. */
export async function storeUnreadablePrinters(page: Page) {
  await writeStoredValue(page, PRINTERS_KEY, JSON.stringify({ schemaVersion: 99, data: {} }));
  await page.reload();
}
