import type { FilePicking } from '@/lib/services/file-picking';

export interface FakeFilePicking extends FilePicking {
  /** The content of the file that the user will choose, or null to cancel. */
  nextFile: Uint8Array | null;
  readByteCount: number;
}

export function createFakeFilePicking(): FakeFilePicking {
  const fake: FakeFilePicking = {
    nextFile: null,
    readByteCount: 0,
    async pickFile() {
      const content = fake.nextFile;
      if (!content) return null;
      return {
        byteCount: content.length,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(content.subarray(offset, offset + length));
          fake.readByteCount += bytes.length;
          return bytes;
        },
      };
    },
  };
  return fake;
}
