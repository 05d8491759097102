import type { Settings } from '../settings/settings';
import {
  type CatalogueCategory,
  type CatalogueItem,
  DRUG_GROUPS,
  type EventType,
  INTERVENTION_GROUPS,
  OTHER_TYPES,
} from './catalogue';

/** Lists the pinned drugs, each of which is also in a group of its own. */
const COMMON_GROUP = 'Common';

/** In display order. The first opens first. */
export const GROUP_NAMES = {
  drug: [COMMON_GROUP, ...DRUG_GROUPS],
  intervention: INTERVENTION_GROUPS,
} as const;

export type GroupName = (typeof GROUP_NAMES)[CatalogueItem['category']][number];

export function isInGroup(item: CatalogueItem, groupName: GroupName): boolean {
  return groupName === COMMON_GROUP
    ? item.category === 'drug' && item.isPinned
    : item.group === groupName;
}

/** Returns the items that have a button under `groupName`, in display order. */
export function getShownItems<Item extends CatalogueItem>(
  items: Item[],
  groupName: GroupName,
): Item[] {
  return items.filter((item) => !item.isHidden && isInGroup(item, groupName));
}

export function getAppendedCodes({ appendedItems }: Settings, jobId: string): string[] {
  return appendedItems?.jobId === jobId ? appendedItems.codes : [];
}

/** Returns the buttons under `groupName`. Other is last, except for the items appended during the job. */
export function getGroupButtons(
  settings: Settings,
  jobId: string,
  category: CatalogueCategory,
  groupName: GroupName,
): EventType[] {
  const items = category === 'drug' ? settings.drugs : settings.interventions;
  const shownItems = getShownItems<CatalogueItem>(items, groupName);
  const appendedCodes = getAppendedCodes(settings, jobId);
  return [
    ...shownItems.filter(({ code }) => !appendedCodes.includes(code)),
    OTHER_TYPES[category],
    ...shownItems.filter(({ code }) => appendedCodes.includes(code)),
  ];
}
