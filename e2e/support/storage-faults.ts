import type { Page } from '@playwright/test';

import { getJobKey, JOB_KEY_PREFIX, PRINTERS_KEY } from '@/lib/storage/keys';

const READ_DELAY_MS = 500;

/** Slows the preview's storage, so that progress stays on screen. Returns the function that undoes it. */
export async function delayStorageReads(page: Page) {
  const restore = await page.evaluateHandle((delayMs) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key);
      request.addEventListener('success', (event) => {
        event.stopImmediatePropagation();
        setTimeout(() => request.onsuccess?.(event), delayMs);
      });
      return request;
    };
    return () => void (IDBObjectStore.prototype.get = get);
  }, READ_DELAY_MS);
  return () => restore.evaluate((restoreGet) => restoreGet());
}

function openDatabase(page: Page) {
  return page.evaluateHandle(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  });
}

async function readStoredValues(page: Page, keyPrefix: string): Promise<string[]> {
  return (await openDatabase(page)).evaluate(async (database, prefix) => {
    const keyRange = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const request = database.transaction('keyval').objectStore('keyval').getAll(keyRange);
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  }, keyPrefix);
}

async function writeStoredValue(page: Page, key: string, value: string) {
  await (
    await openDatabase(page)
  ).evaluate(
    async (database, entry) => {
      const transaction = database.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(entry.value, entry.key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { key, value },
  );
}

/** Corrupts the record of one real job and leaves its summary, so that it is still listed. */
export async function damageStoredJob(page: Page) {
  const records = await readStoredValues(page, JOB_KEY_PREFIX);
  const job = records.map((record) => JSON.parse(record).data).find((data) => !data.isSimulation);
  await writeStoredValue(page, getJobKey(job.id), '{');
}

/** Stores the printers as a later version would, and relaunches the app. */
export async function storeUnreadablePrinters(page: Page) {
  await writeStoredValue(page, PRINTERS_KEY, JSON.stringify({ schemaVersion: 99, data: {} }));
  await page.reload();
}
