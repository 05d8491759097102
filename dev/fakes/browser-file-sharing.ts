import type { ExportFile, FileSharing } from '@/lib/services/file-sharing';

import { downloadBlob } from './browser-download';

const MAX_PENDING_CHUNKS = 100;

/** A blob stands in for the file: like a file, its bytes are held outside the JavaScript heap. */
function createFile(fileName: string): ExportFile {
  const blobs: Blob[] = [];
  let pendingChunks: BlobPart[] = [];

  function flushChunks(): void {
    blobs.push(new Blob(pendingChunks));
    pendingChunks = [];
  }

  return {
    appendBytes(bytes) {
      pendingChunks.push(bytes.slice());
      if (pendingChunks.length >= MAX_PENDING_CHUNKS) flushChunks();
    },
    close: flushChunks,
    async share(mimeType) {
      downloadBlob(fileName, new Blob(blobs, { type: mimeType }));
      return 'unknown';
    },
    // Garbage collection frees the blobs.
    delete: () => undefined,
  };
}

export function createBrowserFileSharing(): FileSharing {
  return { createFile, deleteAllFiles: () => undefined };
}
