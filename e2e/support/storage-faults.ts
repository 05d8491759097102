import type { Page } from '@playwright/test';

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

/** Corrupts the record of one real job and leaves its summary, so that it is still listed. */
export async function damageStoredJob(page: Page) {
  await page.evaluate(async () => {
    const waitForResult = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
    const records = await waitForResult(store.getAll(IDBKeyRange.bound('job:', 'job;')));
    const job = records.map((record) => JSON.parse(record).data).find((data) => !data.isSimulation);
    await waitForResult(store.put('{', `job:${job.id}`));
  });
}

/** Stores the printers as a later version would, and relaunches the app. */
export async function storeUnreadablePrinters(page: Page) {
  await page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction
      .objectStore('keyval')
      .put(JSON.stringify({ schemaVersion: 99, data: {} }), 'printers');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await page.reload();
}
