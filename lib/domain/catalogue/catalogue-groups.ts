import { type CatalogueItem, DRUG_GROUPS, INTERVENTION_GROUPS } from './catalogue';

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
