import { z } from 'zod';

import {
  ARREST_EVENTS,
  type CatalogueItem,
  type Drug,
  DRUG_UNITS,
  drugSchema,
  type Intervention,
  interventionSchema,
  MARKER,
  MAX_LABEL_LENGTH,
  OTHER_TYPES,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import { getComparisonKey } from '@/lib/domain/catalogue/names';
import { INITIAL_EVENT_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import type { NoteHeading } from '@/lib/domain/settings/settings';

const ARREST_NAMES: ReservedName[] = [
  ...Object.values({ ...ARREST_EVENTS, ...RHYTHM_EVENTS }).map(({ label }) => label),
  ...Object.values(INITIAL_EVENT_LABELS),
].map((name) => ({ name, message: `“${name}” is already on the Arrest pane.` }));

/** A name that is in use, and the error that a duplicate of it gets. */
interface ReservedName {
  name: string;
  message: string;
}

export type HeadingFormValues = Omit<NoteHeading, 'id'>;
export type DrugFormValues = Omit<Drug, 'category' | 'code' | 'isHidden'>;
export type InterventionFormValues = Pick<Intervention, 'label' | 'group'>;

function findNameError(name: string, reservedNames: ReservedName[]): string | undefined {
  const key = getComparisonKey(name);
  if (key === '') return 'Enter a name.';
  if (name.length > MAX_LABEL_LENGTH)
    return `Keep the name to ${MAX_LABEL_LENGTH} characters. This one has ${name.length}.`;
  return reservedNames.find((reserved) => getComparisonKey(reserved.name) === key)?.message;
}

export function createNameSchema(reservedNames: ReservedName[]): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .superRefine((name, context) => {
      const message = findNameError(name, reservedNames);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

export const setupNameFormSchema = z.object({ name: createNameSchema([]) });

/** The name of an Other drug or Other intervention. */
export const otherNameFormSchema = z.object({
  name: createNameSchema([
    ...ARREST_NAMES,
    ...Object.values(OTHER_TYPES).map(({ label }) => ({ name: label, message: 'Enter its name.' })),
  ]),
});

function createItemNameSchema(otherItems: CatalogueItem[]): z.ZodType<string, string> {
  return createNameSchema([
    ...otherItems.map(({ label, category, group, isHidden }) => ({
      name: label,
      message: isHidden
        ? `“${label}” is already a hidden ${category}. Show it from the end of ${group}.`
        : `“${label}” is already in the ${category} list.`,
    })),
    ...ARREST_NAMES,
    { name: MARKER.label, message: `“${MARKER.label}” is what the Mark button records.` },
    ...Object.values(OTHER_TYPES).map(({ label }) => ({
      name: label,
      message: `“${label}” is already a button.`,
    })),
  ]);
}

export function createHeadingFormSchema(
  otherHeadings: NoteHeading[],
): z.ZodType<HeadingFormValues, HeadingFormValues> {
  return z.object({
    title: createNameSchema(
      otherHeadings.map(({ title }) => ({
        name: title,
        message: `“${title}” is already a heading.`,
      })),
    ),
    atmistSection: z.enum(ATMIST_SECTIONS).nullable(),
    isRequired: z.boolean(),
  });
}

export function createDrugFormSchema(
  otherItems: CatalogueItem[],
): z.ZodType<DrugFormValues, DrugFormValues> {
  return drugSchema.omit({ category: true, code: true, isHidden: true }).extend({
    label: createItemNameSchema(otherItems),
    unit: z.enum(DRUG_UNITS, 'Choose a unit.'),
  });
}

export function createInterventionFormSchema(
  otherItems: CatalogueItem[],
): z.ZodType<InterventionFormValues, InterventionFormValues> {
  return z.object({
    label: createItemNameSchema(otherItems),
    group: interventionSchema.shape.group,
  });
}
