import { MINUTE_MS } from '@/lib/domain/time/timestamp';
import type { ExportFile, FileSharing } from '@/lib/services/file-sharing';

/** Long enough for the app that a file was shared with to read it. */
const EXPORT_LIFETIME_MS = 15 * MINUTE_MS;

type WriteContent = (appendBytes: ExportFile['appendBytes']) => Promise<void> | void;

/** The files that are waiting to be shared, or that another app may still be reading. */
export interface ExportCache {
  /** Leaves no file if it rejects. */
  writeFile(fileName: string, writeContent: WriteContent): Promise<ExportFile>;
  deleteFile(file: ExportFile): void;
  deleteAllFiles(): void;
  /** Deletes the files of earlier launches, and each new one when it expires. Returns the stop function. */
  start(): () => void;
}

function attemptDeletion(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // The next launch deletes whatever is left.
  }
}

export function createExportCache(fileSharing: FileSharing): ExportCache {
  let expiryTimeoutIds: ReturnType<typeof setTimeout>[] | null = null;

  function deleteFile(file: ExportFile): void {
    attemptDeletion(file.delete);
  }

  function deleteAllFiles(): void {
    attemptDeletion(fileSharing.deleteAllFiles);
  }

  return {
    async writeFile(fileName, writeContent) {
      const file = fileSharing.createFile(fileName);
      try {
        await writeContent(file.appendBytes);
        file.close();
        expiryTimeoutIds?.push(setTimeout(() => deleteFile(file), EXPORT_LIFETIME_MS));
        return file;
      } catch (error) {
        deleteFile(file);
        throw error;
      }
    },
    deleteFile,
    deleteAllFiles,
    start() {
      deleteAllFiles();
      expiryTimeoutIds = [];
      return () => {
        expiryTimeoutIds?.forEach(clearTimeout);
        expiryTimeoutIds = null;
      };
    },
  };
}
