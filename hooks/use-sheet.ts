import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from './use-required-context';

export interface SheetControls {
  /** Replaces any open sheet. `content` renders at the app root, outside the caller's tree. */
  openSheet: (content: ReactElement) => void;
  closeSheet: () => void;
}

export const SheetControlsContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  return useRequiredContext(SheetControlsContext, 'SheetControlsContext');
}
