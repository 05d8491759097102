import { type MoveDirection, moveItem, upsertItem } from '../settings/list-updates';
import type { Settings } from '../settings/settings';
import { type CatalogueItem, INTERVENTION_GROUPS, type InterventionGroup } from './catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from './default-catalogue';

/** The group at the end of the Interventions pane, where a new button displaces no other. */
export const LAST_GROUP: InterventionGroup = 'Other';

/** The sections of the catalogue editor, in display order. */
export const SECTION_TITLES = ['Shown', ...INTERVENTION_GROUPS, 'Hidden'] as const;

const BUILT_IN_CODES = new Set(
  [...DEFAULT_DRUGS, ...DEFAULT_INTERVENTIONS].map(({ code }) => code),
);

/** A built-in code is exported with a fixed meaning, so its item cannot be renamed. */
export function isBuiltInItem({ code }: CatalogueItem): boolean {
  return BUILT_IN_CODES.has(code);
}

export function getCatalogueItems({ drugs, interventions }: Settings): CatalogueItem[] {
  return [...drugs, ...interventions];
}

export function getSectionTitle(item: CatalogueItem): (typeof SECTION_TITLES)[number] {
  if (item.isHidden) return 'Hidden';
  return item.category === 'drug' ? 'Shown' : item.group;
}

function setCatalogueItems(settings: Settings, items: CatalogueItem[]): Settings {
  return {
    ...settings,
    drugs: items.filter((item) => item.category === 'drug'),
    interventions: items.filter((item) => item.category === 'intervention'),
  };
}

/** Replaces the item that has the same code, or appends `item`. A regrouped item is appended. */
export function saveCatalogueItem(settings: Settings, item: CatalogueItem): Settings {
  const isInPreviousGroup = (other: CatalogueItem): boolean =>
    other.code === item.code && 'group' in other && 'group' in item && other.group !== item.group;
  const items = getCatalogueItems(settings).filter((other) => !isInPreviousGroup(other));
  return setCatalogueItems(
    settings,
    upsertItem(items, item, ({ code }) => code === item.code),
  );
}

/**
 * Saves as much of `item` as leaves every button in position. An item that has a button changes
 * only its unit. An added or shown item goes at the end of its pane, and stays off the Arrest
 * pane, whose layout depends on which drugs it has.
 */
export function saveCatalogueItemDuringJob(settings: Settings, item: CatalogueItem): Settings {
  const items = getCatalogueItems(settings);
  const shownItem = items.find(({ code, isHidden }) => code === item.code && !isHidden);
  if (shownItem) {
    return shownItem.category === 'drug' && item.category === 'drug'
      ? saveCatalogueItem(settings, { ...shownItem, unit: item.unit })
      : settings;
  }
  if (item.isHidden) return saveCatalogueItem(settings, item);
  const lastItem =
    item.category === 'drug' ? { ...item, isArrestDrug: false } : { ...item, group: LAST_GROUP };
  return setCatalogueItems(settings, [...items.filter(({ code }) => code !== item.code), lastItem]);
}

/** Moves an item within its section, skipping hidden items and other groups. */
export function moveCatalogueItem(
  settings: Settings,
  code: string,
  direction: MoveDirection,
): Settings {
  const items = getCatalogueItems(settings);
  const item = items.find((other) => other.code === code);
  if (!item) return settings;
  const peers = items.filter(
    (other) => other.category === item.category && getSectionTitle(other) === getSectionTitle(item),
  );
  return setCatalogueItems(settings, moveItem(items, peers, item, direction));
}
