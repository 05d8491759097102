import type { FileSharing, ShareResult } from '@/lib/services/file-sharing';

type FileOperation = 'create' | 'append' | 'close' | 'share' | 'delete';

export interface FakeFileSharing extends FileSharing {
  /** The chunks of each file in the cache, by file name. */
  cachedFiles: Map<string, Uint8Array[]>;
  sharedFiles: { fileName: string; mimeType: string; bytes: Buffer }[];
  /** Set to make that operation throw. */
  failingOperation: FileOperation | null;
  shareResult: ShareResult;
}

export function createFakeFileSharing(): FakeFileSharing {
  function throwIfFailing(operation: FileOperation) {
    if (fake.failingOperation === operation) throw new Error(`Injected ${operation} failure`);
  }

  const fake: FakeFileSharing = {
    cachedFiles: new Map(),
    sharedFiles: [],
    failingOperation: null,
    shareResult: 'sent',
    createFile(fileName) {
      throwIfFailing('create');
      const chunks: Uint8Array[] = [];
      fake.cachedFiles.set(fileName, chunks);
      return {
        appendBytes(bytes) {
          throwIfFailing('append');
          chunks.push(bytes.slice());
        },
        close: () => throwIfFailing('close'),
        async share(mimeType) {
          throwIfFailing('share');
          fake.sharedFiles.push({ fileName, mimeType, bytes: Buffer.concat(chunks) });
          return fake.shareResult;
        },
        delete() {
          throwIfFailing('delete');
          fake.cachedFiles.delete(fileName);
        },
      };
    },
    deleteAllFiles() {
      throwIfFailing('delete');
      fake.cachedFiles.clear();
    },
  };
  return fake;
}
