import type { KeyValueStorage } from './key-value-storage';

/** At up to three UTF-8 bytes a code unit, this stays under the 2 MB that Android can read. */
export const MAX_CHUNK_LENGTH = 500_000;

const CHUNK_KEY_PATTERN = /^chunk:[^:]+:\d+:(.+)$/;
const POINTER_PATTERN = /^chunks:([^:]+):(\d+)$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function getChunkKey(key: string, writeId: string, index: number): string {
  return `chunk:${writeId}:${index}:${key}`;
}

function getOwnerKey(storedKey: string): string | undefined {
  return CHUNK_KEY_PATTERN.exec(storedKey)?.[1];
}

function splitValue(value: string, chunkLength: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + chunkLength;
    // Half of a surrogate pair cannot be stored as UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Removes the limit on a value's size. A long value is written in chunks under new keys, then its
 * own key is pointed at them, so a kill leaves the old value or the new one. Calls that change the
 * same key must not overlap.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
  createId: () => string,
  chunkLength = MAX_CHUNK_LENGTH,
): KeyValueStorage {
  // Lets a short value, which is almost every value, cost one call.
  const keysWithChunks = new Set<string>();

  async function removeChunks(key: string, currentChunkKeys: string[] = []): Promise<void> {
    if (!keysWithChunks.has(key)) return;
    const staleKeys = (await storage.getAllKeys()).filter(
      (other) => getOwnerKey(other) === key && !currentChunkKeys.includes(other),
    );
    await storage.multiRemove(staleKeys);
    if (currentChunkKeys.length === 0) keysWithChunks.delete(key);
  }

  async function writeChunks(key: string, value: string): Promise<string[]> {
    const writeId = createId();
    const chunks = splitValue(value, chunkLength);
    const chunkKeys = chunks.map((_, index) => getChunkKey(key, writeId, index));
    keysWithChunks.add(key);
    try {
      for (const [index, chunk] of chunks.entries())
        await storage.setItem(getChunkKey(key, writeId, index), chunk);
    } catch (error) {
      // Otherwise each retry on a nearly full disk would leave more chunks behind.
      await storage.multiRemove(chunkKeys);
      throw error;
    }
    await storage.setItem(key, `chunks:${writeId}:${chunks.length}`);
    return chunkKeys;
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      const [, writeId, chunkCount] = POINTER_PATTERN.exec(value ?? '') ?? [];
      if (!writeId) return value;
      keysWithChunks.add(key);
      const chunks = Array.from({ length: Number(chunkCount) }, (_, index) =>
        storage.getItem(getChunkKey(key, writeId, index)),
      );
      return (await Promise.all(chunks)).join('');
    },

    async setItem(key, value) {
      if (value.length > chunkLength) return removeChunks(key, await writeChunks(key, value));
      await storage.setItem(key, value);
      await removeChunks(key);
    },

    async multiRemove(keys) {
      await storage.multiRemove(keys);
      for (const key of keys) await removeChunks(key);
    },

    async getAllKeys() {
      const storedKeys = await storage.getAllKeys();
      // Finds the chunks that a kill left behind, which the owner's next write then removes.
      storedKeys.flatMap((key) => getOwnerKey(key) ?? []).forEach((key) => keysWithChunks.add(key));
      return storedKeys.filter((key) => !getOwnerKey(key));
    },
  };
}
