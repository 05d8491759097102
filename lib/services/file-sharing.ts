/** A file in the export cache, open for writing. Any call can throw. */
export interface ExportFile {
  appendBytes(bytes: Uint8Array): void;
  /** Ends writing. Call it before `share`. */
  close(): void;
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  share(mimeType: string): Promise<void>;
  delete(): void;
}

export interface FileSharing {
  createFile(fileName: string): ExportFile;
  /** Deletes every file that `createFile` has created, in this or an earlier launch. */
  deleteAllFiles(): void;
}
