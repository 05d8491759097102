import { File, FileMode } from 'expo-file-system';

import type { FilePicking } from './file-picking';

// One handle per read: on Android, garbage collection can close a picked file's descriptor.
function readBytes(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceFilePicking: FilePicking = {
  async pickFile() {
    // No type filter, because messaging and mail apps change a file's MIME type.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return (
      file && {
        byteCount: file.size,
        readBytes: async (offset, length) => readBytes(file, offset, length),
      }
    );
  },
};
