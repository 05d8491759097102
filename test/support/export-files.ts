import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';

/** Parses with csv-parse, which shares no code with the library that wrote the file. */
export function parseCsv(content: Uint8Array | string): Record<string, string>[] {
  return parse(Buffer.from(content), { bom: true, columns: true });
}

/** Returns the content of each entry by name, in archive order. Rejects on a wrong checksum. */
export async function readZip(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = new Map<string, string>();
  for (const file of Object.values(zip.files)) entries.set(file.name, await file.async('string'));
  return entries;
}
