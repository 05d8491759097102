/** A file that the user chose. Nothing of it is read until `readBytes`. */
export interface PickedFile {
  byteCount: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. Can reject. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicking {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
