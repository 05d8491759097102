import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { createVisibilityStore, useIsVisible, VisibilityContext } from '@/hooks/use-visibility';

interface VisibilityScopeProps {
  isShown: boolean;
  children: ReactNode;
}

/** Pauses the store subscriptions of `children` while they, or anything above them, are hidden. */
export function VisibilityScope({ isShown, children }: VisibilityScopeProps): ReactElement {
  const isVisible = useIsVisible() && isShown;
  const [store] = useState(() => createVisibilityStore(isVisible));
  // A layout effect, so that children catch up before the frame that shows them.
  useLayoutEffect(() => store.setState({ isVisible }), [store, isVisible]);
  return <VisibilityContext value={store}>{children}</VisibilityContext>;
}
