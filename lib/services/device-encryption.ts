import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
} from 'expo-crypto';

import type { Encryption } from './encryption';

export const deviceEncryption: Encryption = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES128);
    return key.encoded('hex');
  },

  async encrypt(plaintext, { key, context }) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'hex'), {
      additionalData: new TextEncoder().encode(context),
    });
    return sealedData.combined();
  },

  async decrypt(sealedBytes, { key, context }) {
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    const buffer = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'), {
      additionalData: new TextEncoder().encode(context),
    });
    // expo-crypto returns its whole output buffer, which before Android 10 is a tag's length too long.
    return buffer.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  },
};
