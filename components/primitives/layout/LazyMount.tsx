import { type ReactNode, useState } from 'react';

import { useIsVisible } from '@/hooks/use-visibility';

import { ErrorBoundary, type Failure } from '../feedback/ErrorBoundary';

interface LazyMountProps {
  isPreloaded: boolean;
  children: ReactNode;
}

/** Mounts `children` when they are first visible or preloaded, and keeps them mounted. */
export function LazyMount({ isPreloaded, children }: LazyMountProps): ReactNode {
  const isVisible = useIsVisible();
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);
  if (!wasVisible && !isPreloaded) return null;

  // An error in hidden content must not replace the screen that is in use.
  function rethrowErrorIfVisible({ error }: Failure): null {
    if (isVisible) throw error;
    return null;
  }

  return <ErrorBoundary renderFallback={rethrowErrorIfVisible}>{children}</ErrorBoundary>;
}
