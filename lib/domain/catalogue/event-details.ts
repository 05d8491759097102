import { z } from 'zod';

import { joinParts } from '../text/text-format';

const EVENT_CATEGORIES = ['drug', 'intervention', 'arrest', 'marker'] as const;
export const MAIN_DRUG_ROUTES = ['IV', 'IO', 'IM', 'IN'] as const;
export const MORE_DRUG_ROUTES = [
  'oral',
  'sublingual',
  'nebulised',
  'inhaled',
  'rectal',
  'other',
] as const;
export const DRUG_ROUTES = [...MAIN_DRUG_ROUTES, ...MORE_DRUG_ROUTES] as const;

export const eventDetailsSchema = z.object({
  category: z.enum(EVENT_CATEGORIES),
  code: z.string(),
  /** A copy of the catalogue label, so later catalogue changes do not alter the job. */
  label: z.string(),
  detail: z.string().nullable(),
  /** A decimal in canonical form, such as `0.5`. */
  dose: z.string().nullable(),
  unit: z.string().nullable(),
  route: z.enum(DRUG_ROUTES).nullable(),
});

export type EventCategory = (typeof EVENT_CATEGORIES)[number];
export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type Dose = Pick<EventDetails, 'dose' | 'unit' | 'route'>;

/** Returns, for example, `50 micrograms IV`, or an empty string. */
export function formatDose({ dose, unit, route }: Dose): string {
  return joinParts([dose, dose && unit, route === 'other' ? 'other route' : route], ' ');
}
