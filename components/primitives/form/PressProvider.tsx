import { createContext, type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { HapticsContext } from '@/hooks/use-haptics';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { Haptics } from '@/lib/services/haptics';

import { createTapFilter, type TapControl, type TapFilter } from './double-tap';

const TapFilterContext = createContext<TapFilter | null>(null);

interface PressProviderProps {
  haptics: Haptics;
  children: ReactNode;
}

/** Provides what every control shares: the haptics and the record of the previous tap. */
export function PressProvider({ haptics, children }: PressProviderProps): ReactElement {
  const [tapFilter] = useState(createTapFilter);
  return (
    <HapticsContext value={haptics}>
      <TapFilterContext value={tapFilter}>{children}</TapFilterContext>
    </HapticsContext>
  );
}

export function useTapControl(): TapControl {
  const [control] = useState(useRequiredContext(TapFilterContext, 'PressProvider').createControl);
  useLayoutEffect(() => control.mount(), [control]);
  return control;
}
