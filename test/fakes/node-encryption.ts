import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Encryption } from '@/lib/services/encryption';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Real AES-GCM, in the layout that expo-crypto uses. */
export const nodeEncryption: Encryption = {
  generateKey: async () => randomBytes(16).toString('hex'),

  async encrypt(plaintext, { key, context }) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-128-gcm', Buffer.from(key, 'hex'), nonce);
    cipher.setAAD(Buffer.from(context));
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decrypt(sealedBytes, { key, context }) {
    const nonce = sealedBytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-128-gcm', Buffer.from(key, 'hex'), nonce);
    decipher.setAAD(Buffer.from(context)).setAuthTag(sealedBytes.subarray(-TAG_LENGTH));
    const ciphertext = sealedBytes.subarray(NONCE_LENGTH, -TAG_LENGTH);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
