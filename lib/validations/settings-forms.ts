import { z } from 'zod';

import {
  ARREST_EVENTS,
  type CatalogueItem,
  DOSE_UNITS,
  type Drug,
  type Intervention,
  INTERVENTION_GROUPS,
  MARKER,
  RHYTHM_EVENTS,
} from '@/lib/domain/catalogue/catalogue';
import { INITIAL_EVENT_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS } from '@/lib/domain/job/note-entry';
import type { NoteHeading } from '@/lib/domain/settings/settings';

const MAX_NAME_LENGTH = 60;

const ARREST_LABELS = [
  ...Object.values({ ...ARREST_EVENTS, ...RHYTHM_EVENTS }).map(({ label }) => label),
  ...Object.values(INITIAL_EVENT_LABELS),
];

/** A name that is in use, and the error that a duplicate of it gets. */
interface ReservedName {
  name: string;
  message: string;
}

export type HeadingFormValues = Omit<NoteHeading, 'id'>;
export type DrugFormValues = Pick<Drug, 'label' | 'unit' | 'isArrestDrug'>;
export type InterventionFormValues = Pick<Intervention, 'label' | 'group'>;

/** Ignores case, whitespace and the zero-width spaces that pasted text can contain. */
function getComparisonKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .toLowerCase();
}

function findNameError(name: string, reservedNames: ReservedName[]): string | undefined {
  const key = getComparisonKey(name);
  if (key === '') return 'Enter a name.';
  if (name.length > MAX_NAME_LENGTH)
    return `Keep the name to ${MAX_NAME_LENGTH} characters. This one has ${name.length}.`;
  return reservedNames.find((reserved) => getComparisonKey(reserved.name) === key)?.message;
}

export function createNameSchema(reservedNames: ReservedName[]): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .superRefine((name, context) => {
      const message = findNameError(name, reservedNames);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

function createItemNameSchema(otherItems: CatalogueItem[]): z.ZodType<string, string> {
  return createNameSchema([
    ...otherItems.map(({ label, category, isHidden }) => ({
      name: label,
      message: isHidden
        ? `“${label}” is already a hidden ${category}. Show it from the end of the ${category} list.`
        : `“${label}” is already in the ${category} list.`,
    })),
    ...ARREST_LABELS.map((name) => ({ name, message: `“${name}” is already on the Arrest pane.` })),
    { name: MARKER.label, message: `“${MARKER.label}” is what the Mark button records.` },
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
  return z.object({
    label: createItemNameSchema(otherItems),
    unit: z.enum(DOSE_UNITS, 'Choose a unit.'),
    isArrestDrug: z.boolean(),
  });
}

export function createInterventionFormSchema(
  otherItems: CatalogueItem[],
): z.ZodType<InterventionFormValues, InterventionFormValues> {
  return z.object({
    label: createItemNameSchema(otherItems),
    group: z.enum(INTERVENTION_GROUPS),
  });
}
