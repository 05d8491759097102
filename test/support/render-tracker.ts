// The Jest setup loads this before React's renderer, which looks for the DevTools hook once.

interface Fiber {
  type: { name?: string; displayName?: string } | string | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

const PERFORMED_WORK_FLAG = 1;
let renderedNames: string[] | null = null;

/** Collects the topmost rendered components: those that a state change, not a parent, re-rendered. */
function collectRenderRoots(fiber: Fiber, names: string[]) {
  if (fiber.flags & PERFORMED_WORK_FLAG && fiber.type && typeof fiber.type !== 'string') {
    names.push(fiber.type.displayName ?? fiber.type.name ?? 'Anonymous');
    return;
  }
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenderRoots(child, names);
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      if (renderedNames) collectRenderRoots(root.current, renderedNames);
    },
  },
});

/** Returns the names of the components whose own state changed while `action` ran. */
export async function trackRenders(action: () => Promise<void>) {
  const names: string[] = [];
  renderedNames = names;
  await action();
  renderedNames = null;
  return names;
}
