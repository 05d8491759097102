import { createChunkedStorage, MAX_CHUNK_LENGTH } from '@/lib/storage/chunked-storage';
import { createStores } from '@/lib/stores/create-stores';

import { createFakeServices } from '../../fakes/fake-services';
import { createMemoryStorage } from '../../fakes/memory-storage';
import { buildEvent, buildJob } from '../../support/job-builder';
import { waitForStorage } from '../../support/stores-driver';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
const OLD_VALUE = 'a'.repeat(2.5 * MAX_CHUNK_LENGTH);
const NEW_VALUE = 'b'.repeat(1.5 * MAX_CHUNK_LENGTH);

function wrapStorage(storage = createMemoryStorage()) {
  return createChunkedStorage(storage, createFakeServices().createId);
}

async function createStorageWithOldValue() {
  const storage = createMemoryStorage();
  const chunked = wrapStorage(storage);
  await chunked.setItem('key', OLD_VALUE);
  return { storage, chunked };
}

test('a running job of over 2 MB opens after a kill', async () => {
  const services = createFakeServices();
  async function launchJobStore() {
    const stores = createStores({ ...services, storage: wrapStorage(services.storage) });
    await stores.loadStores();
    return stores.jobs;
  }
  const job = buildJob([buildEvent('txa', '10:00', { detail: '漢'.repeat(2_000_000) })]);
  (await launchJobStore()).startJob(job);
  await waitForStorage();
  expect((await launchJobStore()).getState().data.activeJob).toEqual(job);
});

test('no stored value is too large for Android to read', async () => {
  const storage = createMemoryStorage();
  await wrapStorage(storage).setItem('key', '漢'.repeat(2_000_000));
  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_READ_LIMIT_BYTES);
});

test('an emoji at the end of a chunk survives storage as UTF-8', async () => {
  const storage = createMemoryStorage();
  const value = `a${'👍'.repeat(MAX_CHUNK_LENGTH)}`;
  await wrapStorage(storage).setItem('key', value);
  storage.values.forEach((stored, key) => storage.values.set(key, Buffer.from(stored).toString()));
  expect((await wrapStorage(storage).getItem('key')) === value).toBe(true);
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'old'],
  [3, 'new'],
  [5, 'new'],
])('a kill after %i calls of a write leaves the %s value', async (callCount, expected) => {
  const { storage, chunked } = await createStorageWithOldValue();
  storage.calls.length = 0;
  storage.shouldFail = () => storage.calls.length > callCount;
  await chunked.setItem('key', NEW_VALUE).catch(() => undefined);
  const value = await wrapStorage(createMemoryStorage(storage.values)).getItem('key');
  expect({ old: value === OLD_VALUE, new: value === NEW_VALUE }).toMatchObject({
    [expected]: true,
  });
});

test('a short value removes the chunks of the long one before it', async () => {
  const { storage, chunked } = await createStorageWithOldValue();
  await chunked.setItem('key', 'short');
  expect([...storage.values]).toEqual([['key', 'short']]);
});

test('chunks that a kill left behind are removed by a write after the keys are listed', async () => {
  const { storage } = await createStorageWithOldValue();
  storage.values.set('key', 'short');
  const relaunched = wrapStorage(storage);
  await relaunched.getAllKeys();
  await relaunched.setItem('key', 'next');
  expect([...storage.values]).toEqual([['key', 'next']]);
});

test('a write that fills the disk leaves no chunk of its own', async () => {
  const storage = createMemoryStorage();
  storage.shouldFail = (operation) => operation === 'write' && storage.values.size > 0;
  await wrapStorage(storage)
    .setItem('key', OLD_VALUE)
    .catch(() => undefined);
  expect(storage.values.size).toBe(0);
});
