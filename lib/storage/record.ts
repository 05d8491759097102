import { z } from 'zod';

import type { KeyValueStorage } from './key-value-storage';

/** A kind of stored value. Its version is one more than its number of migrations. */
export interface RecordType<T> {
  schema: z.ZodType<T>;
  /** The first converts the data of version 1 to version 2, and so on. */
  migrations: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

export type UnreadableRecord =
  | { status: 'invalid' | 'newerVersion'; key: string; rawValue: string }
  | { status: 'readFailed'; key: string };

type ParseResult<T> = { status: 'valid'; data: T } | UnreadableRecord;

export type ReadResult<T> = ParseResult<T> | { status: 'missing' };

function getVersion({ migrations }: RecordType<unknown>): number {
  return migrations.length + 1;
}

export function serializeRecord<T>(type: RecordType<T>, data: T): string {
  return JSON.stringify({ schemaVersion: getVersion(type), data });
}

export function parseRecord<T>(key: string, rawValue: string, type: RecordType<T>): ParseResult<T> {
  try {
    const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(rawValue));
    if (schemaVersion > getVersion(type)) return { status: 'newerVersion', key, rawValue };
    const migratedData = type.migrations
      .slice(schemaVersion - 1)
      .reduce((current, migrate) => migrate(current), data);
    return { status: 'valid', data: type.schema.parse(migratedData) };
  } catch {
    return { status: 'invalid', key, rawValue };
  }
}

/** Never rejects. Only `missing` means that nothing is stored under `key`. */
export async function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  type: RecordType<T>,
): Promise<ReadResult<T>> {
  try {
    const rawValue = await storage.getItem(key);
    return rawValue === null ? { status: 'missing' } : parseRecord(key, rawValue, type);
  } catch {
    return { status: 'readFailed', key };
  }
}

export function isUnreadable(result: ReadResult<unknown>): result is UnreadableRecord {
  return result.status !== 'valid' && result.status !== 'missing';
}
