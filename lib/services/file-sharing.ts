/** Android does not say what the user did with its share sheet. */
export type ShareResult = 'sent' | 'cancelled' | 'unknown';

/** A file in the export cache, open for writing. Any call can throw. */
export interface ExportFile {
  appendBytes(bytes: Uint8Array): void;
  /** Ends writing. Call it before `share`. */
  close(): void;
  /** Resolves when the share sheet closes. On iOS it can stay pending after a cancelled dialog. */
  share(mimeType: string): Promise<ShareResult>;
  delete(): void;
}

export interface FileSharing {
  createFile(fileName: string): ExportFile;
  /** Deletes every file that `createFile` has created, in this or an earlier launch. */
  deleteAllFiles(): void;
}
