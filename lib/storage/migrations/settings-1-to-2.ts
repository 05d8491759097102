import { z } from 'zod';

const settingsSchema = z.looseObject({});

export function migrateSettings1To2(data: unknown): unknown {
  return { ...settingsSchema.parse(data), callSign: null, isAppLockOn: false, retentionDays: null };
}
