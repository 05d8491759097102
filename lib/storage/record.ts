import { z } from 'zod';

import type { KeyValueStorage } from './key-value-storage';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

export type UnreadableRecord =
  | { status: 'invalid' | 'newerVersion'; key: string; rawValue: string }
  | { status: 'readFailed'; key: string };

export type ReadResult<T> = { status: 'valid'; data: T } | { status: 'missing' } | UnreadableRecord;

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

function parseRecord<T>(key: string, rawValue: string, schema: z.ZodType<T>): ReadResult<T> {
  try {
    const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(rawValue));
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion', key, rawValue };
    return { status: 'valid', data: schema.parse(data) };
  } catch {
    return { status: 'invalid', key, rawValue };
  }
}

/** Never rejects. Only `missing` means that nothing is stored under `key`. */
export async function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<ReadResult<T>> {
  try {
    const rawValue = await storage.getItem(key);
    return rawValue === null ? { status: 'missing' } : parseRecord(key, rawValue, schema);
  } catch {
    return { status: 'readFailed', key };
  }
}

export function isUnreadable(result: ReadResult<unknown>): result is UnreadableRecord {
  return result.status !== 'valid' && result.status !== 'missing';
}
