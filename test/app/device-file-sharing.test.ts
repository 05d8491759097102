import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createDeviceFileSharing } from '@/lib/services/device-file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// expo-file-system's JavaScript runs unchanged above the in-memory native module that it ships.
const fileSharing = createDeviceFileSharing();
const nativeShare = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

async function shareChunks(...chunks: number[][]) {
  const file = fileSharing.createFile('job.csv');
  for (const chunk of chunks) file.appendBytes(new Uint8Array(chunk));
  file.close();
  const result = await file.share('text/csv');
  const uri =
    Platform.OS === 'ios'
      ? nativeShare.mock.lastCall![0].url!
      : jest.mocked(shareAsync).mock.lastCall![0];
  return { file, result, sharedFile: new File(uri) };
}

test('a cancelled share is reported only where the platform can tell', async () => {
  nativeShare.mockResolvedValueOnce({ action: Share.dismissedAction });
  const { result } = await shareChunks([1]);
  expect(result).toBe(Platform.OS === 'ios' ? 'cancelled' : 'unknown');
});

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
