import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from '@/lib/services/device-file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// expo-file-system's JavaScript runs unchanged above the in-memory native module that it ships.
const fileSharing = createDeviceFileSharing();

async function shareChunks(...chunks: number[][]) {
  const file = fileSharing.createFile('job.csv');
  for (const chunk of chunks) file.appendBytes(new Uint8Array(chunk));
  file.close();
  await file.share('text/csv');
  return { file, sharedFile: new File(jest.mocked(shareAsync).mock.lastCall![0]) };
}

test('the share sheet receives a file with every chunk', async () => {
  const { sharedFile } = await shareChunks([1, 2], [3]);
  expect(sharedFile.name).toBe('job.csv');
  expect([...(await sharedFile.bytes())]).toEqual([1, 2, 3]);
});

test('deleting an export keeps an earlier one of the same name', async () => {
  const earlier = await shareChunks([1]);
  const later = await shareChunks([2]);
  later.file.delete();
  expect([earlier.sharedFile.exists, later.sharedFile.exists]).toEqual([true, false]);
});

test('deleteAllFiles removes exports and nothing else in the cache', async () => {
  const otherDirectory = new Directory(Paths.cache, 'other');
  otherDirectory.create({ intermediates: true });
  const { sharedFile } = await shareChunks([1]);
  fileSharing.deleteAllFiles();
  expect([sharedFile.exists, otherDirectory.exists]).toEqual([false, true]);
});
