import type { NumberPadKey } from '@/components/primitives/form/NumberPad';
import { ENERGY_UNIT } from '@/lib/domain/catalogue/catalogue';
import type { DoseInput } from '@/lib/domain/catalogue/event-input';
import { MAX_DOSE_LENGTH } from '@/lib/validations/event-form';

const MAX_ENERGY_LENGTH = 3;

/** Returns the dose text after `key`. A full field, or a second decimal point, changes nothing. */
export function applyDoseKey(
  { dose, unit }: Pick<DoseInput, 'dose' | 'unit'>,
  key: NumberPadKey,
): string {
  if (key === 'backspace') return dose.slice(0, -1);
  if (dose.length >= (unit === ENERGY_UNIT ? MAX_ENERGY_LENGTH : MAX_DOSE_LENGTH)) return dose;
  if (key !== '.') return dose + key;
  return /[.,]/.test(dose) ? dose : `${dose || '0'}.`;
}
