export type MoveDirection = 'up' | 'down' | 'top' | 'bottom';

/** Replaces the element that `isSame` matches with `item`, or appends `item` if none does. */
export function upsertItem<T>(items: T[], item: T, isSame: (other: T) => boolean): T[] {
  return items.some(isSame)
    ? items.map((other) => (isSame(other) ? item : other))
    : [...items, item];
}

/** Removes `item` if `items` has it, and otherwise appends it. */
export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Moves `item` relative to `peers`: the elements of `items` displayed with it, itself included. */
export function moveItem<T>(items: T[], peers: T[], item: T, direction: MoveDirection): T[] {
  const peerIndex = peers.indexOf(item);
  const targetIndexes = {
    up: peerIndex - 1,
    down: peerIndex + 1,
    top: 0,
    bottom: peers.length - 1,
  };
  const target = peers[targetIndexes[direction]];
  if (peerIndex === -1 || target === undefined) return items;
  const movedItems = items.filter((other) => other !== item);
  movedItems.splice(items.indexOf(target), 0, item);
  return movedItems;
}
