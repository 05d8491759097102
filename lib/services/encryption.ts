interface CipherOptions {
  /** A 128-bit key as 32 hexadecimal digits. */
  key: string;
  /** Authenticated but not stored: decryption fails unless it is given the same text. */
  context: string;
}

/** AES-GCM. A sealed value is a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Encryption {
  generateKey(): Promise<string>;
  encrypt(plaintext: Uint8Array, options: CipherOptions): Promise<Uint8Array>;
  /** Rejects if the key or the context is wrong, or if `sealedBytes` were altered. */
  decrypt(sealedBytes: Uint8Array, options: CipherOptions): Promise<Uint8Array>;
}
