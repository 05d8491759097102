import JSZip from 'jszip';

import { yieldToEventLoop } from '@/lib/services/yield-to-event-loop';

export interface ZipWriter {
  /** Call it for every entry, in order, before the first `writeEntry`. */
  declareEntry(name: string): void;
  /** Call it once for each declared name, in order. Resolves when the entry has been appended. */
  writeEntry(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Streams an archive of up to 65,535 entries to `appendBytes`, one entry at a time. To cancel, stop
 * calling the writer.
 */
export function createZipWriter(
  modifiedAt: Date,
  appendBytes: (bytes: Uint8Array) => void,
): ZipWriter {
  const zip = new JSZip();
  const contentResolvers = new Map<string, (bytes: Uint8Array) => void>();
  // jszip emits a chunk for each entry of the central directory, and each append is a native call.
  const pendingChunks: Uint8Array[] = [];
  let onEntryEmitted: (() => void) | undefined;
  let completion: Promise<void> | undefined;

  async function startStream(): Promise<void> {
    // jszip prepares every declared entry in one call, which therefore gets a task of its own.
    await yieldToEventLoop();
    return new Promise((resolve, reject) => {
      zip
        // DEFLATE takes about three times as long on Hermes.
        .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
        // jszip emits the whole of an entry in one synchronous run of events.
        .on('data', (chunk) => {
          pendingChunks.push(chunk);
          onEntryEmitted?.();
        })
        .on('end', resolve)
        .on('error', reject)
        .resume();
    });
  }

  function appendPendingChunks(): void {
    appendBytes(concatBytes(pendingChunks.splice(0)));
  }

  return {
    declareEntry(name) {
      // The content is a promise, so that the stream waits for it and no content is retained.
      const content = new Promise<Uint8Array>((resolve) => contentResolvers.set(name, resolve));
      zip.file(name, content, { date: modifiedAt });
    },
    async writeEntry(name, bytes) {
      completion ??= startStream();
      const emitted = new Promise<void>((resolve) => (onEntryEmitted = resolve));
      contentResolvers.get(name)?.(bytes);
      contentResolvers.delete(name);
      await Promise.race([completion, emitted]);
      appendPendingChunks();
    },
    async finish() {
      await (completion ??= startStream());
      appendPendingChunks();
    },
  };
}
