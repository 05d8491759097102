import { z } from 'zod';

import type { EventDetails } from './event-details';

export const RATE_UNITS = ['mL/h', 'L/min'] as const;
export const DOSE_UNITS = ['micrograms', 'mg', 'g', 'mL', 'mmol', 'units', ...RATE_UNITS] as const;
/** What a drug's dose starts with. With `g or mg` there is no default, and the user taps one. */
export const DRUG_UNITS = [...DOSE_UNITS, 'g or mg', 'no dose'] as const;
/** A shock stores its energy as a dose in this unit. */
export const ENERGY_UNIT = 'J';

/** The limit on every name that is typed or imported. */
export const MAX_LABEL_LENGTH = 60;

/** The syringe-label colours of ISO 26825. */
export const SYRINGE_COLORS = [
  'yellow',
  'blue',
  'red',
  'orange',
  'violet',
  'green',
  'salmon',
  'grey',
] as const;

export const DRUG_GROUPS = ['Pain', 'PHEA', 'Cardiac', 'Trauma', 'Medical'] as const;

export const INTERVENTION_GROUPS = [
  'Airway and PHEA',
  'Breathing',
  'Circulation',
  'Blood products',
  'Fractures',
  'Other',
] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];
export type DrugUnit = (typeof DRUG_UNITS)[number];
export type SyringeColor = (typeof SYRINGE_COLORS)[number];
export type DrugGroup = (typeof DRUG_GROUPS)[number];
export type InterventionGroup = (typeof INTERVENTION_GROUPS)[number];

const catalogueItemSchema = z.object({
  code: z.string(),
  label: z.string(),
  isHidden: z.boolean(),
});

export const drugSchema = catalogueItemSchema.extend({
  category: z.literal('drug'),
  unit: z.enum(DRUG_UNITS),
  group: z.enum(DRUG_GROUPS),
  /** Also listed under Common. */
  isPinned: z.boolean(),
  color: z.enum(SYRINGE_COLORS).nullable(),
  isArrestDrug: z.boolean(),
});

export const interventionSchema = catalogueItemSchema.extend({
  category: z.literal('intervention'),
  group: z.enum(INTERVENTION_GROUPS),
});

export type Drug = z.infer<typeof drugSchema>;
export type Intervention = z.infer<typeof interventionSchema>;
export type CatalogueItem = Drug | Intervention;
export type CatalogueCategory = CatalogueItem['category'];

/** Returns the unit that a dose of `drug` starts with, or null if the user must choose one. */
export function getDefaultUnit(drug: Drug | undefined): DoseUnit | null {
  return DOSE_UNITS.find((unit) => unit === drug?.unit) ?? null;
}

/** Anything that a button can log: a catalogue item, an arrest event or a marker. */
export type EventType = Pick<EventDetails, 'category' | 'code' | 'label'>;

export const MARKER: EventType = { category: 'marker', code: 'marker', label: 'Marker' };

/** An entry of these two types has the name that the user typed as its label. */
export const OTHER_TYPES = {
  drug: { category: 'drug', code: 'other-drug', label: 'Other drug' },
  intervention: {
    category: 'intervention',
    code: 'other-intervention',
    label: 'Other intervention',
  },
} satisfies Record<CatalogueCategory, EventType>;

export function isNamedByUser({ code }: Pick<EventType, 'code'>): boolean {
  return code === OTHER_TYPES.drug.code || code === OTHER_TYPES.intervention.code;
}

/** True for Other drug and Other intervention until a name is typed. */
export function needsName(eventType: EventType): boolean {
  return Object.values(OTHER_TYPES).some((otherType) => isSameEventType(otherType, eventType));
}

/** A code alone is not enough: an added item can be renamed, and Other has many labels. */
export function isSameEventType(first: EventType, second: EventType): boolean {
  return first.code === second.code && first.label === second.label;
}

function defineArrestEvent(code: string, label: string): EventType {
  return { category: 'arrest', code, label };
}

export const ARREST_EVENTS = {
  shock: defineArrestEvent('shock', 'Shock'),
  cprStart: defineArrestEvent('cpr-start', 'CPR start'),
  mechanicalCprOn: defineArrestEvent('mechanical-cpr-on', 'Mechanical CPR on'),
  mechanicalCprOff: defineArrestEvent('mechanical-cpr-off', 'Mechanical CPR off'),
  rosc: defineArrestEvent('rosc', 'ROSC'),
  reArrest: defineArrestEvent('re-arrest', 'Re-arrest'),
  tor: defineArrestEvent('tor', 'TOR'),
};

function defineRhythmEvent(code: string, rhythmName: string): EventType & { rhythmName: string } {
  return { ...defineArrestEvent(code, `Rhythm: ${rhythmName}`), rhythmName };
}

export const RHYTHM_EVENTS = {
  vf: defineRhythmEvent('rhythm-vf', 'VF'),
  pvt: defineRhythmEvent('rhythm-pvt', 'pVT'),
  pea: defineRhythmEvent('rhythm-pea', 'PEA'),
  asystole: defineRhythmEvent('rhythm-asystole', 'asystole'),
  sinus: defineRhythmEvent('rhythm-sinus', 'sinus'),
};

const RHYTHM_NAMES_BY_CODE = new Map(
  Object.values(RHYTHM_EVENTS).map(({ code, rhythmName }) => [code, rhythmName]),
);

/** Returns, for example, `VF`, or undefined if `code` is not the code of a rhythm event. */
export function getRhythmName(code: string): string | undefined {
  return RHYTHM_NAMES_BY_CODE.get(code);
}

/** Returns the details of an event with no dose, route or detail. */
export function createEventDetails({ category, code, label }: EventType): EventDetails {
  return { category, code, label, detail: null, dose: null, unit: null, route: null };
}
