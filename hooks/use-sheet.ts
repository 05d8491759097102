import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from './use-required-context';

export interface SheetControls {
  /**
   * Replaces any open sheet. `content` renders at the app root, outside the caller's tree.
   * `onClose` runs when it is closed or replaced, and not when the whole app unmounts.
   */
  openSheet: (content: ReactElement, onClose?: () => void) => void;
  closeSheet: () => void;
}

export const SheetControlsContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  return useRequiredContext(SheetControlsContext, 'SheetControlsContext');
}
