import { z } from 'zod';

import {
  ARREST_EVENTS,
  type CatalogueItem,
  DRUG_GROUPS,
  DRUG_UNITS,
  INTERVENTION_GROUPS,
  MARKER,
  OTHER_TYPES,
  RHYTHM_EVENTS,
  SYRINGE_COLORS,
} from '@/lib/domain/catalogue/catalogue';
import { findBuiltInItem } from '@/lib/domain/catalogue/catalogue-updates';
import { getComparisonKey } from '@/lib/domain/catalogue/names';
import { INITIAL_EVENT_CODES, PHASES, TIMINGS } from '@/lib/domain/job/entry';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import type { ServiceSetup } from '@/lib/domain/settings/service-setup';
import { MAX_INDUCTION_DRUG_COUNT } from '@/lib/domain/settings/settings';

import { alertMinutesSchema } from './alert-interval-form';
import { createNameSchema } from './settings-forms';

const MAX_ITEM_COUNT = 1000;
const MAX_HEADING_COUNT = 50;

const RESERVED_CODES = new Set([
  ...Object.values({ ...ARREST_EVENTS, ...RHYTHM_EVENTS, ...OTHER_TYPES, MARKER }).map(
    ({ code }) => code,
  ),
  ...TIMINGS,
  ...INITIAL_EVENT_CODES,
  'vitals',
]);

/** Accepts one of `choices` in any case and spacing, because the file may be edited by hand. */
function createChoiceSchema<Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice> {
  function matchChoice(value: unknown): unknown {
    if (typeof value !== 'string') return value;
    return choices.find((choice) => getComparisonKey(choice) === getComparisonKey(value)) ?? value;
  }
  return z.preprocess(matchChoice, z.enum(choices, `Use one of: ${choices.join(', ')}.`));
}

function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxCount: number): z.ZodType<Item[]> {
  return z.array(itemSchema).max(maxCount, `The list can have at most ${maxCount} items.`);
}

const nameSchema = createNameSchema([]);
const switchSchema = z.boolean('Use true or false.').default(false);
const codeSchema = z
  .string()
  .trim()
  .regex(/^[a-z\d][\w-]{0,63}$/i, 'Use up to 64 letters, digits and hyphens.');

const itemShape = {
  code: codeSchema.refine(
    (code) => !RESERVED_CODES.has(code),
    'The app keeps this code for itself.',
  ),
  label: nameSchema,
  isHidden: switchSchema,
};

const drugSchema = z
  .strictObject({
    ...itemShape,
    unit: createChoiceSchema(DRUG_UNITS),
    group: createChoiceSchema(DRUG_GROUPS),
    isPinned: switchSchema,
    color: createChoiceSchema(SYRINGE_COLORS).nullable().default(null),
    isArrestDrug: switchSchema,
  })
  .transform((drug) => ({ category: 'drug' as const, ...drug }));

const interventionSchema = z
  .strictObject({ ...itemShape, group: createChoiceSchema(INTERVENTION_GROUPS) })
  .transform((intervention) => ({ category: 'intervention' as const, ...intervention }));

const headingSchema = z.strictObject({
  id: codeSchema,
  title: nameSchema,
  atmistSection: createChoiceSchema(ATMIST_SECTIONS).nullable().default(null),
  isRequired: switchSchema,
});

/** Returns the path and message of each value that conflicts with another, or with a built-in item. */
function findConflicts(setup: ServiceSetup): { path: PropertyKey[]; message: string }[] {
  const conflicts: { path: PropertyKey[]; message: string }[] = [];
  const usedKeys = new Set<string>();

  function checkUnique(scope: string, value: string, path: PropertyKey[]): void {
    const key = `${scope}:${getComparisonKey(value)}`;
    if (usedKeys.has(key)) conflicts.push({ path, message: 'It is in the file twice.' });
    usedKeys.add(key);
  }

  function checkItem({ category, code, label }: CatalogueItem, path: PropertyKey[]): void {
    checkUnique('code', code, [...path, 'code']);
    checkUnique('label', label, [...path, 'label']);
    const builtIn = findBuiltInItem(code);
    if (!builtIn || (builtIn.category === category && builtIn.label === label)) return;
    const message = `That code always means the ${builtIn.category} “${builtIn.label}”. Give this item a new one.`;
    conflicts.push({ path: [...path, 'code'], message });
  }

  setup.drugs.forEach((item, index) => checkItem(item, ['drugs', index]));
  setup.interventions.forEach((item, index) => checkItem(item, ['interventions', index]));
  setup.headings.forEach(({ id, title }, index) => {
    checkUnique('id', id, ['headings', index, 'id']);
    checkUnique('title', title, ['headings', index, 'title']);
  });
  setup.inductionDrugCodes.forEach((code, index) => {
    const path = ['inductionDrugCodes', index];
    checkUnique('induction', code, path);
    if (!setup.drugs.some((drug) => drug.code === code))
      conflicts.push({ path, message: 'No drug in the file has that code.' });
  });
  return conflicts;
}

/** The content of a version 1 file, without its `format` and `version`. */
export const serviceSetupSchema: z.ZodType<ServiceSetup> = z
  .strictObject({
    name: nameSchema,
    date: z.string().trim().pipe(z.iso.date('Write it as year-month-day, such as 2027-01-31.')),
    alertMinutes: z.preprocess(
      (value) => (/^\d+$/.test(String(value)) ? Number(value) : value),
      alertMinutesSchema,
    ),
    requiredTimings: z
      .array(createChoiceSchema(PHASES))
      .transform((phases) => PHASES.filter((phase) => phases.includes(phase))),
    inductionDrugCodes: createListSchema(codeSchema, MAX_INDUCTION_DRUG_COUNT),
    headings: createListSchema(headingSchema, MAX_HEADING_COUNT),
    drugs: createListSchema(drugSchema, MAX_ITEM_COUNT),
    interventions: createListSchema(interventionSchema, MAX_ITEM_COUNT),
  })
  .transform((setup, context) => {
    for (const conflict of findConflicts(setup)) context.addIssue({ code: 'custom', ...conflict });
    return setup;
  });
