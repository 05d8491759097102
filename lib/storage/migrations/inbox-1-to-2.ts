import { z } from 'zod';

export function migrateInbox1To2(data: unknown): unknown {
  return { ...z.looseObject({}).parse(data), updates: [] };
}
