import JSZip from 'jszip';

// Field positions from the ZIP specification (PKWARE APPNOTE.TXT, 4.3.12 and 4.3.16).
const DIRECTORY_RECORD = { size: 46, nameLength: 28, extraLength: 30, localHeaderOffset: 42 };
const END_RECORD = {
  size: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const MAX_ARCHIVE_BYTES = 0xffffffff;

interface ZipEntry {
  name: string;
  bytes: Uint8Array;
}

export interface ZipWriter {
  addEntries(entries: ZipEntry[]): Promise<void>;
  finish(): Promise<void>;
}

function generateZip(entries: ZipEntry[], modifiedAt: Date): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const { name, bytes } of entries) zip.file(name, bytes, { date: modifiedAt });
  // DEFLATE takes about three times as long on Hermes.
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}

function getView(bytes: Uint8Array, start = 0): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset + start);
}

/** Adds `byteCount` to the file offset in each record of a central directory. */
function shiftOffsets(directory: Uint8Array, byteCount: number): void {
  const { size, nameLength, extraLength, localHeaderOffset } = DIRECTORY_RECORD;
  for (let start = 0; start < directory.length;) {
    const record = getView(directory, start);
    const offset = record.getUint32(localHeaderOffset, true);
    record.setUint32(localHeaderOffset, offset + byteCount, true);
    start += size + record.getUint16(nameLength, true) + record.getUint16(extraLength, true);
  }
}

/**
 * Streams an archive of up to 65,535 entries to `appendBytes`. jszip keeps every entry in memory
 * and prepares them all in one blocking call, so each batch is zipped alone and the results are
 * joined: their file data is written at once, and their central directories are written last.
 */
export function createZipWriter(
  appendBytes: (bytes: Uint8Array) => void,
  modifiedAt: Date,
): ZipWriter {
  const directories: Uint8Array[] = [];
  let dataSize = 0;
  let directorySize = 0;
  let entryCount = 0;

  return {
    async addEntries(entries) {
      const zip = await generateZip(entries, modifiedAt);
      const endStart = zip.length - END_RECORD.size;
      const directoryStart = getView(zip, endStart).getUint32(END_RECORD.directoryOffset, true);
      const directory = zip.slice(directoryStart, endStart);
      shiftOffsets(directory, dataSize);
      appendBytes(zip.slice(0, directoryStart));
      directories.push(directory);
      dataSize += directoryStart;
      directorySize += directory.length;
      entryCount += entries.length;
      if (dataSize + directorySize > MAX_ARCHIVE_BYTES)
        throw new RangeError(`Archive size exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    },

    async finish() {
      const trailer = new Uint8Array(directorySize + END_RECORD.size);
      let position = 0;
      for (const directory of directories) {
        trailer.set(directory, position);
        position += directory.length;
      }
      // An empty archive consists of only an end record.
      trailer.set(await generateZip([], modifiedAt), position);
      const endRecord = getView(trailer, position);
      endRecord.setUint16(END_RECORD.diskEntryCount, entryCount, true);
      endRecord.setUint16(END_RECORD.entryCount, entryCount, true);
      endRecord.setUint32(END_RECORD.directorySize, directorySize, true);
      endRecord.setUint32(END_RECORD.directoryOffset, dataSize, true);
      appendBytes(trailer);
    },
  };
}
