import type { PickedFile } from '@/lib/services/file-picking';

import { BackupError } from './backup-error';

const FORMAT_VERSION = 1;
const SIGNATURE = `SceneStamp backup ${FORMAT_VERSION}\n`;
const SIGNATURE_PATTERN = /^SceneStamp backup (\d+)\n/;
const MAX_SIGNATURE_LENGTH = 32;
const LENGTH_FIELD_SIZE = 4;
const MAX_FRAME_LENGTH = 32 * 2 ** 20;
export const MAX_BACKUP_GIGABYTES = 2;

type AppendBytes = (bytes: Uint8Array) => void;

export interface FrameReader {
  readFrame(): Promise<Uint8Array>;
  isAtEnd(): boolean;
}

/** Writes the signature, and returns the function that appends a frame after its length. */
export function createFrameWriter(appendBytes: AppendBytes): AppendBytes {
  appendBytes(new TextEncoder().encode(SIGNATURE));
  return (frame) => {
    const lengthField = new Uint8Array(LENGTH_FIELD_SIZE);
    new DataView(lengthField.buffer).setUint32(0, frame.length);
    appendBytes(lengthField);
    appendBytes(frame);
  };
}

/** Reads only the signature. This and the reader's calls reject with a `BackupError`. */
export async function openFrameReader(file: PickedFile): Promise<FrameReader> {
  let offset = 0;

  async function readBytes(length: number): Promise<Uint8Array> {
    if (offset + length > file.byteCount) throw new BackupError('truncated');
    const bytes = await file.readBytes(offset, length).catch(() => null);
    if (bytes?.length !== length) throw new BackupError('readFailed');
    offset += length;
    return bytes;
  }

  const firstBytes = await readBytes(Math.min(MAX_SIGNATURE_LENGTH, file.byteCount));
  const signature = SIGNATURE_PATTERN.exec(new TextDecoder().decode(firstBytes));
  if (!signature) throw new BackupError('notBackup');
  if (Number(signature[1]) > FORMAT_VERSION) throw new BackupError('newerVersion');
  if (signature[0] !== SIGNATURE) throw new BackupError('altered');
  if (file.byteCount > MAX_BACKUP_GIGABYTES * 1e9) throw new BackupError('tooLarge');
  offset = SIGNATURE.length;

  return {
    async readFrame() {
      const lengthField = await readBytes(LENGTH_FIELD_SIZE);
      const length = new DataView(lengthField.buffer, lengthField.byteOffset).getUint32(0);
      if (length > MAX_FRAME_LENGTH) throw new BackupError('altered');
      return readBytes(length);
    },
    isAtEnd: () => offset === file.byteCount,
  };
}
