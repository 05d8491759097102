import { expect, type Page } from '@playwright/test';

import { PRINTERS_KEY } from '@/lib/storage/keys';

/**
 * Lets `allowedCount` reads of whole jobs through and blocks the rest, so that progress stays on
 * screen. Returns the function that resumes them.
 */
export async function pauseStorageReads(page: Page, allowedCount = 0) {
  const resume = await page.evaluateHandle((remainingCount) => {
    // The preview's database runs in a worker, which is sent the SQL of each statement.
    const { postMessage } = Worker.prototype;
    const blockedSends: (() => void)[] = [];
    Worker.prototype.postMessage = function (message) {
      const send = () => postMessage.call(this, message);
      if (JSON.stringify(message).includes('SELECT id, record')) remainingCount -= 1;
      if (remainingCount < 0) blockedSends.push(send);
      else send();
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      blockedSends.forEach((send) => send());
    };
  }, allowedCount);
  return () => resume.evaluate((resumeReads) => resumeReads());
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

/** Relaunches the app on what a reload during the first launch can leave: one empty database file. */
export async function relaunchWithInterruptedDatabase(page: Page) {
  const appUrl = page.url();
  // The app's worker locks the files, so they are changed from another page of the same origin.
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      await root.getDirectoryHandle('expo-sqlite', { create: true });
      await root.removeEntry('expo-sqlite', { recursive: true });
      const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
      await directory.getFileHandle('empty', { create: true });
    }),
  ).toPass();
  await page.goto(appUrl);
}
