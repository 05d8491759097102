import { z } from 'zod';

import { DOSE_UNITS, INTERVENTION_GROUPS } from '@/lib/domain/catalogue';
import { ATMIST_SECTIONS, PHASES } from '@/lib/domain/job';
import { type Settings, THEMES } from '@/lib/domain/settings';

const catalogueItemFields = { code: z.string(), label: z.string(), isHidden: z.boolean() };

export const settingsSchema: z.ZodType<Settings> = z.object({
  theme: z.enum(THEMES),
  keepAwake: z.boolean(),
  alertMinutes: z.int().nonnegative(),
  confirmations: z.boolean(),
  requiredTimings: z.array(z.enum(PHASES)),
  headings: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      atmistSection: z.enum(ATMIST_SECTIONS).nullable(),
      isRequired: z.boolean(),
    }),
  ),
  drugs: z.array(
    z.object({
      ...catalogueItemFields,
      category: z.literal('drug'),
      unit: z.enum(DOSE_UNITS),
      isArrestDrug: z.boolean(),
    }),
  ),
  interventions: z.array(
    z.object({
      ...catalogueItemFields,
      category: z.literal('intervention'),
      group: z.enum(INTERVENTION_GROUPS),
    }),
  ),
  watchDrugCodes: z.array(z.string()),
});
