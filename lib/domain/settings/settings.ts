import { z } from 'zod';

import { drugSchema, interventionSchema } from '../catalogue/catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '../catalogue/default-catalogue';
import { PHASES } from '../job/entry';
import { ATMIST_SECTIONS, type AtmistSection } from '../job/note-entry';

export const MAX_INDUCTION_DRUG_COUNT = 6;

const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

const noteHeadingSchema = z.object({
  id: z.string(),
  title: z.string(),
  atmistSection: z.enum(ATMIST_SECTIONS).nullable(),
  isRequired: z.boolean(),
});

/** Headings, drugs and interventions are displayed in array order. */
export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  keepAwake: z.boolean(),
  callSign: z.string().nullable(),
  /** 0 disables the on-scene alert. */
  alertMinutes: z.int().nonnegative(),
  confirmations: z.boolean(),
  isAppLockOn: z.boolean(),
  /** How long the service keeps a job, or null for no period. */
  retentionDays: z.int().positive().nullable(),
  requiredTimings: z.array(z.enum(PHASES)),
  headings: z.array(noteHeadingSchema),
  drugs: z.array(drugSchema),
  interventions: z.array(interventionSchema),
  watchDrugCodes: z.array(z.string()),
  /** The drugs of the PHEA induction sheet, in its order. */
  inductionDrugCodes: z.array(z.string()),
  /** The items that were added or shown during a job. In that job their buttons follow Other. */
  appendedItems: z
    .object({ jobId: z.string(), codes: z.array(z.string()) })
    .nullable()
    .default(null),
  /** The name and ISO date of the service setup file last imported. */
  serviceSetup: z.object({ name: z.string(), date: z.iso.date() }).nullable(),
});

export type NoteHeading = z.infer<typeof noteHeadingSchema>;
export type Settings = z.infer<typeof settingsSchema>;

function defineHeading(
  id: string,
  title: string,
  atmistSection: AtmistSection | null,
): NoteHeading {
  return { id, title, atmistSection, isRequired: false };
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  keepAwake: true,
  callSign: null,
  alertMinutes: 10,
  confirmations: true,
  isAppLockOn: false,
  retentionDays: null,
  requiredTimings: ['activation'],
  headings: [
    defineHeading('age', 'Age, sex and weight', 'A'),
    defineHeading('incident-time', 'Time of incident', 'T'),
    defineHeading('mechanism', 'Mechanism or complaint', 'M'),
    defineHeading('injuries', 'Injuries and findings', 'I'),
    defineHeading('history', 'History and allergies', 'I'),
    defineHeading('signs', 'Signs', 'S'),
    defineHeading('treatment', 'Treatment and needs on arrival', 'T2'),
    defineHeading('debrief', 'Debrief', null),
  ],
  drugs: DEFAULT_DRUGS,
  interventions: DEFAULT_INTERVENTIONS,
  watchDrugCodes: ['adrenaline-arrest', 'amiodarone', 'fentanyl', 'ketamine', 'rocuronium', 'txa'],
  appendedItems: null,
  serviceSetup: null,
  inductionDrugCodes: ['fentanyl', 'ketamine', 'rocuronium'],
};
