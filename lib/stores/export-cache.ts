import type { ExportFile, FileSharing } from '@/lib/services/file-sharing';

type WriteContent = (appendBytes: ExportFile['appendBytes']) => Promise<void> | void;

/** The files that are waiting to be shared, or that another app may still be reading. */
export interface ExportCache {
  /** Leaves no file if it rejects. */
  writeFile(fileName: string, writeContent: WriteContent): Promise<ExportFile>;
  deleteFile(file: ExportFile): void;
  deleteAllFiles(): void;
}

function attemptDeletion(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // The next launch deletes whatever is left.
  }
}

export function createExportCache(fileSharing: FileSharing): ExportCache {
  return {
    async writeFile(fileName, writeContent) {
      const file = fileSharing.createFile(fileName);
      try {
        await writeContent(file.appendBytes);
        file.close();
        return file;
      } catch (error) {
        attemptDeletion(file.delete);
        throw error;
      }
    },
    deleteFile: (file) => attemptDeletion(file.delete),
    deleteAllFiles: () => attemptDeletion(fileSharing.deleteAllFiles),
  };
}
