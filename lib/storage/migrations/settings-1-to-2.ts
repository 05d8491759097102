import { z } from 'zod';

import { migrateDrugs1To2 } from './drugs-1-to-2';

const settingsSchema = z.looseObject({});

export function migrateSettings1To2(data: unknown): unknown {
  return {
    ...settingsSchema.parse(data),
    callSign: null,
    isAppLockOn: false,
    retentionDays: null,
    serviceSetup: null,
    drugs: migrateDrugs1To2(data),
    inductionDrugCodes: ['fentanyl', 'ketamine', 'rocuronium'],
  };
}
