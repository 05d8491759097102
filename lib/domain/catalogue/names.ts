import type { EventType } from './catalogue';

/** Ignores case, whitespace and the zero-width spaces that pasted text can contain. */
export function getComparisonKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .toLowerCase();
}

export function findByLabel<Item extends { label: string }>(
  items: readonly Item[],
  label: string,
): Item | undefined {
  const key = getComparisonKey(label);
  return items.find((item) => getComparisonKey(item.label) === key);
}

/**
 * Returns the type for a name typed under `otherType`. A name that `knownTypes` has, such as a
 * hidden drug or an earlier entry, takes that code and spelling, so that its doses count together.
 */
export function resolveTypedName(
  otherType: EventType,
  name: string,
  knownTypes: EventType[],
): EventType {
  const { category } = otherType;
  const candidates = knownTypes.filter((type) => type.category === category);
  const { code, label } = findByLabel(candidates, name) ?? { code: otherType.code, label: name };
  return { category, code, label };
}
