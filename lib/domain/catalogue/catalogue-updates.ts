import { getArrestDrugs } from '../arrest/arrest-controls';
import { type MoveDirection, moveItem, upsertItem } from '../settings/list-updates';
import type { Settings } from '../settings/settings';
import type { CatalogueItem, Drug } from './catalogue';
import { getAppendedCodes, getShownItems, type GroupName } from './catalogue-groups';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from './default-catalogue';

type Catalogue = Pick<Settings, 'drugs' | 'interventions'>;

/** The Arrest pane has buttons for this many drugs, and lists the rest under More drugs. */
const ARREST_PANE_DRUG_COUNT = 2;

const BUILT_IN_ITEMS = new Map(
  [...DEFAULT_DRUGS, ...DEFAULT_INTERVENTIONS].map((item) => [item.code, item]),
);

/** A built-in code is exported with a fixed meaning, so its item cannot be renamed. */
export function findBuiltInItem(code: string): CatalogueItem | undefined {
  return BUILT_IN_ITEMS.get(code);
}

export function getCatalogueItems({ drugs, interventions }: Catalogue): CatalogueItem[] {
  return [...drugs, ...interventions];
}

/** Returns the drugs of `codes` that exist and are not hidden, in the order of `codes`. */
export function getShownDrugs(drugs: Drug[], codes: string[]): Drug[] {
  return codes.flatMap((code) => drugs.find((drug) => drug.code === code && !drug.isHidden) ?? []);
}

export function setCatalogueItems(settings: Settings, items: CatalogueItem[]): Settings {
  return {
    ...settings,
    drugs: items.filter((item) => item.category === 'drug'),
    interventions: items.filter((item) => item.category === 'intervention'),
  };
}

function appendItem(settings: Settings, item: CatalogueItem): Settings {
  const otherItems = getCatalogueItems(settings).filter(({ code }) => code !== item.code);
  return setCatalogueItems(settings, [...otherItems, item]);
}

/**
 * Replaces the item that has the same code, or appends `item`. A regrouped item goes last in its
 * new group, unless it is pinned, which would also move it within Common.
 */
export function saveCatalogueItem(settings: Settings, item: CatalogueItem): Settings {
  const items = getCatalogueItems(settings);
  const isRegrouped = items.some(({ code, group }) => code === item.code && group !== item.group);
  if (isRegrouped && !(item.category === 'drug' && item.isPinned))
    return appendItem(settings, item);
  return setCatalogueItems(
    settings,
    upsertItem(items, item, ({ code }) => code === item.code),
  );
}

/** False if showing the hidden `item` would replace or move a button on the Arrest pane. */
export function canShowDuringJob(settings: Settings, item: CatalogueItem): boolean {
  const before = getArrestDrugs(settings.drugs);
  const after = getArrestDrugs(appendItem(settings, { ...item, isHidden: false }).drugs);
  return after.slice(0, ARREST_PANE_DRUG_COUNT).every((drug, index) => drug === before[index]);
}

/**
 * Saves as much of `item` as leaves every button in position. An item that has a button
 * changes only its unit, and an added or shown item goes last in its group.
 */
export function saveCatalogueItemDuringJob(
  settings: Settings,
  item: CatalogueItem,
  jobId: string,
): Settings {
  const shownItem = getCatalogueItems(settings).find(
    ({ code, isHidden }) => code === item.code && !isHidden,
  );
  if (shownItem) {
    return shownItem.category === 'drug' && item.category === 'drug'
      ? saveCatalogueItem(settings, { ...shownItem, unit: item.unit })
      : settings;
  }
  if (item.isHidden) return saveCatalogueItem(settings, item);
  if (!canShowDuringJob(settings, item)) return settings;
  const codes = [...getAppendedCodes(settings, jobId), item.code];
  return { ...appendItem(settings, item), appendedItems: { jobId, codes } };
}

/** Changes only `isHidden`, so an item that is shown again has its index and its settings. */
export function setItemsHidden(
  settings: Settings,
  codes: ReadonlySet<string>,
  isHidden: boolean,
): Settings {
  return setCatalogueItems(
    settings,
    getCatalogueItems(settings).map((item) =>
      codes.has(item.code) ? { ...item, isHidden } : item,
    ),
  );
}

/** Moves an item among the shown items of `groupName`. */
export function moveCatalogueItem(
  settings: Settings,
  code: string,
  groupName: GroupName,
  direction: MoveDirection,
): Settings {
  const items = getCatalogueItems(settings);
  const item = items.find((other) => other.code === code);
  if (!item) return settings;
  return setCatalogueItems(
    settings,
    moveItem(items, getShownItems(items, groupName), item, direction),
  );
}
