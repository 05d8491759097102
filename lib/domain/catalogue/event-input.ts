import { z } from 'zod';

import type { Settings } from '../settings/settings';
import { ARREST_EVENTS, type Drug, ENERGY_UNIT, type EventType, getDefaultUnit } from './catalogue';
import { getShownDrugs } from './catalogue-updates';
import { INDUCTION_CODE } from './default-catalogue';
import { type EventDetails, eventDetailsSchema } from './event-details';

export const doseInputSchema = eventDetailsSchema
  .pick({ code: true, label: true, unit: true })
  .extend({ dose: z.string() });

/** What the user has entered in an event's sheet, before validation. */
export const eventInputSchema = z.object({
  /** One for a drug or a shock, one per drug for a new induction, and otherwise none. */
  doses: z.array(doseInputSchema),
  route: eventDetailsSchema.shape.route,
  detail: z.string(),
});

export type DoseInput = z.infer<typeof doseInputSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;

/** Returns what the number of an event is called, or null if it has none. */
export function getAmountName(
  { category, code }: EventType,
  drugs: Drug[],
): 'Dose' | 'Energy' | null {
  if (code === ARREST_EVENTS.shock.code) return 'Energy';
  const hasNoDose = drugs.some((drug) => drug.code === code && drug.unit === 'no dose');
  return category === 'drug' && !hasNoDose ? 'Dose' : null;
}

function createDoseInput({ code, label }: EventType, drugs: Drug[]): DoseInput {
  const drug = drugs.find((other) => other.code === code);
  const unit = code === ARREST_EVENTS.shock.code ? ENERGY_UNIT : getDefaultUnit(drug);
  return { code, label, dose: '', unit };
}

/** Returns the input that holds the values of `event`. */
export function createEventInput(event: EventDetails, drugs: Drug[]): EventInput {
  const doseInput = createDoseInput(event, drugs);
  const { dose, unit, route, detail } = event;
  const emptyDoses = getAmountName(event, drugs) ? [doseInput] : [];
  return { doses: dose ? [{ ...doseInput, dose, unit }] : emptyDoses, route, detail: detail ?? '' };
}

/** Returns the empty input of a new event. An induction also asks for the doses of its drugs. */
export function createNewEventInput(
  eventType: EventType,
  { drugs, inductionDrugCodes }: Settings,
): EventInput {
  const dosedTypes =
    eventType.code === INDUCTION_CODE ? getShownDrugs(drugs, inductionDrugCodes) : [eventType];
  const doses = dosedTypes
    .filter((type) => getAmountName(type, drugs))
    .map((type) => createDoseInput(type, drugs));
  return { doses, route: null, detail: '' };
}
