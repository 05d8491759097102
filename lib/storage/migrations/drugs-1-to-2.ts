import { z } from 'zod';

import type { Drug } from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS } from '@/lib/domain/catalogue/default-catalogue';
import { findByLabel } from '@/lib/domain/catalogue/names';

/** The defaults that format 1 lacked, each with the other names that a user may have added it by. */
const SYNONYMS_BY_NEW_CODE: Record<string, string[] | undefined> = {
  ibuprofen: [],
  methoxyflurane: ['Penthrox'],
  entonox: ['Nitrous oxide', 'Gas and air'],
  gtn: ['Glyceryl trinitrate', 'GTN spray'],
  oxygen: ['O2'],
  ipratropium: ['Ipratropium bromide', 'Atrovent'],
  chlorphenamine: ['Chlorpheniramine', 'Piriton'],
  glucagon: [],
  diazepam: ['Diazemuls'],
  benzylpenicillin: ['Benzylpenicillin sodium', 'Benpen'],
};

const itemSchema = z.looseObject({ code: z.string(), label: z.string() });
const catalogueSchema = z.object({
  drugs: z.array(itemSchema),
  interventions: z.array(itemSchema),
});

type StoredItem = z.infer<typeof itemSchema>;

function isSameDrug(item: StoredItem, { code, label }: Drug): boolean {
  const names = [label, ...(SYNONYMS_BY_NEW_CODE[code] ?? [])];
  return item.code === code || names.some((name) => findByLabel([item], name));
}

function migrateDrug(drug: StoredItem): StoredItem {
  const defaultDrug = DEFAULT_DRUGS.find((other) => isSameDrug(drug, other));
  // Pinned, so that the user finds their own drug in the group that opens first.
  if (!defaultDrug) return { ...drug, group: 'Medical', isPinned: true, color: null };
  const { group, isPinned, color } = defaultDrug;
  const unit = defaultDrug.unit === 'g or mg' && drug.unit === 'g' ? defaultDrug.unit : drug.unit;
  return { ...drug, unit, group, isPinned, color };
}

/** Returns the drugs of format 1 `settings` in their order, then the new defaults that they lack. */
export function migrateDrugs1To2(settings: unknown): unknown[] {
  const { drugs, interventions } = catalogueSchema.parse(settings);
  const items = [...drugs, ...interventions];
  const newDrugs = DEFAULT_DRUGS.filter(
    (drug) => drug.code in SYNONYMS_BY_NEW_CODE && !items.some((item) => isSameDrug(item, drug)),
  );
  return [...drugs.map(migrateDrug), ...newDrugs];
}
