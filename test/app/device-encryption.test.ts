import { aesDecryptAsync } from 'expo-crypto';

import { deviceEncryption } from '@/lib/services/device-encryption';

const PLAINTEXT = [116, 114, 117, 101];
const SEALED_BYTES = new Uint8Array(12 + PLAINTEXT.length + 16);

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: {
    fromCombined: (bytes: Uint8Array) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
}));

test.each([
  ['an exact buffer', 0],
  ['the oversized buffer of Android 9', 16],
])('decrypting returns only the plaintext from %s', async (_description, extraByteCount) => {
  const buffer = new Uint8Array(PLAINTEXT.length + extraByteCount);
  buffer.set(PLAINTEXT);
  jest.mocked(aesDecryptAsync).mockResolvedValue(buffer);
  const plaintext = await deviceEncryption.decrypt(SEALED_BYTES, {
    key: '00',
    context: 'manifest',
  });
  expect([...plaintext]).toEqual(PLAINTEXT);
});
