import { File, Paths } from 'expo-file-system';

import { deviceFilePicking } from '@/lib/services/device-file-picking';

// expo-file-system's JavaScript runs unchanged above the in-memory native module that it ships.
const pickFileAsync = jest.spyOn(File, 'pickFileAsync') as jest.SpyInstance;

test('a picked file is read from any offset', async () => {
  const file = new File(Paths.cache, 'picked');
  file.create();
  file.write(new Uint8Array([1, 2, 3, 4]));
  pickFileAsync.mockResolvedValue({ result: file, canceled: false });
  const pickedFile = await deviceFilePicking.pickFile();
  expect([pickedFile?.byteCount, ...(await pickedFile!.readBytes(1, 2))]).toEqual([4, 2, 3]);
});

test('a cancelled picker gives null', async () => {
  pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await deviceFilePicking.pickFile()).toBeNull();
});
