import Big from 'big.js';

import { ENERGY_UNIT, RATE_UNITS } from './catalogue';
import { type Dose, formatDose } from './event-details';

const UNITS_WITHOUT_TOTAL = new Set<string | null>([...RATE_UNITS, ENERGY_UNIT]);

type DoseTotal = Dose & { dose: string };

/** Sums one drug's `doses` exactly, per unit and route, in order of first use. Converts no unit. */
function getDoseTotals(doses: readonly Dose[]): DoseTotal[] {
  const totals = new Map<string, DoseTotal>();
  for (const { dose, unit, route } of doses) {
    if (dose === null || UNITS_WITHOUT_TOTAL.has(unit)) continue;
    const key = `${unit} ${route}`;
    const sum = new Big(dose).plus(totals.get(key)?.dose ?? 0);
    totals.set(key, { dose: sum.toFixed(), unit, route });
  }
  return [...totals.values()];
}

/** Returns, for example, `120 mg IV`, `at least 80 mg IV + 20 mg IM`, or null for no total. */
export function formatDoseTotal(doses: readonly Dose[]): string | null {
  const totals = getDoseTotals(doses);
  if (totals.length === 0) return null;
  const text = totals.map(formatDose).join(' + ');
  return doses.some(({ dose }) => dose === null) ? `at least ${text}` : text;
}
