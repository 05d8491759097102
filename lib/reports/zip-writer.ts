import JSZip from 'jszip';

export interface ZipWriter {
  /** Call it once for each name, in order. Resolves when the entry has been appended. */
  writeEntry(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

type ContentResolvers = Map<string, (bytes: Uint8Array) => void>;

/** Each entry's content is a promise, so that the stream waits for it and no content is retained. */
function createZipStream(
  names: string[],
  modifiedAt: Date,
  resolvers: ContentResolvers,
): JSZip.JSZipStreamHelper<Uint8Array> {
  const zip = new JSZip();
  for (const name of names) {
    const content = new Promise<Uint8Array>((resolve) => resolvers.set(name, resolve));
    zip.file(name, content, { date: modifiedAt });
  }
  // DEFLATE takes about three times as long on Hermes.
  return zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
}

/**
 * Streams an archive of up to 65,535 entries to `appendBytes`, one entry at a time. To cancel, stop
 * calling the writer.
 */
export function createZipWriter(
  names: string[],
  modifiedAt: Date,
  appendBytes: (bytes: Uint8Array) => void,
): ZipWriter {
  const resolvers: ContentResolvers = new Map();
  const stream = createZipStream(names, modifiedAt, resolvers);
  let onEntryWritten: (() => void) | undefined;
  const completion = new Promise<void>((resolve, reject) => {
    stream.on('end', resolve).on('error', reject);
    // jszip emits the whole of an entry in one synchronous run of events.
    stream.on('data', (bytes) => {
      try {
        appendBytes(bytes);
        onEntryWritten?.();
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
  });
  stream.resume();

  return {
    async writeEntry(name, bytes) {
      const written = new Promise<void>((resolve) => (onEntryWritten = resolve));
      resolvers.get(name)?.(bytes);
      resolvers.delete(name);
      await Promise.race([completion, written]);
    },
    finish: () => completion,
  };
}
