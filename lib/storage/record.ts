import { z } from 'zod';

import type { KeyValueStorage } from './key-value-storage';

/** Separates stored data that is invalid as a whole into valid data and its damaged parts. */
export type Salvage = (
  data: unknown,
  isValid: (data: unknown) => boolean,
) => { data: unknown; damagedParts: unknown[] };

/** A kind of stored value. Its version is one more than its number of migrations. */
export interface RecordType<T> {
  schema: z.ZodType<T>;
  /** The first converts the data of version 1 to version 2, and so on. */
  migrations: ((data: unknown) => unknown)[];
  salvage?: Salvage;
}

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

export type UnreadableRecord =
  | { status: 'invalid' | 'newerVersion'; key: string; rawValue: string }
  | { status: 'readFailed'; key: string };

interface ValidRecord<T> {
  status: 'valid';
  data: T;
  /** The JSON of any parts that `data` lacks. Keep it before the record is written again. */
  damagedValue?: string;
}

type ParseResult<T> = ValidRecord<T> | UnreadableRecord;

export type ReadResult<T> = ParseResult<T> | { status: 'missing' };

function getVersion({ migrations }: RecordType<unknown>): number {
  return migrations.length + 1;
}

export function serializeRecord<T>(type: RecordType<T>, data: T): string {
  return JSON.stringify({ schemaVersion: getVersion(type), data });
}

function parseData<T>(type: RecordType<T>, version: number, storedData: unknown): ValidRecord<T> {
  function migrateAndValidate(data: unknown): T {
    const migrations = type.migrations.slice(version - 1);
    return type.schema.parse(migrations.reduce((current, migrate) => migrate(current), data));
  }

  function isValid(data: unknown): boolean {
    try {
      migrateAndValidate(data);
      return true;
    } catch {
      return false;
    }
  }

  try {
    return { status: 'valid', data: migrateAndValidate(storedData) };
  } catch (error) {
    if (!type.salvage) throw error;
    const { data, damagedParts } = type.salvage(storedData, isValid);
    const damagedValue = damagedParts.length > 0 ? JSON.stringify(damagedParts) : undefined;
    return { status: 'valid', data: migrateAndValidate(data), damagedValue };
  }
}

export function parseRecord<T>(key: string, rawValue: string, type: RecordType<T>): ParseResult<T> {
  try {
    const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(rawValue));
    if (schemaVersion > getVersion(type)) return { status: 'newerVersion', key, rawValue };
    return parseData(type, schemaVersion, data);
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
