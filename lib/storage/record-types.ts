import { type CompletedJob, completedJobSchema } from '@/lib/domain/job/job';
import { type Settings, settingsSchema } from '@/lib/domain/settings/settings';
import { type SavedPrinters, savedPrintersSchema } from '@/lib/validations/stored-printers';

import { type ActiveState, activeStateSchema } from './active-state';
import { salvageActiveState, salvageJob } from './job-salvage';
import { migrateActiveState1To2 } from './migrations/active-state-1-to-2';
import { migrateJob1To2 } from './migrations/job-1-to-2';
import { migrateSettings1To2 } from './migrations/settings-1-to-2';
import type { RecordType } from './record';

export const JOB_RECORD: RecordType<CompletedJob> = {
  schema: completedJobSchema,
  migrations: [migrateJob1To2],
  salvage: salvageJob,
};

export const ACTIVE_STATE_RECORD: RecordType<ActiveState> = {
  schema: activeStateSchema,
  migrations: [migrateActiveState1To2],
  salvage: salvageActiveState,
};

export const SETTINGS_RECORD: RecordType<Settings> = {
  schema: settingsSchema,
  migrations: [migrateSettings1To2],
};

export const PRINTERS_RECORD: RecordType<SavedPrinters> = {
  schema: savedPrintersSchema,
  migrations: [],
};
