import { createContext } from 'react';

interface SheetFrameControls {
  /** While locked, only the sheet's own buttons close it. */
  setIsLocked: (isLocked: boolean) => void;
}

/** Null outside a sheet. */
export const SheetFrameContext = createContext<SheetFrameControls | null>(null);
