import { z } from 'zod';

export function migrateOutbox1To2(data: unknown): unknown {
  return { ...z.looseObject({}).parse(data), lastTap: null };
}
